import { expect, type FrameLocator, type Locator, type Page } from '@playwright/test';

export interface TerminalDriver {
  frame: FrameLocator;
  /** Waits until the session accepts input, then gives the pane keyboard focus. */
  focus(): Promise<void>;
  type(text: string): Promise<void>;
  /** Presses a key or chord in Playwright's notation, such as `Control+c`. */
  press(key: string): Promise<void>;
  /** Types `command` and presses Enter. */
  run(command: string): Promise<void>;
  /** Waits for a prompt, then runs each command. */
  runCommands(...commands: string[]): Promise<void>;
  /** Returns the visible rows, one line each, without trailing blanks. */
  readText(): Promise<string>;
  waitForText(expected: string | RegExp): Promise<void>;
}

/** Locates every mounted terminal, hidden ones included. */
export function getTerminals(page: Page): Locator {
  return page.locator('iframe[title="Terminal"]');
}

/** `index` counts mounted terminals in document order. */
export function getTerminal(page: Page, index = 0): TerminalDriver {
  const frame = getTerminals(page).nth(index).contentFrame();
  const inputField = frame.getByRole('textbox', { name: 'Terminal input' });

  const terminal: TerminalDriver = {
    frame,
    async focus() {
      await expect(inputField).toBeEditable();
      await inputField.focus();
    },
    async type(text) {
      await terminal.focus();
      await page.keyboard.type(text);
    },
    async press(key) {
      await terminal.focus();
      await page.keyboard.press(key);
    },
    async run(command) {
      await terminal.type(command);
      await page.keyboard.press('Enter');
    },
    async runCommands(...commands) {
      await terminal.waitForText('$');
      for (const command of commands) {
        await terminal.run(command);
      }
    },
    async readText() {
      return (await frame.getByRole('document', { name: 'Terminal screen' }).textContent()) ?? '';
    },
    async waitForText(expected) {
      await expect.poll(() => terminal.readText()).toMatch(expected);
    },
  };
  return terminal;
}
