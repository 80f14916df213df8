import { Unicode11Addon } from '@xterm/addon-unicode11';
import { WebLinksAddon } from '@xterm/addon-web-links';
import { Terminal } from '@xterm/xterm';
import type { TerminalInput } from '../../src/domain/key-encoding';
import type { AppMessage, PageOptions } from '../../src/domain/terminal-messages';
import { Appearance, FONT_FAMILY } from './appearance';
import { postToApp } from './bridge';
import { appendElement, clamp } from './dom';
import { Finder } from './finder';
import { GestureRecognizer } from './gestures';
import { GpuRenderer } from './gpu-renderer';
import { Grid, type Point } from './grid';
import { InputField } from './input-field';
import { Output } from './output';
import { mirrorScreenText } from './screen-text';
import { Scroller } from './scroller';
import { TouchSelection } from './touch-selection';

/** xterm.js passes only http and https links. `href` shows a look-alike host name as Punycode. */
function reportLink(_event: MouseEvent, uri: string): void {
  postToApp({ type: 'linkActivated', url: new URL(uri).href });
}

function openTerminal(): { terminal: Terminal; field: HTMLTextAreaElement } {
  const terminal = new Terminal({
    // The Unicode and search addons use proposed APIs.
    allowProposedApi: true,
    fontFamily: FONT_FAMILY,
    altClickMovesCursor: false,
    macOptionClickForcesSelection: true,
    linkHandler: { activate: reportLink },
  });
  terminal.loadAddon(new Unicode11Addon());
  terminal.unicode.activeVersion = '11';
  terminal.loadAddon(new WebLinksAddon(reportLink));
  terminal.open(appendElement('terminal-container'));
  if (!terminal.textarea) {
    throw new Error('terminal.open did not create a textarea');
  }
  terminal.textarea.readOnly = true;
  return { terminal, field: terminal.textarea };
}

/** Connects the emulator, the input and touch layers, and the app's messages. */
export class TerminalPage {
  private readonly terminal: Terminal;
  private readonly field: HTMLTextAreaElement;
  private readonly grid: Grid;
  private readonly appearance: Appearance;
  private readonly gpuRenderer: GpuRenderer;
  private readonly output: Output;
  private readonly finder: Finder;
  private readonly scroller: Scroller;
  private readonly selection: TouchSelection;
  private readonly inputField: InputField;
  private options: PageOptions | null = null;
  private isActive = false;

  constructor() {
    ({ terminal: this.terminal, field: this.field } = openTerminal());
    this.grid = new Grid(this.terminal);
    this.appearance = new Appearance(this.terminal);
    this.gpuRenderer = new GpuRenderer(this.terminal, () => this.appearance.fit());
    this.output = new Output(this.terminal);
    this.finder = new Finder(this.terminal);
    this.scroller = new Scroller(this.terminal, this.grid);
    this.selection = new TouchSelection(this.terminal, this.grid);
    this.inputField = new InputField(this.field, this.grid, (input) => this.postInput(input));
    mirrorScreenText(this.terminal);
    this.listenToPointers();
    this.field.addEventListener('focus', () => {
      if (!this.isActive) {
        postToApp({ type: 'focused' });
      }
    });
  }

  handleMessage(message: AppMessage): void {
    switch (message.type) {
      case 'output':
        return this.output.write(message.data, message.isStale);
      case 'configure':
        return this.configure(message.options);
      case 'setState':
        return this.setState(message.isActive, message.isOpen);
      case 'ping':
        return postToApp({ type: 'pong' });
      case 'showKeyboard':
        return this.showKeyboard();
      case 'hideKeyboard':
        return this.terminal.blur();
      case 'inputSent':
        this.inputField.forgetTypedText();
        return this.revealCursor();
      case 'selectAll':
        return this.selection.selectAll();
      case 'clearSelection':
        return this.selection.clear();
      case 'readSelection':
        postToApp({ type: 'selectionText', text: this.terminal.getSelection() });
        return this.selection.clear();
      case 'find':
        this.selection.hideActions();
        return this.finder.find(message.query, message.step);
      case 'endFind':
        return this.finder.clear();
    }
  }

  private configure(options: PageOptions): void {
    this.options = options;
    this.terminal.options.scrollback = options.scrollbackLines;
    this.inputField.optionAsMeta = options.optionAsMeta;
    this.appearance.setColors(options.colors);
    this.appearance.setFontSize(options.fontSize);
  }

  private setState(isActive: boolean, isOpen: boolean): void {
    // A repeated `isActive: false` can predate the tap that has just focused this page.
    const isDeactivated = this.isActive && !isActive;
    // iOS shows no keyboard for a field that gained focus while it was read-only.
    if (isDeactivated || (isOpen && this.field.readOnly)) {
      this.terminal.blur();
      this.selection.hideActions();
    }
    if (isActive) {
      this.gpuRenderer.enable();
      this.appearance.fit();
    }
    this.isActive = isActive;
    this.field.readOnly = !isOpen;
  }

  private showKeyboard(): void {
    this.terminal.focus();
    if (!this.field.readOnly) {
      postToApp({ type: 'keyboardNeeded' });
    }
  }

  private postInput(input: TerminalInput): void {
    postToApp({ type: 'input', input });
    this.revealCursor();
  }

  private revealCursor(): void {
    this.scroller.stop();
    this.selection.clear();
    const { viewportY, baseY } = this.terminal.buffer.active;
    if (viewportY !== baseY) {
      this.terminal.scrollToBottom();
    }
  }

  private listenToPointers(): void {
    new GestureRecognizer({
      scroller: this.scroller,
      selection: this.selection,
      onTap: (point) => this.handleTap(point),
      onPinch: (scale) => this.scaleFont(scale),
      onPinchEnd: () => {
        postToApp({ type: 'pinched', fontSize: this.terminal.options.fontSize ?? 0 });
      },
    }).start();

    const handleContextMenu = (event: MouseEvent): void => {
      event.preventDefault();
      event.stopPropagation();
      if (this.terminal.modes.mouseTrackingMode === 'none') {
        this.selection.showActions(this.grid.getCellAt({ x: event.clientX, y: event.clientY }));
      }
    };
    window.addEventListener('contextmenu', handleContextMenu, { capture: true });
    window.addEventListener('mousedown', () => this.selection.hideActions());
  }

  private handleTap({ x, y }: Point): void {
    if (this.selection.isShowing) {
      this.selection.clear();
      return;
    }
    this.showKeyboard();
    // As a click, the tap activates a link and is reported to the program.
    for (const type of ['mousemove', 'mousedown', 'mouseup']) {
      this.grid.screenElement.dispatchEvent(
        new MouseEvent(type, {
          clientX: x,
          clientY: y,
          detail: 1,
          bubbles: true,
          cancelable: true,
        }),
      );
    }
  }

  private scaleFont(scale: number): void {
    if (this.options) {
      const { fontSize, fontSizeRange } = this.options;
      const scaledSize = clamp(Math.round(fontSize * scale), fontSizeRange.min, fontSizeRange.max);
      if (scaledSize !== this.terminal.options.fontSize) {
        this.appearance.setFontSize(scaledSize);
      }
    }
  }
}
