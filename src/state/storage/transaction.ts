import { atom, type Getter } from 'jotai';
import type { AppContext } from '../app-context';
import { createId } from '../ids';
import { createSecretRef, deleteSecrets } from '../secrets';
import {
  getStorageKey,
  SINGLE_RECORD_ID,
  type Collection,
  type SingleRecord,
  type StoredRecord,
} from './collection';
import { unreadableSourceAtom, type UnreadableRecord } from './unreadable-records';
import { writeBatch, type ValueChange } from './write-batch';
import { enqueueWrite } from './write-queue';

export interface Transaction {
  /** Reads the state as it was before this transaction. No other one can change it meanwhile. */
  get: Getter;
  putRecord: <Item extends StoredRecord>(collection: Collection<Item>, record: Item) => void;
  removeRecord: (collection: Collection, id: string) => void;
  setValue: <Value>(singleRecord: SingleRecord<Value>, value: Value) => void;
  /** Returns the reference to store in a record of the same transaction. */
  createSecret: (value: string) => string;
}

/** The new records of each collection by id. Null removes a record. */
type StagedRecords = Map<Collection, Map<string, StoredRecord | null>>;

/** Updates all atoms in one batch, so that no subscriber sees half of a transaction. */
const publishAtom = atom(
  null,
  (get, set, stagedRecords: StagedRecords, unreadableRecords: readonly UnreadableRecord[]) => {
    for (const [collection, changedRecords] of stagedRecords) {
      const records = new Map(get(collection.sourceAtom));
      for (const [id, record] of changedRecords) {
        if (record) {
          records.set(id, record);
        } else {
          records.delete(id);
        }
      }
      set(collection.sourceAtom, records);
    }
    set(unreadableSourceAtom, unreadableRecords);
  },
);

/**
 * Runs `stageChanges` after every earlier transaction, stores what it staged, and then updates the
 * atoms. If it throws or a write fails, the promise rejects and nothing changes. A secret that the
 * changed records no longer refer to is deleted. `stageChanges` must not await another transaction.
 */
export function runTransaction<Result>(
  context: AppContext,
  stageChanges: (transaction: Transaction) => Result | Promise<Result>,
): Promise<Result> {
  return enqueueWrite(context, async () => {
    const stagedRecords: StagedRecords = new Map();
    const secretChanges: ValueChange[] = [];
    const stageRecord = (collection: Collection, id: string, record: StoredRecord | null): void => {
      const changedRecords =
        stagedRecords.get(collection) ?? new Map<string, StoredRecord | null>();
      stagedRecords.set(collection, changedRecords.set(id, record));
    };

    const result = await stageChanges({
      get: context.store.get,
      putRecord: (collection, record) => stageRecord(collection, record.id, record),
      removeRecord: (collection, id) => stageRecord(collection, id, null),
      setValue: ({ collection }, value) => {
        const record = { id: SINGLE_RECORD_ID, value };
        stageRecord(collection, record.id, record);
      },
      createSecret: (value) => {
        const key = createSecretRef(context);
        secretChanges.push({ storeName: 'keychain', key, oldValue: null, newValue: value });
        return key;
      },
    });

    const { changes, unreadableRecords } = preserveUnreadableRecords(
      context,
      listRecordChanges(context, stagedRecords),
    );
    const releasedSecretRefs = listReleasedSecretRefs(context, stagedRecords);
    await writeBatch(context, [...secretChanges, ...changes]);
    context.store.set(publishAtom, stagedRecords, unreadableRecords);
    // The transaction is complete. If this fails, the next launch deletes the secrets.
    await deleteSecrets(context, releasedSecretRefs).catch(() => undefined);
    return result;
  });
}

function listRecordChanges({ store }: AppContext, stagedRecords: StagedRecords): ValueChange[] {
  return [...stagedRecords].flatMap(([collection, changedRecords]) => {
    const oldRecords = store.get(collection.recordsAtom);
    const encode = (record?: StoredRecord | null) =>
      record ? collection.encodeRecord(record) : null;
    return [...changedRecords]
      .map(([id, record]) => ({
        storeName: collection.storeName,
        key: getStorageKey(collection, id),
        oldValue: encode(oldRecords.get(id)),
        newValue: encode(record),
      }))
      .filter((change) => change.newValue !== change.oldValue);
  });
}

/** Moves each unreadable record that `recordChanges` would overwrite to a key of its own. */
function preserveUnreadableRecords(context: AppContext, recordChanges: ValueChange[]) {
  const oldRecords = context.store.get(unreadableSourceAtom);
  const changesByKey = new Map(recordChanges.map((change) => [change.key, change]));
  const copies: ValueChange[] = [];

  const newRecords = oldRecords.map((record) => {
    const { collectionName, storeName, storageKey, storedValue } = record;
    const change = changesByKey.get(storageKey);
    if (!change) {
      return record;
    }
    const key = getStorageKey({ name: collectionName }, createId(context));
    copies.push({ storeName, key, oldValue: null, newValue: storedValue });
    changesByKey.set(storageKey, { ...change, oldValue: storedValue });
    return { ...record, storageKey: key };
  });

  return {
    changes: [...copies, ...changesByKey.values()],
    unreadableRecords: copies.length > 0 ? newRecords : oldRecords,
  };
}

function listReleasedSecretRefs({ store }: AppContext, stagedRecords: StagedRecords): string[] {
  return [...stagedRecords].flatMap(([collection, changedRecords]) => {
    const oldRecords = store.get(collection.recordsAtom);
    const listRefs = (record?: StoredRecord | null) =>
      record ? collection.listSecretRefs(record) : [];
    const keptRefs = new Set([...changedRecords.values()].flatMap(listRefs));
    return [...changedRecords.keys()]
      .flatMap((id) => listRefs(oldRecords.get(id)))
      .filter((secretRef) => !keptRefs.has(secretRef));
  });
}
