import { HOLD_DELAY_MS, TouchRecognizer, type TouchGesture } from './touch-recognizer';

const FIRST = { id: 0, x: 100, y: 100 };
const SECOND = { id: 1, x: 200, y: 100 };

function createRecognizer() {
  const gestures: TouchGesture[] = [];
  const recognizer = new TouchRecognizer((gesture) => gestures.push(gesture));
  return { recognizer, gestures, getTypes: () => gestures.map(({ type }) => type) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('TouchRecognizer', () => {
  it('reports a tap where the finger landed, despite a small movement', () => {
    const { recognizer, gestures } = createRecognizer();
    recognizer.addTouches([FIRST]);
    recognizer.moveTouches([{ ...FIRST, x: 104 }]);
    recognizer.removeTouches([FIRST]);
    jest.runAllTimers();
    expect(gestures).toEqual([{ type: 'tap', point: { x: 100, y: 100 } }]);
  });

  it('reports a hold without movement as a secondary tap', () => {
    const { recognizer, getTypes } = createRecognizer();
    recognizer.addTouches([FIRST]);
    jest.advanceTimersByTime(HOLD_DELAY_MS);
    recognizer.removeTouches([FIRST]);
    expect(getTypes()).toEqual(['hold', 'secondaryTap']);
  });

  it('reports one secondary tap for two fingers that lift in turn', () => {
    const { recognizer, gestures } = createRecognizer();
    recognizer.addTouches([FIRST, SECOND]);
    recognizer.removeTouches([FIRST]);
    recognizer.removeTouches([SECOND]);
    expect(gestures).toEqual([{ type: 'secondaryTap', point: { x: 150, y: 100 } }]);
  });

  it('reports a scroll for two fingers that move in turn the same way', () => {
    const { recognizer, getTypes } = createRecognizer();
    recognizer.addTouches([FIRST, SECOND]);
    recognizer.moveTouches([{ ...FIRST, y: 120 }]);
    recognizer.moveTouches([{ ...SECOND, y: 120 }]);
    expect(getTypes()).toEqual(['scrollStart', 'scroll']);
  });

  it('reports a pinch when one finger stays still', () => {
    const { recognizer, gestures } = createRecognizer();
    recognizer.addTouches([FIRST, SECOND]);
    recognizer.moveTouches([{ ...SECOND, x: 300 }]);
    expect(gestures).toEqual([
      { type: 'pinch', focus: { x: 150, y: 100 }, factor: 2, delta: { x: 50, y: 0 } },
    ]);
  });

  it('ignores the finger that remains after a pinch', () => {
    const { recognizer, getTypes } = createRecognizer();
    recognizer.addTouches([FIRST, SECOND]);
    recognizer.moveTouches([{ ...SECOND, x: 300 }]);
    recognizer.removeTouches([SECOND]);
    recognizer.moveTouches([{ ...FIRST, x: 400 }]);
    recognizer.removeTouches([FIRST]);
    expect(getTypes()).toEqual(['pinch']);
  });

  it('ends a drag when the touches are cancelled', () => {
    const { recognizer, getTypes } = createRecognizer();
    recognizer.addTouches([FIRST]);
    recognizer.moveTouches([{ ...FIRST, x: 150 }]);
    recognizer.cancelTouches();
    expect(getTypes()).toEqual(['dragStart', 'dragMove', 'dragEnd']);
  });
});
