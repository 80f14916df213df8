import { z } from 'zod';
import { getUnusedName } from './names';
import { nameSchema } from './record-fields';

export const generateKeyFormSchema = z.object({
  name: nameSchema,
  type: z.enum(['ed25519', 'rsa']),
});

export const importKeyFormSchema = z.object({
  name: nameSchema,
  /** Never trimmed: spaces are part of a passphrase. */
  passphrase: z.string(),
  savesPassphrase: z.boolean(),
});

export type GenerateKeyForm = z.infer<typeof generateKeyFormSchema>;
export type ImportKeyForm = z.infer<typeof importKeyFormSchema>;

/** Returns `baseName`, with the lowest numeric suffix that no key in `keys` has. */
export function suggestKeyName(baseName: string, keys: readonly { name: string }[]): string {
  return getUnusedName(
    baseName,
    keys.map((key) => key.name),
  );
}
