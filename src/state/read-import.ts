import { decodeText } from '@/domain/decode-text';
import {
  decodeBackup,
  isBackupText,
  MAX_IMPORT_BYTE_COUNT,
  type BackupContents,
} from '@/domain/import/backup';
import { createBackupContents } from '@/domain/import/backup-contents';
import { readHostFile, type HostFileFormat } from '@/domain/import/host-file';
import type { SkippedEntry } from '@/domain/import/parsed-host';
import type { AppContext } from './app-context';
import { createId } from './ids';
import { runWithLockGrace } from './lock/inactivity';

export type ImportSource = 'file' | 'clipboard';

export interface ImportFile {
  /** Null for the clipboard. */
  fileName: string | null;
  format: HostFileFormat | 'backup';
  contents: BackupContents;
  skipped: SkippedEntry[];
  /** The hosts of `contents` that an unread part of the file can change. */
  uncertainHostIds: ReadonlySet<string>;
}

export type ReadImportResult =
  | { status: 'read'; file: ImportFile }
  | { status: 'problem'; message: string }
  | { status: 'cancelled' };

const PROBLEM_MESSAGES = {
  tooLarge: 'This is larger than 10 MB. Split it into smaller files and import each one.',
  unreadable: 'This couldn’t be read. If it is in cloud storage, download it first.',
  emptyClipboard: 'The clipboard has no text. Copy the contents of the file, then try again.',
};

/** Reads and parses a picked file or the clipboard. Stores nothing, and never rejects. */
export async function readImport(
  context: AppContext,
  source: ImportSource,
): Promise<ReadImportResult> {
  try {
    return await (source === 'file' ? readPickedFile(context) : readClipboard(context));
  } catch {
    return createProblem('unreadable');
  }
}

async function readPickedFile(context: AppContext): Promise<ReadImportResult> {
  const document = await runWithLockGrace(context, () =>
    context.services.documentPicker.readDocument(MAX_IMPORT_BYTE_COUNT),
  );
  switch (document.status) {
    case 'picked':
      return parseImportText(context, decodeText(document.bytes), document.name);
    case 'cancelled':
      return document;
    default:
      return createProblem(document.status);
  }
}

async function readClipboard(context: AppContext): Promise<ReadImportResult> {
  const text = await context.services.clipboard.readText();
  if (new TextEncoder().encode(text).length > MAX_IMPORT_BYTE_COUNT) {
    return createProblem('tooLarge');
  }
  return text.trim() === ''
    ? createProblem('emptyClipboard')
    : parseImportText(context, text, null);
}

function parseImportText(
  context: AppContext,
  text: string,
  fileName: string | null,
): ReadImportResult {
  if (isBackupText(text)) {
    const backup = decodeBackup(text);
    if (backup.status === 'problem') {
      return backup;
    }
    const { contents } = backup;
    return {
      status: 'read',
      file: { fileName, format: 'backup', contents, skipped: [], uncertainHostIds: new Set() },
    };
  }
  const hostFile = readHostFile(text);
  if (hostFile.status === 'problem') {
    return hostFile;
  }
  const { format, hosts, skipped } = hostFile;
  const converted = createBackupContents(hosts, () => createId(context), new Date().toISOString());
  return { status: 'read', file: { fileName, format, skipped, ...converted } };
}

function createProblem(problem: keyof typeof PROBLEM_MESSAGES): ReadImportResult {
  return { status: 'problem', message: PROBLEM_MESSAGES[problem] };
}
