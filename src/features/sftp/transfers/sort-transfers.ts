import type { Transfer, TransferState } from '@/domain/transfer';

/** Orders the queue so that what needs attention, and then what is newest, needs no scrolling. */
export function sortTransfers<Item extends Pick<Transfer, 'state'>>(
  transfers: readonly Item[],
): Item[] {
  const filterByState = (state: TransferState): Item[] =>
    transfers.filter((transfer) => transfer.state === state);
  return [
    ...filterByState('running'),
    ...filterByState('failed'),
    ...filterByState('queued'),
    ...filterByState('done').reverse(),
    ...filterByState('cancelled').reverse(),
  ];
}
