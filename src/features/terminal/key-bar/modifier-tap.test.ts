import { getStateAfterTap } from './modifier-tap';

describe('getStateAfterTap', () => {
  it.each([
    ['off', 100, 'once'],
    ['once', 400, 'locked'],
    ['once', 401, 'off'],
    ['locked', 100, 'off'],
  ] as const)('changes %s after %d ms to %s', (state, msSinceLastTap, expectedState) => {
    expect(getStateAfterTap(state, msSinceLastTap)).toBe(expectedState);
  });
});
