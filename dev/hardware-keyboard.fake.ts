import type { HardwareKeyboard } from '@/services/hardware-keyboard';

export class FakeHardwareKeyboard implements HardwareKeyboard {
  private connected = false;
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  isConnected(): boolean {
    return this.connected;
  }

  addConnectionListener(listener: (isConnected: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setConnected(isConnected: boolean): void {
    this.connected = isConnected;
    this.listeners.forEach((listener) => listener(isConnected));
  }
}
