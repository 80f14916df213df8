import Columns2 from 'lucide-react-native/icons/columns-2';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Rows2 from 'lucide-react-native/icons/rows-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDialogs } from '@/components/ui/dialogs';
import { IconButton } from '@/components/ui/icon-button';
import { useToast } from '@/components/ui/toast';
import { isBroadcasting, toggleBroadcast } from '@/sessions/workspace/input-broadcast';
import type { Tab, TabSummary } from '@/sessions/workspace/workspace-state';
import { useAppContext } from '@/state/app-context';
import { getSessionView } from './session-views';
import { showMoreMenu, showSplitMenu } from './workspace-menus';

interface TabToolbarProps {
  tab: Tab;
  summary: TabSummary;
  /** Leaves the pane's actions to the More menu. */
  isNarrow: boolean;
}

/** The buttons at the end of the tab strip. They act on the active pane. */
export function TabToolbar({ tab, summary, isNarrow }: TabToolbarProps): ReactElement {
  const context = useAppContext();
  const dialogs = useDialogs();
  const toast = useToast();
  const { isSplittable, listActions } = getSessionView(tab.kind);
  const paneActions = listActions(context, { dialogs, toast }, tab.activeSessionId);
  const buttonActions = isNarrow ? [] : paneActions.filter((action) => action.isInToolbar);
  const isBroadcastOn = isBroadcasting(tab);
  const hasBroadcastButton = isBroadcastOn || (!isNarrow && tab.layout.type === 'split');

  return (
    <View className={isNarrow ? 'flex-row' : 'flex-row gap-1 pr-1.5'}>
      {hasBroadcastButton && (
        <IconButton
          label={isBroadcastOn ? 'Stop typing in all panes' : 'Type in all panes'}
          icon={RadioTower}
          variant={isBroadcastOn ? 'warning' : 'plain'}
          onPress={() => toggleBroadcast(context, tab.activeSessionId)}
        />
      )}
      {buttonActions.map(({ title, icon, disabled, onSelect }) => (
        <IconButton key={title} label={title} icon={icon} disabled={disabled} onPress={onSelect} />
      ))}
      {isSplittable && (
        <IconButton
          label="Split"
          icon={isNarrow ? Rows2 : Columns2}
          onPress={() => showSplitMenu(context, dialogs, tab)}
        />
      )}
      <IconButton
        label="More"
        icon={Ellipsis}
        onPress={() => showMoreMenu(context, { dialogs, toast }, summary, tab.activeSessionId)}
      />
    </View>
  );
}
