import { atom } from 'jotai';
import { getPartName, PART_SUFFIX } from '@/domain/file-name';
import { joinPath } from '@/domain/file-path';
import { FileError } from '@/services/file-system';
import { getPathKey } from './directory-changes';
import type { TransferRun } from './transfer-job';

// A derived atom without dependencies is computed once per store.
const releasesAtom = atom(() => new Map<string, Promise<void>>());

/** `a`, `a.part` and `a.part.part` share a lock, because a download of one writes the next. */
function getLockKey({ context, sessionId, job, destination }: TransferRun, name: string): string {
  let stem = getPartName(name);
  while (stem.endsWith(PART_SUFFIX)) {
    stem = stem.slice(0, -PART_SUFFIX.length);
  }
  return getPathKey(context, sessionId, destination.side, joinPath(job.destinationDirectory, stem));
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
