import { summarizeTransfers, type Transfer } from './transfer';
import { formatTransferStatus, formatTransferSummary } from './transfer-text';

const transfer: Transfer = {
  id: 'transfer',
  direction: 'down',
  localPath: '/documents/dump',
  remotePath: '/srv/dump',
  name: 'dump',
  isDirectory: false,
  state: 'running',
  bytesTotal: 310_000_000,
  bytesDone: 192_000_000,
  bytesPerSecond: 24_000_000,
  isAwaitingAnswer: false,
  isSkipped: false,
  errorText: null,
};

describe('formatTransferStatus', () => {
  it.each<[Partial<Transfer>, string]>([
    [{}, '192 of 310 MB · 24 MB/s · 5 s left'],
    [{ bytesPerSecond: 20_000 }, '192 of 310 MB · 20 KB/s · 1 h 38 min left'],
    [{ bytesPerSecond: null }, '192 of 310 MB'],
    [{ isAwaitingAnswer: true }, 'Waiting for your answer'],
    [{ state: 'done' }, 'Downloaded · 310 MB'],
    [{ state: 'cancelled', isSkipped: true }, 'Skipped'],
  ])('formats %j as %s', (fields, expected) => {
    expect(formatTransferStatus({ ...transfer, ...fields })).toBe(expected);
  });
});

describe('formatTransferSummary', () => {
  it('omits states without transfers', () => {
    const summary = { queued: 0, running: 1, done: 1200, failed: 2, cancelled: 0, skipped: 0 };
    expect(formatTransferSummary(summary)).toBe('1 running · 2 failed · 1,200 done');
  });

  it('counts skipped transfers apart from cancelled ones', () => {
    const cancelled: Transfer = { ...transfer, state: 'cancelled' };
    const summary = summarizeTransfers([cancelled, { ...cancelled, isSkipped: true }]);
    expect(formatTransferSummary(summary)).toBe('1 skipped · 1 cancelled');
  });
});
