import { getCenterSquare, THUMBNAIL_SIZE } from '@/domain/custom-image';
import type { ImageScaler } from '@/services/image-scaler';

export const browserImageScaler: ImageScaler = {
  async createThumbnail(bytes) {
    const image = await createImageBitmap(new Blob([bytes.slice()]));
    const { left, top, side } = getCenterSquare(image);
    const canvas = document.createElement('canvas');
    canvas.width = THUMBNAIL_SIZE;
    canvas.height = THUMBNAIL_SIZE;
    canvas
      .getContext('2d')
      ?.drawImage(image, left, top, side, side, 0, 0, THUMBNAIL_SIZE, THUMBNAIL_SIZE);
    return canvas.toDataURL('image/png');
  },
};
