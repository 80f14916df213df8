import { findKnownHost, getTrustScope } from '@/domain/trust';
import type { AppContext } from '@/state/app-context';
import { hostsAtom, keysAtom, knownHostsAtom } from '@/state/collections';
import { getRouteHosts, type Route } from './route';

/** Changes when any hop is edited in a way that affects where or as whom it signs in. */
export function getRouteKey(route: Route): string {
  return JSON.stringify(
    getRouteHosts(route).map(({ id, address, port, username, authMethod, keyId }) => [
      id,
      address,
      port,
      username,
      authMethod,
      keyId,
    ]),
  );
}

/**
 * Changes with any hop's saved password, private key or trust record. It is separate from the
 * route key because opening a connection writes those records itself.
 */
export function getCredentialKey(context: AppContext, route: Route): string {
  const { store } = context;
  const secretRefs = getRouteHosts(route).map((host) => [
    store.get(hostsAtom).get(host.id)?.secretRef,
    host.keyId && store.get(keysAtom).get(host.keyId)?.privateRef,
  ]);
  return JSON.stringify([secretRefs, getTrustKey(context, route)]);
}

/** Changes with any hop's trust record. */
export function getTrustKey({ store }: AppContext, route: Route): string {
  const hosts = getRouteHosts(route);
  return JSON.stringify(
    hosts.map((host, hopIndex) => {
      const scope = getTrustScope(host, hosts.slice(0, hopIndex));
      const knownHost = findKnownHost(store.get(knownHostsAtom), scope);
      return [knownHost?.id, knownHost?.fingerprintSha256];
    }),
  );
}
