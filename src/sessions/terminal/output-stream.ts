// This encoder uses the native btoa on Hermes, where a JavaScript loop would limit throughput.
import { toBase64 } from '@exodus/bytes/base64.js';
import { concatBytes } from '@noble/hashes/utils.js';
import type { AppMessage } from '@/domain/terminal-messages';
import { ReplayBuffer } from './replay-buffer';

/**
 * The product of these limits equals the engine's limit of unacknowledged bytes. Larger messages
 * cost fewer frames in a flood, but the page handles no key while it parses one.
 */
export const MAX_MESSAGE_BYTES = 128 * 1024;
export const MAX_MESSAGES_IN_FLIGHT = 3;

/** V8 hashes a longer string by its length alone. */
const MAX_HASHED_LENGTH = 16_383;
const PADDING_LENGTH_COUNT = 512;

type ParsedCallback = (byteCount: number) => void;

interface Chunk {
  bytes: Uint8Array;
  isStale: boolean;
  onParsed?: ParsedCallback;
}

/**
 * Carries a terminal's output to its page, in order and with flow control. The queue is bounded by
 * the engine, which stops reading a channel until `onParsed` acknowledges its bytes.
 */
export class OutputStream {
  private readonly replayBuffer = new ReplayBuffer();
  private queue: Chunk[] = [];
  private messagesInFlight: { bytes: Uint8Array; chunks: Chunk[] }[] = [];
  private postMessage: ((message: AppMessage) => void) | null = null;
  private paddingLength = 0;

  write(bytes: Uint8Array, onParsed?: ParsedCallback): void {
    let offset = 0;
    do {
      const part = bytes.subarray(offset, offset + MAX_MESSAGE_BYTES);
      this.queue.push({ bytes: part, isStale: false, onParsed });
      offset += MAX_MESSAGE_BYTES;
    } while (offset < bytes.length);
    this.flush();
  }

  /** Starts sending to an empty page. What an earlier page received is sent again, as stale. */
  attach(postMessage: (message: AppMessage) => void): void {
    const sentChunks = [
      ...this.replayBuffer.drain().map((bytes) => ({ bytes })),
      ...this.messagesInFlight.flatMap((message) => message.chunks),
    ];
    this.queue = [...sentChunks.map((chunk) => ({ ...chunk, isStale: true })), ...this.queue];
    this.messagesInFlight = [];
    this.postMessage = postMessage;
    this.flush();
  }

  detach(): void {
    this.postMessage = null;
  }

  /** Keeps the answers to an ended shell's queries from reaching the next shell. */
  markQueueStale(): void {
    this.queue = this.queue.map((chunk) => ({ ...chunk, isStale: true }));
  }

  /** `privateModes` are the page's modes after it parsed the oldest message in flight. */
  handleParsed(privateModes: number[]): void {
    const message = this.messagesInFlight.shift();
    if (!message) {
      return;
    }
    this.replayBuffer.append(message.bytes, privateModes);
    for (const chunk of message.chunks) {
      chunk.onParsed?.(chunk.bytes.length);
    }
    this.flush();
  }

  private flush(): void {
    while (this.postMessage && this.messagesInFlight.length < MAX_MESSAGES_IN_FLIGHT) {
      const isStale = this.queue[0]?.isStale;
      if (isStale === undefined) {
        return;
      }
      const chunks = this.takeChunks(isStale);
      const bytes = concatBytes(...chunks.map((chunk) => chunk.bytes));
      this.messagesInFlight.push({ bytes, chunks });
      this.postMessage({ type: 'output', data: this.varyLength(toBase64(bytes)), isStale });
    }
  }

  /**
   * Android's WebView evaluates each message as a script, and V8 caches every script by its hash.
   * Long messages of one length would all collide, so each would be compared with all earlier ones.
   */
  private varyLength(data: string): string {
    if (data.length <= MAX_HASHED_LENGTH) {
      return data;
    }
    this.paddingLength = (this.paddingLength + 1) % PADDING_LENGTH_COUNT;
    return data + ' '.repeat(this.paddingLength);
  }

  /** Removes the leading chunks that fit in one message and have the given `isStale`. */
  private takeChunks(isStale: boolean): Chunk[] {
    let byteCount = 0;
    const endIndex = this.queue.findIndex((chunk) => {
      byteCount += chunk.bytes.length;
      return chunk.isStale !== isStale || byteCount > MAX_MESSAGE_BYTES;
    });
    return this.queue.splice(0, endIndex === -1 ? this.queue.length : endIndex);
  }
}
