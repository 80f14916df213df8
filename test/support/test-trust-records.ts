import type { AppContext } from '@/state/app-context';
import { knownHostCollection, rdpCertPinCollection } from '@/state/collections';
import { runTransaction } from '@/state/storage/transaction';

const ADDED_AT = '2026-03-14T09:30:00.000Z';

/** Stores a direct host key, a host key behind two jump hosts, and a certificate pin. */
export function storeTestTrustRecords(context: AppContext): Promise<void> {
  return runTransaction(context, ({ putRecord }) => {
    putRecord(knownHostCollection, {
      id: 'gate',
      hostPattern: 'gate.example.com:22',
      jumpChain: [],
      keyType: 'ssh-ed25519',
      fingerprintSha256: 'SHA256:oZJQOV08zmfQFwYRz2JUdmPmZcWgKsH1/n9avXepmQ8',
      addedAt: ADDED_AT,
    });
    putRecord(knownHostCollection, {
      id: 'database',
      hostPattern: '10.0.8.5:22',
      jumpChain: ['gate.example.com:22', '10.0.4.11:2222'],
      keyType: 'ssh-rsa',
      fingerprintSha256: 'SHA256:4kQm1vT0r7bXc2LwPz9hYdE5uNfA8sJgKi3oR6tVxMw',
      addedAt: ADDED_AT,
    });
    putRecord(rdpCertPinCollection, {
      id: 'desktop',
      hostPort: '10.20.0.2:3389',
      jumpChain: [],
      fingerprintSha256: 'SHA256:Hq7c0Zs3WnB5yUe1aLd9KxTf2GmP8vRj4iNo6CtEwYk',
      addedAt: ADDED_AT,
    });
  });
}
