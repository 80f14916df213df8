import type { FileAttributes, FileEntry, FileSide } from '@/domain/file-entry';
import type { TransferDirection } from '@/domain/transfer';
import type { FileOperations } from '@/services/file-system';
import type { SftpChannel } from '@/services/sftp-channel';
import type { AppContext } from '@/state/app-context';
import type { TransferBatch } from './transfer-batch';

/** What the queue keeps about a transfer from one attempt to the next. */
export interface TransferJob {
  readonly id: string;
  readonly direction: TransferDirection;
  readonly sourceDirectory: string;
  /** As it was listed. */
  readonly entry: FileEntry;
  readonly destinationDirectory: string;
  /** Empty for an entry that the user chose, else its parent's displayed name and a slash. */
  readonly namePrefix: string;
  /** An earlier sibling has the same collision key, so `entry` may land on its copy. */
  readonly hasCollidingSibling: boolean;
  /** A skipped job gets a new one on retry. */
  batch: TransferBatch;
  /** It differs from `entry.name` after "Keep both". */
  destinationName: string;
  /** The batch has just created `destinationDirectory`, so a conflict is unlikely. */
  isInNewDirectory: boolean;
  /** An earlier attempt has run, so `entry` may be stale and a temporary file may remain. */
  isRetry: boolean;
  /** The `.part` file as a failed download left it. */
  keptPartFile: FileAttributes | null;
}

export interface TransferEnd {
  side: FileSide;
  files: FileOperations;
}

/** One attempt at a job. */
export interface TransferRun {
  context: AppContext;
  sessionId: string;
  job: TransferJob;
  channel: SftpChannel;
  source: TransferEnd;
  destination: TransferEnd;
  signal: AbortSignal;
  /** Call it when the data starts to flow, and again if it starts over. */
  reportStart: (bytesTotal: number) => void;
  reportProgress: (bytesDone: number) => void;
  /** Marks the transfer as waiting for the user. Rejects with `cancelled` on a null answer. */
  waitForAnswer: <Choice>(answer: Promise<Choice | null>) => Promise<Choice>;
}

export type TransferOutcome =
  | { type: 'copied'; byteCount: number }
  | { type: 'skipped' }
  | { type: 'listed'; entries: FileEntry[]; isNewDirectory: boolean };
