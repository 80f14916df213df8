import type { Host } from '@/domain/host';
import { getTrustScope } from '@/domain/trust';
import type { AppContext } from '@/state/app-context';
import { hostCollection, keyCollection, knownHostCollection } from '@/state/collections';
import { createId } from '@/state/ids';
import { runTransaction } from '@/state/storage/transaction';

import type { SshServer } from '../../../dev/servers/ssh-server';
import { createTestHost } from '../../support/test-records';

interface ServerHostOptions extends Partial<Host> {
  /** Stored hosts, in connection order. */
  jumpHosts?: Host[];
  /** Whether to store the server's host key too. Default: true. */
  isTrusted?: boolean;
}

/**
 * Stores a host for `server`, labelled with its name, with the key or password that signs in. It
 * ignores the free tier's limit.
 */
export function storeServerHost(
  context: AppContext,
  server: SshServer,
  { jumpHosts = [], isTrusted = true, authMethod = 'key', ...fields }: ServerHostOptions = {},
): Promise<Host> {
  return runTransaction(context, ({ putRecord, createSecret }) => {
    const host = createTestHost({
      id: createId(context),
      label: server.name,
      address: server.address,
      port: server.port,
      username: server.username,
      authMethod,
      keyId: authMethod === 'key' ? createId(context) : null,
      secretRef:
        authMethod === 'password' && !('secretRef' in fields)
          ? createSecret(server.password)
          : null,
      jumpHostId: jumpHosts.at(-1)?.id ?? null,
      ...fields,
    });
    putRecord(hostCollection, host);

    if (host.keyId !== null && !('keyId' in fields)) {
      putRecord(keyCollection, {
        id: host.keyId,
        name: `${host.label} key`,
        type: 'ed25519',
        publicKey: server.publicKey,
        privateRef: createSecret(server.privateKey),
        hasPassphrase: false,
        passphraseRef: null,
        createdAt: host.createdAt,
      });
    }

    if (isTrusted) {
      const { hostPort, jumpChain } = getTrustScope(host, jumpHosts);
      putRecord(knownHostCollection, {
        id: createId(context),
        hostPattern: hostPort,
        jumpChain,
        addedAt: host.createdAt,
        ...server.getHostKey(),
      });
    }
    return host;
  });
}
