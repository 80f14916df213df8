import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSheetStack } from '@/components/ui/sheet-stack';
import { useBackHandler } from '@/components/ui/use-back-handler';
import { useLayout } from '@/components/ui/use-layout';
import { ConnectionOverlay } from '@/features/connection/connection-overlay';
import { useSession } from '@/features/connection/use-session';
import type { Desktop } from '@/sessions/rdp/desktop';
import { DesktopKeyboardPanel } from './desktop-keyboard-panel';
import { DesktopSurface } from './desktop-surface';
import { DesktopToolbar, TOOLBAR_HEIGHT, type DesktopNavigation } from './desktop-toolbar';
import { FirstGestureGuide } from './pointer-sheet';
import { PreviewCover } from './preview-cover';
import { useClipboardOverflowToast } from './use-clipboard-menu';
import { useDesktopDisplay, useDesktopVisibility } from './use-desktop-window';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

interface DesktopPaneProps {
  sessionId: string;
  desktop: Desktop;
  navigation: DesktopNavigation;
  /** This is the visible tab, and neither another screen nor the lock covers it. */
  isActive: boolean;
  /** False beside the host list, where the pane is a live preview that takes no input. */
  isFullScreen: boolean;
  hasHardwareKeyboard: boolean;
  onEnterFullScreen: () => void;
}

export function DesktopPane({
  sessionId,
  desktop,
  navigation,
  isActive,
  isFullScreen,
  hasHardwareKeyboard,
  onEnterFullScreen,
}: DesktopPaneProps): ReactElement {
  const layout = useLayout();
  const session = useSession(sessionId);
  const framebufferId = useAtomValue(desktop.state.framebufferIdAtom);
  const isVisible = useDesktopVisibility(desktop, isActive);
  const hasOpenSheet = useSheetStack().sheetIds.length > 0;
  const [isKeyboardRequested, setIsKeyboardRequested] = useState(false);

  const isOpen = session?.state === 'open';
  const isInFront = isActive && isFullScreen;
  const takesInput = isInFront && isVisible && isOpen && !hasOpenSheet;
  const isKeyboardOpen = takesInput && isKeyboardRequested;
  const hasTextField = isKeyboardOpen && !hasHardwareKeyboard;
  const hideKeyboard = (): void => setIsKeyboardRequested(false);
  useDesktopDisplay(desktop, isInFront);
  useClipboardOverflowToast(desktop.state);
  useBackHandler(hideKeyboard, isKeyboardOpen);

  const insets = isFullScreen ? layout.insets : NO_INSETS;
  const safeAreaStyle = { position: 'absolute', ...insets } as const;
  const hasPicture = isOpen || (session?.state === 'closed' && session.hasOpened);

  return (
    <View
      collapsable={false}
      className={hasPicture && isFullScreen ? 'flex-1 bg-black' : 'flex-1 bg-inset'}
    >
      {isInFront && <StatusBar hidden />}
      <View collapsable={false} style={safeAreaStyle}>
        {framebufferId !== null && (
          <DesktopSurface
            desktop={desktop}
            framebufferId={framebufferId}
            isOpen={isOpen}
            isVisible={isVisible}
            takesInput={takesInput}
            capturesKeyboard={takesInput && !hasTextField}
          />
        )}
        {!isOpen && (
          <View className="absolute inset-0">
            {isFullScreen && !hasPicture && (
              <View className="bg-inset" style={{ height: TOOLBAR_HEIGHT }} />
            )}
            <View className="flex-1">
              <ConnectionOverlay sessionId={sessionId} onClose={navigation.onClose} />
            </View>
          </View>
        )}
        {isOpen && !isFullScreen && <PreviewCover onPress={onEnterFullScreen} />}
        {isFullScreen && session && (
          <DesktopToolbar
            session={session}
            desktop={desktop}
            navigation={navigation}
            isKeyboardOpen={isKeyboardOpen}
            onToggleKeyboard={() => setIsKeyboardRequested(!isKeyboardOpen)}
          />
        )}
      </View>
      {isKeyboardOpen && (
        <DesktopKeyboardPanel desktop={desktop} hasTextField={hasTextField} onHide={hideKeyboard} />
      )}
      {isInFront && isOpen && <FirstGestureGuide />}
    </View>
  );
}
