import { clampValue, type Point, type Size } from '@/domain/geometry';
import type { Frame } from '@/domain/split-layout';

export const TASKBAR_HEIGHT = 48;
const TITLE_BAR_HEIGHT = 36;
const ITEM_SIZE = { width: 220, height: 40 };

const COMMANDS = {
  security: ['Lock', 'Switch user', 'Sign out', 'Task Manager', 'Cancel'],
  start: ['Notes', 'Security options', 'Sign out'],
  context: ['Copy all', 'Paste', 'Clear'],
} as const;

export type Command = (typeof COMMANDS)[keyof typeof COMMANDS][number];

/** What the simulated desktop shows. Lengths are desktop pixels divided by the scale factor. */
export interface DesktopScene {
  username: string;
  size: Size;
  menu: { type: 'security' | 'start' } | { type: 'context'; origin: Point } | null;
  /** Null while Notes is closed. */
  windowOrigin: Point | null;
  text: string;
  scrollOffset: number;
  pointer: Point;
}

export function containsPoint({ left, top, width, height }: Frame, { x, y }: Point): boolean {
  return x >= left && x < left + width && y >= top && y < top + height;
}

function getWindowSize({ width, height }: Size): Size {
  return { width: Math.min(560, width - 40), height: Math.min(360, height - 150) };
}

export function getInitialWindowOrigin(size: Size): Point {
  const { width, height } = getWindowSize(size);
  return { x: (size.width - width) / 2, y: (size.height - height) / 2 };
}

export function getWindowFrames({ size, windowOrigin }: DesktopScene) {
  if (!windowOrigin) {
    return null;
  }
  const { x: left, y: top } = windowOrigin;
  const { width, height } = getWindowSize(size);
  return {
    outline: { left, top, width, height },
    titleBar: { left, top, width, height: TITLE_BAR_HEIGHT },
    closeButton: { left: left + width - 46, top, width: 46, height: TITLE_BAR_HEIGHT },
    editor: { left, top: top + TITLE_BAR_HEIGHT, width, height: height - TITLE_BAR_HEIGHT },
  };
}

export function getTaskbarFrames({ size }: DesktopScene) {
  const button = { top: size.height - TASKBAR_HEIGHT + 4, width: 44, height: 40 };
  return { start: { ...button, left: 8 }, notes: { ...button, left: 56 } };
}

/** Returns the outline and the items of the open menu. */
export function getMenuFrames({ menu, size }: DesktopScene) {
  if (!menu) {
    return null;
  }
  const commands = COMMANDS[menu.type];
  const { width } = ITEM_SIZE;
  const height = commands.length * ITEM_SIZE.height;
  const maxTop = size.height - TASKBAR_HEIGHT - height - 8;
  const origins = {
    security: { x: (size.width - width) / 2, y: (size.height - height) / 2 + 30 },
    start: { x: 8, y: maxTop },
  };
  const { x, y } = menu.type === 'context' ? menu.origin : origins[menu.type];
  const left = clampValue(x, 0, size.width - width);
  const top = clampValue(y, 0, maxTop);
  return {
    outline: { left, top, width, height },
    items: commands.map((command, index) => ({
      command,
      frame: { ...ITEM_SIZE, left, top: top + index * ITEM_SIZE.height },
    })),
  };
}
