import { getScale } from '@/domain/desktop-viewport';
import { openTestDesktop } from '../../../test/support/desktop-sessions';
import { RESIZE_DELAY_MS } from './desktop-screen';

const PORTRAIT = { width: 800, height: 1000, pixelRatio: 2 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('DesktopScreen', () => {
  it.each([
    [true, { width: 2000, height: 1600, scalePercent: 200 }],
    [false, { width: 1000, height: 800, scalePercent: 100 }],
  ])(
    'signs in with its layout when rdpNativeResolution is %s',
    async (rdpNativeResolution, expected) => {
      const { connection } = await openTestDesktop({ rdpNativeResolution });
      expect(connection.signIns[0]?.layout).toEqual(expected);
    },
  );

  it('requests only the last of several quick size changes', async () => {
    const { desktop, connection } = await openTestDesktop();
    desktop.screen.setDisplay({ ...PORTRAIT, width: 900 });
    desktop.screen.setDisplay(PORTRAIT);
    jest.advanceTimersByTime(RESIZE_DELAY_MS);
    expect(connection.inputs).toEqual([
      { type: 'resize', width: 1600, height: 2000, scalePercent: 200 },
    ]);
  });

  it('requests nothing when the size returns to the current one', async () => {
    const { desktop, connection } = await openTestDesktop();
    desktop.screen.setDisplay(PORTRAIT);
    desktop.screen.setDisplay({ width: 1000, height: 800, pixelRatio: 2 });
    jest.advanceTimersByTime(RESIZE_DELAY_MS);
    expect(connection.inputs).toEqual([]);
  });

  it('scales the desktop to fit when the server cannot resize', async () => {
    const { context, desktop } = await openTestDesktop();
    context.services.rdp.configureServers({ canResize: false });
    desktop.screen.setDisplay(PORTRAIT);
    desktop.screen.setArea(PORTRAIT);
    jest.advanceTimersByTime(RESIZE_DELAY_MS);
    expect(getScale(context.store.get(desktop.state.viewportAtom))).toBe(0.4);
  });

  it('pans for the keyboard instead of resizing', async () => {
    const { context, desktop, connection } = await openTestDesktop();
    desktop.screen.setCoveredHeight(500);
    jest.advanceTimersByTime(RESIZE_DELAY_MS);
    expect(context.store.get(desktop.state.viewportAtom).origin.y).toBeLessThan(-100);
    expect(connection.inputs).toEqual([]);
  });
});
