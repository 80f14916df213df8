import type { FileOwner } from '@/domain/file-entry';
import type { FileOperations } from './file-system';

interface CopyOptions {
  /** Receives the bytes copied so far, several times a second. */
  onProgress: (bytesDone: number) => void;
  signal: AbortSignal;
}

export interface DownloadOptions extends CopyOptions {
  /** The size that was last seen. It saves a round trip; the file is read to its end regardless. */
  expectedSize: number;
}

export interface UploadOptions extends CopyOptions {
  /** The mode of a new file, before the server's umask. Null truncates an existing file instead. */
  createMode: number | null;
}

/**
 * One SFTP channel. Concurrent calls take turns, so a listing does not wait for a transfer to end.
 * Paths may be relative to the home directory. In a path or a name, U+EF80..U+EFFF stand for the
 * bytes 0x80..0xFF where the server's name is not UTF-8.
 */
export interface SftpChannel extends FileOperations {
  setPermissions(path: string, mode: number): Promise<void>;
  setOwner(path: string, owner: FileOwner): Promise<void>;
  /**
   * Creates `localPath`, which must not exist, once `remotePath` is open. Resolves with the byte
   * count when the data is on disk. A failure leaves what was written.
   */
  downloadFile(remotePath: string, localPath: string, options: DownloadOptions): Promise<number>;
  /** Resolves with the byte count. A failure leaves what was written. */
  uploadFile(localPath: string, remotePath: string, options: UploadOptions): Promise<number>;
  /** Idempotent. Pending promises reject with `disconnected`. */
  close(): void;
}
