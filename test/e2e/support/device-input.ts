import type { CDPSession, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const IME_KEY_CODE = 229;
const DRAG_STEP_COUNT = 8;
const FRAME_SECONDS = 1 / 60;

/** The bits of the `modifiers` parameter of `Input.dispatchKeyEvent`. */
export const MODIFIER_BITS = { alt: 1, ctrl: 2, meta: 4, shift: 8 };

interface RawKey {
  key: string;
  code?: string;
  keyCode: number;
  modifiers?: number;
  text?: string;
}

/** Keyboards and a touch screen, through the browser's own input pipeline. */
export class DeviceInput {
  private constructor(private readonly session: CDPSession) {}

  static async connect(page: Page): Promise<DeviceInput> {
    return new DeviceInput(await page.context().newCDPSession(page));
  }

  async pressKey({ keyCode, ...fields }: RawKey): Promise<void> {
    const event = { ...fields, windowsVirtualKeyCode: keyCode };
    await this.session.send('Input.dispatchKeyEvent', { type: 'keyDown', ...event });
    await this.session.send('Input.dispatchKeyEvent', { type: 'keyUp', ...event, text: undefined });
  }

  /** Sets the composition to each of `steps`, as an Android on-screen keyboard does. */
  async compose(...steps: string[]): Promise<void> {
    for (const text of steps) {
      await this.composeWithKey('Unidentified', text);
    }
  }

  /** Sets the composition after a key press that the input method identifies. */
  async composeWithKey(key: string, text: string): Promise<void> {
    await this.pressKey({ key, keyCode: IME_KEY_CODE });
    await this.session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }

  /** Ends the composition with `text`, or inserts `text` as dictation does. */
  async commit(text: string): Promise<void> {
    await this.session.send('Input.insertText', { text });
  }

  /** `timestamp` is in seconds since the epoch. */
  async touch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    touchPoints: Point[],
    timestamp?: number,
  ): Promise<void> {
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  }

  async tap(point: Point): Promise<void> {
    // Not awaited in turn: a busy machine would stretch the tap into a long press.
    await Promise.all([this.touch('touchStart', [point]), this.touch('touchEnd', [])]);
  }

  /** Moves a finger and lifts it at rest. */
  async drag(from: Point, to: Point): Promise<void> {
    await this.swipe(from, to, 1);
  }

  /** Moves a finger and lifts it while it is moving. */
  async fling(from: Point, to: Point): Promise<void> {
    await this.swipe(from, to, 0);
  }

  /** Explicit timestamps make the velocity independent of the machine's load. */
  private async swipe(from: Point, to: Point, restSeconds: number): Promise<void> {
    const startTime = Date.now() / 1000;
    const events = [this.touch('touchStart', [from], startTime)];
    for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
      const progress = step / DRAG_STEP_COUNT;
      const point = {
        x: from.x + (to.x - from.x) * progress,
        y: from.y + (to.y - from.y) * progress,
      };
      const event = this.touch('touchMove', [point], startTime + step * FRAME_SECONDS);
      // The first move ends the press. Later ones are awaited so that they are not coalesced.
      await Promise.all([...events.splice(0), event]);
    }
    await this.touch('touchEnd', [], startTime + DRAG_STEP_COUNT * FRAME_SECONDS + restSeconds);
  }
}
