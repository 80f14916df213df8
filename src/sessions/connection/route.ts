import type { Host } from '@/domain/host';

/** A host and the jump hosts that lead to it. Its hop index is `jumpHosts.length`. */
export interface Route {
  host: Host;
  /** In connection order. */
  jumpHosts: Host[];
}

export function getRouteHosts({ host, jumpHosts }: Route): Host[] {
  return [...jumpHosts, host];
}

/** Returns the route to the last jump host, or null when `route` is direct. */
export function getJumpRoute({ jumpHosts }: Route): Route | null {
  const host = jumpHosts.at(-1);
  return host ? { host, jumpHosts: jumpHosts.slice(0, -1) } : null;
}
