import { z } from 'zod';
import { folderSchema } from './folder';
import { nameSchema } from './record-fields';

export const FOLDER_COLORS = {
  Blue: '#4a9eea',
  Teal: '#22b0a6',
  Green: '#56b45d',
  Yellow: '#dba32c',
  Orange: '#ee8434',
  Red: '#ee6673',
  Pink: '#e264b2',
  Purple: '#9674ee',
  Brown: '#b08560',
  Grey: '#8590a3',
} as const;

export const folderFormSchema = folderSchema.omit({ collapsed: true, sortIndex: true }).extend({
  name: nameSchema,
});

export type FolderDraft = z.infer<typeof folderFormSchema>;
