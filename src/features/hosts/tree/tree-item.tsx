import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/components/ui/class-names';
import { useDialogs } from '@/components/ui/dialogs';
import { IconButton } from '@/components/ui/icon-button';
import { useLayout } from '@/components/ui/use-layout';
import { useServices } from '@/state/app-context';
import type { MenuAction } from './menu-action';

/** In a compact window the red handle's 44 pt touch target reaches this far into the rows. */
const HANDLE_OVERLAP = 22;
const MORE_ICON_AREA_WIDTH = 28;

/** The right padding that keeps a row's content clear of the More button. */
export function useRowPaddingRight(): number {
  return useMoreButtonOffset() + MORE_ICON_AREA_WIDTH;
}

function useMoreButtonOffset(): number {
  return useLayout().isCompact ? HANDLE_OVERLAP : 0;
}

interface TreeItemProps {
  name: string;
  actions: MenuAction[];
  isSelected?: boolean;
  children: ReactNode;
}

/** Offers `actions` on a long press of `children`, and behind a More button. */
export function TreeItem({ name, actions, isSelected, children }: TreeItemProps): ReactElement {
  const { ContextMenu } = useServices();
  const dialogs = useDialogs();
  const right = useMoreButtonOffset();
  return (
    <View
      role="group"
      className={mergeClasses('overflow-hidden rounded-button', isSelected && 'bg-primary/10')}
    >
      <ContextMenu title={name} actions={actions}>
        {children}
      </ContextMenu>
      <View className="absolute inset-y-0 justify-center" style={{ right }}>
        <IconButton
          label="More"
          icon={EllipsisVertical}
          iconSize={16}
          className="items-end rounded-button pr-1"
          onPress={() => dialogs.showActions({ title: name, actions })}
        />
      </View>
    </View>
  );
}
