import { getDistance, getMidpoint, subtractPoints, type Point } from './geometry';

export const HOLD_DELAY_MS = 450;

/** The movement in points below which a finger counts as still. */
const TOUCH_SLOP = 8;
/** Larger than `TOUCH_SLOP`, because two fingers never start to move at the same moment. */
const TWO_FINGER_SLOP = 16;

export interface Touch extends Point {
  id: number;
}

/** Points and deltas are in the coordinates of the touches. */
export type TouchGesture =
  | { type: 'tap'; point: Point }
  /** A tap with two fingers, or a hold that ends without movement. */
  | { type: 'secondaryTap'; point: Point }
  | { type: 'hold' }
  | { type: 'dragStart'; point: Point; isHeld: boolean }
  | { type: 'dragMove'; point: Point; delta: Point }
  | { type: 'dragEnd' }
  | { type: 'scrollStart'; point: Point }
  | { type: 'scroll'; delta: Point }
  | { type: 'pinch'; focus: Point; factor: number; delta: Point };

interface FingerPair {
  center: Point;
  span: number;
}

type Phase =
  | { name: 'idle' | 'finished' }
  | { name: 'pressed' | 'held' | 'dragging'; point: Point }
  | { name: 'pairPressed' | 'scrolling' | 'pinching'; pair: FingerPair };

/** Turns finger positions into gestures. One gesture runs from the first finger to the last. */
export class TouchRecognizer {
  private readonly touches = new Map<number, Point>();
  private phase: Phase = { name: 'idle' };
  private holdTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onGesture: (gesture: TouchGesture) => void) {}

  addTouches(touches: readonly Touch[]): void {
    for (const { id, x, y } of touches) {
      this.touches.set(id, { x, y });
      const pair = this.getPair();
      if (this.phase.name === 'idle') {
        this.setPhase({ name: 'pressed', point: { x, y } });
        this.holdTimer = setTimeout(() => {
          this.setPhase({ name: 'held', point: { x, y } });
          this.onGesture({ type: 'hold' });
        }, HOLD_DELAY_MS);
      } else {
        this.setPhase(pair ? { name: 'pairPressed', pair } : { name: 'finished' });
      }
    }
  }

  moveTouches(touches: readonly Touch[]): void {
    for (const { id, x, y } of touches.filter((touch) => this.touches.has(touch.id))) {
      this.touches.set(id, { x, y });
    }
    const [point] = this.touches.values();
    const pair = this.getPair();
    if ('point' in this.phase && point) {
      this.moveFinger(this.phase.point, point);
    } else if ('pair' in this.phase && pair) {
      this.movePair(this.phase.pair, pair);
    }
  }

  removeTouches(touches: readonly Touch[]): void {
    const { phase } = this;
    if (touches.filter(({ id }) => this.touches.delete(id)).length === 0) {
      return;
    }
    this.setPhase({ name: this.touches.size === 0 ? 'idle' : 'finished' });
    if (phase.name === 'pressed') {
      this.onGesture({ type: 'tap', point: phase.point });
    } else if (phase.name === 'held') {
      this.onGesture({ type: 'secondaryTap', point: phase.point });
    } else if (phase.name === 'pairPressed') {
      this.onGesture({ type: 'secondaryTap', point: phase.pair.center });
    }
  }

  /** Ends a drag, and reports no tap. */
  cancelTouches(): void {
    this.touches.clear();
    this.setPhase({ name: 'idle' });
  }

  private moveFinger(previous: Point, point: Point): void {
    if (this.phase.name !== 'dragging') {
      if (getDistance(previous, point) < TOUCH_SLOP) {
        return;
      }
      this.onGesture({ type: 'dragStart', point: previous, isHeld: this.phase.name === 'held' });
    }
    this.setPhase({ name: 'dragging', point });
    this.onGesture({ type: 'dragMove', point, delta: subtractPoints(point, previous) });
  }

  private movePair(previous: FingerPair, pair: FingerPair): void {
    let isPinch = this.phase.name === 'pinching';
    if (this.phase.name === 'pairPressed') {
      const spanChange = Math.abs(pair.span - previous.span);
      const centerDistance = getDistance(pair.center, previous.center);
      if (Math.max(spanChange, centerDistance) < TWO_FINGER_SLOP) {
        return;
      }
      isPinch = spanChange > centerDistance;
      if (!isPinch) {
        this.onGesture({ type: 'scrollStart', point: previous.center });
      }
    }
    this.setPhase({ name: isPinch ? 'pinching' : 'scrolling', pair });
    const delta = subtractPoints(pair.center, previous.center);
    this.onGesture(
      isPinch
        ? { type: 'pinch', focus: previous.center, factor: pair.span / previous.span, delta }
        : { type: 'scroll', delta },
    );
  }

  private setPhase(phase: Phase): void {
    clearTimeout(this.holdTimer);
    const endsDrag = this.phase.name === 'dragging' && phase.name !== 'dragging';
    this.phase = phase;
    if (endsDrag) {
      this.onGesture({ type: 'dragEnd' });
    }
  }

  /** Returns null unless exactly two fingers are down. */
  private getPair(): FingerPair | null {
    const [first, second, third] = this.touches.values();
    if (!first || !second || third) {
      return null;
    }
    return { center: getMidpoint(first, second), span: Math.max(getDistance(first, second), 1) };
  }
}
