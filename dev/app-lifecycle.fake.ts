import type { AppLifecycle, AppPhase } from '@/services/app-lifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  private phase: AppPhase = 'active';
  private readonly listeners = new Set<(phase: AppPhase) => void>();

  getPhase(): AppPhase {
    return this.phase;
  }

  addPhaseListener(listener: (phase: AppPhase) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setPhase(phase: AppPhase): void {
    this.phase = phase;
    this.listeners.forEach((listener) => listener(phase));
  }
}
