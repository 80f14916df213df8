import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { MouseButton } from './rdp-client';

export interface RawKeyEvent {
  /** The usage id on the USB HID keyboard page (0x07): A is 0x04, left Control is 0xe0. */
  hidUsage: number;
  /** The view sends no repeats of its own on iOS; Android repeats a held key's down event. */
  isDown: boolean;
}

/** A real mouse or trackpad. Touches by a finger or pen are not reported here. */
export interface RawMouseEvent {
  /** The position as a fraction of the view's own bounds, so zoom and pan are already undone. */
  xFraction: number;
  yFraction: number;
  /** Every button that is down after this event. */
  buttons: MouseButton[];
}

/** In wheel notches, which may be fractional. Positive values scroll right and down. */
export interface RawWheelEvent {
  deltaX: number;
  deltaY: number;
}

export interface RemoteDesktopViewProps {
  framebufferId: number;
  /** While true the view draws nothing new, and keeps its last frame. */
  isPaused: boolean;
  /** While true the view holds the keyboard focus. Clear it while a text field needs the focus. */
  capturesKeyboard: boolean;
  /** The desktop is stretched over the bounds: the caller applies aspect ratio, zoom and pan. */
  style?: StyleProp<ViewStyle>;
  onKey: (event: RawKeyEvent) => void;
  /** The view lost the keyboard focus, so the release of a held key will not be reported. */
  onKeyboardBlur: () => void;
  onMouse: (event: RawMouseEvent) => void;
  onWheel: (event: RawWheelEvent) => void;
}

/** Presents a connection's framebuffer, without the cursor, and hides the system's pointer. */
export type RemoteDesktopView = ComponentType<RemoteDesktopViewProps>;
