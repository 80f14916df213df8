import type { FileEntry, FileSide } from '@/domain/file-entry';
import { isTransferActive, type Transfer, type TransferDirection } from '@/domain/transfer';
import type { Session } from '@/sessions/connection/session';
import { getDirectoryOperations } from '@/sessions/sftp/directory-operations';
import { createSftpSession } from '@/sessions/sftp/sftp-session';
import { conflictPrompts, overwritePrompts } from '@/sessions/sftp/transfer-prompts';
import { enqueueTransfers, getTransfersAtom } from '@/sessions/sftp/transfers';
import type { AppContext } from '@/state/app-context';
import { waitForAtom, waitForOutcome } from './wait-for-state';

/** An SFTP session that copies between the documents directory and `remoteDirectory`. */
export class TestSftpSession {
  readonly id: string;
  readonly localDirectory: string;

  constructor(
    readonly context: AppContext,
    hostId: string,
    readonly remoteDirectory: string,
  ) {
    this.id = createSftpSession(context, hostId);
    this.localDirectory = context.services.fileSystem.documentsDirectory;
  }

  /** Resolves when the session is open, closed or failed. */
  waitForOutcome(): Promise<Session> {
    return waitForOutcome(this.context, this.id);
  }

  getOperations(side: FileSide) {
    return getDirectoryOperations(this.context, this.id, side);
  }

  async listEntries(side: FileSide, directory: string): Promise<FileEntry[]> {
    const entries: FileEntry[] = [];
    await this.getOperations(side).listDirectory(directory, (batch) => entries.push(...batch));
    return entries;
  }

  async enqueue(direction: TransferDirection, ...names: string[]): Promise<void> {
    const [sourceDirectory, destinationDirectory] =
      direction === 'up'
        ? [this.localDirectory, this.remoteDirectory]
        : [this.remoteDirectory, this.localDirectory];
    const listing = await this.listEntries(
      direction === 'up' ? 'local' : 'remote',
      sourceDirectory,
    );
    const entries = listing.filter(({ name }) => names.includes(name));
    if (entries.length !== names.length) {
      throw new Error(`${sourceDirectory} does not list all of ${names.join(', ')}`);
    }
    const request = { direction, sourceDirectory, entries, destinationDirectory };
    enqueueTransfers(this.context, this.id, request);
  }

  /** Enqueues `names`, and resolves with the whole queue when it is idle. */
  async transfer(direction: TransferDirection, ...names: string[]): Promise<readonly Transfer[]> {
    await this.enqueue(direction, ...names);
    return this.waitForIdleQueue();
  }

  waitForIdleQueue(): Promise<readonly Transfer[]> {
    return this.waitForTransfers((transfers) => !transfers.some(isTransferActive));
  }

  /** Resolves with the first transfer that satisfies `isExpected`. */
  async waitForTransfer(isExpected: (transfer: Transfer) => boolean): Promise<Transfer> {
    const transfers = await this.waitForTransfers((candidates) => candidates.some(isExpected));
    return transfers.find(isExpected) as Transfer;
  }

  waitForProgress(): Promise<Transfer> {
    return this.waitForTransfer(({ state, bytesDone }) => state === 'running' && bytesDone > 0);
  }

  waitForConflictPrompt() {
    return waitForAtom(this.context, conflictPrompts.currentAtom, () => true);
  }

  waitForOverwritePrompt() {
    return waitForAtom(this.context, overwritePrompts.currentAtom, () => true);
  }

  async answerConflict(choice: 'replace' | 'keepBoth' | 'skip', appliesToAll = false) {
    const { request, respond } = await this.waitForConflictPrompt();
    respond({ choice, appliesToAll });
    return request;
  }

  private waitForTransfers(isExpected: (transfers: readonly Transfer[]) => boolean) {
    return waitForAtom(this.context, getTransfersAtom(this.context, this.id), isExpected);
  }
}

export function getStates(transfers: readonly Transfer[]): Record<string, Transfer['state']> {
  return Object.fromEntries(transfers.map(({ name, state }) => [name, state]));
}
