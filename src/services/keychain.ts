/** The system keychain. Items stay on this device. `name` matches `[A-Za-z0-9._-]+`. */
export interface Keychain {
  /** Resolves with null when the item does not exist, and rejects when it cannot be read. */
  readItem(name: string): Promise<string | null>;
  writeItem(name: string, value: string): Promise<void>;
  removeItem(name: string): Promise<void>;
}
