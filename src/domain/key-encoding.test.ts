import {
  encodeInput,
  needsPasteConfirmation,
  type InputModes,
  type KeyModifiers,
} from './key-encoding';

const DEFAULT_INPUT_MODES: InputModes = { applicationCursor: false, bracketedPaste: false };
const APPLICATION_CURSOR: InputModes = { ...DEFAULT_INPUT_MODES, applicationCursor: true };
const BRACKETED_PASTE: InputModes = { ...DEFAULT_INPUT_MODES, bracketedPaste: true };

describe('encodeInput', () => {
  it.each<[string, KeyModifiers, string]>([
    ['Enter', {}, '\r'],
    ['Backspace', {}, '\x7f'],
    ['Backspace', { ctrl: true }, '\b'],
    ['Backspace', { alt: true }, '\x1b\x7f'],
    ['Tab', { shift: true }, '\x1b[Z'],
    ['ArrowUp', {}, '\x1b[A'],
    ['ArrowLeft', { ctrl: true }, '\x1b[1;5D'],
    ['Home', {}, '\x1b[H'],
    ['PageDown', {}, '\x1b[6~'],
    ['F1', {}, '\x1bOP'],
    ['F4', { shift: true }, '\x1b[1;2S'],
    ['F12', { alt: true }, '\x1b[24;3~'],
    ['c', { ctrl: true }, '\x03'],
    ['C', { ctrl: true }, '\x03'],
    ['[', { ctrl: true }, '\x1b'],
    [' ', { ctrl: true }, '\x00'],
    ['/', { ctrl: true }, '\x1f'],
    ['é', { ctrl: true }, 'é'],
    ['x', { ctrl: true, alt: true }, '\x1b\x18'],
  ])('encodes %j with %j as %j', (key, modifiers, expected) => {
    expect(encodeInput({ kind: 'key', key, modifiers }, DEFAULT_INPUT_MODES)).toBe(expected);
  });

  it('uses SS3 for a cursor key in application cursor mode', () => {
    const input = { kind: 'key', key: 'ArrowUp', modifiers: {} } as const;
    expect(encodeInput(input, APPLICATION_CURSOR)).toBe('\x1bOA');
  });

  it('keeps CSI for a modified cursor key in application cursor mode', () => {
    const input = { kind: 'key', key: 'ArrowUp', modifiers: { alt: true } } as const;
    expect(encodeInput(input, APPLICATION_CURSOR)).toBe('\x1b[1;3A');
  });

  it('sends each line break of a paste as a carriage return', () => {
    expect(encodeInput({ kind: 'paste', text: 'a\r\nb\nc' }, DEFAULT_INPUT_MODES)).toBe('a\rb\rc');
  });

  it('keeps tabs and emoji in a bracketed paste', () => {
    expect(encodeInput({ kind: 'paste', text: '\t🚀' }, BRACKETED_PASTE)).toBe(
      '\x1b[200~\t🚀\x1b[201~',
    );
  });

  it('does not let pasted text end the bracket', () => {
    expect(encodeInput({ kind: 'paste', text: 'a\x1b[201~\x03b' }, BRACKETED_PASTE)).toBe(
      '\x1b[200~a[201~b\x1b[201~',
    );
  });
});

describe('needsPasteConfirmation', () => {
  it.each<[string, InputModes, boolean]>([
    ['ls', DEFAULT_INPUT_MODES, false],
    ['ls\n', DEFAULT_INPUT_MODES, true],
    ['ls\rpwd', DEFAULT_INPUT_MODES, true],
    ['ls\npwd', BRACKETED_PASTE, false],
  ])('for %j in %j returns %j', (text, modes, expected) => {
    expect(needsPasteConfirmation(text, modes)).toBe(expected);
  });
});
