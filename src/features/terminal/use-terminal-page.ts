import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  formatAppMessage,
  parsePageMessage,
  type PageMessage,
  type PageOptions,
} from '@/domain/terminal-messages';
import type { TerminalPageHandle, TerminalPageViewProps } from '@/services/terminal-page-view';
import { attachPage, detachPage, handlePageMessage } from '@/sessions/terminal/page-connection';
import { postToPage } from '@/sessions/terminal/terminal-state';
import { useAppContext } from '@/state/app-context';

/** A page that is silent for this long after the app returns to the foreground is replaced. */
const PING_TIMEOUT_MS = 5_000;

interface TerminalPage {
  /** The React key of the page view. It changes when the view must be replaced. */
  viewKey: number;
  viewProps: TerminalPageViewProps;
  /** Identifies the loaded page, and is null while none is ready. */
  pageId: number | null;
}

/** Keeps a page attached to the session. `onMessage` receives each valid message from it. */
export function useTerminalPage(
  sessionId: string,
  options: PageOptions,
  onMessage: (message: PageMessage) => void,
): TerminalPage {
  const context = useAppContext();
  const handleRef = useRef<TerminalPageHandle>(null);
  const pingTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [viewKey, setViewKey] = useState(0);
  const [pageId, setPageId] = useState<number | null>(null);

  function replaceView(): void {
    detachPage(context, sessionId);
    setPageId(null);
    setViewKey((key) => key + 1);
  }

  function handleMessage(json: string): void {
    const message = parsePageMessage(json);
    if (!message) {
      return;
    }
    clearTimeout(pingTimerRef.current);
    if (message.type === 'ready') {
      detachPage(context, sessionId);
      setPageId((id) => (id ?? 0) + 1);
    }
    handlePageMessage(context, sessionId, message);
    onMessage(message);
  }

  // This effect precedes the next, so that the page has its size and scrollback before any output.
  useEffect(() => {
    if (pageId !== null) {
      handleRef.current?.postMessage(formatAppMessage({ type: 'configure', options }));
    }
  }, [pageId, options]);

  useEffect(() => {
    if (pageId === null || !handleRef.current) {
      return undefined;
    }
    attachPage(context, sessionId, handleRef.current);
    return () => detachPage(context, sessionId);
  }, [context, sessionId, pageId]);

  // The system can end a WebView's process in the background without any callback.
  const handlePingTimeout = useEffectEvent(replaceView);
  useEffect(() => {
    const removeListener = context.services.appLifecycle.addPhaseListener((phase) => {
      clearTimeout(pingTimerRef.current);
      if (phase === 'active') {
        pingTimerRef.current = setTimeout(() => handlePingTimeout(), PING_TIMEOUT_MS);
        postToPage(context, sessionId, { type: 'ping' });
      }
    });
    return () => {
      removeListener();
      clearTimeout(pingTimerRef.current);
    };
  }, [context, sessionId]);

  return {
    viewKey,
    viewProps: { ref: handleRef, onMessage: handleMessage, onTerminated: replaceView },
    pageId,
  };
}
