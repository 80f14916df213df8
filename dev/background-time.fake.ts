import type { BackgroundTime } from '@/services/background-time';

export class FakeBackgroundTime implements BackgroundTime {
  isTaskRunning = false;
  private readonly listeners = new Set<() => void>();

  beginTask(): void {
    this.isTaskRunning = true;
  }

  endTask(): void {
    this.isTaskRunning = false;
  }

  addExpiryListener(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** As on a device, only a running task can expire. */
  expireTask(): void {
    if (this.isTaskRunning) {
      this.isTaskRunning = false;
      this.listeners.forEach((listener) => listener());
    }
  }
}
