import type { Host } from '@/domain/host';
import type { AppContext } from '@/state/app-context';
import { hostCollection, keyCollection } from '@/state/collections';
import { runTransaction } from '@/state/storage/transaction';
import { createTestHost } from './test-records';

export interface HostSetup extends Partial<Host> {
  /** Stored as the host's password. */
  password?: string;
  /** Stored as a key named "Work key", which becomes the host's first sign-in method. */
  privateKey?: string;
  hasPassphrase?: boolean;
}

/** Stores a host with its secrets, without the host limit or the route check. */
export function storeHost(
  context: AppContext,
  { password, privateKey, hasPassphrase = false, ...fields }: HostSetup,
): Promise<Host> {
  return runTransaction(context, ({ putRecord, createSecret }) => {
    const host = createTestHost(fields);
    if (password !== undefined) {
      host.secretRef = createSecret(password);
    }
    if (privateKey !== undefined) {
      host.keyId = `${host.id}-key`;
      host.authMethod = fields.authMethod ?? 'key';
      putRecord(keyCollection, {
        id: host.keyId,
        name: 'Work key',
        type: 'ed25519',
        publicKey:
          'ssh-ed25519 AAAAC3NzaC1lZDI1NTE5AAAAIAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA',
        privateRef: createSecret(privateKey),
        hasPassphrase,
        passphraseRef: null,
        createdAt: host.createdAt,
      });
    }
    putRecord(hostCollection, host);
    return host;
  });
}
