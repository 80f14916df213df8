import { formatByteCount, formatByteProgress, joinDetails } from './file-text';
import { getSecondsLeft, type Transfer, type TransferSummary } from './transfer';

function formatDuration(secondCount: number): string {
  const minuteCount = Math.round(secondCount / 60);
  if (secondCount < 60) {
    return `${secondCount} s`;
  }
  return minuteCount < 60
    ? `${minuteCount} min`
    : `${Math.floor(minuteCount / 60)} h ${minuteCount % 60} min`;
}

function formatProgress(transfer: Transfer): string {
  const { bytesDone, bytesTotal, bytesPerSecond } = transfer;
  const secondsLeft = getSecondsLeft(transfer);
  return joinDetails(
    formatByteProgress(bytesDone, bytesTotal),
    bytesPerSecond !== null && `${formatByteCount(bytesPerSecond)}/s`,
    secondsLeft !== null && `${formatDuration(secondsLeft)} left`,
  );
}

export function formatTransferStatus(transfer: Transfer): string {
  const sizeText = !transfer.isDirectory && formatByteCount(transfer.bytesTotal);
  switch (transfer.state) {
    case 'queued':
      return joinDetails('Waiting', sizeText);
    case 'running':
      if (transfer.isAwaitingAnswer) {
        return 'Waiting for your answer';
      }
      return transfer.isDirectory ? 'Reading folder…' : formatProgress(transfer);
    case 'done':
      return joinDetails(transfer.direction === 'up' ? 'Uploaded' : 'Downloaded', sizeText);
    case 'failed':
      return transfer.errorText ?? 'Failed';
    case 'cancelled':
      return transfer.isSkipped ? 'Skipped' : 'Cancelled';
  }
}

/** Formats `1 running · 1 failed · 1 done`. */
export function formatTransferSummary(summary: TransferSummary): string {
  const formatPart = (count: number, label: string): string | false =>
    count > 0 && `${count.toLocaleString('en-GB')} ${label}`;
  return joinDetails(
    formatPart(summary.running, 'running'),
    formatPart(summary.failed, 'failed'),
    formatPart(summary.queued, 'waiting'),
    formatPart(summary.done, 'done'),
    formatPart(summary.skipped, 'skipped'),
    formatPart(summary.cancelled, 'cancelled'),
  );
}
