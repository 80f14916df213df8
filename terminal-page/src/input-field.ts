import type { TerminalInput } from '../../src/domain/key-encoding';
import { findShortcut } from '../../src/domain/terminal-shortcuts';
import { postToApp } from './bridge';
import { appendElement } from './dom';
import { EditTracker, PADDING } from '../../src/domain/edit-tracker';
import type { Grid } from './grid';
import { translateKeyEvent } from './key-events';

/** The `keyCode` of a key press that an input method handles. */
const IME_KEY_CODE = 229;

/** Text that an input method still has to convert: Han, kana, Hangul, Zhuyin, full-width forms. */
const CONVERTIBLE_TEXT = /[\u1100-\u11ff\u2e80-\u9fff\uac00-\ud7ff\uff00-\uffef]/;

const IS_WEBKIT = navigator.vendor.startsWith('Apple');

const FIELD_ATTRIBUTES = {
  'aria-label': 'Terminal input',
  autocomplete: 'off',
  autocorrect: 'off',
  autocapitalize: 'none',
  // In WebKit this also turns off smart quotes and dashes.
  spellcheck: 'false',
  writingsuggestions: 'false',
};

/**
 * Replaces the keyboard handling of xterm.js, which repeats or drops composed text. It keeps the
 * textarea of xterm.js, so the cursor, focus reports and the candidate window's position still work.
 *
 * Android keyboards compose ordinary words, so a composition is sent as it changes. It is deferred
 * until it ends only when it is a step towards other text, as romaji or a dead key is.
 */
export class InputField {
  optionAsMeta = false;

  private readonly preview = appendElement('composition-preview');
  private tracker = new EditTracker();
  private knownValue = '';
  private composition: 'none' | 'immediate' | 'deferred' = 'none';
  private isLastKeyForConversion = false;

  constructor(
    private readonly field: HTMLTextAreaElement,
    private readonly grid: Grid,
    private readonly onInput: (input: TerminalInput) => void,
  ) {
    for (const [name, value] of Object.entries(FIELD_ATTRIBUTES)) {
      field.setAttribute(name, value);
    }
    this.reset();

    this.intercept('keydown', (event) => this.handleKeyDown(event));
    this.intercept('keypress');
    this.intercept('keyup');
    this.intercept('beforeinput', (event) => {
      this.discardForeignValue();
      // Undo, by Cmd+Z or a shake, would restore old text in the field and send it.
      if (event.inputType.startsWith('history')) {
        event.preventDefault();
      }
    });
    this.intercept('input', () => this.handleEdit());
    this.intercept('compositionstart', () => this.startComposition());
    this.intercept('compositionupdate');
    this.intercept('compositionend', () => this.endComposition());
    this.intercept('paste', (event) => {
      event.preventDefault();
      this.sendInput({ kind: 'paste', text: event.clipboardData?.getData('text/plain') ?? '' });
    });
    field.addEventListener('focus', () => this.reset());
    field.addEventListener('blur', () => this.reset());
    document.addEventListener('selectionchange', () => this.keepCaretAtEnd());
  }

  /** Call after the line changed by other means, so that the keyboard cannot revise old text. */
  forgetTypedText(): void {
    if (this.composition !== 'deferred' && this.field.value !== PADDING) {
      this.reset();
    }
  }

  /** Handles the field's events of `type` before xterm.js can. */
  private intercept<Type extends keyof WindowEventMap>(
    type: Type,
    listener?: (event: WindowEventMap[Type]) => void,
  ): void {
    const handleEvent = (event: WindowEventMap[Type]): void => {
      if (event.target === this.field) {
        event.stopPropagation();
        listener?.(event);
      }
    };
    window.addEventListener(type, handleEvent, { capture: true });
  }

  private reset(): void {
    this.composition = 'none';
    this.preview.textContent = '';
    this.tracker = new EditTracker();
    this.knownValue = PADDING;
    this.field.value = PADDING;
    this.field.setSelectionRange(PADDING.length, PADDING.length);
  }

  /** On Linux and Android, xterm.js copies a mouse selection into the field. */
  private discardForeignValue(): void {
    if (this.composition === 'none' && this.field.value !== this.knownValue) {
      this.reset();
    }
  }

  /** A drag on the space bar moves the caret, and edits are meaningful only at the end. */
  private keepCaretAtEnd(): void {
    const { selectionStart, selectionEnd, value } = this.field;
    const isCaretInside = selectionStart === selectionEnd && selectionEnd < value.length;
    if (isCaretInside && this.composition === 'none') {
      this.field.setSelectionRange(value.length, value.length);
    }
  }

  private handleKeyDown(event: KeyboardEvent): void {
    this.discardForeignValue();
    const isImeKey = event.keyCode === IME_KEY_CODE;
    // Android's on-screen keyboards do not identify their keys.
    this.isLastKeyForConversion =
      event.key === 'Dead' || (isImeKey && event.key !== 'Unidentified');

    // An Option dead key has the IME key code, yet is a Meta chord when optionAsMeta is set.
    if (isImeKey && !(event.altKey && this.optionAsMeta && this.composition === 'none')) {
      return;
    }
    const shortcut = findShortcut(event);
    // WebKit's own Cmd+V raises a paste event, without the system's permission prompt.
    if (shortcut && !(IS_WEBKIT && shortcut === 'paste' && event.metaKey)) {
      event.preventDefault();
      postToApp({ type: 'shortcut', shortcut });
      return;
    }
    const input = translateKeyEvent(event, this.optionAsMeta);
    if (input) {
      event.preventDefault();
      this.sendInput(input);
    }
  }

  private sendInput(input: TerminalInput): void {
    this.sendEdits(this.composition === 'deferred');
    this.onInput(input);
    this.composition = 'none';
    this.forgetTypedText();
  }

  private startComposition(): void {
    this.discardForeignValue();
    // WebKit composes only for conversion, and sends the keydown after this event.
    this.composition = IS_WEBKIT || this.isLastKeyForConversion ? 'deferred' : 'immediate';
  }

  private endComposition(): void {
    const wasDeferred = this.composition === 'deferred';
    this.composition = 'none';
    this.sendEdits(wasDeferred);
  }

  private handleEdit(): void {
    this.knownValue = this.field.value;
    const unsentText = this.tracker.getUnsentText(this.field.value);
    if (this.composition === 'immediate' && CONVERTIBLE_TEXT.test(unsentText)) {
      this.composition = 'deferred';
    }
    if (this.composition === 'deferred') {
      this.showPreview(unsentText);
      return;
    }
    this.sendEdits(false);
    // The field is rewritten as rarely as possible, because that ends dictation.
    if (this.composition === 'none' && (this.tracker.needsReset || unsentText.includes('\n'))) {
      this.reset();
    }
  }

  private sendEdits(isVerbatim: boolean): void {
    this.preview.textContent = '';
    this.knownValue = this.field.value;
    for (const input of this.tracker.update(this.field.value, isVerbatim)) {
      this.onInput(input);
    }
  }

  private showPreview(text: string): void {
    this.preview.textContent = text;
    const { x, y } = this.grid.getCellOrigin(this.grid.getCursorCell());
    this.preview.style.top = `${y}px`;
    this.preview.style.left = '0';
    this.preview.style.left = `${Math.min(x, window.innerWidth - this.preview.offsetWidth)}px`;
  }
}
