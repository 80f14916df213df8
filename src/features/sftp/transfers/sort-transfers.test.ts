import type { TransferState } from '@/domain/transfer';
import { sortTransfers } from './sort-transfers';

function getSortedIndices(states: TransferState[]): number[] {
  return sortTransfers(states.map((state, index) => ({ state, index }))).map(({ index }) => index);
}

describe('sortTransfers', () => {
  it('lists running and failed transfers before the others', () => {
    expect(getSortedIndices(['done', 'queued', 'failed', 'running'])).toEqual([3, 2, 1, 0]);
  });

  it('lists queued transfers in the order in which they start', () => {
    expect(getSortedIndices(['queued', 'queued'])).toEqual([0, 1]);
  });

  it('lists the newest finished transfer first', () => {
    expect(getSortedIndices(['done', 'done'])).toEqual([1, 0]);
  });
});
