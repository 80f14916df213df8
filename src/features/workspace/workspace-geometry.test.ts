import type { Layout } from '@/components/ui/use-layout';
import { canShowSessionBesideHostList, getPaneArea, TAB_STRIP_HEIGHT } from './workspace-geometry';

const PHONE: Layout = {
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
  isCompact: true,
  isShort: false,
  railEnd: 0,
  tabBarOffset: 34,
  contentBottomPadding: 114,
};
const OPTIONS = {
  workspaceWidth: 390,
  isHostListCollapsed: true,
  isSplit: false,
  hasTabStrip: true,
  keyboardHeight: 0,
  keyBarHeight: 100,
};

const HOST_LIST_END = 386;

describe('canShowSessionBesideHostList', () => {
  it.each([
    [834, 1194, false],
    [1032, 1376, false],
    [1080, 810, true],
  ])('for a %d by %d window returns %s', (width, height, expected) => {
    const tablet = { ...PHONE, width, height, isCompact: false };

    expect(canShowSessionBesideHostList(tablet, HOST_LIST_END)).toBe(expected);
  });
});

describe('getPaneArea', () => {
  it('lies between the tab strip and the key bar above the home bar', () => {
    const { top, height } = getPaneArea(PHONE, OPTIONS);

    expect([top, top + height]).toEqual([47 + TAB_STRIP_HEIGHT, 844 - 34 - 100]);
  });

  it('ends above the key bar when the keyboard covers the home bar', () => {
    const { top, height } = getPaneArea(PHONE, { ...OPTIONS, keyboardHeight: 336 });

    expect(top + height).toBe(844 - 336 - 100);
  });

  it('starts below the status bar when the tab strip is hidden', () => {
    expect(getPaneArea(PHONE, { ...OPTIONS, hasTabStrip: false }).top).toBe(47);
  });

  it('avoids the side insets in landscape', () => {
    const insets = { top: 0, bottom: 21, left: 47, right: 47 };
    const landscape = {
      ...PHONE,
      width: 844,
      height: 390,
      insets,
      isCompact: false,
      isShort: true,
    };

    expect(getPaneArea(landscape, { ...OPTIONS, workspaceWidth: 844 })).toMatchObject({
      left: 47,
      width: 750,
    });
  });
});
