export type TransferDirection = 'up' | 'down';

export type TransferState = 'queued' | 'running' | 'done' | 'failed' | 'cancelled';

export interface Transfer {
  id: string;
  direction: TransferDirection;
  localPath: string;
  remotePath: string;
  /** The destination relative to the directory that the user chose: `config/nginx.conf`. */
  name: string;
  /** A directory's transfer gives way to those of its entries. It stays if empty or failed. */
  isDirectory: boolean;
  state: TransferState;
  bytesTotal: number;
  bytesDone: number;
  /** Null unless `state` is `running` and the rate has been measured. */
  bytesPerSecond: number | null;
  /** `state` is `running`, and a prompt about this transfer is open or queued. */
  isAwaitingAnswer: boolean;
  /** `state` is `cancelled` because the user chose Skip. */
  isSkipped: boolean;
  /** The text for the user, while `state` is `failed`. */
  errorText: string | null;
}

/** `cancelled` excludes the transfers that are counted as `skipped`. */
export type TransferSummary = Record<TransferState | 'skipped', number>;

export function isTransferActive({ state }: Pick<Transfer, 'state'>): boolean {
  return state === 'queued' || state === 'running';
}

/** Null while the rate is unknown or zero. */
export function getSecondsLeft({ bytesTotal, bytesDone, bytesPerSecond }: Transfer): number | null {
  return bytesPerSecond ? Math.ceil(Math.max(bytesTotal - bytesDone, 0) / bytesPerSecond) : null;
}

export function summarizeTransfers(transfers: readonly Transfer[]): TransferSummary {
  const summary = { queued: 0, running: 0, done: 0, failed: 0, cancelled: 0, skipped: 0 };
  for (const { state, isSkipped } of transfers) {
    summary[state === 'cancelled' && isSkipped ? 'skipped' : state] += 1;
  }
  return summary;
}
