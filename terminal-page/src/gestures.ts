import type { Point } from './grid';
import type { Scroller } from './scroller';
import type { TouchSelection } from './touch-selection';

const LONG_PRESS_MS = 450;

/** The distance, in pixels, that a finger may drift and still tap or press. */
const TOUCH_SLOP = 10;

/** A fling's velocity is measured over this last part of the drag. */
const VELOCITY_WINDOW_MS = 100;

interface Sample {
  y: number;
  timeMs: number;
}

type Gesture =
  | { type: 'none' }
  | { type: 'press'; origin: Point; longPressTimer: number; hasStoppedFling: boolean }
  | { type: 'scroll'; origin: Point; lastY: number; samples: Sample[] }
  /** `origin` is set until the finger first leaves the touch slop. */
  | { type: 'select'; origin: Point | null }
  | { type: 'pinch'; startDistance: number };

interface GestureTargets {
  scroller: Scroller;
  selection: TouchSelection;
  onTap: (point: Point) => void;
  /** `scale` is relative to the start of the pinch. */
  onPinch: (scale: number) => void;
  onPinchEnd: () => void;
}

function getPoints(touches: TouchList): Point[] {
  return Array.from(touches, (touch) => ({ x: touch.clientX, y: touch.clientY }));
}

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function getVelocity(samples: Sample[], releaseTimeMs: number): number {
  const recentSamples = samples.filter(({ timeMs }) => releaseTimeMs - timeMs < VELOCITY_WINDOW_MS);
  const [first, last] = [recentSamples[0], recentSamples.at(-1)];
  return first && last && last.timeMs > first.timeMs
    ? (first.y - last.y) / (last.timeMs - first.timeMs)
    : 0;
}

/** Recognises tap, scroll, fling, long press, handle drag and pinch. xterm.js has none of them. */
export class GestureRecognizer {
  private gesture: Gesture = { type: 'none' };

  constructor(private readonly targets: GestureTargets) {}

  start(): void {
    this.listen('touchstart', (event) => this.handleStart(event));
    this.listen('touchmove', (event) => this.handleMove(event));
    this.listen('touchend', (event) => this.handleEnd(event));
    this.listen('touchcancel', () => this.finishGesture());
  }

  private listen(
    type: 'touchstart' | 'touchmove' | 'touchend' | 'touchcancel',
    listener: (event: TouchEvent) => void,
  ): void {
    const handleEvent = (event: TouchEvent): void => {
      // Prevents the WebView's own zoom, magnifier, context menu and emulated mouse events.
      if (event.cancelable) {
        event.preventDefault();
      }
      listener(event);
    };
    document.body.addEventListener(type, handleEvent, { passive: false });
  }

  private handleStart(event: TouchEvent): void {
    const { scroller, selection } = this.targets;
    const [origin, secondPoint] = getPoints(event.touches);
    const hasStoppedFling = scroller.isFlinging;
    const edge = selection.getHandleEdge(event.target);
    scroller.stop();
    this.finishGesture();

    if (origin && secondPoint) {
      this.gesture = { type: 'pinch', startDistance: getDistance(origin, secondPoint) };
    } else if (origin && edge) {
      selection.startHandleDrag(edge, origin);
      this.gesture = { type: 'select', origin: null };
    } else if (origin) {
      const longPressTimer = window.setTimeout(() => {
        selection.startAt(origin);
        this.gesture = { type: 'select', origin };
      }, LONG_PRESS_MS);
      this.gesture = { type: 'press', origin, longPressTimer, hasStoppedFling };
    }
  }

  private handleMove(event: TouchEvent): void {
    const [point, secondPoint] = getPoints(event.touches);
    if (!point) {
      return;
    }
    if (this.gesture.type === 'press' && getDistance(this.gesture.origin, point) > TOUCH_SLOP) {
      const { origin, longPressTimer } = this.gesture;
      window.clearTimeout(longPressTimer);
      this.gesture = { type: 'scroll', origin, lastY: origin.y, samples: [] };
    }

    const { gesture, targets } = this;
    if (gesture.type === 'scroll') {
      targets.scroller.scrollBy(gesture.lastY - point.y, gesture.origin);
      gesture.lastY = point.y;
      gesture.samples.push({ y: point.y, timeMs: event.timeStamp });
    } else if (gesture.type === 'select') {
      if (!gesture.origin || getDistance(gesture.origin, point) > TOUCH_SLOP) {
        gesture.origin = null;
        targets.selection.dragTo(point);
      }
    } else if (gesture.type === 'pinch' && secondPoint) {
      targets.onPinch(getDistance(point, secondPoint) / gesture.startDistance);
    }
  }

  private handleEnd(event: TouchEvent): void {
    const { gesture, targets } = this;
    this.finishGesture();
    if (gesture.type === 'press' && !gesture.hasStoppedFling) {
      targets.onTap(gesture.origin);
    } else if (gesture.type === 'scroll') {
      targets.scroller.fling(getVelocity(gesture.samples, event.timeStamp), gesture.origin);
    }
  }

  private finishGesture(): void {
    const { gesture, targets } = this;
    this.gesture = { type: 'none' };
    if (gesture.type === 'press') {
      window.clearTimeout(gesture.longPressTimer);
    } else if (gesture.type === 'select') {
      targets.selection.endDrag();
    } else if (gesture.type === 'pinch') {
      targets.onPinchEnd();
    }
  }
}
