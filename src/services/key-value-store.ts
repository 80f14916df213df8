/** Durable string storage for records. It never holds a secret. */
export interface KeyValueStore {
  listKeys(): Promise<readonly string[]>;
  readValues(keys: readonly string[]): Promise<(readonly [key: string, value: string | null])[]>;
  writeValues(entries: readonly (readonly [key: string, value: string])[]): Promise<void>;
  removeValues(keys: readonly string[]): Promise<void>;
}
