import { z } from 'zod';
import { idSchema, timestampSchema } from './record-fields';

const trustFields = {
  id: idSchema,
  /** The lower-case `host:port` of each jump host, in connection order. Empty when direct. */
  jumpChain: z.array(z.string()),
  fingerprintSha256: z.string().min(1),
  addedAt: timestampSchema,
};

export const knownHostSchema = z.object({
  ...trustFields,
  /** Lower-case `host:port`. */
  hostPattern: z.string().min(1),
  keyType: z.string().min(1),
});

export const rdpCertPinSchema = z.object({
  ...trustFields,
  /** Lower-case `host:port`. */
  hostPort: z.string().min(1),
});

export type KnownHost = z.infer<typeof knownHostSchema>;
export type RdpCertPin = z.infer<typeof rdpCertPinSchema>;
