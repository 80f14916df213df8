import type { Keychain } from '@/services/keychain';

export class FakeKeychain implements Keychain {
  /** While true, every call rejects, as when the keychain is unavailable. */
  isFailing = false;

  constructor(readonly items = new Map<string, string>()) {}

  async readItem(name: string): Promise<string | null> {
    this.checkAccess(name);
    return this.items.get(name) ?? null;
  }

  async writeItem(name: string, value: string): Promise<void> {
    this.checkAccess(name);
    this.items.set(name, value);
  }

  async removeItem(name: string): Promise<void> {
    this.checkAccess(name);
    this.items.delete(name);
  }

  private checkAccess(name: string): void {
    if (!/^[\w.-]+$/.test(name)) {
      throw new Error(`name must match [A-Za-z0-9._-]+, received ${name}`);
    }
    if (this.isFailing) {
      throw new Error('FakeKeychain.isFailing is true');
    }
  }
}
