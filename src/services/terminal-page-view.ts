import type { Ref } from 'react';

export interface TerminalPageHandle {
  postMessage(message: string): void;
  /**
   * Gives the native view keyboard focus, which a script in the page cannot do. It must not blur the
   * page's focused field: after a tap activates a pane, it is called while the user already types.
   */
  focus(): void;
  /** Raises the system keyboard for the page's focused field, where focus alone does not. */
  raiseKeyboard(): void;
}

/** The props of the view that shows the page built from `terminal-page/`. It fills its parent. */
export interface TerminalPageViewProps {
  ref: Ref<TerminalPageHandle>;
  onMessage: (message: string) => void;
  /** The system ended the page's process. The view is unusable and must be mounted again. */
  onTerminated: () => void;
}
