import { z } from 'zod';
import { idSchema, portSchema, timestampSchema } from './record-fields';

export const hostSchema = z.object({
  id: idSchema,
  label: z.string(),
  address: z.string().min(1),
  port: portSchema,
  protocol: z.enum(['ssh', 'rdp']),
  username: z.string(),
  authMethod: z.enum(['key', 'password', 'keyboardInteractive']),
  keyId: idSchema.nullable(),
  /** The name of the keychain item that holds the password. */
  secretRef: z.string().nullable(),
  jumpHostId: idSchema.nullable(),
  folderId: idSchema.nullable(),
  iconRef: z.string().nullable(),
  terminalThemeId: z.string().nullable(),
  startupCommand: z.string().nullable(),
  rdpDomain: z.string().nullable(),
  rdpNativeResolution: z.boolean(),
  pinned: z.boolean(),
  lastUsedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});

export type Host = z.infer<typeof hostSchema>;
export type Protocol = Host['protocol'];

export const DEFAULT_PORTS: Record<Protocol, number> = { ssh: 22, rdp: 3389 };

export function getHostName(host: Pick<Host, 'label' | 'address'>): string {
  return host.label || host.address;
}

/** Formats `host:port`, with an IPv6 address in brackets. */
export function formatHostPort({ address, port }: Pick<Host, 'address' | 'port'>): string {
  return address.includes(':') ? `[${address}]:${port}` : `${address}:${port}`;
}
