import { DragGeometry } from './drag-geometry';

/** A pane stacked under another, with its list from y = 350 to y = 550. */
function createGeometry(scrollOffset = 0): DragGeometry {
  const geometry = new DragGeometry();
  geometry.updatePane('remote', {
    frame: { x: 0, y: 300, width: 380, height: 300 },
    listTop: 50,
    listHeight: 200,
    rowHeight: 48,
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
});
