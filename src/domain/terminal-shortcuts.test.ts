import { findShortcut, type KeyChord } from './terminal-shortcuts';

function parseChord(notation: string): KeyChord {
  const parts = notation.split(' ');
  return {
    key: parts.at(-1) ?? '',
    ctrlKey: parts.includes('Ctrl'),
    altKey: parts.includes('Alt'),
    shiftKey: parts.includes('Shift'),
    metaKey: parts.includes('Cmd'),
  };
}

describe('findShortcut', () => {
  it.each([
    ['Cmd t', 'newTab'],
    ['Ctrl Shift T', 'newTab'],
    ['Cmd d', 'splitVertically'],
    ['Cmd Shift d', 'splitHorizontally'],
    ['Ctrl Tab', 'nextTab'],
    ['Ctrl Shift Tab', 'previousTab'],
    ['Cmd ]', 'nextPane'],
    ['Cmd Shift }', 'nextTab'],
    ['Ctrl Shift C', 'copy'],
    ['Cmd =', 'increaseFontSize'],
    ['Ctrl -', 'decreaseFontSize'],
  ])('maps %s to %s', (notation, expected) => {
    expect(findShortcut(parseChord(notation))).toBe(expected);
  });

  it.each(['t', 'Shift T', 'Ctrl c', 'Ctrl w', 'Ctrl [', 'Ctrl Shift _', 'Ctrl Alt Shift F'])(
    'leaves %s to the remote program',
    (notation) => {
      expect(findShortcut(parseChord(notation))).toBeNull();
    },
  );
});
