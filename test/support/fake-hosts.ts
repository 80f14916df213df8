import type { Host } from '@/domain/host';
import { getTrustScope } from '@/domain/trust';
import type { AppContext } from '@/state/app-context';
import { saveHostPassword } from '@/state/hosts';
import { saveKnownHost } from '@/state/trust';
import { getFakeHostKey } from '../../dev/ssh-server.fake';
import { createTestHost, storeTestRecords } from './test-records';

/** Stores a host that connects to `FakeSshClient` without any prompt. */
export async function storeTrustedHost(
  context: AppContext,
  fields: Partial<Host>,
  jumpHosts: Host[] = [],
): Promise<Host> {
  const host = createTestHost({ jumpHostId: jumpHosts.at(-1)?.id ?? null, ...fields });
  await storeTestRecords(context, { hosts: [host] });
  await saveHostPassword(context, host.id, 'secret');
  const hostKey = getFakeHostKey(host.address, host.port);
  await saveKnownHost(context, getTrustScope(host, jumpHosts), hostKey);
  return host;
}
