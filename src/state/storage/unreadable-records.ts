import { atom, type Atom, type Getter } from 'jotai';
import type { AppContext } from '../app-context';
import type { Collection, StoreName } from './collection';
import { getStore } from './stores';
import { enqueueWrite } from './write-queue';

export interface UnreadableRecord {
  collectionName: string;
  storeName: StoreName;
  storageKey: string;
  storedValue: string;
}

/** The writable source of `unreadableRecordsAtom`. Only this directory sets it. */
export const unreadableSourceAtom = atom<readonly UnreadableRecord[]>([]);

/** The records that failed to load. They stay in storage until the user discards them. */
export const unreadableRecordsAtom: Atom<readonly UnreadableRecord[]> = atom((get) =>
  get(unreadableSourceAtom),
);

export function hasUnreadableRecords(get: Getter, { name }: Pick<Collection, 'name'>): boolean {
  return get(unreadableRecordsAtom).some(({ collectionName }) => collectionName === name);
}

/** Deletes the unreadable records of `collectionNames`. Call it only after a confirmation. */
export function discardUnreadableRecords(
  context: AppContext,
  collectionNames: readonly string[],
): Promise<void> {
  return enqueueWrite(context, async () => {
    for (const record of context.store.get(unreadableSourceAtom)) {
      if (collectionNames.includes(record.collectionName)) {
        await getStore(context, record.storeName).removeValues([record.storageKey]);
        context.store.set(unreadableSourceAtom, (records) =>
          records.filter((other) => other !== record),
        );
      }
    }
  });
}
