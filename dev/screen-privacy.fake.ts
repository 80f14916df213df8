import type { ScreenPrivacy } from '@/services/screen-privacy';

export class FakeScreenPrivacy implements ScreenPrivacy {
  isCoverEnabled = false;
  dismissalCount = 0;
  private readonly tickListeners = new Set<() => void>();

  setCoverEnabled(isEnabled: boolean): void {
    this.isCoverEnabled = isEnabled;
  }

  dismissSystemViews(): void {
    this.dismissalCount += 1;
  }

  addBackgroundTickListener(listener: () => void): () => void {
    this.tickListeners.add(listener);
    return () => this.tickListeners.delete(listener);
  }

  emitBackgroundTick(): void {
    this.tickListeners.forEach((listener) => listener());
  }
}
