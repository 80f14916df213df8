import { getDesktopLayout, type Display } from '@/domain/desktop-layout';
import {
  createViewport,
  revealPoint,
  toAreaPoint,
  zoomViewport,
  type Viewport,
} from '@/domain/desktop-viewport';
import type { Point, Size } from '@/domain/geometry';
import type { DesktopLayout } from '@/services/rdp-client';
import type { AppContext } from '@/state/app-context';
import { INITIAL_SIZE, type DesktopState } from './desktop-state';

/** A rotation or a split view drag reports many sizes, and Windows rearranges itself for each. */
export const RESIZE_DELAY_MS = 300;

function isSameSize(first: Size, second: Size): boolean {
  return first.width === second.width && first.height === second.height;
}

/** Decides the remote desktop's resolution, and where it lies in its pane. */
export class DesktopScreen {
  private display: Display = { ...INITIAL_SIZE, pixelRatio: 1 };
  private isNativeResolution = true;
  private requestedLayout: DesktopLayout | null = null;
  private resizeTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: AppContext,
    private readonly state: DesktopState,
  ) {}

  /** Returns the layout for a new connection to sign in with. */
  createInitialLayout(isNativeResolution: boolean): DesktopLayout {
    this.isNativeResolution = isNativeResolution;
    this.requestedLayout = getDesktopLayout(this.display, isNativeResolution);
    return this.requestedLayout;
  }

  setDisplay(display: Display): void {
    this.display = display;
    this.scheduleResize();
  }

  /** Asks the server for the display's layout once it has been stable for `RESIZE_DELAY_MS`. */
  scheduleResize(): void {
    this.cancelResize();
    const { connection } = this.state;
    const { requestedLayout } = this;
    const layout = getDesktopLayout(this.display, this.isNativeResolution);
    const isRequested =
      requestedLayout?.scalePercent === layout.scalePercent && isSameSize(requestedLayout, layout);
    if (connection && !isRequested) {
      this.resizeTimer = setTimeout(() => {
        this.requestedLayout = layout;
        connection.resize(layout);
      }, RESIZE_DELAY_MS);
    }
  }

  cancelResize(): void {
    clearTimeout(this.resizeTimer);
  }

  /** Applies the size that the server chose, which need not be the requested one. */
  setDesktopSize(size: Size): void {
    const { area, desktop, coveredHeight } = this.getViewport();
    if (!isSameSize(desktop, size)) {
      this.context.store.set(this.state.pointerPositionAtom, ({ x, y }) => ({
        x: (x * size.width) / desktop.width,
        y: (y * size.height) / desktop.height,
      }));
      this.applyViewport(createViewport(area, size, coveredHeight));
    }
  }

  setArea(size: Size): void {
    const { area, desktop, coveredHeight } = this.getViewport();
    if (size.width > 0 && size.height > 0 && !isSameSize(area, size)) {
      this.applyViewport(createViewport(size, desktop, coveredHeight));
    }
  }

  /** Pans the desktop clear of the keyboard. Its resolution and zoom do not change. */
  setCoveredHeight(coveredHeight: number): void {
    this.applyViewport({ ...this.getViewport(), coveredHeight });
  }

  /** Zooms around the pointer. */
  setZoom(zoom: number): void {
    const viewport = this.getViewport();
    const focus = toAreaPoint(viewport, this.getPointerPosition());
    this.applyViewport(zoomViewport(viewport, zoom / viewport.zoom, focus));
  }

  /** Stores `viewport`, panned so that the pointer is visible. */
  private applyViewport(viewport: Viewport): void {
    const revealed = revealPoint(viewport, this.getPointerPosition());
    this.context.store.set(this.state.viewportAtom, revealed);
  }

  private getViewport(): Viewport {
    return this.context.store.get(this.state.viewportAtom);
  }

  private getPointerPosition(): Point {
    return this.context.store.get(this.state.pointerPositionAtom);
  }
}
