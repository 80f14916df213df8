import { DragGeometry, findVisibleRowIndex } from './drag-geometry';

/** A pane stacked under another, with its list from y = 350 to y = 550. */
function createGeometry(scrollOffset = 0): DragGeometry {
  const geometry = new DragGeometry();
  geometry.updatePane('remote', {
    frame: { x: 0, y: 300, width: 380, height: 300 },
    listTop: 50,
    listHeight: 200,
    findRowIndex: (contentY) => Math.floor(contentY / 48),
    scrollOffset,
  });
  return geometry;
}

describe('DragGeometry', () => {
  it('finds the row under a point of the list', () => {
    const geometry = createGeometry();
    const point = geometry.convertListPoint('remote', { x: 10, y: 100 });
    expect(geometry.getRowIndex('remote', point)).toBe(2);
  });

  it('counts the rows that have scrolled out of view', () => {
    expect(createGeometry(480).getRowIndex('remote', { x: 10, y: 360 })).toBe(10);
  });

  it.each([
    ['toolbar', 340],
    ['footer', 560],
  ])('finds no row behind the %s of a scrolled list', (_part, y) => {
    expect(createGeometry(480).getRowIndex('remote', { x: 10, y })).toBe(-1);
  });

  it.each([
    ['up over the toolbar', 320, -1],
    ['up at the top edge', 360, -1],
    ['nowhere at the centre of the first row', 374, 0],
    ['down at the bottom edge', 540, 1],
  ])('scrolls %s', (_position, y, expectedDirection) => {
    expect(createGeometry().getScrollDirection('remote', { x: 10, y })).toBe(expectedDirection);
  });

  it.each([
    [-50, 0],
    [5000, 800],
  ])('limits a scroll to offset %d to the content', (offset, expectedOffset) => {
    const geometry = createGeometry();
    const scrollToOffset = jest.fn();
    geometry.updatePane('remote', { contentHeight: 1000, scrollToOffset });

    geometry.scrollList('remote', offset);

    expect(scrollToOffset).toHaveBeenCalledWith(expectedOffset);
  });
});

describe('findVisibleRowIndex', () => {
  // A row of 55 points is 144 pixels high at a density of 2.625.
  const height = 144 / 2.625;
  const list = {
    getLayout: (index: number) => ({ x: 0, y: index * height, width: 380, height }),
    computeVisibleIndices: () => ({ startIndex: 5000, endIndex: 5009 }),
  };

  it('finds a row far down a list whose rows are rounded to pixels', () => {
    expect(findVisibleRowIndex(list, 5003.5 * height)).toBe(5003);
  });

  it('finds no row below the last', () => {
    expect(findVisibleRowIndex(list, 5010.5 * height)).toBe(-1);
  });
});
