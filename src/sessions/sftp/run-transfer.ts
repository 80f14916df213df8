import type { FileAttributes } from '@/domain/file-entry';
import {
  getNumberedName,
  getPartName,
  hasWindowsTraversal,
  isSafeFileName,
} from '@/domain/file-name';
import { joinPath } from '@/domain/file-path';
import { FileError } from '@/services/file-system';
import { isDestinationLocked, withDestinationLock } from './destination-locks';
import { downloadFile, removeKeptPartFile } from './download-file';
import { findAttributes, listAllEntries } from './file-queries';
import type { ConflictKind } from './transfer-batch';
import type { TransferOutcome, TransferRun } from './transfer-job';
import { replaceRemoteFile, uploadNewFile } from './upload-file';

interface Conflict {
  existing: FileAttributes;
  isPartFile: boolean;
}

/** Copies one file, or creates one directory and returns the entries to copy into it. */
export async function runTransfer(run: TransferRun): Promise<TransferOutcome> {
  const { job, destination } = run;
  const { name } = job.entry;
  if (!isSafeFileName(name) || (job.direction === 'up' && hasWindowsTraversal(name))) {
    throw new FileError('invalidName', destination.side, `${name} is not one segment`);
  }
  const source = await getSourceAttributes(run);

  return withDestinationLock(run, job.destinationName, async () => {
    await removeKeptPartFile(run);
    // The check costs a round trip on the server, and nothing on the device.
    const skipsCheck = job.direction === 'up' && job.isInNewDirectory && !job.hasCollidingSibling;
    const conflicts = skipsCheck ? [] : await findConflicts(run, source, job.destinationName);
    for (const conflict of conflicts) {
      const choice = await askAboutConflict(run, source, conflict);
      if (choice === 'skip') {
        return { type: 'skipped' };
      }
      if (choice === 'keepBoth') {
        return copyUnderNumberedName(run, source);
      }
    }
    return copyEntry(run, source, conflicts);
  });
}

async function getSourceAttributes({ job, source }: TransferRun): Promise<FileAttributes> {
  const path = joinPath(job.sourceDirectory, job.entry.name);
  const isListingEnough = !job.isRetry && ['file', 'directory'].includes(job.entry.type);
  const attributes = isListingEnough ? job.entry : await source.files.getTargetAttributes(path);
  if (attributes.type === 'other') {
    throw new FileError('notRegularFile', source.side, `${path} is a special file`);
  }
  // Inside a directory, such a symlink could form a loop or lead to the whole disk.
  if (job.entry.type === 'symlink' && attributes.type === 'directory' && job.namePrefix !== '') {
    throw new FileError('symlinkedDirectory', source.side, `${path} refers to a directory`);
  }
  return attributes;
}

async function findConflicts(
  { job, destination: { files, side } }: TransferRun,
  source: FileAttributes,
  name: string,
): Promise<Conflict[]> {
  const path = joinPath(job.destinationDirectory, name);
  let existing = await findAttributes(files.getAttributes(path));
  // An upload goes to a symlink's target. A download never leaves the chosen directory.
  if (existing?.type === 'symlink' && side === 'remote') {
    existing = (await findAttributes(files.getTargetAttributes(path))) ?? existing;
  }
  const partPath = joinPath(job.destinationDirectory, getPartName(name));
  const needsPartFile = side === 'local' && source.type === 'file';
  const partFile = needsPartFile ? await findAttributes(files.getAttributes(partPath)) : null;
  return [
    ...(existing ? [{ existing, isPartFile: false }] : []),
    ...(partFile ? [{ existing: partFile, isPartFile: true }] : []),
  ];
}

function getConflictKind(
  { job }: TransferRun,
  source: FileAttributes,
  { existing, isPartFile }: Conflict,
): ConflictKind {
  if (existing.type !== source.type) {
    return 'typeMismatch';
  }
  if (job.hasCollidingSibling) {
    return 'collision';
  }
  return isPartFile ? 'partFile' : source.type;
}

async function askAboutConflict(run: TransferRun, source: FileAttributes, conflict: Conflict) {
  const { batch, direction, destinationName: name, destinationDirectory } = run.job;
  const canReplace = conflict.existing.type === source.type;
  const request = { ...conflict, direction, name, destinationDirectory, source, canReplace };
  const kind = getConflictKind(run, source, conflict);
  const choice = await run.waitForAnswer(batch.askAboutConflict(request, kind, run.signal));
  return choice === 'replace' && !canReplace ? 'skip' : choice;
}

async function copyUnderNumberedName(
  run: TransferRun,
  source: FileAttributes,
): Promise<TransferOutcome> {
  for (let copyNumber = 2; ; copyNumber += 1) {
    const name = getNumberedName(run.job.entry.name, copyNumber, source.type === 'directory');
    const conflicts = await findConflicts(run, source, name);
    if (conflicts.length === 0 && !isDestinationLocked(run, name)) {
      run.job.destinationName = name;
      return withDestinationLock(run, name, () => copyEntry(run, source, []));
    }
  }
}

/** The user has agreed to replace everything in `conflicts`. */
async function copyEntry(
  run: TransferRun,
  source: FileAttributes,
  conflicts: Conflict[],
): Promise<TransferOutcome> {
  const { job, signal } = run;
  const existing = conflicts.find(({ isPartFile }) => !isPartFile)?.existing;
  if (source.type === 'directory') {
    const sourcePath = joinPath(job.sourceDirectory, job.entry.name);
    const entries = await listAllEntries(run.source.files, sourcePath, signal);
    if (!existing) {
      const path = joinPath(job.destinationDirectory, job.destinationName);
      await run.destination.files.createDirectory(path);
    }
    return { type: 'listed', entries, isNewDirectory: !existing };
  }
  if (job.direction === 'up') {
    return existing ? replaceRemoteFile(run, source, existing) : uploadNewFile(run, source);
  }
  return downloadFile(run, source, {
    replacesFile: existing !== undefined,
    replacesPartFile: conflicts.some(({ isPartFile }) => isPartFile),
  });
}
