import type { Clock } from '@/services/clock';

/** Follows `Date.now`, so it continues across a reload and obeys a test's fake timers. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  getUptimeMs(): number {
    return Date.now() + this.offsetMs;
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  restartDevice(): void {
    this.offsetMs = -Date.now();
  }
}
