import fc from 'fast-check';
import {
  canPan,
  createViewport,
  getScale,
  MAX_ZOOM,
  panViewport,
  revealPoint,
  toAreaPoint,
  toDesktopPoint,
  zoomViewport,
} from './desktop-viewport';

const AREA = { width: 1000, height: 800 };
const fitted = createViewport(AREA, { width: 2000, height: 1600 });

describe('createViewport', () => {
  it('scales and centres a desktop of another aspect ratio', () => {
    const viewport = createViewport(AREA, { width: 2000, height: 1000 });
    expect([getScale(viewport), viewport.origin]).toEqual([0.5, { x: 0, y: 150 }]);
  });

  it('leaves nothing to pan', () => {
    expect(canPan(fitted)).toBe(false);
  });
});

describe('zoomViewport', () => {
  it('keeps the desktop pixel under the focus', () => {
    const focusArbitrary = fc.record({ x: fc.nat(AREA.width), y: fc.nat(AREA.height) });
    fc.assert(
      fc.property(focusArbitrary, fc.double({ min: 1, max: 20, noNaN: true }), (focus, factor) => {
        const { x, y } = toDesktopPoint(zoomViewport(fitted, factor, focus), focus);
        expect(x).toBeCloseTo(focus.x * 2);
        expect(y).toBeCloseTo(focus.y * 2);
      }),
    );
  });

  it.each([
    [0.1, 1],
    [100, MAX_ZOOM],
  ])('limits a factor of %d to a zoom of %d', (factor, expectedZoom) => {
    expect(zoomViewport(fitted, factor, { x: 0, y: 0 }).zoom).toBe(expectedZoom);
  });
});

describe('panViewport', () => {
  it('stops at the edges of the desktop', () => {
    const zoomed = zoomViewport(fitted, 2, { x: 500, y: 400 });
    expect(panViewport(zoomed, { x: 5000, y: -5000 }).origin).toEqual({ x: 0, y: -800 });
  });
});

describe('revealPoint', () => {
  const covered = { ...fitted, coveredHeight: 400 };

  it('lifts a point above the covered height', () => {
    const point = { x: 1000, y: 1400 };
    expect(toAreaPoint(revealPoint(covered, point), point).y).toBeLessThan(400);
  });

  it('does not pan for a visible point', () => {
    expect(revealPoint(covered, { x: 1000, y: 400 }).origin).toEqual({ x: 0, y: 0 });
  });
});
