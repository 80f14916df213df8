import type { Network } from '@/services/network';

export class FakeNetwork implements Network {
  private readonly listeners = new Set<(hasInterface: boolean) => void>();

  addInterfaceListener(listener: (hasInterface: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setHasInterface(hasInterface: boolean): void {
    this.listeners.forEach((listener) => listener(hasInterface));
  }
}
