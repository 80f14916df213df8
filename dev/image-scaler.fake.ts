import { base64 } from '@scure/base';
import type { ImageScaler } from '@/services/image-scaler';

export const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

/** Accepts a PNG file and returns it unscaled. */
export class FakeImageScaler implements ImageScaler {
  async createThumbnail(bytes: Uint8Array): Promise<string> {
    if (!PNG_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
      throw new Error('bytes does not start with the PNG signature');
    }
    return `data:image/png;base64,${base64.encode(bytes)}`;
  }
}
