import { createTestContext } from '../../../test/support/test-context';
import { reportDirectoryChange, subscribeToDirectoryChanges } from './directory-changes';

function subscribeListener() {
  const context = createTestContext();
  const listener = jest.fn();
  subscribeToDirectoryChanges(context, 'session', 'local', '/logs', listener);
  return { listener, reportChange: () => reportDirectoryChange(context, null, 'local', '/logs') };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('subscribeToDirectoryChanges', () => {
  it('reports the rename of a short download within 200 ms of its start', () => {
    const { listener, reportChange } = subscribeListener();

    reportChange();
    reportChange();
    jest.advanceTimersByTime(200);

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('reports continuous changes about once a second', () => {
    const { listener, reportChange } = subscribeListener();

    for (let elapsedMs = 0; elapsedMs < 30_000; elapsedMs += 10) {
      reportChange();
      jest.advanceTimersByTime(10);
    }

    expect(listener.mock.calls.length).toBeLessThan(35);
  });
});
