import { createTestContext, type TestContext } from '../../../test/support/test-context';
import { loadState } from '../load-state';
import { reportActivity, runWithLockGrace, watchInactivity } from './inactivity';
import { isLockedAtom } from './lock-record';
import {
  removeLock,
  setPasscode,
  updateLockOptions,
  verifyPasscode,
  type LockOptions,
} from './passcode';

const PASSCODE = '135790';

async function createContextWithLock(lockAfterSeconds: LockOptions['lockAfterSeconds'] = 60) {
  const context = createTestContext();
  await loadState(context, 'dark');
  await setPasscode(context, PASSCODE);
  await updateLockOptions(context, { lockAfterSeconds });
  watchInactivity(context);
  return context;
}

async function restartApp({ services }: TestContext) {
  const context = createTestContext(services);
  await loadState(context, 'dark');
  return context;
}

async function failAttempts(context: TestContext, attemptCount: number) {
  for (let index = 0; index < attemptCount; index += 1) {
    await verifyPasscode(context, '000000');
  }
}

function leaveApp({ services }: TestContext, durationMs: number) {
  services.appLifecycle.setPhase('background');
  services.clock.advanceTime(durationMs);
  services.appLifecycle.setPhase('active');
}

const isLocked = (context: TestContext) => context.store.get(isLockedAtom);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('at launch', () => {
  it('is locked when the lock is on', async () => {
    expect(isLocked(await restartApp(await createContextWithLock()))).toBe(true);
  });

  it('is unlocked after removeLock', async () => {
    const context = await createContextWithLock();
    await removeLock(context);
    expect(isLocked(await restartApp(context))).toBe(false);
  });

  it('is locked when the key-value store was emptied', async () => {
    const context = await createContextWithLock();
    context.services.keyValueStore.values.clear();
    expect(isLocked(await restartApp(context))).toBe(true);
  });

  it('is locked when the lock record is unreadable', async () => {
    const context = await createContextWithLock();
    context.services.keychain.items.set('lock.current', '{');
    expect(isLocked(await restartApp(context))).toBe(true);
  });

  it('is unlocked after a reinstall that left the keychain items', async () => {
    const context = await createContextWithLock();
    context.services.keyValueStore.values.clear();
    context.services.installMarker.deleteFile();
    expect(isLocked(await restartApp(context))).toBe(false);
  });
});

describe('setPasscode', () => {
  it('stores the passcode nowhere in clear text', async () => {
    const { keychain, keyValueStore } = (await createContextWithLock()).services;
    expect(JSON.stringify([...keychain.items, ...keyValueStore.values])).not.toContain(PASSCODE);
  });

  it('salts the hash', async () => {
    const contexts = [await createContextWithLock(), await createContextWithLock()];
    const [first, second] = contexts.map(
      ({ services }) => JSON.parse(services.keychain.items.get('lock.current')).data.value,
    );
    expect(first.passcodeHash).not.toBe(second.passcodeHash);
  });
});

describe('verifyPasscode', () => {
  it('rejects a wrong passcode', async () => {
    expect(await verifyPasscode(await createContextWithLock(), '000000')).toBe(false);
  });

  it('accepts the passcode after 4 failures', async () => {
    const context = await createContextWithLock();
    await failAttempts(context, 4);
    expect(await verifyPasscode(context, PASSCODE)).toBe(true);
  });

  it('refuses the passcode for 30 s after 5 failures', async () => {
    const context = await createContextWithLock();
    await failAttempts(context, 5);
    context.services.clock.advanceTime(29_999);
    expect(await verifyPasscode(context, PASSCODE)).toBe(false);
  });

  it('accepts the passcode 30 s after 5 failures', async () => {
    const context = await createContextWithLock();
    await failAttempts(context, 5);
    context.services.clock.advanceTime(30_000);
    expect(await verifyPasscode(context, PASSCODE)).toBe(true);
  });

  it('keeps the retry delay across a restart of the app', async () => {
    const context = await createContextWithLock();
    await failAttempts(context, 5);
    expect(await verifyPasscode(await restartApp(context), PASSCODE)).toBe(false);
  });

  it('ends the retry delay 30 s after a restart of the device', async () => {
    const context = await createContextWithLock();
    await failAttempts(context, 5);
    context.services.clock.restartDevice();
    context.services.clock.advanceTime(30_000);
    expect(await verifyPasscode(await restartApp(context), PASSCODE)).toBe(true);
  });

  it('gives no result when the attempt cannot be stored', async () => {
    const context = await createContextWithLock();
    context.services.keychain.isFailing = true;
    await expect(verifyPasscode(context, PASSCODE)).rejects.toThrow();
  });
});

describe('watchInactivity', () => {
  it('locks after the delay in the foreground', async () => {
    const context = await createContextWithLock();
    jest.advanceTimersByTime(60_000);
    expect(isLocked(context)).toBe(true);
  });

  it('restarts the delay on activity', async () => {
    const context = await createContextWithLock();
    jest.advanceTimersByTime(50_000);
    reportActivity(context);
    jest.advanceTimersByTime(50_000);
    expect(isLocked(context)).toBe(false);
  });

  it('stays unlocked after less than the delay in the background', async () => {
    const context = await createContextWithLock();
    leaveApp(context, 59_000);
    expect(isLocked(context)).toBe(false);
  });

  it('locks after the delay in the background, where timers pause', async () => {
    const context = await createContextWithLock();
    leaveApp(context, 120_000);
    expect(isLocked(context)).toBe(true);
  });

  it('locks on leaving the app when the delay is 0', async () => {
    const context = await createContextWithLock(0);
    context.services.appLifecycle.setPhase('background');
    expect(isLocked(context)).toBe(true);
  });

  it('ignores the inactive phase when the delay is 0', async () => {
    const context = await createContextWithLock(0);
    context.services.appLifecycle.setPhase('inactive');
    jest.advanceTimersByTime(120_000);
    expect(isLocked(context)).toBe(false);
  });
});

describe('runWithLockGrace', () => {
  it('stays unlocked when the sheet closes within 60 s', async () => {
    const context = await createContextWithLock(0);
    await runWithLockGrace(context, async () => leaveApp(context, 59_000));
    jest.advanceTimersByTime(10_000);
    expect(isLocked(context)).toBe(false);
  });

  it('locks when the sheet stays open for more than 60 s', async () => {
    const context = await createContextWithLock(0);
    await runWithLockGrace(context, async () => leaveApp(context, 61_000));
    expect(isLocked(context)).toBe(true);
  });

  it('locks behind an open sheet while timers are paused', async () => {
    const context = await createContextWithLock(0);
    void runWithLockGrace(context, () => new Promise(() => undefined));
    context.services.appLifecycle.setPhase('background');
    context.services.clock.advanceTime(61_000);
    context.services.screenPrivacy.emitBackgroundTick();
    expect(isLocked(context)).toBe(true);
  });

  it('locks when the sheet closes and the app stays in the background', async () => {
    const context = await createContextWithLock(0);
    await runWithLockGrace(context, async () =>
      context.services.appLifecycle.setPhase('background'),
    );
    leaveApp(context, 10_000);
    expect(isLocked(context)).toBe(true);
  });
});
