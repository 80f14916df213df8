import { atom, type PrimitiveAtom } from 'jotai';
import { createViewport, type Viewport } from '@/domain/desktop-viewport';
import type { Point, Size } from '@/domain/geometry';
import type { RdpConnection, RdpCursor } from '@/services/rdp-client';
import type { AppContext } from '@/state/app-context';
import { reportActivity } from '@/state/lock/inactivity';
import { isLockedAtom } from '@/state/lock/lock-record';

/** Applies until the view and the server have reported their sizes. */
export const INITIAL_SIZE: Size = { width: 1280, height: 800 };

/** What the parts of one desktop session share. It outlives each connection. */
export interface DesktopState {
  /** Null unless the session is open. */
  connection: RdpConnection | null;
  /** The desktop is the active pane, and the app is unlocked and in the foreground. */
  isVisible: boolean;
  /** Null until the first connection opens. */
  framebufferIdAtom: PrimitiveAtom<number | null>;
  viewportAtom: PrimitiveAtom<Viewport>;
  cursorAtom: PrimitiveAtom<RdpCursor>;
  /** In desktop pixels, with the fraction that slow trackpad movement accumulates. */
  pointerPositionAtom: PrimitiveAtom<Point>;
  /** The text that was last copied on the remote desktop. */
  remoteClipboardText: string | null;
  /** Increments whenever remote text is dropped for its size. */
  clipboardOverflowCountAtom: PrimitiveAtom<number>;
}

export function createDesktopState(): DesktopState {
  return {
    connection: null,
    isVisible: false,
    framebufferIdAtom: atom<number | null>(null),
    viewportAtom: atom(createViewport(INITIAL_SIZE, INITIAL_SIZE)),
    cursorAtom: atom<RdpCursor>({ kind: 'default' }),
    pointerPositionAtom: atom<Point>({ x: 0, y: 0 }),
    remoteClipboardText: null,
    clipboardOverflowCountAtom: atom(0),
  };
}

/** Records user activity, and returns whether the input that caused it may reach the server. */
export function acceptInput(context: AppContext, state: DesktopState): boolean {
  // Input that comes after the lock delay locks the app here, before the view can react.
  reportActivity(context);
  return state.connection !== null && state.isVisible && !context.store.get(isLockedAtom);
}
