import type { FileEntry } from '@/domain/file-entry';
import { getCollisionKey } from '@/domain/file-name';
import { joinPath } from '@/domain/file-path';
import { sortByName } from '@/domain/names';
import { isTransferActive, type Transfer, type TransferDirection } from '@/domain/transfer';
import type { SftpChannel } from '@/services/sftp-channel';
import type { AppContext } from '@/state/app-context';
import { createId } from '@/state/ids';
import type { ChannelPool } from './channel-pool';
import { attemptTransfer, getTransferPaths } from './transfer-attempt';
import { TransferBatch } from './transfer-batch';
import type { TransferJob } from './transfer-job';
import { TransferList } from './transfer-list';

/** A file of this size fills the link by itself, so more at once would only delay typing. */
const LARGE_FILE_BYTE_COUNT = 1024 * 1024;
const MAX_RUNNING_LARGE_FILES = 2;

const QUEUED_STATE = {
  state: 'queued',
  bytesDone: 0,
  bytesPerSecond: null,
  isAwaitingAnswer: false,
  isSkipped: false,
  errorText: null,
} satisfies Partial<Transfer>;

export interface TransferRequest {
  direction: TransferDirection;
  sourceDirectory: string;
  /** Entries of `sourceDirectory`, as listed. */
  entries: readonly FileEntry[];
  destinationDirectory: string;
}

type JobGroup = TransferRequest & Pick<TransferJob, 'batch' | 'namePrefix' | 'isInNewDirectory'>;

function isLargeFile({ entry }: TransferJob): boolean {
  return entry.size >= LARGE_FILE_BYTE_COUNT;
}

/** Starts one session's transfers in order, as channels become idle. */
export class TransferQueue {
  readonly list: TransferList;
  private readonly jobs = new Map<string, TransferJob>();
  private readonly queuedJobs = new Set<TransferJob>();
  private readonly runningJobs = new Map<TransferJob, AbortController>();

  /** `getPool` returns null while the session is not open. Queued transfers wait for it. */
  constructor(
    private readonly context: AppContext,
    private readonly sessionId: string,
    private readonly getPool: () => ChannelPool | null,
  ) {
    this.list = new TransferList(context);
  }

  enqueue(request: TransferRequest): void {
    this.addJobs({
      ...request,
      batch: this.createBatch(),
      namePrefix: '',
      isInNewDirectory: false,
    });
    this.startAndPublish();
  }

  cancel(ids: readonly string[]): void {
    for (const job of this.getJobs(ids)) {
      this.runningJobs.get(job)?.abort();
      if (this.queuedJobs.delete(job)) {
        this.list.update(job.id, { state: 'cancelled' });
      }
    }
    this.startAndPublish();
  }

  cancelAll(): void {
    this.cancel([...this.jobs.keys()]);
  }

  /** Starts failed and cancelled transfers over. */
  retry(ids: readonly string[]): void {
    for (const job of this.getJobs(ids)) {
      const { state, isSkipped } = this.list.get(job.id) ?? {};
      if (state === 'failed' || state === 'cancelled') {
        // The old batch may answer Skip again without asking.
        if (isSkipped) {
          job.batch = this.createBatch();
        }
        job.isRetry = true;
        job.isInNewDirectory = false;
        this.queuedJobs.add(job);
        this.list.update(job.id, QUEUED_STATE);
      }
    }
    this.startAndPublish();
  }

  clearFinished(): void {
    for (const transfer of this.list.getAll()) {
      if (!isTransferActive(transfer)) {
        this.removeJob(transfer.id);
      }
    }
    this.list.publish();
  }

  startTransfers(): void {
    const pool = this.getPool();
    if (!pool) {
      return;
    }
    for (const job of this.queuedJobs) {
      const largeFileCount = [...this.runningJobs.keys()].filter(isLargeFile).length;
      const mustWait = isLargeFile(job) && largeFileCount >= MAX_RUNNING_LARGE_FILES;
      const channel = mustWait ? undefined : pool.acquireChannel();
      if (!channel) {
        return;
      }
      this.queuedJobs.delete(job);
      void this.runJob(job, pool, channel);
    }
    if (this.runningJobs.size === 0) {
      pool.shrink();
    }
  }

  private createBatch(): TransferBatch {
    const getActiveJobs = (): TransferJob[] =>
      [...this.runningJobs.keys(), ...this.queuedJobs].filter((job) => job.batch === batch);
    const batch: TransferBatch = new TransferBatch(this.context, this.sessionId, {
      hasOtherTransfers: () => getActiveJobs().length > 1,
      onPromptDismissed: () => this.cancel(getActiveJobs().map(({ id }) => id)),
    });
    return batch;
  }

  private async runJob(job: TransferJob, pool: ChannelPool, channel: SftpChannel): Promise<void> {
    const controller = new AbortController();
    this.runningJobs.set(job, controller);
    const outcome = await attemptTransfer({
      context: this.context,
      sessionId: this.sessionId,
      job,
      channel,
      signal: controller.signal,
      updateTransfer: (changes) => this.list.update(job.id, changes),
    });
    this.runningJobs.delete(job);
    pool.releaseChannel(channel);

    if (outcome?.type === 'listed' && controller.signal.aborted) {
      this.list.update(job.id, { state: 'cancelled' });
    } else if (outcome?.type === 'listed' && outcome.entries.length > 0) {
      this.removeJob(job.id);
      this.addJobs({
        batch: job.batch,
        direction: job.direction,
        sourceDirectory: joinPath(job.sourceDirectory, job.entry.name),
        entries: outcome.entries,
        destinationDirectory: joinPath(job.destinationDirectory, job.destinationName),
        namePrefix: `${job.namePrefix}${job.destinationName}/`,
        isInNewDirectory: outcome.isNewDirectory,
      });
    }
    this.startTransfers();
    // Android pauses timers in the background, where the end of the queue matters most.
    if (this.runningJobs.size === 0) {
      this.list.publish();
    }
  }

  private addJobs({ entries, ...group }: JobGroup): void {
    const collisionKeys = new Set<string>();
    // In name order, `a` has left `a.part` before a file of that name is downloaded.
    for (const entry of sortByName(entries, ({ name }) => name)) {
      const collisionKey = getCollisionKey(entry.name);
      const job: TransferJob = {
        ...group,
        id: createId(this.context),
        entry,
        hasCollidingSibling: collisionKeys.has(collisionKey),
        destinationName: entry.name,
        isRetry: false,
        keptPartFile: null,
      };
      collisionKeys.add(collisionKey);
      this.jobs.set(job.id, job);
      this.queuedJobs.add(job);
      this.list.add({
        ...QUEUED_STATE,
        ...getTransferPaths(job),
        id: job.id,
        direction: job.direction,
        isDirectory: entry.type === 'directory',
        bytesTotal: entry.type === 'file' ? entry.size : 0,
      });
    }
  }

  private removeJob(id: string): void {
    this.jobs.delete(id);
    this.list.remove(id);
  }

  private getJobs(ids: readonly string[]): TransferJob[] {
    return ids.flatMap((id) => this.jobs.get(id) ?? []);
  }

  private startAndPublish(): void {
    this.startTransfers();
    this.list.publish();
  }
}
