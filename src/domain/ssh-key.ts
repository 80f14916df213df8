import { z } from 'zod';
import { idSchema, timestampSchema } from './record-fields';

export const sshKeySchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  type: z.enum(['ed25519', 'rsa', 'ecdsa']),
  /** `<wire name> <base64 blob>`, without a comment. */
  publicKey: z.string().min(1),
  /** The name of the keychain item that holds the private key. */
  privateRef: z.string().min(1),
  hasPassphrase: z.boolean(),
  /** The name of the keychain item that holds the passphrase, if the user saved it. */
  passphraseRef: z.string().nullable(),
  createdAt: timestampSchema,
});

export type SshKey = z.infer<typeof sshKeySchema>;
export type SshKeyType = SshKey['type'];
