import { joinPath } from '@/domain/file-path';
import { RateMeter } from '@/domain/rate-meter';
import type { Transfer } from '@/domain/transfer';
import { FileError } from '@/services/file-system';
import { reportDirectoryChange } from './directory-changes';
import { getFileErrorText } from './file-error-text';
import { runTransfer } from './run-transfer';
import type { TransferEnd, TransferJob, TransferOutcome, TransferRun } from './transfer-job';

/** A stalled transfer reports no progress, so the rate is sampled on a timer. */
const RATE_INTERVAL_MS = 500;

interface AttemptOptions extends Pick<
  TransferRun,
  'context' | 'sessionId' | 'job' | 'channel' | 'signal'
> {
  updateTransfer: (changes: Partial<Transfer>) => void;
}

export function getTransferPaths(
  job: TransferJob,
): Pick<Transfer, 'name' | 'localPath' | 'remotePath'> {
  const sourcePath = joinPath(job.sourceDirectory, job.entry.name);
  const destinationPath = joinPath(job.destinationDirectory, job.destinationName);
  return {
    name: job.namePrefix + job.destinationName,
    localPath: job.direction === 'up' ? sourcePath : destinationPath,
    remotePath: job.direction === 'up' ? destinationPath : sourcePath,
  };
}

/** Runs a job and keeps its row current. Resolves with null if it failed or was cancelled. */
export async function attemptTransfer({
  updateTransfer,
  ...options
}: AttemptOptions): Promise<TransferOutcome | null> {
  const { context, sessionId, job, channel, signal } = options;
  const local: TransferEnd = { side: 'local', files: context.services.fileSystem };
  const remote: TransferEnd = { side: 'remote', files: channel };
  const [source, destination] = job.direction === 'up' ? [local, remote] : [remote, local];
  let rateTimer: ReturnType<typeof setInterval> | undefined;
  let progress = { bytesDone: 0, bytesTotal: 0 };

  const run: TransferRun = {
    ...options,
    source,
    destination,
    reportStart: (bytesTotal) => {
      const meter = new RateMeter();
      const measureRate = (): number | null =>
        meter.addSample(context.services.clock.getUptimeMs(), progress.bytesDone);
      progress = { bytesDone: 0, bytesTotal };
      updateTransfer({ ...getTransferPaths(job), ...progress, bytesPerSecond: measureRate() });
      clearInterval(rateTimer);
      rateTimer = setInterval(
        () => updateTransfer({ bytesPerSecond: measureRate() }),
        RATE_INTERVAL_MS,
      );
    },
    reportProgress: (bytesDone) => {
      // A log file can grow while it is copied.
      progress = { bytesDone, bytesTotal: Math.max(progress.bytesTotal, bytesDone) };
      updateTransfer(progress);
    },
    waitForAnswer: async (answer) => {
      updateTransfer({ isAwaitingAnswer: true });
      const choice = await answer;
      updateTransfer({ isAwaitingAnswer: false });
      if (choice === null || signal.aborted) {
        throw new FileError('cancelled', destination.side);
      }
      return choice;
    },
  };

  updateTransfer({ state: 'running' });
  try {
    const outcome = await runTransfer(run);
    updateTransfer(getOutcomeChanges(outcome));
    return outcome;
  } catch (error) {
    const suffix = job.keptPartFile ? ' The partial file was kept.' : '';
    const errorText = getFileErrorText(context, error) + suffix;
    updateTransfer(signal.aborted ? { state: 'cancelled' } : { state: 'failed', errorText });
    return null;
  } finally {
    clearInterval(rateTimer);
    updateTransfer({ ...getTransferPaths(job), bytesPerSecond: null });
    reportDirectoryChange(context, sessionId, destination.side, job.destinationDirectory);
  }
}

function getOutcomeChanges(outcome: TransferOutcome): Partial<Transfer> {
  switch (outcome.type) {
    case 'copied':
      return { state: 'done', bytesDone: outcome.byteCount, bytesTotal: outcome.byteCount };
    case 'skipped':
      return { state: 'cancelled', isSkipped: true };
    case 'listed':
      return { state: 'done', isDirectory: true, bytesTotal: 0 };
  }
}
