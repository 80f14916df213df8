import type { FileAttributes } from '@/domain/file-entry';
import { getPartName } from '@/domain/file-name';
import { joinPath } from '@/domain/file-path';
import { hasFileErrorCode } from '@/services/file-system';
import { reportDirectoryChange } from './directory-changes';
import { findAttributes } from './file-queries';
import type { TransferJob, TransferOutcome, TransferRun } from './transfer-job';

function getPartPath(job: TransferJob): string {
  return joinPath(job.destinationDirectory, getPartName(job.destinationName));
}

/** Writes a `.part` file and renames it. A failure keeps that file, and a cancel removes it. */
export async function downloadFile(
  run: TransferRun,
  source: FileAttributes,
  { replacesFile, replacesPartFile }: { replacesFile: boolean; replacesPartFile: boolean },
): Promise<TransferOutcome> {
  const { context, job, channel, signal } = run;
  const { fileSystem } = context.services;
  const remotePath = joinPath(job.sourceDirectory, job.entry.name);
  const localPath = joinPath(job.destinationDirectory, job.destinationName);
  const partPath = getPartPath(job);
  if (replacesPartFile) {
    await fileSystem.removeFile(partPath);
  }

  let isPartFileReported = false;
  const onProgress = (bytesDone: number): void => {
    run.reportProgress(bytesDone);
    if (!isPartFileReported) {
      isPartFileReported = true;
      reportDirectoryChange(context, null, 'local', job.destinationDirectory);
    }
  };
  let byteCount: number | undefined;
  try {
    run.reportStart(source.size);
    const options = { expectedSize: source.size, onProgress, signal };
    byteCount = await channel.downloadFile(remotePath, partPath, options);
    await (replacesFile
      ? fileSystem.replaceFile(partPath, localPath)
      : fileSystem.renameEntry(partPath, localPath));
    return { type: 'copied', byteCount };
  } catch (error) {
    const isPartFileUnrelated = byteCount === undefined && hasFileErrorCode(error, 'alreadyExists');
    if (isPartFileUnrelated) {
      throw error;
    }
    // The download may have ended before it created the file.
    if (signal.aborted) {
      await fileSystem.removeFile(partPath).catch(() => undefined);
    } else {
      job.keptPartFile = await fileSystem.getAttributes(partPath).catch(() => null);
    }
    throw error;
  }
}

/** Removes the `.part` file of a failed attempt, unless another file has taken its name since. */
export async function removeKeptPartFile({ context, job }: TransferRun): Promise<void> {
  const { fileSystem } = context.services;
  const { keptPartFile } = job;
  if (!keptPartFile) {
    return;
  }
  job.keptPartFile = null;
  const current = await findAttributes(fileSystem.getAttributes(getPartPath(job)));
  if (current?.size === keptPartFile.size && current.modifiedAt === keptPartFile.modifiedAt) {
    await fileSystem.removeFile(getPartPath(job));
  }
}
