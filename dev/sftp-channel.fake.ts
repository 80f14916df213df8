import type { FileOwner } from '@/domain/file-entry';
import { joinPath, normalizePath } from '@/domain/file-path';
import { FileError } from '@/services/file-system';
import type { DownloadOptions, SftpChannel, UploadOptions } from '@/services/sftp-channel';
import { FakeFileOperations } from './file-operations.fake';
import type { FakeFileTree, FileNode } from './file-tree.fake';
import type { FakeServerConfig } from './ssh-server.fake';

const PROGRESS_INTERVAL_MS = 100;

interface FakeSftpOptions {
  remoteTree: FakeFileTree;
  localTree: FakeFileTree;
  homeDirectory: string;
  getConfig: () => FakeServerConfig;
  /** Called once. `isDropped` is false after `close`. */
  onEnded: (isDropped: boolean) => void;
}

export class FakeSftpChannel extends FakeFileOperations implements SftpChannel {
  private isClosed = false;

  constructor(private readonly options: FakeSftpOptions) {
    super(options.remoteTree);
  }

  override async replaceFile(sourcePath: string, destinationPath: string): Promise<void> {
    if (!this.options.getConfig().hasPosixRename) {
      throw new FileError('unsupported', 'remote');
    }
    await super.replaceFile(sourcePath, destinationPath);
  }

  async setPermissions(path: string, mode: number): Promise<void> {
    this.tree.setMetadata(await this.startRequest(path), { mode });
  }

  async setOwner(path: string, owner: FileOwner): Promise<void> {
    this.tree.setMetadata(await this.startRequest(path), { owner });
  }

  async downloadFile(remotePath: string, localPath: string, options: DownloadOptions) {
    const { localTree } = this.options;
    const source = this.tree.openFile(await this.startRequest(remotePath), 'read');
    return this.copyContent(source, localTree.createFile(localPath, 0o666), localTree, options);
  }

  async uploadFile(localPath: string, remotePath: string, options: UploadOptions) {
    const path = await this.startRequest(remotePath);
    const source = this.options.localTree.openFile(localPath, 'read');
    const destination =
      options.createMode === null
        ? this.tree.openFile(path, 'write')
        : this.tree.createFile(path, options.createMode);
    return this.copyContent(source, destination, this.tree, options);
  }

  close(): void {
    this.end(false);
  }

  /** Ends the channel from the remote side. */
  drop(): void {
    this.end(true);
  }

  protected override async startRequest(path: string): Promise<string> {
    const { sftpDelayMs } = this.options.getConfig();
    await (sftpDelayMs > 0
      ? new Promise((resolve) => setTimeout(resolve, sftpDelayMs))
      : Promise.resolve());
    this.assertOpen();
    return normalizePath(path.startsWith('/') ? path : joinPath(this.options.homeDirectory, path));
  }

  private async copyContent(
    source: FileNode,
    destination: FileNode,
    destinationTree: FakeFileTree,
    { onProgress, signal }: DownloadOptions | UploadOptions,
  ): Promise<number> {
    Object.assign(destination, { bytes: source.bytes, size: 0, modifiedAt: Date.now() });
    for (;;) {
      this.assertOpen();
      if (signal.aborted) {
        throw new FileError('cancelled', 'remote');
      }
      const { transferBytesPerSecond } = this.options.getConfig();
      const stepLimit = Math.floor((transferBytesPerSecond * PROGRESS_INTERVAL_MS) / 1000);
      const requestedCount = Math.min(stepLimit, source.size - destination.size);
      const writtenCount = Math.min(requestedCount, destinationTree.freeByteCount);
      destinationTree.freeByteCount -= writtenCount;
      destination.size += writtenCount;
      onProgress(destination.size);
      if (writtenCount < requestedCount) {
        const { side } = destinationTree;
        throw new FileError(side === 'local' ? 'noSpace' : 'writeFailed', side);
      }
      if (destination.size === source.size) {
        return source.size;
      }
      await new Promise((resolve) => setTimeout(resolve, PROGRESS_INTERVAL_MS));
    }
  }

  private assertOpen(): void {
    if (this.isClosed) {
      throw new FileError('disconnected', 'remote');
    }
  }

  private end(isDropped: boolean): void {
    if (!this.isClosed) {
      this.isClosed = true;
      this.options.onEnded(isDropped);
    }
  }
}
