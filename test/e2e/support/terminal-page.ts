import { expect, type Page } from '@playwright/test';
import { FONT_SIZE_RANGE } from '@/domain/settings';
import {
  formatAppMessage,
  parsePageMessage,
  type AppMessage,
  type PageMessage,
  type PageOptions,
} from '@/domain/terminal-messages';
import { attachPage, handlePageMessage } from '@/sessions/terminal/page-connection';
import { addTerminal, createTerminal } from '@/sessions/terminal/terminal-state';
import { fairleadDark } from '@/theme/palettes/fairlead-dark';
import pageBundle from '../../../terminal-page/dist/page.json';
import { createTestContext } from '../../support/test-context';
import { DeviceInput, type Point } from './device-input';
import { test as base } from './fixtures';

export const SESSION_ID = 'session';

const DEFAULT_OPTIONS: PageOptions = {
  colors: { ...fairleadDark.terminal, ansi: [...fairleadDark.terminal.ansi] },
  fontSize: 13,
  fontSizeRange: FONT_SIZE_RANGE,
  scrollbackLines: 1_000,
  optionAsMeta: false,
};

const BRIDGE_SCRIPT = '<script>window.ReactNativeWebView = { postMessage: postToTest };</script>';

type MessageOfType<Type> = Extract<PageMessage, { type: Type }>;

/** The shipped page and the app's terminal logic, with a shell that records what it is sent. */
export class TerminalPageHarness {
  readonly context = createTestContext();
  readonly terminal = createTerminal();
  private messages: PageMessage[] = [];
  private sentText = '';

  constructor(private readonly page: Page) {
    addTerminal(this.context, SESSION_ID, this.terminal);
    this.terminal.shell = {
      writeInput: (text) => (this.sentText += text),
      writeReply: (bytes) => (this.sentText += Buffer.from(bytes).toString('latin1')),
      resize: () => undefined,
    };
  }

  handleMessage(json: string): void {
    const message = parsePageMessage(json);
    if (!message) {
      throw new Error(`the page sent an invalid message: ${json}`);
    }
    this.messages.push(message);
    handlePageMessage(this.context, SESSION_ID, message);
  }

  /** Loads a new page, as the app does at first and after the system ended the page's process. */
  async load(): Promise<void> {
    this.messages = [];
    await this.page.goto('about:blank');
    await this.page.setContent(pageBundle.html.replace('<head>', `<head>${BRIDGE_SCRIPT}`));
    await this.waitForMessage('ready');
    await this.configure({});
    await this.post({ type: 'setState', isActive: true, isOpen: true });
    await this.post({ type: 'showKeyboard' });
    attachPage(this.context, SESSION_ID, {
      postMessage: (text) => void this.postText(text),
      focus: () => undefined,
      raiseKeyboard: () => undefined,
    });
    await this.print('');
  }

  configure(changes: Partial<PageOptions>): Promise<void> {
    return this.post({ type: 'configure', options: { ...DEFAULT_OPTIONS, ...changes } });
  }

  post(message: AppMessage): Promise<void> {
    return this.postText(formatAppMessage(message));
  }

  /** Resolves when the page has parsed `output` and drawn a frame. */
  async print(output: string | Uint8Array): Promise<void> {
    await new Promise((resolve) => this.terminal.output.write(Buffer.from(output), resolve));
    await this.page.evaluate(() => new Promise(requestAnimationFrame));
  }

  /** Returns everything that the shell has received, after the page's pending messages. */
  async readSentText(): Promise<string> {
    await this.print('');
    return this.sentText;
  }

  async readScreen(): Promise<string> {
    return (await this.page.getByRole('document', { name: 'Terminal screen' }).textContent()) ?? '';
  }

  async readSelection(): Promise<string> {
    await this.post({ type: 'readSelection' });
    return (await this.waitForMessage('selectionText')).text;
  }

  getMessages<Type extends PageMessage['type']>(type: Type): MessageOfType<Type>[] {
    return this.messages.filter((message): message is MessageOfType<Type> => message.type === type);
  }

  /** Resolves with the latest message of `type`. */
  async waitForMessage<Type extends PageMessage['type']>(type: Type): Promise<MessageOfType<Type>> {
    await expect.poll(() => this.getMessages(type).length, `${type} message`).toBeGreaterThan(0);
    return this.getMessages(type).reduce((_previous, message) => message);
  }

  /** Returns the centre of a visible cell. */
  async getCellCenter(column: number, row: number): Promise<Point> {
    const box = await this.page.locator('.xterm-screen').boundingBox();
    if (!box) {
      throw new Error('the terminal screen is not visible');
    }
    const { columns, rows } = this.terminal.size;
    return {
      x: box.x + ((column + 0.5) * box.width) / columns,
      y: box.y + ((row + 0.5) * box.height) / rows,
    };
  }

  /** Dispatches the event as react-native-webview does on Android. */
  private async postText(text: string): Promise<void> {
    await this.page.evaluate((data) => {
      document.dispatchEvent(new MessageEvent('message', { data }));
    }, text);
  }
}

export const test = base.extend<{ harness: TerminalPageHarness; device: DeviceInput }>({
  viewport: { width: 390, height: 500 },
  hasTouch: true,
  harness: async ({ page }, provide) => {
    const harness = new TerminalPageHarness(page);
    await page.exposeFunction('postToTest', (json: string) => harness.handleMessage(json));
    await harness.load();
    await provide(harness);
    await harness.print('');
  },
  device: async ({ page }, provide) => provide(await DeviceInput.connect(page)),
});
