import { atom, type Atom, type PrimitiveAtom } from 'jotai';
import { z } from 'zod';

export type StoreName = 'keyValueStore' | 'keychain';

export interface StoredRecord {
  id: string;
}

interface StorageOptions {
  /** The prefix of the storage keys. It contains no dot. */
  name: string;
  /** Records in the keychain survive a reset of the key-value store. */
  storeName?: StoreName;
  /** The function at index `n` converts data of version `n + 1` to version `n + 2`. */
  migrations?: readonly ((data: unknown) => unknown)[];
}

interface CollectionOptions<Item extends StoredRecord> extends StorageOptions {
  schema: z.ZodType<Item>;
  /** A secret is deleted as soon as no record refers to it, so list every reference. */
  listSecretRefs?: (record: Item) => (string | null)[];
}

export interface Collection<Item extends StoredRecord = StoredRecord> {
  name: string;
  storeName: StoreName;
  recordsAtom: Atom<ReadonlyMap<string, Item>>;
  /** The writable source of `recordsAtom`. Only this directory sets it. */
  sourceAtom: PrimitiveAtom<ReadonlyMap<string, StoredRecord>>;
  /** Throws when `record` violates the schema, because it would fail to load again. */
  encodeRecord(record: Item): string;
  /** Returns null for invalid JSON, invalid data, or a version newer than this app. */
  decodeRecord(value: string): Item | null;
  listSecretRefs(record: Item): string[];
}

export interface SingleRecord<Value> {
  collection: Collection<{ id: string; value: Value }>;
  /** Null until a value is stored, and when the stored value is unreadable. */
  valueAtom: Atom<Value | null>;
}

export const SINGLE_RECORD_ID = 'current';

const envelopeSchema = z.object({ version: z.number().int().min(1), data: z.unknown() });

/** Defines records that are stored under one key each. Add the result to `ALL_COLLECTIONS`. */
export function defineCollection<Item extends StoredRecord>({
  name,
  schema,
  storeName = 'keyValueStore',
  migrations = [],
  listSecretRefs = () => [],
}: CollectionOptions<Item>): Collection<Item> {
  const currentVersion = migrations.length + 1;
  const sourceAtom = atom<ReadonlyMap<string, StoredRecord>>(new Map());

  return {
    name,
    storeName,
    sourceAtom,
    // Every record in sourceAtom has passed `schema`, in encodeRecord or decodeRecord.
    recordsAtom: atom((get) => get(sourceAtom) as ReadonlyMap<string, Item>),
    encodeRecord: (record) =>
      JSON.stringify({ version: currentVersion, data: schema.parse(record) }),
    decodeRecord: (value) => {
      try {
        const { version, data } = envelopeSchema.parse(JSON.parse(value));
        if (version > currentVersion) {
          return null;
        }
        const pendingMigrations = migrations.slice(version - 1);
        return schema.parse(pendingMigrations.reduce((older, migrate) => migrate(older), data));
      } catch {
        return null;
      }
    },
    listSecretRefs: (record) => listSecretRefs(record).filter((secretRef) => secretRef !== null),
  };
}

/** Defines one stored value. Add its `collection` to `ALL_COLLECTIONS`. */
export function defineSingleRecord<Value>({
  schema,
  ...options
}: StorageOptions & { schema: z.ZodType<Value> }): SingleRecord<Value> {
  const collection = defineCollection<{ id: string; value: Value }>({
    ...options,
    schema: z.object({ id: z.literal(SINGLE_RECORD_ID), value: schema }),
  });
  return {
    collection,
    valueAtom: atom((get) => get(collection.recordsAtom).get(SINGLE_RECORD_ID)?.value ?? null),
  };
}

export function getStorageKey(collection: Pick<Collection, 'name'>, id: string): string {
  return `${collection.name}.${id}`;
}
