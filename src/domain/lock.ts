import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { hex } from '@scure/base';
import { z } from 'zod';

export const PASSCODE_LENGTH = 6;
export const LOCK_DELAYS_SECONDS = [0, 60, 300, 900] as const;
const MAX_FAILED_ATTEMPTS = 5;
const RETRY_DELAY_MS = 30_000;
/** Hermes has no JIT. Six digits are protected by the keychain and the retry delay, not by this. */
const HASH_ITERATION_COUNT = 1_000;

/** The record exists only while the lock is on. */
export const lockSchema = z.object({
  passcodeSalt: z.string(),
  passcodeHash: z.string(),
  lockAfterSeconds: z.literal(LOCK_DELAYS_SECONDS),
  requirePasscode: z.boolean(),
  failedAttemptCount: z.number().int().min(0),
  lastFailureUptimeMs: z.number(),
});

export type Lock = z.infer<typeof lockSchema>;

export function hashPasscode(passcode: string, salt: string): string {
  return hex.encode(pbkdf2(sha256, passcode, salt, { c: HASH_ITERATION_COUNT }));
}

/** Returns how long the user must still wait before the next attempt. */
export function getRetryDelayMs(lock: Lock, uptimeMs: number): number {
  if (lock.failedAttemptCount < MAX_FAILED_ATTEMPTS) {
    return 0;
  }
  // An uptime below the stored one means that the device restarted after the failure.
  const hasRestarted = uptimeMs < lock.lastFailureUptimeMs;
  const elapsedMs = hasRestarted ? uptimeMs : uptimeMs - lock.lastFailureUptimeMs;
  return Math.max(0, RETRY_DELAY_MS - elapsedMs);
}
