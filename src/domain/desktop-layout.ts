import type { Size } from './geometry';

/** The part of the window that a full-screen desktop fills, in points. */
export interface Display extends Size {
  pixelRatio: number;
}

/** Returns the size in desktop pixels and the Windows scale factor to ask the server for. */
export function getDesktopLayout(
  { width, height, pixelRatio }: Display,
  isNativeResolution: boolean,
): Size & { scalePercent: number } {
  const scale = isNativeResolution ? pixelRatio : 1;
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
    scalePercent: Math.round(scale * 100),
  };
}
