import type { AppContext } from '@/state/app-context';
import type { SessionAttempt } from '../connection/session-driver';
import { connectSession, createSession } from '../connection/session-lifecycle';
import { ChannelPool } from './channel-pool';
import { getSftpStates, type SftpState } from './sftp-state';
import { TransferQueue } from './transfer-queue';

/** Creates a session, starts connecting it and returns its id. */
export function createSftpSession(context: AppContext, hostId: string): string {
  const sessionId = createSession(context, {
    hostId,
    kind: 'sftp',
    driver: {
      connect: (attempt) => openChannelPool(state, attempt),
      dispose: () => {
        state.queue.cancelAll();
        getSftpStates(context).delete(sessionId);
      },
    },
  });
  const state: SftpState = {
    pool: null,
    queue: new TransferQueue(context, sessionId, () => state.pool),
  };
  getSftpStates(context).set(sessionId, state);
  connectSession(context, sessionId);
  return sessionId;
}

async function openChannelPool(state: SftpState, attempt: SessionAttempt): Promise<void> {
  const pool = await attempt.openChannel((connection) =>
    ChannelPool.open(connection, {
      onChannelOpened: () => state.queue.startTransfers(),
      onEmpty: () => attempt.reportClosed({ type: 'connectionError', code: 'connectionLost' }),
    }),
  );
  if (attempt.signal.aborted) {
    pool.close();
    return;
  }
  state.pool = pool;
  attempt.signal.addEventListener('abort', () => {
    state.pool = null;
    pool.close();
  });
  state.queue.startTransfers();
}
