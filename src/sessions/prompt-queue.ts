import { atom, type Atom } from 'jotai';
import type { AppContext } from '@/state/app-context';
import { createId } from '@/state/ids';

export interface Prompt<Request, Answer> {
  /** The React key of the view that shows this prompt. */
  id: string;
  request: Request;
  /** Ends the prompt. Null means that the user cancelled. */
  respond: (answer: Answer | null) => void;
}

export interface PromptQueue<Request, Answer> {
  /** The oldest unanswered prompt. */
  currentAtom: Atom<Prompt<Request, Answer> | null>;
  /** Resolves with the answer, or with null when the user cancels or `signal` aborts. */
  request: (context: AppContext, request: Request, signal?: AbortSignal) => Promise<Answer | null>;
  cancelAll: (context: AppContext) => void;
}

/** Defines a queue of requests that code awaits and that one view answers in order. */
export function createPromptQueue<Request, Answer>(): PromptQueue<Request, Answer> {
  const promptsAtom = atom<Prompt<Request, Answer>[]>([]);

  return {
    currentAtom: atom((get) => get(promptsAtom)[0] ?? null),
    cancelAll: ({ store }) => store.get(promptsAtom).forEach((prompt) => prompt.respond(null)),
    request: (context, request, signal) =>
      new Promise((resolve) => {
        if (signal?.aborted) {
          resolve(null);
          return;
        }
        const id = createId(context);
        const cancel = (): void => respond(null);
        const respond = (answer: Answer | null): void => {
          signal?.removeEventListener('abort', cancel);
          context.store.set(promptsAtom, (prompts) => prompts.filter((prompt) => prompt.id !== id));
          resolve(answer);
        };
        signal?.addEventListener('abort', cancel);
        context.store.set(promptsAtom, (prompts) => [...prompts, { id, request, respond }]);
      }),
  };
}
