import { translateKeyEvent, type KeyEventFields } from './key-events';

function translate(fields: Partial<KeyEventFields>, optionAsMeta = false) {
  const modifiers = { ctrlKey: false, altKey: false, shiftKey: false, metaKey: false };
  const defaults = { key: '', code: '', keyCode: 0, getModifierState: () => false, ...modifiers };
  return translateKeyEvent({ ...defaults, ...fields }, optionAsMeta);
}

describe('translateKeyEvent', () => {
  it.each(['a', 'Backspace', 'Dead', 'Unidentified'])('leaves %s to the input field', (key) => {
    expect(translate({ key })).toBeNull();
  });

  it('ignores a modifier key on its own', () => {
    expect(
      translate({ key: 'Control', code: 'ControlLeft', keyCode: 17, ctrlKey: true }),
    ).toBeNull();
  });

  it('sends Escape for Cmd+.', () => {
    expect(translate({ key: '.', metaKey: true })).toMatchObject({ key: 'Escape' });
  });

  it('uses the Latin letter for Ctrl on a Cyrillic layout', () => {
    expect(translate({ key: 'с', code: 'KeyC', ctrlKey: true })).toMatchObject({ key: 'c' });
  });

  it('sends Meta for an Alt that does not change the character', () => {
    expect(translate({ key: '.', code: 'Period', altKey: true })).toMatchObject({
      key: '.',
      modifiers: { alt: true },
    });
  });

  it('sends the character of an AltGr chord', () => {
    const getModifierState = (name: string): boolean => name === 'AltGraph';
    const event = { key: '@', code: 'KeyQ', ctrlKey: true, altKey: true, getModifierState };
    expect(translate(event)).toEqual({ kind: 'text', text: '@' });
  });

  it('follows the layout for Option as Meta', () => {
    const germanZ = { key: 'Ω', code: 'KeyY', keyCode: 90, altKey: true };
    expect(translate(germanZ, true)).toMatchObject({ key: 'z' });
  });
});
