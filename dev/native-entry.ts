import { NativeContextMenu } from '@/platform/context-menu';
import { WebViewTerminalPage } from '@/platform/terminal-page-view';

/** A development build shows the stand-ins in the device's own views. */
export const NATIVE_VIEWS = {
  ContextMenu: NativeContextMenu,
  TerminalPageView: WebViewTerminalPage,
};
