import type { FileType } from '@/domain/file-entry';
import type { AppContext } from '@/state/app-context';
import type { PromptQueue } from '../prompt-queue';
import {
  conflictPrompts,
  overwritePrompts,
  type ConflictChoice,
  type ConflictRequest,
  type OverwriteChoice,
  type TransferAnswer,
} from './transfer-prompts';

/**
 * "Apply to all" covers one kind: merging all directories, or discarding all `.part` files, must
 * not replace files. In a `collision`, the existing entry may be one that the batch has just copied.
 */
export type ConflictKind = FileType | 'partFile' | 'typeMismatch' | 'collision';

interface BatchListener {
  hasOtherTransfers: () => boolean;
  onPromptDismissed: () => void;
}

/** The transfers of one drag or button press. They share the answers given with "apply to all". */
export class TransferBatch {
  private readonly conflictChoices = new Map<ConflictKind, ConflictChoice>();
  private readonly overwriteChoices = new Map<ConflictKind, OverwriteChoice>();
  private lastPrompt: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly context: AppContext,
    private readonly sessionId: string,
    private readonly listener: BatchListener,
  ) {}

  /** Resolves with null when the transfer is cancelled. */
  askAboutConflict(
    conflict: Omit<ConflictRequest, 'sessionId' | 'hasMore'>,
    kind: ConflictKind,
    signal: AbortSignal,
  ): Promise<ConflictChoice | null> {
    const request = { ...conflict, sessionId: this.sessionId, hasMore: false };
    return this.askInTurn(conflictPrompts, request, this.conflictChoices, kind, signal);
  }

  /** Resolves with null when the transfer is cancelled. */
  askToOverwrite(name: string, signal: AbortSignal): Promise<OverwriteChoice | null> {
    const request = { name, sessionId: this.sessionId, hasMore: false };
    return this.askInTurn(overwritePrompts, request, this.overwriteChoices, 'file', signal);
  }

  /** Waits for the batch's earlier prompts, since one of them may answer this one too. */
  private askInTurn<Request extends { hasMore: boolean }, Choice>(
    prompts: PromptQueue<Request, TransferAnswer<Choice>>,
    request: Request,
    sharedChoices: Map<ConflictKind, Choice>,
    kind: ConflictKind,
    signal: AbortSignal,
  ): Promise<Choice | null> {
    const choice = this.lastPrompt.then(async () => {
      const sharedChoice = sharedChoices.get(kind);
      if (sharedChoice !== undefined) {
        return sharedChoice;
      }
      const hasMore = this.listener.hasOtherTransfers();
      const answer = await prompts.request(this.context, { ...request, hasMore }, signal);
      if (answer?.appliesToAll) {
        sharedChoices.set(kind, answer.choice);
      } else if (!answer && !signal.aborted) {
        this.listener.onPromptDismissed();
      }
      return answer?.choice ?? null;
    });
    this.lastPrompt = choice;
    return choice;
  }
}
