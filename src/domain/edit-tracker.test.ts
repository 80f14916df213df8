import { encodeInput } from './key-encoding';
import { EditTracker, PADDING } from './edit-tracker';

const DEL = '\x7f';
const MODES = { applicationCursor: false, bracketedPaste: false };

/** Returns what is sent while the text after the padding takes each of `texts` in turn. */
function getSentText(...texts: string[]): string {
  const tracker = new EditTracker();
  const inputs = texts.flatMap((text) => tracker.update(PADDING + text));
  return inputs.map((input) => encodeInput(input, MODES)).join('');
}

describe('EditTracker', () => {
  it('sends nothing for an unchanged value', () => {
    expect(getSentText('a', 'a')).toBe('a');
  });

  it('erases an emoji with one Backspace', () => {
    expect(getSentText('🚀', '')).toBe(`🚀${DEL}`);
  });

  it('erases and retypes a word that dictation revises', () => {
    expect(getSentText('to', 'two')).toBe(`to${DEL}wo`);
  });

  it('sends one Backspace when a word deletion removes the padding', () => {
    expect(new EditTracker().update('')).toHaveLength(1);
  });

  it('keeps a double space that the keyboard turns into a full stop', () => {
    expect(getSentText('a ', 'a. ')).toBe(`a ${DEL}  `);
  });

  it('keeps a double space that is replaced in two edits', () => {
    expect(getSentText('a ', 'a', 'a. ')).toBe(`a ${DEL}  `);
  });

  it('keeps a double hyphen that the keyboard turns into a dash', () => {
    expect(getSentText('-', '—')).toBe(`-${DEL}--`);
  });

  it('sends a full stop and a space that replace nothing', () => {
    expect(getSentText('a', 'a. ')).toBe('a. ');
  });

  it('keeps the quotation marks of converted text', () => {
    expect(new EditTracker().update(`${PADDING}“好”`, true)).toEqual([
      { kind: 'text', text: '“好”' },
    ]);
  });

  it('treats several inserted lines as a paste', () => {
    expect(new EditTracker().update(`${PADDING}a\nb`)).toEqual([{ kind: 'paste', text: 'a\nb' }]);
  });
});
