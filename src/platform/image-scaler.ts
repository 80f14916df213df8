import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getCenterSquare, THUMBNAIL_SIZE } from '@/domain/custom-image';
import type { ImageScaler } from '@/services/image-scaler';

async function renderThumbnail(sourceUri: string): Promise<string> {
  const manipulator = ImageManipulator.manipulate(sourceUri);
  const original = await manipulator.renderAsync();
  const { left, top, side } = getCenterSquare(original);
  const thumbnail = await manipulator
    .crop({ originX: left, originY: top, width: side, height: side })
    .resize({ width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE })
    .renderAsync();
  const { uri, base64 } = await thumbnail.saveAsync({ format: SaveFormat.PNG, base64: true });
  new File(uri).delete();
  for (const sharedObject of [manipulator, original, thumbnail]) {
    sharedObject.release();
  }
  return `data:image/png;base64,${base64}`;
}

export const deviceImageScaler: ImageScaler = {
  async createThumbnail(bytes) {
    // Android's image loader caches by URI, so each source needs its own name.
    const sourceFile = new File(Paths.cache, `thumbnail-source-${Date.now()}`);
    sourceFile.create({ overwrite: true });
    try {
      sourceFile.write(bytes);
      return await renderThumbnail(sourceFile.uri);
    } finally {
      sourceFile.delete();
    }
  },
};
