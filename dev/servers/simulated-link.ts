import type { Socket } from 'node:net';

/** The unit of delivery under a bandwidth limit. */
const SEGMENT_BYTE_COUNT = 16 * 1024;
/** What a rate-limited link queues beyond the bytes in flight, as a router's buffer does. */
const ROUTER_BUFFER_BYTE_COUNT = 256 * 1024;
/** Bounds the memory of a link without a bandwidth limit. */
const MAX_QUEUED_BYTE_COUNT = 64 * 1024 * 1024;

interface Segment {
  /** Null marks the end of the stream. */
  bytes: Buffer | null;
  deliveryTimeMs: number;
}

/** One direction of a proxied connection, with a propagation delay and a bandwidth limit. */
export class SimulatedLink {
  private readonly segments: Segment[] = [];
  private readonly queueLimitByteCount: number;
  private queuedByteCount = 0;
  private idleTimeMs = 0;
  private isStalled = false;
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly source: Socket,
    private readonly destination: Socket,
    private readonly delayMs: number,
    private readonly bytesPerSecond: number,
  ) {
    this.queueLimitByteCount = Number.isFinite(bytesPerSecond)
      ? (bytesPerSecond * delayMs) / 1000 + ROUTER_BUFFER_BYTE_COUNT
      : MAX_QUEUED_BYTE_COUNT;

    source.on('data', (bytes) => {
      const step = Number.isFinite(bytesPerSecond) ? SEGMENT_BYTE_COUNT : bytes.length;
      for (let offset = 0; offset < bytes.length; offset += step) {
        this.enqueueSegment(bytes.subarray(offset, offset + step));
      }
    });
    source.on('end', () => this.enqueueSegment(null));
    source.on('error', () => this.enqueueSegment(null));
    destination.on('drain', () => this.deliverSegments());
    destination.on('close', () => this.deliverSegments());
  }

  setStalled(isStalled: boolean): void {
    this.isStalled = isStalled;
    this.deliverSegments();
  }

  private enqueueSegment(bytes: Buffer | null): void {
    const byteCount = bytes?.length ?? 0;
    const transmissionMs = (byteCount / this.bytesPerSecond) * 1000;
    this.idleTimeMs = Math.max(this.idleTimeMs, performance.now()) + transmissionMs;
    this.segments.push({ bytes, deliveryTimeMs: this.idleTimeMs + this.delayMs });
    this.queuedByteCount += byteCount;
    this.deliverSegments();
  }

  private deliverSegments(): void {
    clearTimeout(this.timer);
    if (this.destination.destroyed) {
      // Read on and discard, so that the source's end of stream is seen and its socket closes.
      this.segments.length = 0;
      this.source.resume();
      return;
    }

    let segment = this.segments[0];
    while (segment !== undefined && !this.isStalled && !this.destination.writableNeedDrain) {
      const remainingMs = segment.deliveryTimeMs - performance.now();
      if (remainingMs > 0) {
        this.timer = setTimeout(() => this.deliverSegments(), remainingMs).unref();
        break;
      }
      if (segment.bytes === null) {
        this.destination.end();
      } else {
        this.destination.write(segment.bytes);
        this.queuedByteCount -= segment.bytes.length;
      }
      this.segments.shift();
      segment = this.segments[0];
    }

    if (this.queuedByteCount > this.queueLimitByteCount) {
      this.source.pause();
    } else {
      this.source.resume();
    }
  }
}
