import { SCANCODES } from '@/domain/scancodes';
import { isLockedAtom } from '@/state/lock/lock-record';
import { setPasscode, updateLockOptions } from '@/state/lock/passcode';
import { openTestDesktop } from '../../../test/support/desktop-sessions';
import { closeSession } from '../connection/session-lifecycle';
import { KEY_REPEAT } from './desktop-keyboard';

const { Alt, Control, Delete, Enter, Tab } = SCANCODES;
const KEY_C = { hidUsage: 0x06, scancode: 0x2e };
const CONTROL_USAGE = 0xe0;
const COMMAND_USAGE = 0xe3;

const createDown = (scancode: number) => ({ type: 'key', scancode, isDown: true });
const createUp = (scancode: number) => ({ type: 'key', scancode, isDown: false });
const createPress = (scancode: number) => [createDown(scancode), createUp(scancode)];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('on-screen keys', () => {
  it('releases a chord in reverse order', async () => {
    const { desktop, connection } = await openTestDesktop();
    desktop.keyboard.pressKeys('Control', 'Alt', 'Delete');
    expect(connection.inputs).toEqual([
      ...[Control, Alt, Delete].map(createDown),
      ...[Delete, Alt, Control].map(createUp),
    ]);
  });

  it('sends text as Unicode', async () => {
    const { desktop, connection } = await openTestDesktop();
    desktop.keyboard.typeText('日本é');
    expect(connection.inputs).toEqual([{ type: 'text', text: '日本é' }]);
  });

  it('sends a line break within text as one Enter', async () => {
    const { desktop, connection } = await openTestDesktop();
    desktop.keyboard.typeText('日本\r\né');
    expect(connection.inputs).toEqual([
      { type: 'text', text: '日本' },
      ...createPress(Enter),
      { type: 'text', text: 'é' },
    ]);
  });

  it('sends one character as a scancode after Ctrl', async () => {
    const { desktop, connection } = await openTestDesktop();
    desktop.keyboard.setModifier('Control', 'once');
    desktop.keyboard.typeText('c');
    desktop.keyboard.typeText('c');
    expect(connection.inputs).toEqual([
      createDown(Control),
      ...createPress(KEY_C.scancode),
      createUp(Control),
      { type: 'text', text: 'c' },
    ]);
  });

  it('keeps a locked modifier down across keys', async () => {
    const { desktop, connection } = await openTestDesktop();
    desktop.keyboard.setModifier('Alt', 'locked');
    desktop.keyboard.pressKeys('Tab');
    desktop.keyboard.pressKeys('Tab');
    expect(connection.inputs).toEqual([createDown(Alt), ...createPress(Tab), ...createPress(Tab)]);
  });
});

describe('hardware keys', () => {
  it('repeats a held key until its release', async () => {
    const { desktop, connection } = await openTestDesktop();
    desktop.keyboard.handleHardwareKey({ ...KEY_C, isDown: true });
    jest.advanceTimersByTime(KEY_REPEAT.delayMs + KEY_REPEAT.intervalMs);
    desktop.keyboard.handleHardwareKey({ ...KEY_C, isDown: false });
    jest.advanceTimersByTime(KEY_REPEAT.delayMs);
    expect(connection.inputs.map((input) => input.type === 'key' && input.isDown)).toEqual([
      true,
      true,
      true,
      false,
    ]);
  });

  it('ignores the repeats that the system sends', async () => {
    const { desktop, connection } = await openTestDesktop();
    desktop.keyboard.handleHardwareKey({ ...KEY_C, isDown: true });
    desktop.keyboard.handleHardwareKey({ ...KEY_C, isDown: true });
    expect(connection.inputs).toEqual([createDown(KEY_C.scancode)]);
  });

  it('releases a key that is pressed with Command without waiting for its release', async () => {
    const { desktop, connection } = await openTestDesktop();
    desktop.keyboard.handleHardwareKey({ hidUsage: COMMAND_USAGE, isDown: true });
    desktop.keyboard.handleHardwareKey({ ...KEY_C, isDown: true });
    jest.advanceTimersByTime(KEY_REPEAT.delayMs);
    expect(connection.inputs).toEqual([
      createDown(SCANCODES.Windows),
      ...createPress(KEY_C.scancode),
    ]);
  });

  it('releases a held key when the desktop is hidden', async () => {
    const { desktop, connection } = await openTestDesktop();
    desktop.keyboard.handleHardwareKey({ hidUsage: CONTROL_USAGE, isDown: true });
    desktop.setVisible(false);
    expect(connection.inputs).toEqual(createPress(Control));
  });

  it('releases a held key before a disconnect', async () => {
    const { context, sessionId, desktop, connection } = await openTestDesktop();
    desktop.keyboard.handleHardwareKey({ hidUsage: CONTROL_USAGE, isDown: true });
    closeSession(context, sessionId, { type: 'user' });
    expect(connection.inputs).toEqual(createPress(Control));
  });

  it('drops keys while the desktop is hidden', async () => {
    const { desktop, connection } = await openTestDesktop();
    desktop.setVisible(false);
    desktop.keyboard.handleHardwareKey({ ...KEY_C, isDown: true });
    expect(connection.inputs).toEqual([]);
  });

  it('locks the app instead of sending a key that comes after the lock delay', async () => {
    jest.useRealTimers();
    const { context, desktop, connection } = await openTestDesktop();
    await setPasscode(context, '135790');
    await updateLockOptions(context, { lockAfterSeconds: 60 });
    context.services.clock.advanceTime(60_000);

    desktop.keyboard.handleHardwareKey({ hidUsage: CONTROL_USAGE, isDown: true });

    expect([context.store.get(isLockedAtom), connection.inputs]).toEqual([true, []]);
  });
});
