import type { FileAttributes } from '@/domain/file-entry';
import { appendNameSuffix, PART_SUFFIX } from '@/domain/file-name';
import { getBaseName, getParentPath, joinPath } from '@/domain/file-path';
import { FileError, hasFileErrorCode } from '@/services/file-system';
import type { TransferOutcome, TransferRun } from './transfer-job';

/** The server's umask narrows it, as for a file created there. */
const NEW_FILE_MODE = 0o666;
/** The replaced file may be private, so nobody else reads its successor before the chmod. */
const PRIVATE_FILE_MODE = 0o600;

/** Uploads under a temporary name, so that an interrupted file never looks complete. */
export async function uploadNewFile(
  run: TransferRun,
  source: FileAttributes,
): Promise<TransferOutcome> {
  const { job, channel } = run;
  const path = joinPath(job.destinationDirectory, job.destinationName);
  const outcome = await uploadThroughSibling(run, source, path, NEW_FILE_MODE, (temporaryPath) =>
    channel.renameEntry(temporaryPath, path),
  );
  if (outcome) {
    return outcome;
  }
  // An upload-only server accepts new files, but no hidden names or renames.
  try {
    return await sendFile(run, source, path, NEW_FILE_MODE);
  } catch (error) {
    if (hasFileErrorCode(error, 'writeFailed', 'noSpace', 'cancelled')) {
      await channel.removeFile(path).catch(() => undefined);
    }
    throw error;
  }
}

/** Replaces atomically and keeps the owner and mode. Where it cannot, asks before overwriting. */
export async function replaceRemoteFile(
  run: TransferRun,
  source: FileAttributes,
  { owner, mode }: FileAttributes,
): Promise<TransferOutcome> {
  const { job, channel, signal } = run;
  const path = await channel.resolvePath(joinPath(job.destinationDirectory, job.destinationName));
  const commit = async (temporaryPath: string): Promise<void> => {
    const { owner: uploader } = await channel.getAttributes(temporaryPath);
    if (owner && (owner.userId !== uploader?.userId || owner.groupId !== uploader.groupId)) {
      await channel.setOwner(temporaryPath, owner);
    }
    // A change of owner clears the setuid and setgid bits, so the mode comes second.
    if (mode !== null) {
      await channel.setPermissions(temporaryPath, mode);
    }
    await channel.replaceFile(temporaryPath, path).catch((error: unknown) => {
      // A bind-mounted file cannot be renamed over, and SFTP has no status for EBUSY.
      throw hasFileErrorCode(error, 'failure')
        ? new FileError('unsupported', 'remote', error.message)
        : error;
    });
  };
  const outcome = await uploadThroughSibling(run, source, path, PRIVATE_FILE_MODE, commit);
  if (outcome) {
    return outcome;
  }
  const choice = await run.waitForAnswer(job.batch.askToOverwrite(job.destinationName, signal));
  return choice === 'overwrite' ? sendFile(run, source, path, null) : { type: 'skipped' };
}

/** Resolves with null, and leaves `path` as it was, if the server or permissions rule this out. */
async function uploadThroughSibling(
  run: TransferRun,
  source: FileAttributes,
  path: string,
  createMode: number,
  commit: (temporaryPath: string) => Promise<void>,
): Promise<TransferOutcome | null> {
  const { job, channel } = run;
  const name = appendNameSuffix(`.${getBaseName(path)}`, `.${job.id.slice(0, 8)}${PART_SUFFIX}`);
  const temporaryPath = joinPath(getParentPath(path), name);
  // The file may not exist. After a disconnect it stays until the retry.
  const removeTemporaryFile = (): Promise<void> =>
    channel.removeFile(temporaryPath).catch(() => undefined);

  if (job.isRetry) {
    await removeTemporaryFile();
  }
  try {
    const outcome = await sendFile(run, source, temporaryPath, createMode);
    await commit(temporaryPath);
    return outcome;
  } catch (error) {
    await removeTemporaryFile();
    if (hasFileErrorCode(error, 'permissionDenied', 'unsupported') && error.side === 'remote') {
      return null;
    }
    throw error;
  }
}

async function sendFile(
  { job, channel, signal, reportStart, reportProgress }: TransferRun,
  source: FileAttributes,
  remotePath: string,
  createMode: number | null,
): Promise<TransferOutcome> {
  reportStart(source.size);
  const localPath = joinPath(job.sourceDirectory, job.entry.name);
  const options = { createMode, onProgress: reportProgress, signal };
  return { type: 'copied', byteCount: await channel.uploadFile(localPath, remotePath, options) };
}
