import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { useSheetStack } from '@/components/ui/sheet-stack';
import { useBackHandler } from '@/components/ui/use-back-handler';
import { useLayout } from '@/components/ui/use-layout';
import { ConnectionOverlay } from '@/features/connection/connection-overlay';
import { useSession } from '@/features/connection/use-session';
import type { ConnectionFailure } from '@/sessions/connection/connection-failure';
import type { Desktop } from '@/sessions/rdp/desktop';
import { getDesktopInsets } from './desktop-insets';
import { DesktopKeyboardPanel } from './desktop-keyboard-panel';
import { DesktopSurface } from './desktop-surface';
import { DesktopToolbar, TOOLBAR_HEIGHT, type DesktopNavigation } from './desktop-toolbar';
import { FirstGestureGuide } from './first-gesture-guide';
import { PreviewCover } from './preview-cover';
import { useClipboardOverflowToast } from './use-clipboard-menu';
import { useDesktopDisplay } from './use-desktop-display';
import { useDesktopVisibility } from './use-desktop-visibility';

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
  const [dismissedFailure, setDismissedFailure] = useState<ConnectionFailure | null>(null);

  const isOpen = session?.state === 'open';
  const isInFront = isActive && isFullScreen;
  const takesInput = isInFront && isVisible && isOpen && !hasOpenSheet;
  const isKeyboardOpen = takesInput && isKeyboardRequested;
  const hasTextField = isKeyboardOpen && !hasHardwareKeyboard;
  const hideKeyboard = (): void => setIsKeyboardRequested(false);
  useDesktopDisplay(desktop, isInFront);
  useClipboardOverflowToast(desktop.state);
  useBackHandler(hideKeyboard, isKeyboardOpen);

  const isFailureDismissed = dismissedFailure !== null && session?.failure === dismissedFailure;
  const hasPicture =
    isOpen || isFailureDismissed || (session?.state === 'closed' && session.hasOpened);
  const safeInsets = isFullScreen ? layout.insets : NO_INSETS;
  // The toolbar floats over a picture, but must not cover the connection's steps.
  const toolbarClearance = isFullScreen && !hasPicture ? TOOLBAR_HEIGHT : 0;
  const overlayInsets = { ...safeInsets, top: safeInsets.top + toolbarClearance };
  const fillsScreen = isFullScreen && hasPicture;

  return (
    <View collapsable={false} className={fillsScreen ? 'flex-1 bg-black' : 'flex-1 bg-inset'}>
      {isInFront && <StatusBar hidden />}
      {framebufferId !== null && (
        <Layer insets={fillsScreen ? getDesktopInsets(layout) : overlayInsets}>
          <DesktopSurface
            desktop={desktop}
            framebufferId={framebufferId}
            isOpen={isOpen}
            isVisible={isVisible}
            takesInput={takesInput}
            capturesKeyboard={takesInput && !hasTextField}
          />
        </Layer>
      )}
      {!isOpen && (
        <Layer insets={overlayInsets}>
          <ConnectionOverlay
            sessionId={sessionId}
            onClose={navigation.onClose}
            onDismissFailure={setDismissedFailure}
          />
        </Layer>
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
      {isKeyboardOpen && (
        <DesktopKeyboardPanel desktop={desktop} hasTextField={hasTextField} onHide={hideKeyboard} />
      )}
      {isInFront && isOpen && <FirstGestureGuide />}
    </View>
  );
}

function Layer({ insets, children }: { insets: EdgeInsets; children: ReactNode }): ReactElement {
  return (
    <View collapsable={false} style={{ position: 'absolute', ...insets }}>
      {children}
    </View>
  );
}
