import { z } from 'zod';

export const MAX_NAME_LENGTH = 80;

export const idSchema = z.string().min(1);
export const timestampSchema = z.iso.datetime();
export const portSchema = z.number().int().min(1).max(65535);

/** The typed name of a folder, a key or a snippet. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);
