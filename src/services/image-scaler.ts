export interface ImageScaler {
  /**
   * Resolves with the centre square of an image file as a PNG data URI, `THUMBNAIL_SIZE` pixels
   * wide. Rejects when `bytes` is not an image that the system can decode.
   */
  createThumbnail(bytes: Uint8Array): Promise<string>;
}
