import {
  formatByteCount,
  formatModifiedAt,
  formatTransferStatus,
  formatTransferSummary,
} from './file-text';
import type { Transfer } from './transfer';

describe('formatByteCount', () => {
  it.each([
    [0, '0 B'],
    [999, '999 B'],
    [4096, '4 KB'],
    [999_600, '1 MB'],
    [48_200_000, '48.2 MB'],
    [310_400_000, '310 MB'],
    [5_000_000_000, '5 GB'],
  ])('formats %d as %s', (byteCount, expected) => {
    expect(formatByteCount(byteCount)).toBe(expected);
  });
});

describe('formatModifiedAt', () => {
  const now = new Date('2026-01-10T09:41').getTime();

  it.each([
    ['2026-01-10T00:05', 'Today 00:05'],
    ['2026-01-09T23:59', 'Yesterday'],
    ['2025-12-12T09:05', '12 Dec 09:05'],
    ['2025-01-08T16:44', '8 Jan 2025'],
    ['2026-03-01T12:00', '1 Mar 2026'],
  ])('formats %s as %s', (localTime, expected) => {
    expect(formatModifiedAt(new Date(localTime).getTime(), now)).toBe(expected);
  });
});

describe('formatTransferStatus', () => {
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
    const summary = { queued: 0, running: 1, done: 1200, failed: 2, cancelled: 0 };
    expect(formatTransferSummary(summary)).toBe('1 running · 2 failed · 1,200 done');
  });
});
