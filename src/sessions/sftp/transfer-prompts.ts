import type { FileAttributes } from '@/domain/file-entry';
import type { TransferDirection } from '@/domain/transfer';
import { createPromptQueue } from '../prompt-queue';

interface PromptRequest {
  sessionId: string;
  name: string;
  /** The batch has other transfers, so the prompt offers "apply to all". */
  hasMore: boolean;
}

export interface TransferAnswer<Choice> {
  choice: Choice;
  appliesToAll: boolean;
}

export interface ConflictRequest extends PromptRequest {
  direction: TransferDirection;
  destinationDirectory: string;
  source: FileAttributes;
  existing: FileAttributes;
  /** `existing` is an unrelated `.part` file under the name that the download would write to. */
  isPartFile: boolean;
  /** False when the types differ, such as a file and a directory. */
  canReplace: boolean;
}

/** For two directories, `replace` merges them. */
export type ConflictChoice = 'replace' | 'keepBoth' | 'skip';

export type OverwriteRequest = PromptRequest;

export type OverwriteChoice = 'overwrite' | 'skip';

/** The destination's name is in use. Dismissing the prompt cancels the rest of the batch. */
export const conflictPrompts = createPromptQueue<ConflictRequest, TransferAnswer<ConflictChoice>>();

/** A remote file cannot be replaced atomically, only overwritten in place. */
export const overwritePrompts = createPromptQueue<
  OverwriteRequest,
  TransferAnswer<OverwriteChoice>
>();
