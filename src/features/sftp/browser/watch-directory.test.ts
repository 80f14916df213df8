import type { FileEntry } from '@/domain/file-entry';
import { FileError } from '@/services/file-system';
import { createTestContext } from '../../../../test/support/test-context';
import { watchDirectory, type Listing } from './watch-directory';

interface PendingListing {
  sendEntries: (count: number) => void;
  finish: (error?: Error) => Promise<void>;
}

const ENTRY: FileEntry = { name: 'a', type: 'file', size: 0, modifiedAt: 0, mode: 0, owner: null };

/** Watches a directory whose listings proceed only when the test says so. */
function startWatcher() {
  const context = createTestContext();
  const requests: PendingListing[] = [];
  context.services.fileSystem.listDirectory = (_path, onEntries) =>
    new Promise((resolve, reject) => {
      requests.push({
        sendEntries: (count) => onEntries(Array<FileEntry>(count).fill(ENTRY)),
        finish: async (error) => {
          if (error) {
            reject(error);
          } else {
            resolve();
          }
          await new Promise(setImmediate);
        },
      });
    });
  const listings: Listing[] = [];
  const source = { sessionId: 'session', side: 'local', directory: '/logs' } as const;
  const watcher = watchDirectory(context, source, (listing) => listings.push(listing));
  const getReports = () => listings.map(({ status, entries }) => `${status} ${entries.length}`);
  return { watcher, requests, getReports };
}

describe('watchDirectory', () => {
  it('reports the first batch before the listing ends', () => {
    const { requests, getReports } = startWatcher();

    requests[0]?.sendEntries(100);

    expect(getReports()).toEqual(['partial 100']);
  });

  it('reports 200 batches of a large directory in a few steps', async () => {
    const { requests, getReports } = startWatcher();

    for (let index = 0; index < 200; index += 1) {
      requests[0]?.sendEntries(100);
    }
    await requests[0]?.finish();

    expect(getReports().length).toBeLessThan(10);
    expect(getReports().at(-1)).toBe('complete 20000');
  });

  it('reports a refresh only when it is complete', async () => {
    const { watcher, requests, getReports } = startWatcher();
    await requests[0]?.finish();

    watcher.refresh();
    requests[1]?.sendEntries(2);
    await requests[1]?.finish();

    expect(getReports()).toEqual(['complete 0', 'complete 2']);
  });

  it('merges the refreshes that are requested during a listing into one', async () => {
    const { watcher, requests } = startWatcher();

    watcher.refresh();
    watcher.refresh();
    await requests[0]?.finish();
    await requests[1]?.finish();

    expect(requests).toHaveLength(2);
  });

  it('keeps the last rows after a disconnect', async () => {
    const { requests, getReports } = startWatcher();
    requests[0]?.sendEntries(3);

    await requests[0]?.finish(new FileError('disconnected', 'remote'));

    expect(getReports()).toEqual(['partial 3']);
  });

  it('reports nothing after stop', async () => {
    const { watcher, requests, getReports } = startWatcher();

    watcher.stop();
    await requests[0]?.finish();

    expect(getReports()).toEqual([]);
  });
});
