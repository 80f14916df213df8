import type { Point } from '@/domain/geometry';
import { HOLD_DELAY_MS } from '@/domain/touch-recognizer';
import { updateSettings } from '@/state/settings';
import { openTestDesktop } from '../../../test/support/desktop-sessions';
import type { Desktop } from './desktop';

function tapAt({ pointer: { touchRecognizer } }: Desktop, point: Point): void {
  touchRecognizer.addTouches([{ id: 0, ...point }]);
  touchRecognizer.removeTouches([{ id: 0, ...point }]);
}

/** Puts a finger on each of `from`, holds for `holdMs`, moves them to `to` and lifts them. */
function slideFingers(
  { pointer: { touchRecognizer } }: Desktop,
  from: Point[],
  to: Point[],
  holdMs = 0,
): void {
  const toTouches = (points: Point[]) => points.map((point, id) => ({ id, ...point }));
  touchRecognizer.addTouches(toTouches(from));
  jest.advanceTimersByTime(holdMs);
  touchRecognizer.moveTouches(toTouches(to));
  touchRecognizer.removeTouches(toTouches(to));
}

function createClick(down: Point, up = down, button = 'left') {
  return [
    { type: 'button', button, isDown: true, ...down },
    { type: 'button', button, isDown: false, ...up },
  ];
}

const createPoint = (x: number, y: number): Point => ({ x, y });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('touch mode', () => {
  it('clicks the pixel under the finger after a pinch and a pan', async () => {
    const { desktop, connection } = await openTestDesktop();
    slideFingers(
      desktop,
      [createPoint(450, 400), createPoint(550, 400)],
      [createPoint(300, 400), createPoint(700, 400)],
    );
    slideFingers(desktop, [createPoint(500, 400)], [createPoint(400, 440)]);

    tapAt(desktop, createPoint(600, 440));

    expect(connection.inputs).toEqual(createClick(createPoint(1100, 800)));
  });

  it('clicks the same pixel twice for a double tap', async () => {
    const { desktop, connection } = await openTestDesktop();
    tapAt(desktop, createPoint(100, 100));
    tapAt(desktop, createPoint(108, 94));
    const click = createClick(createPoint(200, 200));
    expect(connection.inputs).toEqual([...click, ...click]);
  });

  it('ignores a tap beside a desktop that is scaled to fit', async () => {
    const { desktop, connection } = await openTestDesktop();
    desktop.screen.setArea({ width: 2000, height: 800 });
    tapAt(desktop, createPoint(100, 100));
    expect(connection.inputs).toEqual([]);
  });

  it('drags with one finger while the whole desktop is visible', async () => {
    const { desktop, connection } = await openTestDesktop();
    slideFingers(desktop, [createPoint(100, 100)], [createPoint(300, 200)]);
    expect(connection.inputs).toEqual(createClick(createPoint(200, 200), createPoint(600, 400)));
  });

  it('drags after a hold while zoomed in', async () => {
    const { desktop, connection } = await openTestDesktop();
    desktop.screen.setZoom(2);
    slideFingers(desktop, [createPoint(500, 400)], [createPoint(600, 400)], HOLD_DELAY_MS);
    expect(connection.inputs).toEqual(createClick(createPoint(1000, 800), createPoint(1100, 800)));
  });

  it('scrolls down when two fingers slide up', async () => {
    const { desktop, connection } = await openTestDesktop();
    slideFingers(
      desktop,
      [createPoint(100, 300), createPoint(160, 300)],
      [createPoint(100, 252), createPoint(160, 252)],
    );
    expect(connection.inputs).toEqual([{ type: 'scroll', deltaX: 0, deltaY: 120 }]);
  });

  it('releases a one-time modifier after a click', async () => {
    const { desktop, connection } = await openTestDesktop();
    desktop.keyboard.setModifier('Control', 'once');
    tapAt(desktop, createPoint(100, 100));
    expect(connection.inputs.map(({ type }) => type)).toEqual(['key', 'button', 'button', 'key']);
  });
});

describe('trackpad mode', () => {
  it('clicks at the pointer, which a slide moves relatively', async () => {
    const { context, desktop, connection } = await openTestDesktop();
    await updateSettings(context, { rdpPointerMode: 'trackpad' });
    slideFingers(desktop, [createPoint(10, 10)], [createPoint(30, 20)]);

    tapAt(desktop, createPoint(900, 700));

    expect(connection.inputs).toEqual(createClick(createPoint(1060, 830)));
  });
});

describe('a mouse', () => {
  it('sends each change of a button once', async () => {
    const { desktop, connection } = await openTestDesktop();
    desktop.pointer.handleMouse({ xFraction: 0.25, yFraction: 0.5, buttons: ['right'] });
    desktop.pointer.handleMouse({ xFraction: 0.4, yFraction: 0.5, buttons: ['right'] });
    desktop.pointer.handleMouse({ xFraction: 0.5, yFraction: 0.5, buttons: [] });
    expect(connection.inputs).toEqual(
      createClick(createPoint(500, 800), createPoint(1000, 800), 'right'),
    );
  });

  it('releases a held button when the desktop is hidden', async () => {
    const { desktop, connection } = await openTestDesktop();
    desktop.pointer.handleMouse({ xFraction: 0, yFraction: 0, buttons: ['left'] });
    desktop.setVisible(false);
    expect(connection.inputs).toEqual(createClick(createPoint(0, 0)));
  });

  it('accumulates wheel movements smaller than one unit', async () => {
    const { desktop, connection } = await openTestDesktop();
    desktop.pointer.handleWheel({ deltaX: 0, deltaY: 0.005 });
    desktop.pointer.handleWheel({ deltaX: 0, deltaY: 0.005 });
    expect(connection.inputs).toEqual([{ type: 'scroll', deltaX: 0, deltaY: 1 }]);
  });
});
