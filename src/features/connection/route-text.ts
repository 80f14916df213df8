import { formatHostPort, getHostName } from '@/domain/host';
import type { Route } from '@/sessions/connection/route';

/** `10.0.6.2:22 · via bastion › gateway` */
export function formatRoute({ host, jumpHosts }: Route): string {
  const endpoint = formatHostPort(host);
  return jumpHosts.length === 0
    ? endpoint
    : `${endpoint} · via ${jumpHosts.map(getHostName).join(' › ')}`;
}
