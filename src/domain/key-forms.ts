import { z } from 'zod';
import { getUnusedName } from './names';

const MAX_KEY_NAME_LENGTH = 80;

export const keyNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(MAX_KEY_NAME_LENGTH, `Use ${MAX_KEY_NAME_LENGTH} characters or fewer.`);

export const generateKeyFormSchema = z.object({
  name: keyNameSchema,
  type: z.enum(['ed25519', 'rsa']),
});

export const importKeyFormSchema = z.object({
  name: keyNameSchema,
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
