import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { Pressable } from 'react-native';
import { FolderIcon } from '@/components/host-icon';
import { CONTEXT_MENU_PRESS_PROPS } from '@/components/ui/context-menu-press';
import { Text } from '@/components/ui/text';
import { useFailureToast } from '@/components/ui/use-failure-toast';
import { formatCount } from '@/domain/count-text';
import type { FolderTreeRow } from '@/domain/host-tree';
import { useAppContext } from '@/state/app-context';
import { toggleFolder } from '@/state/folders';
import { useTheme } from '@/theme/theme-context';
import { getIndentation } from '../indentation';
import { TreeItem, useRowPaddingRight } from './tree-item';
import { useFolderActions } from './use-folder-actions';

export const FolderItem = memo(function FolderItem({ folder, depth, hostCount }: FolderTreeRow) {
  const context = useAppContext();
  const { colors } = useTheme();
  const runAction = useFailureToast();
  const actions = useFolderActions(folder);
  const paddingRight = useRowPaddingRight();
  const Chevron = folder.collapsed ? ChevronRight : ChevronDown;

  return (
    <TreeItem name={folder.name} actions={actions}>
      <Pressable
        {...CONTEXT_MENU_PRESS_PROPS}
        role="button"
        aria-expanded={!folder.collapsed}
        aria-label={`${folder.name}, ${formatCount(hostCount, 'host')}`}
        onPress={() => void runAction(() => toggleFolder(context, folder.id))}
        className="min-h-12 flex-row items-center gap-2 py-2 active:bg-foreground/10"
        style={{ paddingLeft: 8 + getIndentation(depth), paddingRight }}
      >
        <Chevron size={17} color={colors.muted} />
        <FolderIcon folder={folder} />
        <Text variant="label" numberOfLines={1} className="flex-1">
          {folder.name}
        </Text>
        <Text variant="caption" tone="muted">
          {hostCount}
        </Text>
      </Pressable>
    </TreeItem>
  );
});
