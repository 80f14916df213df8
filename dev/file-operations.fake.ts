import type { FileAttributes, FileEntry } from '@/domain/file-entry';
import { FileError, type FileOperations } from '@/services/file-system';
import type { FakeFileTree } from './file-tree.fake';

/** As OpenSSH sends them. */
const BATCH_SIZE = 100;

export class FakeFileOperations implements FileOperations {
  constructor(readonly tree: FakeFileTree) {}

  async listDirectory(
    path: string,
    onEntries: (entries: FileEntry[]) => void,
    signal?: AbortSignal,
  ): Promise<void> {
    const entries = this.tree.listEntries(await this.startRequest(path));
    do {
      if (signal?.aborted) {
        throw new FileError('cancelled', this.tree.side);
      }
      if (entries.length > 0) {
        onEntries(entries.splice(0, BATCH_SIZE));
      }
    } while (entries.length > 0 && (await this.startRequest(path)));
  }

  async getAttributes(path: string): Promise<FileAttributes> {
    return this.tree.getAttributes(await this.startRequest(path));
  }

  async getTargetAttributes(path: string): Promise<FileAttributes> {
    return this.tree.getAttributes(await this.resolvePath(path));
  }

  async resolvePath(path: string): Promise<string> {
    return this.tree.resolvePath(await this.startRequest(path));
  }

  async createDirectory(path: string): Promise<void> {
    this.tree.createDirectory(await this.startRequest(path));
  }

  async renameEntry(sourcePath: string, destinationPath: string): Promise<void> {
    this.tree.moveEntry(await this.startRequest(sourcePath), destinationPath, false);
  }

  async replaceFile(sourcePath: string, destinationPath: string): Promise<void> {
    this.tree.moveEntry(await this.startRequest(sourcePath), destinationPath, true);
  }

  async removeFile(path: string): Promise<void> {
    this.tree.removeEntry(await this.startRequest(path), false);
  }

  async removeDirectory(path: string): Promise<void> {
    this.tree.removeEntry(await this.startRequest(path), true);
  }

  /** Resolves with the absolute path once the request may run. */
  protected async startRequest(path: string): Promise<string> {
    return path;
  }
}
