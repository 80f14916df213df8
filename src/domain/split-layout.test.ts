import fc from 'fast-check';
import {
  canSplit,
  computeGeometry,
  createPaneLayout,
  insertPane,
  listSessionIds,
  removePane,
  setSplitRatio,
  type SplitDirection,
} from './split-layout';

const BOUNDS = { left: 0, top: 0, width: 810, height: 610 };
const GAP = 10;

const twoPanes = insertPane(createPaneLayout('a'), 'a', 'vertical', 'b');
const threePanes = insertPane(twoPanes, 'b', 'horizontal', 'c');

describe('computeGeometry', () => {
  it('places a vertical split side by side and a horizontal split stacked', () => {
    expect(computeGeometry(threePanes, BOUNDS, GAP).panes).toEqual([
      { sessionId: 'a', frame: { left: 0, top: 0, width: 400, height: 610 } },
      { sessionId: 'b', frame: { left: 410, top: 0, width: 400, height: 300 } },
      { sessionId: 'c', frame: { left: 410, top: 310, width: 400, height: 300 } },
    ]);
  });

  it('returns each divider with the path of its split', () => {
    expect(computeGeometry(threePanes, BOUNDS, GAP).dividers).toMatchObject([
      { path: [], frame: { left: 400, top: 0, width: 10, height: 610 } },
      { path: ['second'], frame: { left: 410, top: 300, width: 400, height: 10 } },
    ]);
  });

  it('fills the bounds with panes and dividers after any sequence of splits', () => {
    const splitArbitrary = fc.record({
      paneIndex: fc.nat(),
      direction: fc.constantFrom<SplitDirection>('vertical', 'horizontal'),
      ratio: fc.double({ min: -1, max: 2, noNaN: true }),
    });
    const property = fc.property(fc.array(splitArbitrary, { maxLength: 3 }), (splits) => {
      const layout = splits.reduce((current, { paneIndex, direction, ratio }, index) => {
        const target = String(paneIndex % (index + 1));
        return setSplitRatio(insertPane(current, target, direction, String(index + 1)), [], ratio);
      }, createPaneLayout('0'));
      const { panes, dividers } = computeGeometry(layout, BOUNDS, GAP);
      const areas = [...panes, ...dividers].map(({ frame }) => frame.width * frame.height);

      expect(areas.reduce((sum, area) => sum + area)).toBe(BOUNDS.width * BOUNDS.height);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('removePane', () => {
  it('gives the space to the sibling', () => {
    expect(removePane(threePanes, 'c')).toEqual(twoPanes);
  });

  it('returns null for the only pane', () => {
    expect(removePane(createPaneLayout('a'), 'a')).toBeNull();
  });
});

describe('setSplitRatio', () => {
  it('changes only the split at path', () => {
    expect(setSplitRatio(threePanes, ['second'], 0.3)).toMatchObject({
      ratio: 0.5,
      second: { ratio: 0.3 },
    });
  });

  it.each([
    [-2, 0.15],
    [2, 0.85],
  ])('clamps ratio %d to %d', (ratio, expectedRatio) => {
    expect(setSplitRatio(twoPanes, [], ratio)).toMatchObject({ ratio: expectedRatio });
  });
});

describe('listSessionIds', () => {
  it('lists left before right and top before bottom', () => {
    const fourPanes = insertPane(threePanes, 'a', 'horizontal', 'd');

    expect(listSessionIds(fourPanes)).toEqual(['a', 'd', 'b', 'c']);
  });
});

describe('canSplit', () => {
  it('allows a fourth pane and no fifth', () => {
    const fourPanes = insertPane(threePanes, 'a', 'horizontal', 'd');

    expect([canSplit(threePanes), canSplit(fourPanes)]).toEqual([true, false]);
  });
});
