import { useAtomValue } from 'jotai';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clipboard from 'lucide-react-native/icons/clipboard';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Layers from 'lucide-react-native/icons/layers';
import Pointer from 'lucide-react-native/icons/pointer';
import Touchpad from 'lucide-react-native/icons/touchpad';
import Unplug from 'lucide-react-native/icons/unplug';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useDialogs } from '@/components/ui/dialogs';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/components/ui/use-layout';
import type { DesktopKey } from '@/domain/scancodes';
import type { Session } from '@/sessions/connection/session';
import { closeSession } from '@/sessions/connection/session-lifecycle';
import type { Desktop } from '@/sessions/rdp/desktop';
import { useAppContext } from '@/state/app-context';
import { settingsAtom } from '@/state/settings';
import { useTheme } from '@/theme/theme-context';
import { FLOATING_SHADOW } from '@/theme/tokens';
import { PointerSheet } from './pointer-sheet';
import { ToolbarButton, ToolbarDivider } from './toolbar-button';
import { useClipboardMenu } from './use-clipboard-menu';
import { WindowsKeyIcon } from './windows-key-icon';

/** From the top of the safe area to the toolbar's bottom edge. */
export const TOOLBAR_HEIGHT = 58;

/** The workspace's part of the toolbar, which replaces the tab strip in full screen. */
export interface DesktopNavigation {
  title: string;
  onShowSessions: () => void;
  onClose: () => void;
}

interface DesktopToolbarProps {
  session: Session;
  desktop: Desktop;
  navigation: DesktopNavigation;
  isKeyboardOpen: boolean;
  onToggleKeyboard: () => void;
}

/** Floats at the top. A session that is not open keeps only the ways to leave it. */
export function DesktopToolbar(props: DesktopToolbarProps): ReactElement {
  const { session, navigation } = props;
  const { isCompact } = useLayout();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const isOpen = session.state === 'open';

  if (isOpen && isCollapsed) {
    return <CollapsedToolbar onExpand={() => setIsCollapsed(false)} />;
  }
  return (
    <ToolbarArea>
      <View
        role="toolbar"
        aria-label="Remote desktop toolbar"
        className="mt-2 max-w-full overflow-hidden rounded-full border border-border bg-card"
        style={{ boxShadow: FLOATING_SHADOW }}
      >
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.buttons}
        >
          <ToolbarButton label="Sessions" icon={Layers} onPress={navigation.onShowSessions}>
            {(!isCompact || !isOpen) && (
              <Text variant="footnote" numberOfLines={1} className="max-w-[144px] font-semibold">
                {navigation.title}
              </Text>
            )}
          </ToolbarButton>
          <ToolbarDivider />
          {isOpen ? (
            <>
              <SessionButtons {...props} />
              <ToolbarButton
                label="Hide toolbar"
                icon={ChevronUp}
                tone="muted"
                onPress={() => setIsCollapsed(true)}
              />
            </>
          ) : (
            <ToolbarButton label="Close tab" icon={X} tone="muted" onPress={navigation.onClose} />
          )}
        </ScrollView>
      </View>
    </ToolbarArea>
  );
}

function SessionButtons({
  session,
  desktop,
  navigation,
  isKeyboardOpen,
  onToggleKeyboard,
}: DesktopToolbarProps): ReactElement {
  const context = useAppContext();
  const dialogs = useDialogs();
  const { isCompact } = useLayout();
  const { rdpPointerMode } = useAtomValue(settingsAtom);
  const showClipboardMenu = useClipboardMenu(desktop.state, navigation.title);

  function pressKeys(...keys: DesktopKey[]): void {
    context.services.haptics.playEffect('selection');
    desktop.keyboard.pressKeys(...keys);
  }

  function showPointerSheet(): void {
    void dialogs.showSheet((onAnswer) => (
      <PointerSheet desktop={desktop} onClose={() => onAnswer(null)} />
    ));
  }

  return (
    <>
      <ToolbarButton
        label="Keyboard"
        icon={Keyboard}
        isExpanded={isKeyboardOpen}
        onPress={onToggleKeyboard}
      />
      <ToolbarButton
        label="Windows key"
        icon={WindowsKeyIcon}
        onPress={() => pressKeys('Windows')}
      />
      <ToolbarButton label="Ctrl+Alt+Del" onPress={() => pressKeys('Control', 'Alt', 'Delete')}>
        <Text
          variant="footnote"
          maxFontSizeMultiplier={1.2}
          className={
            isCompact ? 'text-center font-semibold text-[11px] leading-[13px]' : 'px-3 font-medium'
          }
        >
          {isCompact ? 'Ctrl+Alt\n+Del' : 'Ctrl+Alt+Del'}
        </Text>
      </ToolbarButton>
      <ToolbarButton
        label="Pointer mode"
        icon={rdpPointerMode === 'touch' ? Pointer : Touchpad}
        onPress={showPointerSheet}
      />
      <ToolbarButton label="Clipboard" icon={Clipboard} onPress={showClipboardMenu} />
      <ToolbarDivider />
      <ToolbarButton
        label="Disconnect"
        icon={Unplug}
        tone="destructive"
        onPress={() => closeSession(context, session.id, { type: 'user' })}
      >
        {!isCompact && (
          <Text
            variant="footnote"
            tone="destructive"
            maxFontSizeMultiplier={1.2}
            className="font-medium"
          >
            Disconnect
          </Text>
        )}
      </ToolbarButton>
    </>
  );
}

function CollapsedToolbar({ onExpand }: { onExpand: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <ToolbarArea>
      <Pressable
        role="button"
        aria-label="Show toolbar"
        onPress={() => onExpand()}
        className="h-11 w-14 active:opacity-70"
        style={styles.touchBlocker}
      >
        <View className="h-5 items-center justify-center rounded-b-tile border border-t-0 border-border bg-card/90">
          <ChevronDown size={16} color={colors.foreground} />
        </View>
      </Pressable>
    </ToolbarArea>
  );
}

/** Centres its child at the top of the safe area. */
function ToolbarArea({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right } = useLayout().insets;
  return <View style={[styles.area, { top, left, right }]}>{children}</View>;
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    paddingHorizontal: 4,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  buttons: { alignItems: 'center', padding: 2 },
  // On Android, Gesture Handler passes a touch on a view without a background to the desktop too.
  touchBlocker: { backgroundColor: '#80808001' },
});
