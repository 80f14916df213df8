import { z } from 'zod';

export const idSchema = z.string().min(1);
export const timestampSchema = z.iso.datetime();
export const portSchema = z.number().int().min(1).max(65535);
