import { readdirSync, readFileSync } from 'node:fs';
import { access } from 'node:fs/promises';

import { waitUntil } from '../../../dev/servers/wait-until';

export interface ResourceCounts {
  threadCount: number;
  descriptorCount: number;
}

/** Nitro's pool starts threads on demand and keeps them, so they are not leaks. */
function isCountedThread(threadId: string): boolean {
  try {
    return !readFileSync(`/proc/self/task/${threadId}/comm`, 'utf8').startsWith('nitro-');
  } catch {
    return false; // The thread has exited since the directory was listed.
  }
}

/** Counts this process's threads and descriptors. Start servers and proxies first. */
export function getResourceCounts(): ResourceCounts {
  // libuv starts its whole thread pool on the first asynchronous file operation.
  void access('/');
  return {
    threadCount: readdirSync('/proc/self/task').filter(isCountedThread).length,
    descriptorCount: readdirSync('/proc/self/fd').length,
  };
}

/** Waits until neither count exceeds `baseline`, and rejects if that does not happen. */
export async function waitForResourceRelease(baseline: ResourceCounts): Promise<void> {
  await waitUntil(
    () => {
      const { threadCount, descriptorCount } = getResourceCounts();
      return threadCount <= baseline.threadCount && descriptorCount <= baseline.descriptorCount;
    },
    {
      describeTimeout: () =>
        `expected at most ${JSON.stringify(baseline)}, counted ${JSON.stringify(getResourceCounts())}`,
    },
  );
}
