import type { FileAttributes, FileEntry, FileSide } from '@/domain/file-entry';

export const FILE_ERROR_CODES = [
  'notFound',
  'permissionDenied',
  'alreadyExists',
  'noSpace',
  /** The server refused written data. SFTP version 3 reports a full disk no more precisely. */
  'writeFailed',
  'notDirectory',
  /** The source is a device, a socket or a named pipe. */
  'notRegularFile',
  /** The source is a symlink to a directory, inside a directory that is being copied. */
  'symlinkedDirectory',
  'invalidName',
  /** The server lacks the operation. */
  'unsupported',
  /** The channel or its connection has ended. */
  'disconnected',
  'cancelled',
  'failure',
] as const;

export type FileErrorCode = (typeof FILE_ERROR_CODES)[number];

export class FileError extends Error {
  constructor(
    readonly code: FileErrorCode,
    readonly side: FileSide,
    detail: string = code,
  ) {
    super(detail);
    this.name = 'FileError';
  }
}

export function hasFileErrorCode(error: unknown, ...codes: FileErrorCode[]): error is FileError {
  return error instanceof FileError && codes.includes(error.code);
}

/** What the device and a server have in common. Promises reject with `FileError`. */
export interface FileOperations {
  /**
   * Passes the entries, without `.` and `..`, in batches as they arrive. Symlinks are not followed.
   * Resolves after the last batch.
   */
  listDirectory(
    path: string,
    onEntries: (entries: FileEntry[]) => void,
    signal?: AbortSignal,
  ): Promise<void>;
  /** Describes a symlink itself. */
  getAttributes(path: string): Promise<FileAttributes>;
  /** Describes what a symlink refers to. */
  getTargetAttributes(path: string): Promise<FileAttributes>;
  /** Returns the absolute path without symlinks. */
  resolvePath(path: string): Promise<string>;
  createDirectory(path: string): Promise<void>;
  /** Never overwrites `destinationPath`. */
  renameEntry(sourcePath: string, destinationPath: string): Promise<void>;
  /** Renames over `destinationPath` atomically. A server may reject with `unsupported`. */
  replaceFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes anything but a directory. */
  removeFile(path: string): Promise<void>;
  /** Removes an empty directory. */
  removeDirectory(path: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  /** A temporary copy on the volume of the documents directory. The caller moves or removes it. */
  path: string;
}

/** The device's files. */
export interface FileSystem extends FileOperations {
  /** The directory that the Files app shows. It exists, and has no trailing slash. */
  readonly documentsDirectory: string;
  /** Opens the system's Files picker. Resolves with no files when the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
}
