import { atom } from 'jotai';
import { getCollisionKey } from '@/domain/file-name';
import { joinPath } from '@/domain/file-path';
import { normalizeForSearch } from '@/domain/names';
import { FileError } from '@/services/file-system';
import { getPathKey } from './directory-changes';
import type { TransferRun } from './transfer-job';

// A derived atom without dependencies is computed once per store.
const releasesAtom = atom(() => new Map<string, Promise<void>>());

function getLockKey({ context, sessionId, job, destination }: TransferRun, name: string): string {
  const path = joinPath(normalizeForSearch(job.destinationDirectory), getCollisionKey(name));
  return getPathKey(context, sessionId, destination.side, path);
}

export function isDestinationLocked(run: TransferRun, name: string): boolean {
  return run.context.store.get(releasesAtom).has(getLockKey(run, name));
}

/** Runs `action` once no other transfer, in any session, is writing to `name`. */
export async function withDestinationLock<Result>(
  run: TransferRun,
  name: string,
  action: () => Promise<Result>,
): Promise<Result> {
  const releases = run.context.store.get(releasesAtom);
  const key = getLockKey(run, name);
  const abort = new Promise((resolve) => run.signal.addEventListener('abort', resolve));
  while (releases.has(key) && !run.signal.aborted) {
    await Promise.race([releases.get(key), abort]);
  }
  if (run.signal.aborted) {
    throw new FileError('cancelled', run.destination.side);
  }

  let release = (): void => {};
  releases.set(key, new Promise((resolve) => (release = resolve)));
  try {
    return await action();
  } finally {
    releases.delete(key);
    release();
  }
}
