import {
  canPan,
  clampToDesktop,
  getScale,
  isOnDesktop,
  panViewport,
  revealPoint,
  toDesktopPoint,
  zoomViewport,
  type Viewport,
} from '@/domain/desktop-viewport';
import { getDistance, type Point } from '@/domain/geometry';
import { TouchRecognizer, type TouchGesture } from '@/domain/touch-recognizer';
import type { MouseButton } from '@/services/rdp-client';
import type { RawMouseEvent, RawWheelEvent } from '@/services/remote-desktop-view';
import type { AppContext } from '@/state/app-context';
import { settingsAtom } from '@/state/settings';
import { acceptInput, type DesktopState } from './desktop-state';

const MOUSE_BUTTONS: MouseButton[] = ['left', 'middle', 'right'];
const WHEEL_UNITS_PER_NOTCH = 120;
/** A notch scrolls three lines, about 48 points, so the content moves as far as the fingers. */
const WHEEL_UNITS_PER_POINT = WHEEL_UNITS_PER_NOTCH / 48;
const TRACKPAD_GAIN = 1.5;
/** Windows needs both clicks within 4 pixels, which a finger cannot do. */
const DOUBLE_TAP = { timeoutMs: 500, distance: 24 };

/** Turns fingers and a real mouse into pointer events, zoom and pan. */
export class DesktopPointer {
  readonly touchRecognizer = new TouchRecognizer((gesture) => this.handleGesture(gesture));
  private readonly downButtons = new Set<MouseButton>();
  private isPanning = false;
  private lastTap: { point: Point; uptimeMs: number } | null = null;
  private wheelRemainder: Point = { x: 0, y: 0 };

  constructor(
    private readonly context: AppContext,
    private readonly state: DesktopState,
    private readonly onButtonUp: () => void,
  ) {}

  handleMouse({ xFraction, yFraction, buttons }: RawMouseEvent): void {
    if (!acceptInput(this.context, this.state)) {
      return;
    }
    const { width, height } = this.getViewport().desktop;
    this.movePointer({ x: xFraction * width, y: yFraction * height });
    MOUSE_BUTTONS.forEach((button) => this.setButtonDown(button, buttons.includes(button)));
    this.revealPointer();
  }

  handleWheel({ deltaX, deltaY }: RawWheelEvent): void {
    if (acceptInput(this.context, this.state)) {
      this.sendWheel({ x: deltaX, y: deltaY }, WHEEL_UNITS_PER_NOTCH);
    }
  }

  releaseAllButtons(): void {
    this.touchRecognizer.cancelTouches();
    MOUSE_BUTTONS.forEach((button) => this.setButtonDown(button, false));
  }

  private handleGesture(gesture: TouchGesture): void {
    if (gesture.type === 'dragEnd') {
      this.setButtonDown('left', false);
      return;
    }
    if (!acceptInput(this.context, this.state)) {
      return;
    }
    switch (gesture.type) {
      case 'tap':
        return this.sendClick('left', this.snapDoubleTap(gesture.point));
      case 'secondaryTap':
        return this.sendClick('right', gesture.point);
      case 'hold':
        return this.context.services.haptics.playEffect('impact');
      case 'dragStart':
        return this.startDrag(gesture.point, gesture.isHeld);
      case 'dragMove':
        return this.continueDrag(gesture.point, gesture.delta);
      case 'scrollStart':
        this.movePointerToTouch(gesture.point);
        return;
      case 'scroll':
        return this.sendWheel(gesture.delta, -WHEEL_UNITS_PER_POINT);
      case 'pinch': {
        const zoomed = zoomViewport(this.getViewport(), gesture.factor, gesture.focus);
        return this.setViewport(panViewport(zoomed, gesture.delta));
      }
    }
  }

  private sendClick(button: MouseButton, point: Point): void {
    if (this.movePointerToTouch(point)) {
      this.setButtonDown(button, true);
      this.setButtonDown(button, false);
    }
  }

  /** Moves the pointer under a finger in touch mode. Returns false beside the desktop. */
  private movePointerToTouch(point: Point): boolean {
    if (this.isTrackpadMode()) {
      return true;
    }
    const position = toDesktopPoint(this.getViewport(), point);
    const isOnTarget = isOnDesktop(this.getViewport(), position);
    if (isOnTarget) {
      this.movePointer(position);
    }
    return isOnTarget;
  }

  private snapDoubleTap(point: Point): Point {
    const uptimeMs = this.context.services.clock.getUptimeMs();
    const { lastTap } = this;
    const isDoubleTap =
      lastTap !== null &&
      uptimeMs - lastTap.uptimeMs <= DOUBLE_TAP.timeoutMs &&
      getDistance(lastTap.point, point) <= DOUBLE_TAP.distance;
    this.lastTap = { point: isDoubleTap ? lastTap.point : point, uptimeMs };
    return this.lastTap.point;
  }

  private startDrag(point: Point, isHeld: boolean): void {
    if (this.isTrackpadMode()) {
      this.isPanning = false;
      this.setButtonDown('left', isHeld);
      return;
    }
    this.isPanning = (!isHeld && canPan(this.getViewport())) || !this.movePointerToTouch(point);
    this.setButtonDown('left', !this.isPanning);
  }

  private continueDrag(point: Point, delta: Point): void {
    const viewport = this.getViewport();
    if (this.isPanning) {
      this.setViewport(panViewport(viewport, delta));
      return;
    }
    if (this.isTrackpadMode()) {
      const { x, y } = this.getPosition();
      const gain = TRACKPAD_GAIN / getScale(viewport);
      this.movePointer({ x: x + delta.x * gain, y: y + delta.y * gain });
    } else {
      this.movePointer(toDesktopPoint(viewport, point));
    }
    this.revealPointer();
  }

  /** Sends whole wheel units, and carries the fraction over to the next call. */
  private sendWheel(delta: Point, unitsPerStep: number): void {
    const x = this.wheelRemainder.x + delta.x * unitsPerStep;
    const y = this.wheelRemainder.y + delta.y * unitsPerStep;
    this.wheelRemainder = { x: x % 1, y: y % 1 };
    if (Math.abs(x) >= 1 || Math.abs(y) >= 1) {
      this.state.connection?.scroll(Math.trunc(x), Math.trunc(y));
    }
  }

  private movePointer(target: Point): void {
    const position = clampToDesktop(this.getViewport(), target);
    this.context.store.set(this.state.pointerPositionAtom, position);
    this.state.connection?.movePointer(position);
  }

  private revealPointer(): void {
    if (canPan(this.getViewport())) {
      this.setViewport(revealPoint(this.getViewport(), this.getPosition()));
    }
  }

  private setButtonDown(button: MouseButton, isDown: boolean): void {
    if (this.downButtons.has(button) === isDown) {
      return;
    }
    this.state.connection?.sendButton(button, isDown, this.getPosition());
    if (isDown) {
      this.downButtons.add(button);
    } else {
      this.downButtons.delete(button);
      this.onButtonUp();
    }
  }

  private isTrackpadMode(): boolean {
    return this.context.store.get(settingsAtom).rdpPointerMode === 'trackpad';
  }

  private getPosition(): Point {
    return this.context.store.get(this.state.pointerPositionAtom);
  }

  private getViewport(): Viewport {
    return this.context.store.get(this.state.viewportAtom);
  }

  private setViewport(viewport: Viewport): void {
    this.context.store.set(this.state.viewportAtom, viewport);
  }
}
