import { atom } from 'jotai';
import {
  getCharacterScancodes,
  getUsageScancode,
  isRepeatingUsage,
  SCANCODES,
  type DesktopKey,
} from '@/domain/scancodes';
import type { Scancode } from '@/services/rdp-client';
import type { RawKeyEvent } from '@/services/remote-desktop-view';
import type { AppContext } from '@/state/app-context';
import type { StickyState } from '../terminal/sticky-modifiers';
import { acceptInput, type DesktopState } from './desktop-state';

/** The defaults of Windows. In RDP the client repeats a held key; the server does not. */
export const KEY_REPEAT = { delayMs: 500, intervalMs: 33 } as const;

/** Command on an Apple keyboard: the left key, then the right. */
const WINDOWS_KEY_SCANCODES: Scancode[] = [SCANCODES.Windows, 0xe05c];

const MODIFIERS = ['Control', 'Alt', 'Shift', 'Windows'] as const;
export type DesktopModifier = (typeof MODIFIERS)[number];

const NO_MODIFIERS: Record<DesktopModifier, StickyState> = {
  Control: 'off',
  Alt: 'off',
  Shift: 'off',
  Windows: 'off',
};

/** Sends keys and text, and tracks which keys the server believes are down. */
export class DesktopKeyboard {
  /** The key row's modifiers. One that is not `off` is down on the server, so it affects clicks. */
  readonly modifiersAtom = atom(NO_MODIFIERS);
  private readonly downScancodes = new Set<Scancode>();
  private repeatTimer: ReturnType<typeof setTimeout> | undefined;
  private repeatingScancode: Scancode | null = null;

  constructor(
    private readonly context: AppContext,
    private readonly state: DesktopState,
  ) {}

  /** Presses `keys` in order, and releases them in reverse order. */
  pressKeys(...keys: DesktopKey[]): void {
    if (acceptInput(this.context, this.state)) {
      this.pressScancodes(keys.map((key) => SCANCODES[key]));
    }
  }

  /** Sends Unicode, except that a character typed with a modifier is a shortcut and needs its key. */
  typeText(text: string): void {
    if (!acceptInput(this.context, this.state)) {
      return;
    }
    const modifiers = Object.values(this.context.store.get(this.modifiersAtom));
    const scancodes = modifiers.some((state) => state !== 'off') && getCharacterScancodes(text);
    if (scancodes) {
      this.pressScancodes(scancodes);
      return;
    }
    this.releaseOnceModifiers();
    for (const part of text.split(/(\r\n|[\r\n\t])/).filter(Boolean)) {
      if (/^[\r\n\t]/.test(part)) {
        this.pressScancodes([part === '\t' ? SCANCODES.Tab : SCANCODES.Enter]);
      } else {
        this.state.connection?.sendText(part);
      }
    }
  }

  handleHardwareKey({ hidUsage, isDown }: RawKeyEvent): void {
    const scancode = getUsageScancode(hidUsage);
    if (scancode === null) {
      return;
    }
    if (!isDown) {
      this.setKeyDown(scancode, false);
      if (scancode === this.repeatingScancode) {
        this.stopRepeat();
      }
      if (isRepeatingUsage(hidUsage)) {
        this.releaseOnceModifiers();
      }
    } else if (acceptInput(this.context, this.state) && !this.downScancodes.has(scancode)) {
      this.stopRepeat();
      if (isRepeatingUsage(hidUsage) && this.isWindowsKeyDown()) {
        // iOS can omit the release of a key that is pressed with Command.
        this.pressScancodes([scancode]);
        return;
      }
      this.setKeyDown(scancode, true);
      if (isRepeatingUsage(hidUsage)) {
        this.scheduleRepeat(scancode, KEY_REPEAT.delayMs);
      }
    }
  }

  setModifier(modifier: DesktopModifier, stickyState: StickyState): void {
    if (stickyState === 'off' || acceptInput(this.context, this.state)) {
      this.context.store.set(this.modifiersAtom, (states) => ({
        ...states,
        [modifier]: stickyState,
      }));
      this.setKeyDown(SCANCODES[modifier], stickyState !== 'off');
    }
  }

  /** Releases the modifiers that apply to one key or click. */
  releaseOnceModifiers(): void {
    const states = this.context.store.get(this.modifiersAtom);
    for (const modifier of MODIFIERS.filter((name) => states[name] === 'once')) {
      this.setModifier(modifier, 'off');
    }
  }

  releaseAllKeys(): void {
    this.stopRepeat();
    this.context.store.set(this.modifiersAtom, NO_MODIFIERS);
    [...this.downScancodes].reverse().forEach((scancode) => this.setKeyDown(scancode, false));
  }

  private isWindowsKeyDown(): boolean {
    return WINDOWS_KEY_SCANCODES.some((scancode) => this.downScancodes.has(scancode));
  }

  /** A key that is already held stays held. */
  private pressScancodes(scancodes: Scancode[]): void {
    const newScancodes = scancodes.filter((scancode) => !this.downScancodes.has(scancode));
    newScancodes.forEach((scancode) => this.setKeyDown(scancode, true));
    newScancodes.reverse().forEach((scancode) => this.setKeyDown(scancode, false));
    this.releaseOnceModifiers();
  }

  private setKeyDown(scancode: Scancode, isDown: boolean): void {
    if (this.downScancodes.has(scancode) === isDown) {
      return;
    }
    if (isDown) {
      this.downScancodes.add(scancode);
    } else {
      this.downScancodes.delete(scancode);
    }
    this.state.connection?.sendKey(scancode, isDown);
  }

  private scheduleRepeat(scancode: Scancode, delayMs: number): void {
    this.repeatingScancode = scancode;
    this.repeatTimer = setTimeout(() => {
      this.state.connection?.sendKey(scancode, true);
      this.scheduleRepeat(scancode, KEY_REPEAT.intervalMs);
    }, delayMs);
  }

  private stopRepeat(): void {
    clearTimeout(this.repeatTimer);
    this.repeatingScancode = null;
  }
}
