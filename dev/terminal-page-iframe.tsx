import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import type { TerminalPageViewProps } from '@/services/terminal-page-view';
import page from '../terminal-page/dist/page.json';

// The object that react-native-webview injects. It precedes the page's content security policy.
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };
</script>`;

const HTML = page.html.replace('<head>', `<head>${BRIDGE_SCRIPT}`);

/** On a device, a press on the key bar or the selection actions leaves the WebView focused. */
function keepFocusOnToolbarPress(event: MouseEvent): void {
  if (event.target instanceof Element && event.target.closest('[role=toolbar]')) {
    event.preventDefault();
  }
}

/** Runs the shipped page in a sandboxed iframe, with the same string messages as a WebView. */
export function IframeTerminalPage({ ref, onMessage }: TerminalPageViewProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message) => iframeRef.current?.contentWindow?.postMessage(message, '*'),
      // Like a WebView's requestFocus, this keeps the page's focused field. iframe.focus() blurs it.
      focus: () => iframeRef.current?.contentWindow?.focus(),
      raiseKeyboard: () => undefined,
    }),
    [],
  );

  const handleMessage = useEffectEvent(({ source, data }: MessageEvent) => {
    if (source === iframeRef.current?.contentWindow && typeof data === 'string') {
      onMessage(data);
    }
  });
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener('message', (event) => handleMessage(event), { signal });
    window.addEventListener('mousedown', (event) => keepFocusOnToolbarPress(event), { signal });
    return () => controller.abort();
  }, []);

  return (
    <iframe
      ref={iframeRef}
      title="Terminal"
      sandbox="allow-scripts"
      srcDoc={HTML}
      style={{ position: 'absolute', width: '100%', height: '100%', border: 0 }}
    />
  );
}
