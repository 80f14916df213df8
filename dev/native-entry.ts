import { NativeContextMenu } from '@/platform/context-menu';
import { WebViewTerminalPage } from '@/platform/terminal-page-view';
import { FakeRemoteDesktopView } from './remote-desktop-view.fake';

/** A development build shows the stand-ins in the device's own views. */
export const NATIVE_VIEWS = {
  ContextMenu: NativeContextMenu,
  // The native view shows only the real engine's framebuffers.
  RemoteDesktopView: FakeRemoteDesktopView,
  TerminalPageView: WebViewTerminalPage,
};
