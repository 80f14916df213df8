import { z } from 'zod';
import { idSchema, timestampSchema } from './record-fields';

/** Three times the largest tile, which is 48 points wide. */
export const THUMBNAIL_SIZE = 144;
/** An incompressible thumbnail takes 111,000 base64 characters. */
const MAX_DATA_URI_LENGTH = 200_000;

/**
 * The record holds the thumbnail itself, so it is saved, backed up and erased with the other
 * records. The schema accepts no other URI, because showing one could contact a server.
 */
export const customImageSchema = z.object({
  id: idSchema,
  dataUri: z
    .string()
    .max(MAX_DATA_URI_LENGTH)
    .regex(/^data:image\/png;base64,[\w+/]+=*$/),
  createdAt: timestampSchema,
});

export type CustomImage = z.infer<typeof customImageSchema>;

export function getImageIconRef(imageId: string): string {
  return `image:${imageId}`;
}

/** Returns the largest square in the centre of an image. */
export function getCenterSquare(size: { width: number; height: number }): {
  left: number;
  top: number;
  side: number;
} {
  const side = Math.min(size.width, size.height);
  return {
    left: Math.floor((size.width - side) / 2),
    top: Math.floor((size.height - side) / 2),
    side,
  };
}
