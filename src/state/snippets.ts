import { atom } from 'jotai';
import { sortByName } from '@/domain/names';
import { snippetSchema, type SnippetForm } from '@/domain/snippet';
import type { AppContext } from './app-context';
import { defineCollection } from './storage/collection';
import { runTransaction } from './storage/transaction';

export const snippetCollection = defineCollection({ name: 'snippets', schema: snippetSchema });

export const sortedSnippetsAtom = atom((get) =>
  sortByName(get(snippetCollection.recordsAtom).values(), (snippet) => snippet.name),
);

/** Adds the snippet `id`, or replaces it. */
export function saveSnippet(context: AppContext, id: string, form: SnippetForm): Promise<void> {
  return runTransaction(context, ({ get, putRecord }) => {
    const storedSnippet = get(snippetCollection.recordsAtom).get(id);
    const createdAt = storedSnippet?.createdAt ?? new Date().toISOString();
    putRecord(snippetCollection, { ...form, id, createdAt });
  });
}

export function deleteSnippet(context: AppContext, id: string): Promise<void> {
  return runTransaction(context, ({ removeRecord }) => removeRecord(snippetCollection, id));
}
