import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

/** About 20,000 lines of ordinary output. */
export const MAX_REPLAY_BYTES = 2 * 1024 * 1024;

/** Smaller chunks are merged, so that echoed keystrokes do not cost one object each. */
const MIN_BLOCK_BYTES = 4 * 1024;

const LINE_FEED = 0x0a;

interface Block {
  bytes: Uint8Array;
  /** The DEC private modes that were set after `bytes` was parsed. */
  privateModes: number[];
}

/** The most recent output of a terminal, kept to repaint a page whose process was ended. */
export class ReplayBuffer {
  private blocks: Block[] = [];
  private byteCount = 0;
  private lastEvictedModes: number[] | null = null;

  append(bytes: Uint8Array, privateModes: number[]): void {
    const lastBlock = this.blocks.at(-1);
    if (lastBlock && lastBlock.bytes.length + bytes.length <= MIN_BLOCK_BYTES) {
      lastBlock.bytes = concatBytes(lastBlock.bytes, bytes);
      lastBlock.privateModes = privateModes;
    } else {
      this.blocks.push({ bytes, privateModes });
    }
    this.byteCount += bytes.length;

    while (this.byteCount > MAX_REPLAY_BYTES) {
      const evictedBlock = this.blocks.shift();
      this.byteCount -= evictedBlock?.bytes.length ?? 0;
      this.lastEvictedModes = evictedBlock?.privateModes ?? null;
    }
  }

  /** Empties the buffer and returns the chunks that restore its state in a new emulator. */
  drain(): Uint8Array[] {
    const chunks = this.blocks.map((block) => block.bytes);
    const [firstChunk] = chunks;
    if (this.lastEvictedModes && firstChunk) {
      const modeSequence = this.lastEvictedModes.map((mode) => `\x1b[?${mode}h`).join('');
      // Eviction can split an escape sequence or a character, so the replay starts on a new line.
      const wholeLines = firstChunk.subarray(firstChunk.indexOf(LINE_FEED) + 1);
      chunks.splice(0, 1, utf8ToBytes(modeSequence), wholeLines);
    }
    this.blocks = [];
    this.byteCount = 0;
    this.lastEvictedModes = null;
    return chunks;
  }
}
