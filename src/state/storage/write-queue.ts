import { atom } from 'jotai';
import type { AppContext } from '../app-context';

const queueAtom = atom<{ tail: Promise<unknown> }>({ tail: Promise.resolve() });

/** Runs `task` after every earlier task has settled. A task that awaits another one deadlocks. */
export function enqueueWrite<Result>(
  { store }: AppContext,
  task: () => Promise<Result>,
): Promise<Result> {
  const result = store.get(queueAtom).tail.then(task);
  store.set(queueAtom, { tail: result.catch(() => undefined) });
  return result;
}
