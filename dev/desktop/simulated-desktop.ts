import { clampValue, subtractPoints, type Point } from '@/domain/geometry';
import { getCharacterScancodes, SCANCODES } from '@/domain/scancodes';
import type {
  DesktopLayout,
  MouseButton,
  RdpCursor,
  RdpListener,
  Scancode,
} from '@/services/rdp-client';
import {
  containsPoint,
  getInitialWindowOrigin,
  getMenuFrames,
  getTaskbarFrames,
  getWindowFrames,
  type Command,
  type DesktopScene,
} from './desktop-scene';

const WELCOME_TEXT =
  'This desktop is simulated.\n\nType here, drag the title bar, right-click for a menu, or press the Windows key or Ctrl+Alt+Del.\n\n';
const RIGHT_SHIFT = 0x36;
const LINE_HEIGHT = 20;
const PRINTABLE_CHARACTERS = Array.from({ length: 95 }, (_, index) =>
  String.fromCharCode(32 + index),
);

function getTypedCharacter(scancode: Scancode, isShifted: boolean): string {
  const expected = (isShifted ? [SCANCODES.Shift, scancode] : [scancode]).join();
  return (
    PRINTABLE_CHARACTERS.find((text) => getCharacterScancodes(text)?.join() === expected) ?? ''
  );
}

function createTextCursor(scale: number): RdpCursor {
  const unit = Math.round(scale);
  const width = 7 * unit;
  const height = 18 * unit;
  const pixels = new Uint8Array(width * height * 4);
  for (let index = 0; index < width * height; index += 1) {
    const column = Math.floor((index % width) / unit);
    const row = Math.floor(index / width / unit);
    const isSerif = row === 0 || row === 17;
    pixels[index * 4 + 3] = isSerif === (column === 3) ? 0 : 255;
  }
  return { kind: 'image', width, height, pixels, hotspot: { x: 3 * unit, y: 9 * unit } };
}

/** A desktop with a taskbar, a Start menu, one text editor and a security screen. */
export class SimulatedDesktop {
  private scene: DesktopScene;
  private scale = 1;
  private clipboardText = '';
  private dragOffset: Point | null = null;
  private isOverEditor = false;
  private lastPressedScancode: Scancode | null = null;
  private readonly downScancodes = new Set<Scancode>();
  private readonly subscribers = new Set<() => void>();

  constructor(
    username: string,
    layout: DesktopLayout,
    private readonly listener: RdpListener,
  ) {
    this.scene = {
      username,
      size: layout,
      menu: null,
      windowOrigin: null,
      text: WELCOME_TEXT,
      scrollOffset: 0,
      pointer: { x: -1, y: -1 },
    };
    this.resize(layout);
  }

  readonly getScene = (): DesktopScene => this.scene;

  readonly subscribe = (onChange: () => void): (() => void) => {
    this.subscribers.add(onChange);
    return () => this.subscribers.delete(onChange);
  };

  resize({ width, height, scalePercent }: DesktopLayout): void {
    this.scale = scalePercent / 100;
    const size = { width: width / this.scale, height: height / this.scale };
    this.updateScene({ size, windowOrigin: getInitialWindowOrigin(size) });
    this.listener.onDesktopSize({ width, height });
  }

  handleKey(scancode: Scancode, isDown: boolean): void {
    if (isDown) {
      this.downScancodes.add(scancode);
      this.lastPressedScancode = scancode;
      this.pressKey(scancode);
      return;
    }
    this.downScancodes.delete(scancode);
    if (scancode === SCANCODES.Windows && this.lastPressedScancode === scancode) {
      this.updateScene({ menu: this.scene.menu ? null : { type: 'start' } });
    }
  }

  insertText(text: string): void {
    this.editText(this.scene.text + text);
  }

  setClipboardText(text: string): void {
    this.clipboardText = text;
  }

  movePointer({ x, y }: Point): void {
    const pointer = { x: x / this.scale, y: y / this.scale };
    const windowOrigin = this.dragOffset
      ? subtractPoints(pointer, this.dragOffset)
      : this.scene.windowOrigin;
    this.updateScene({ pointer, windowOrigin });
  }

  handleButton(button: MouseButton, isDown: boolean): void {
    this.dragOffset = null;
    if (isDown && button === 'left') {
      this.pressLeftButton();
    } else if (isDown && button === 'right' && this.scene.menu?.type !== 'security') {
      this.updateScene({ menu: { type: 'context', origin: this.scene.pointer } });
    }
  }

  scroll(deltaY: number): void {
    const maxOffset = this.scene.text.split('\n').length * LINE_HEIGHT;
    const offset = this.scene.scrollOffset + (deltaY / 120) * 3 * LINE_HEIGHT;
    this.updateScene({ scrollOffset: clampValue(offset, 0, maxOffset) });
  }

  private pressKey(scancode: Scancode): void {
    const isDown = (key: Scancode): boolean => this.downScancodes.has(key);
    const character = getTypedCharacter(scancode, isDown(SCANCODES.Shift) || isDown(RIGHT_SHIFT));
    if (isDown(SCANCODES.Control)) {
      if (isDown(SCANCODES.Alt) && scancode === SCANCODES.Delete) {
        this.runCommand('Security options');
      } else if (character === 'c' || character === 'v') {
        this.runCommand(character === 'c' ? 'Copy all' : 'Paste');
      }
    } else if (scancode === SCANCODES.Escape) {
      this.updateScene({ menu: null });
    } else if (scancode === SCANCODES.Backspace) {
      this.editText([...this.scene.text].slice(0, -1).join(''));
    } else {
      this.insertText(scancode === SCANCODES.Enter ? '\n' : character);
    }
  }

  private pressLeftButton(): void {
    const { pointer, menu, windowOrigin } = this.scene;
    const item = getMenuFrames(this.scene)?.items.find(({ frame }) =>
      containsPoint(frame, pointer),
    );
    const taskbar = getTaskbarFrames(this.scene);
    const window = getWindowFrames(this.scene);
    if (item) {
      this.runCommand(item.command);
    } else if (menu) {
      this.updateScene({ menu: menu.type === 'security' ? menu : null });
    } else if (containsPoint(taskbar.start, pointer)) {
      this.updateScene({ menu: { type: 'start' } });
    } else if (containsPoint(taskbar.notes, pointer)) {
      this.runCommand('Notes');
    } else if (window && containsPoint(window.closeButton, pointer)) {
      this.updateScene({ windowOrigin: null });
    } else if (window && windowOrigin && containsPoint(window.titleBar, pointer)) {
      this.dragOffset = subtractPoints(pointer, windowOrigin);
    }
  }

  /** A command without a case only closes its menu. */
  private runCommand(command: Command): void {
    this.updateScene({ menu: command === 'Security options' ? { type: 'security' } : null });
    switch (command) {
      case 'Notes':
        return this.updateScene({ windowOrigin: getInitialWindowOrigin(this.scene.size) });
      case 'Copy all':
        this.clipboardText = this.scene.text;
        return this.listener.onClipboardText(this.clipboardText);
      case 'Paste':
        return this.insertText(this.clipboardText);
      case 'Clear':
        return this.editText('');
      case 'Sign out':
        return this.listener.onClosed('signedOut');
    }
  }

  private editText(text: string): void {
    if (this.scene.windowOrigin && !this.scene.menu) {
      this.updateScene({ text });
    }
  }

  private updateScene(changes: Partial<DesktopScene>): void {
    this.scene = { ...this.scene, ...changes };
    const editor = this.scene.menu ? undefined : getWindowFrames(this.scene)?.editor;
    const isOverEditor = editor !== undefined && containsPoint(editor, this.scene.pointer);
    if (isOverEditor !== this.isOverEditor) {
      this.isOverEditor = isOverEditor;
      this.listener.onCursor(isOverEditor ? createTextCursor(this.scale) : { kind: 'default' });
    }
    this.subscribers.forEach((onChange) => onChange());
  }
}
