import type { KeyValueStore } from '@/services/key-value-store';

export class FakeKeyValueStore implements KeyValueStore {
  /** While true, writes and removals reject, as on a full disk. */
  isFailing = false;

  constructor(readonly values = new Map<string, string>()) {}

  async listKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async readValues(keys: readonly string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.values.get(key) ?? null]);
  }

  async writeValues(entries: readonly (readonly [string, string])[]): Promise<void> {
    this.throwIfFailing();
    for (const [key, value] of entries) {
      this.values.set(key, value);
    }
  }

  async removeValues(keys: readonly string[]): Promise<void> {
    this.throwIfFailing();
    for (const key of keys) {
      this.values.delete(key);
    }
  }

  private throwIfFailing(): void {
    if (this.isFailing) {
      throw new Error('FakeKeyValueStore.isFailing is true');
    }
  }
}
