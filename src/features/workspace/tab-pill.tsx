import LayoutPanelLeft from 'lucide-react-native/icons/layout-panel-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';
import { mergeClasses } from '@/components/ui/class-names';
import { useDialogs } from '@/components/ui/dialogs';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { showTab } from '@/sessions/workspace/tabs';
import type { TabSummary } from '@/sessions/workspace/workspace-state';
import { useAppContext } from '@/state/app-context';
import { useTheme } from '@/theme/theme-context';
import { requestCloseTab } from './request-close-tab';
import { SESSION_STATUSES, SessionStatusDot } from './session-status-dot';
import { getSessionView } from './session-views';
import { showTabMenu } from './workspace-menus';

interface TabPillProps {
  tab: TabSummary;
  isActive: boolean;
  onLayout: ViewProps['onLayout'];
}

export function TabPill({ tab, isActive, onLayout }: TabPillProps): ReactElement {
  const context = useAppContext();
  const dialogs = useDialogs();
  const { colors } = useTheme();
  const isSplit = tab.paneCount > 1;
  const Icon = isSplit ? LayoutPanelLeft : getSessionView(tab.kind).icon;
  const tone = isActive ? 'foreground' : 'muted';
  const paneLabel = isSplit ? `, ${tab.paneCount} panes` : '';

  return (
    <View className="h-11 max-w-[224px] flex-row" onLayout={onLayout}>
      {isActive && <View className="absolute inset-x-0 inset-y-1 rounded-tile bg-primary/15" />}
      <Pressable
        role="tab"
        aria-label={`${tab.title}${paneLabel}, ${SESSION_STATUSES[tab.state].label}`}
        aria-selected={isActive}
        onPress={() => showTab(context, tab.id)}
        onLongPress={() => showTabMenu(context, dialogs, tab)}
        className={mergeClasses(
          'shrink flex-row items-center gap-2 pl-3 active:opacity-70',
          isActive ? 'pr-0' : 'pr-3',
        )}
      >
        <View>
          <Icon size={16} color={colors[tone]} />
        </View>
        <Text
          variant="label"
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="shrink text-[14px]"
        >
          {tab.title}
        </Text>
        {isSplit && (
          <Text variant="footnote" tone={tone} maxFontSizeMultiplier={1.4}>
            {tab.paneCount}
          </Text>
        )}
        {tab.state !== 'open' && <SessionStatusDot state={tab.state} />}
      </Pressable>
      {isActive && (
        <IconButton
          label="Close tab"
          icon={X}
          iconSize={15}
          className="-ml-1.5 -mr-1"
          onPress={() => void requestCloseTab(context, dialogs, tab)}
        />
      )}
    </View>
  );
}
