import {
  parseAppMessage,
  type AppMessage,
  type PageMessage,
} from '../../src/domain/terminal-messages';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

export function postToApp(message: PageMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function subscribeToApp(listener: (message: AppMessage) => void): void {
  // iOS dispatches on window and Android on document. Capturing on window receives both.
  window.addEventListener(
    'message',
    ({ data }) => {
      const message = typeof data === 'string' ? parseAppMessage(data) : null;
      if (message) {
        listener(message);
      }
    },
    { capture: true },
  );
}
