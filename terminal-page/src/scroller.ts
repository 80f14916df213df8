import type { Terminal } from '@xterm/xterm';
import type { Grid, Point } from './grid';

/** UIScrollView's normal deceleration rate: the share of velocity left after one millisecond. */
const DECELERATION_RATE = 0.998;

/** In pixels per millisecond. */
const MIN_FLING_VELOCITY = 0.25;
const STOP_VELOCITY = 0.05;

/** Programs scroll three to five lines for each wheel report. */
const ROWS_PER_WHEEL_REPORT = 3;

/** Scrolls the scrollback, or sends wheel input to a full-screen program. */
export class Scroller {
  private pendingDistance = 0;
  private animationFrame: number | null = null;

  constructor(
    private readonly terminal: Terminal,
    private readonly grid: Grid,
  ) {
    // Momentum that outlived a pager would reach the shell as arrow keys.
    terminal.buffer.onBufferChange(() => this.stop());
  }

  get isFlinging(): boolean {
    return this.animationFrame !== null;
  }

  /** A positive `distance`, in pixels, moves towards newer output. */
  scrollBy(distance: number, point: Point): void {
    const { modes, buffer } = this.terminal;
    const reportsWheel = !['none', 'x10'].includes(modes.mouseTrackingMode);
    const stepHeight = this.grid.getCellSize().height * (reportsWheel ? ROWS_PER_WHEEL_REPORT : 1);
    this.pendingDistance += distance;
    const stepCount = Math.trunc(this.pendingDistance / stepHeight);
    this.pendingDistance -= stepCount * stepHeight;

    if (reportsWheel || buffer.active.type === 'alternate') {
      this.dispatchWheelSteps(stepCount, point);
    } else if (stepCount !== 0) {
      this.terminal.scrollLines(stepCount);
    }
  }

  /** `initialVelocity` is in pixels per millisecond, with the sign of `scrollBy`'s distance. */
  fling(initialVelocity: number, point: Point): void {
    if (Math.abs(initialVelocity) < MIN_FLING_VELOCITY) {
      return;
    }
    let velocity = initialVelocity;
    let previousTime = performance.now();
    const advance = (): void => {
      const elapsedMs = performance.now() - previousTime;
      previousTime += elapsedMs;
      velocity *= DECELERATION_RATE ** elapsedMs;
      this.scrollBy(velocity * elapsedMs, point);
      const isMoving = Math.abs(velocity) > STOP_VELOCITY;
      this.animationFrame = isMoving ? requestAnimationFrame(advance) : null;
    };
    this.animationFrame = requestAnimationFrame(advance);
  }

  stop(): void {
    if (this.animationFrame !== null) {
      cancelAnimationFrame(this.animationFrame);
    }
    this.animationFrame = null;
    this.pendingDistance = 0;
  }

  /** xterm.js encodes each event as a mouse report, or as an arrow key without mouse tracking. */
  private dispatchWheelSteps(stepCount: number, { x, y }: Point): void {
    for (let index = 0; index < Math.abs(stepCount); index += 1) {
      this.terminal.element?.dispatchEvent(
        new WheelEvent('wheel', {
          deltaY: Math.sign(stepCount),
          deltaMode: WheelEvent.DOM_DELTA_LINE,
          clientX: x,
          clientY: y,
          cancelable: true,
        }),
      );
    }
  }
}
