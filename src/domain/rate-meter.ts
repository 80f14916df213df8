/** Long enough to steady the time left, short enough to follow a change of network. */
const WINDOW_MS = 3000;
/** Data arrives in bursts, so a shorter span says little. */
const MIN_SPAN_MS = 400;

/** Measures the recent rate of a growing byte count. */
export class RateMeter {
  private readonly samples: { timeMs: number; byteCount: number }[] = [];

  /** Returns bytes per second, or null until the samples span enough time. */
  addSample(timeMs: number, byteCount: number): number | null {
    this.samples.push({ timeMs, byteCount });
    while (timeMs - (this.samples[1]?.timeMs ?? timeMs) >= WINDOW_MS) {
      this.samples.shift();
    }
    const [oldest = { timeMs, byteCount }] = this.samples;
    const spanMs = timeMs - oldest.timeMs;
    return spanMs < MIN_SPAN_MS ? null : ((byteCount - oldest.byteCount) * 1000) / spanMs;
  }
}
