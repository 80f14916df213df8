import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const DEFAULT_TIMEOUT_MS = 30_000;

/** Polls `condition` until it holds. `describeTimeout` supplies the message of a timeout. */
export async function waitUntil(
  condition: () => boolean | Promise<boolean>,
  {
    timeoutMs = DEFAULT_TIMEOUT_MS,
    describeTimeout = () => `${condition.toString()} is still false`,
  }: { timeoutMs?: number; describeTimeout?: () => string } = {},
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(`Timed out after ${timeoutMs} ms: ${describeTimeout()}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
