import type { ShellChannel, ShellEnd, ShellListener, TerminalSize } from '@/services/ssh-client';
import {
  colorText,
  getShortHostname,
  runShellCommand,
  splitWords,
  type ShellEnvironment,
} from './echo-shell-commands';

/** One CSI or SS3 escape sequence, or one character. */
const KEY_PATTERN = /\x1b(?:\[[0-9;?]*[@-~]|O[A-Z])|[^]/gu;
const CLEAR_SCREEN = '\x1b[H\x1b[2J';

/** A shell with line editing, history and the commands of echo-shell-commands.ts. */
export class EchoShell implements ShellChannel {
  /** Everything written to the channel, for tests. */
  receivedText = '';
  private line: string[] = [];
  private cursorIndex = 0;
  private readonly history: string[] = [];
  private historyIndex = 0;
  private isClosed = false;
  private readonly decoder = new TextDecoder();

  constructor(
    readonly environment: ShellEnvironment,
    private readonly listener: ShellListener,
    private readonly onRelease: () => void,
  ) {
    this.printPrompt();
  }

  write(bytes: Uint8Array): void {
    const text = this.decoder.decode(bytes, { stream: true });
    this.receivedText += text;
    for (const [key] of text.matchAll(KEY_PATTERN)) {
      // Cursor keys arrive as SS3 in application cursor mode.
      this.handleKey(key.replace('\x1bO', '\x1b['));
    }
  }

  resize(size: TerminalSize): void {
    this.environment.size = size;
  }

  /** The output of one command is bounded, so the stand-in never pauses. */
  acknowledge(): void {}

  close(): void {
    this.isClosed = true;
    this.onRelease();
  }

  end(end: ShellEnd): void {
    this.deliver(() => {
      this.close();
      this.listener.onClosed(end);
    });
  }

  private handleKey(key: string): void {
    const { line, cursorIndex } = this;
    switch (key) {
      case '\r':
      case '\n':
        return this.submitLine();
      case '\x7f':
      case '\b':
        return this.setLine(
          line.filter((_, index) => index !== cursorIndex - 1),
          cursorIndex - 1,
        );
      case '\x1b[3~':
        return this.setLine(
          line.filter((_, index) => index !== cursorIndex),
          cursorIndex,
        );
      case '\x1b[D':
        return this.setLine(line, cursorIndex - 1);
      case '\x1b[C':
        return this.setLine(line, cursorIndex + 1);
      case '\x01':
      case '\x1b[H':
        return this.setLine(line, 0);
      case '\x05':
      case '\x1b[F':
        return this.setLine(line, line.length);
      case '\x15':
        return this.setLine(line.slice(cursorIndex), 0);
      case '\x1b[A':
        return this.recallHistory(this.historyIndex - 1);
      case '\x1b[B':
        return this.recallHistory(this.historyIndex + 1);
      case '\x03':
        this.print('^C\n');
        return this.printPrompt();
      case '\x0c':
        this.print(CLEAR_SCREEN);
        this.printPrompt();
        return this.setLine(line, cursorIndex);
      case '\x04':
        return line.length === 0 ? this.exit(0) : undefined;
      default:
        return key >= ' ' ? this.insertCharacter(key) : undefined;
    }
  }

  private insertCharacter(character: string): void {
    const tail = this.line.slice(this.cursorIndex);
    this.line = [...this.line.slice(0, this.cursorIndex), character, ...tail];
    this.cursorIndex += 1;
    this.print(character + tail.join('') + '\b'.repeat(tail.length));
  }

  private setLine(line: string[], requestedIndex: number): void {
    const cursorIndex = Math.max(0, Math.min(requestedIndex, line.length));
    const moveToStart = '\b'.repeat(this.cursorIndex);
    this.print(`${moveToStart}${line.join('')}\x1b[K${'\b'.repeat(line.length - cursorIndex)}`);
    this.line = line;
    this.cursorIndex = cursorIndex;
  }

  private recallHistory(index: number): void {
    this.historyIndex = Math.max(0, Math.min(index, this.history.length));
    const line = [...(this.history[this.historyIndex] ?? '')];
    this.setLine(line, line.length);
  }

  private submitLine(): void {
    const text = this.line.join('');
    const [name] = splitWords(text);
    if (name !== undefined) {
      this.history.push(text);
    }
    this.print('\n');
    const { stdout, stderr, exitStatus } = runShellCommand(text, this.environment);
    if (name === 'exit') {
      this.exit(exitStatus);
      return;
    }
    this.print(name === 'clear' ? CLEAR_SCREEN : stdout + stderr);
    this.printPrompt();
  }

  private exit(exitStatus: number | null): void {
    this.print('logout\n');
    this.end({ reason: 'exited', exitStatus, signal: null });
  }

  private printPrompt(): void {
    const { username, address } = this.environment;
    this.line = [];
    this.cursorIndex = 0;
    this.historyIndex = this.history.length;
    const login = colorText('green', `${username}@${getShortHostname(address)}`);
    this.print(`${login}:${colorText('blue', '~')}$ `);
  }

  private print(text: string): void {
    if (text !== '') {
      const bytes = new TextEncoder().encode(text.replaceAll('\n', '\r\n'));
      this.deliver(() => this.listener.onData(bytes));
    }
  }

  /** The engine never calls a listener from inside `write`, so neither does the stand-in. */
  private deliver(callListener: () => void): void {
    void Promise.resolve().then(() => {
      if (!this.isClosed) {
        callListener();
      }
    });
  }
}
