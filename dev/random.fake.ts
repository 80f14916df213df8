import type { Random } from '@/services/random';

/** Not secure: it needs no platform API, so it runs in every test environment. */
export class FakeRandom implements Random {
  getBytes(byteCount: number): Uint8Array {
    return Uint8Array.from({ length: byteCount }, () => Math.floor(Math.random() * 256));
  }
}
