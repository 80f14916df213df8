import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { mergeClasses } from '@/components/ui/class-names';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { getHostName } from '@/domain/host';
import type { Session } from '@/sessions/connection/session';
import { activatePane, closePane, togglePaneMaximized } from '@/sessions/workspace/panes';
import type { Tab } from '@/sessions/workspace/workspace-state';
import { useAppContext } from '@/state/app-context';
import { useTheme } from '@/theme/theme-context';
import { SessionStatusDot } from './session-status-dot';

const EN_SPACE = '\u2002';

interface PaneHeaderProps {
  session: Session;
  tab: Tab;
  /** Marks the pane as one that "Type in all panes" types in. */
  receivesBroadcast: boolean;
}

export function PaneHeader({ session, tab, receivesBroadcast }: PaneHeaderProps): ReactElement {
  const context = useAppContext();
  const { colors } = useTheme();
  const host = session.hops.at(-1)?.host;
  const jumpHost = session.hops.at(-2)?.host;
  const routeText = jumpHost ? `via ${getHostName(jumpHost)}` : host?.label && host.address;
  const detail = receivesBroadcast ? 'Typing in all panes' : routeText;
  const hasButtons = tab.layout.type === 'split' && tab.activeSessionId === session.id;

  return (
    <View className="h-9 flex-row items-center border-b border-border bg-card">
      {receivesBroadcast && <View className="absolute inset-0 bg-warning/15" />}
      <Pressable
        role="button"
        onPress={() => activatePane(context, session.id)}
        className={mergeClasses(
          'h-full flex-1 flex-row items-center gap-2 overflow-hidden pl-4 active:opacity-70',
          hasButtons ? 'pr-1' : 'pr-3',
        )}
      >
        {receivesBroadcast ? (
          <RadioTower size={15} color={colors.warning} />
        ) : (
          <SessionStatusDot state={session.state} />
        )}
        <Text
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="flex-1 text-[13px]"
        >
          {host && getHostName(host)}
          <Text
            variant="caption"
            tone={receivesBroadcast ? 'foreground' : 'muted'}
            maxFontSizeMultiplier={1.4}
          >
            {detail && `${EN_SPACE}${detail}`}
          </Text>
        </Text>
      </Pressable>
      {hasButtons && (
        <>
          <IconButton
            label={tab.isMaximized ? 'Restore panes' : 'Maximise pane'}
            icon={tab.isMaximized ? Minimize2 : Maximize2}
            iconSize={15}
            onPress={() => togglePaneMaximized(context, session.id)}
          />
          <IconButton
            label="Close pane"
            icon={X}
            iconSize={17}
            onPress={() => closePane(context, session.id)}
          />
        </>
      )}
    </View>
  );
}
