import { atom, type Atom } from 'jotai';
import { isTransferActive, type Transfer } from '@/domain/transfer';
import type { AppContext } from '@/state/app-context';
import { getSftpStates } from './sftp-state';
import type { TransferQueue, TransferRequest } from './transfer-queue';

/** A stalled link must not hold a closing tab open. */
const STOP_TIMEOUT_MS = 2000;

const noTransfersAtom = atom<readonly Transfer[]>([]);

function getQueue(context: AppContext, sessionId: string): TransferQueue | undefined {
  return getSftpStates(context).get(sessionId)?.queue;
}

/** The same atom for the session's lifetime. An unchanged transfer keeps its identity. */
export function getTransfersAtom(
  context: AppContext,
  sessionId: string,
): Atom<readonly Transfer[]> {
  return getQueue(context, sessionId)?.list.atom ?? noTransfersAtom;
}

/** Copies files and whole directories. */
export function enqueueTransfers(
  context: AppContext,
  sessionId: string,
  request: TransferRequest,
): void {
  getQueue(context, sessionId)?.enqueue(request);
}

export function cancelTransfer(context: AppContext, sessionId: string, transferId: string): void {
  getQueue(context, sessionId)?.cancel([transferId]);
}

export function cancelAllTransfers(context: AppContext, sessionId: string): void {
  getQueue(context, sessionId)?.cancelAll();
}

/** Cancels everything, and waits for uploads to remove their temporary files from the server. */
export function stopTransfers(context: AppContext, sessionId: string): Promise<void> {
  const transfersAtom = getTransfersAtom(context, sessionId);
  return new Promise((resolve) => {
    const finish = (): void => {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    };
    const timer = setTimeout(finish, STOP_TIMEOUT_MS);
    const unsubscribe = context.store.sub(transfersAtom, () => {
      if (!context.store.get(transfersAtom).some(isTransferActive)) {
        finish();
      }
    });
    cancelAllTransfers(context, sessionId);
  });
}

/** Starts a failed or cancelled transfer over. */
export function retryTransfer(context: AppContext, sessionId: string, transferId: string): void {
  getQueue(context, sessionId)?.retry([transferId]);
}

export function retryFailedTransfers(context: AppContext, sessionId: string): void {
  const queue = getQueue(context, sessionId);
  queue?.retry(queue.list.getAll().flatMap(({ id, state }) => (state === 'failed' ? id : [])));
}

/** Removes the rows that are done, failed or cancelled. */
export function clearFinishedTransfers(context: AppContext, sessionId: string): void {
  getQueue(context, sessionId)?.clearFinished();
}
