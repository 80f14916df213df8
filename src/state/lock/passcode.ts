import { hex } from '@scure/base';
import { getRetryDelayMs, hashPasscode, type Lock } from '@/domain/lock';
import type { AppContext } from '../app-context';
import { SINGLE_RECORD_ID } from '../storage/collection';
import { runTransaction } from '../storage/transaction';
import { unlockApp } from './inactivity';
import { lockAtom, lockRecord } from './lock-record';

const SALT_BYTE_COUNT = 16;

export type LockOptions = Pick<Lock, 'lockAfterSeconds' | 'requirePasscode'>;

/** Turns the lock on, or changes its passcode and keeps its options. */
export function setPasscode(context: AppContext, passcode: string): Promise<void> {
  const passcodeSalt = hex.encode(context.services.random.getBytes(SALT_BYTE_COUNT));
  unlockApp(context);
  return runTransaction(context, ({ get, setValue }) =>
    setValue(lockRecord, {
      lockAfterSeconds: 60,
      requirePasscode: false,
      ...get(lockAtom),
      passcodeSalt,
      passcodeHash: hashPasscode(passcode, passcodeSalt),
      failedAttemptCount: 0,
      lastFailureUptimeMs: 0,
    }),
  );
}

export function updateLockOptions(
  context: AppContext,
  changes: Partial<LockOptions>,
): Promise<void> {
  return runTransaction(context, ({ get, setValue }) => {
    const lock = get(lockAtom);
    if (lock) {
      setValue(lockRecord, { ...lock, ...changes });
    }
  });
}

export function removeLock(context: AppContext): Promise<void> {
  return runTransaction(context, ({ removeRecord }) =>
    removeRecord(lockRecord.collection, SINGLE_RECORD_ID),
  );
}

/**
 * Resolves with whether `passcode` is correct, and with false during the retry delay. Every
 * attempt is stored as a failure first, so neither a failed write nor a killed app gives a free one.
 */
export async function verifyPasscode(context: AppContext, passcode: string): Promise<boolean> {
  const lock = await runTransaction(context, ({ get, setValue }) => {
    const current = get(lockAtom);
    const uptimeMs = context.services.clock.getUptimeMs();
    if (!current || getRetryDelayMs(current, uptimeMs) > 0) {
      return null;
    }
    const failedAttemptCount = current.failedAttemptCount + 1;
    setValue(lockRecord, { ...current, failedAttemptCount, lastFailureUptimeMs: uptimeMs });
    return current;
  });
  if (!lock || hashPasscode(passcode, lock.passcodeSalt) !== lock.passcodeHash) {
    return false;
  }
  await clearFailedAttempts(context);
  return true;
}

export function clearFailedAttempts(context: AppContext): Promise<void> {
  return runTransaction(context, ({ get, setValue }) => {
    const lock = get(lockAtom);
    if (lock) {
      setValue(lockRecord, { ...lock, failedAttemptCount: 0 });
    }
  });
}
