import { z } from 'zod';
import { idSchema } from './record-fields';

export const folderSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  parentId: idSchema.nullable(),
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
  iconRef: z.string().nullable(),
  collapsed: z.boolean(),
  sortIndex: z.number(),
});

export type Folder = z.infer<typeof folderSchema>;
