import { clampValue, type Point, type Size } from './geometry';

export const MAX_ZOOM = 8;

/** The distance in points that `revealPoint` keeps between its point and a visible edge. */
const REVEAL_MARGIN = 48;

/** Where a remote desktop lies in the area that shows it. */
export interface Viewport {
  /** In points. */
  area: Size;
  /** In desktop pixels. */
  desktop: Size;
  /** The height at the bottom of `area` that the keyboard covers. */
  coveredHeight: number;
  /** At 1 the whole desktop fits `area`. */
  zoom: number;
  /** The desktop's top left corner in `area`. */
  origin: Point;
}

/** Fits `desktop` into `area`, centred. */
export function createViewport(area: Size, desktop: Size, coveredHeight = 0): Viewport {
  return clampOrigin({ area, desktop, coveredHeight, zoom: 1, origin: { x: 0, y: 0 } });
}

/** Returns points per desktop pixel. */
export function getScale({ area, desktop, zoom }: Viewport): number {
  return zoom * Math.min(area.width / desktop.width, area.height / desktop.height);
}

export function toDesktopPoint(viewport: Viewport, { x, y }: Point): Point {
  const scale = getScale(viewport);
  return { x: (x - viewport.origin.x) / scale, y: (y - viewport.origin.y) / scale };
}

export function toAreaPoint(viewport: Viewport, { x, y }: Point): Point {
  const scale = getScale(viewport);
  return { x: viewport.origin.x + x * scale, y: viewport.origin.y + y * scale };
}

export function isOnDesktop({ desktop }: Viewport, { x, y }: Point): boolean {
  return x >= 0 && y >= 0 && x < desktop.width && y < desktop.height;
}

export function clampToDesktop({ desktop }: Viewport, { x, y }: Point): Point {
  return { x: clampValue(x, 0, desktop.width - 1), y: clampValue(y, 0, desktop.height - 1) };
}

/** Returns whether part of the desktop is out of sight. */
export function canPan(viewport: Viewport): boolean {
  const { width, height } = getFreeSpace(viewport);
  // An exact fit can leave a rounding error.
  return Math.min(width, height) < -0.5;
}

export function panViewport(viewport: Viewport, delta: Point): Viewport {
  const { x, y } = viewport.origin;
  return clampOrigin({ ...viewport, origin: { x: x + delta.x, y: y + delta.y } });
}

/** Multiplies the zoom by `factor`, and keeps the desktop pixel under `focus` where it is. */
export function zoomViewport(viewport: Viewport, factor: number, focus: Point): Viewport {
  const zoom = clampValue(viewport.zoom * factor, 1, MAX_ZOOM);
  const ratio = zoom / viewport.zoom;
  const origin = {
    x: focus.x - (focus.x - viewport.origin.x) * ratio,
    y: focus.y - (focus.y - viewport.origin.y) * ratio,
  };
  return clampOrigin({ ...viewport, zoom, origin });
}

/** Pans by the least distance that brings `desktopPoint` into the uncovered part of the area. */
export function revealPoint(viewport: Viewport, desktopPoint: Point): Viewport {
  const { x, y } = toAreaPoint(viewport, desktopPoint);
  const { width, height } = getVisibleSize(viewport);
  const getShift = (position: number, length: number): number => {
    const margin = Math.min(REVEAL_MARGIN, length / 2);
    return clampValue(position, margin, length - margin) - position;
  };
  return panViewport(viewport, { x: getShift(x, width), y: getShift(y, height) });
}

function getVisibleSize({ area, coveredHeight }: Viewport): Size {
  return { width: area.width, height: Math.max(area.height - coveredHeight, 0) };
}

/** A negative length is the overflow on that axis. */
function getFreeSpace(viewport: Viewport): Size {
  const scale = getScale(viewport);
  const { width, height } = getVisibleSize(viewport);
  return {
    width: width - viewport.desktop.width * scale,
    height: height - viewport.desktop.height * scale,
  };
}

/** Centres an axis that fits, and leaves no gap on one that overflows. */
function clampOrigin(viewport: Viewport): Viewport {
  const { width, height } = getFreeSpace(viewport);
  const clampAxis = (position: number, freeLength: number): number =>
    freeLength >= 0 ? freeLength / 2 : clampValue(position, freeLength, 0);
  const { x, y } = viewport.origin;
  return { ...viewport, origin: { x: clampAxis(x, width), y: clampAxis(y, height) } };
}
