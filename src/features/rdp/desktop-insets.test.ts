import { getDesktopInsets } from './desktop-insets';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const TABLET = { isCompact: false, isShort: false };

describe('getDesktopInsets', () => {
  it('extends the desktop under the home indicator of a tablet', () => {
    const insets = { ...NO_INSETS, bottom: 20 };
    expect(getDesktopInsets({ ...TABLET, insets })).toEqual(NO_INSETS);
  });

  it.each([
    ['a bar of system buttons', { ...TABLET, insets: { ...NO_INSETS, bottom: 48 } }],
    ['a camera cutout', { ...TABLET, insets: { ...NO_INSETS, top: 28 } }],
    ['the corners of a phone', { ...TABLET, isShort: true, insets: { ...NO_INSETS, bottom: 21 } }],
  ])('keeps the desktop clear of %s', (_obstacle, layout) => {
    expect(getDesktopInsets(layout)).toEqual(layout.insets);
  });
});
