import { DEFAULT_PORTS, formatHostPort, getHostName, type Host } from './host';
import { JUMP_CHAIN_MESSAGES, resolveJumpChain } from './jump-chain';

export interface HostSubtitle {
  text: string;
  /** True when `text` names a route problem that prevents connecting. */
  isWarning: boolean;
}

/** Formats `deploy@10.0.4.11:2222` or `CORP\admin · 10.20.0.2`. A default port is omitted. */
function formatHostTarget(host: Host): string {
  const endpoint = host.port === DEFAULT_PORTS[host.protocol] ? host.address : formatHostPort(host);
  if (host.username === '') {
    return endpoint;
  }
  if (host.protocol === 'ssh') {
    return `${host.username}@${endpoint}`;
  }
  return `${host.rdpDomain ? `${host.rdpDomain}\\` : ''}${host.username} · ${endpoint}`;
}

export function getHostSubtitle(host: Host, hosts: ReadonlyMap<string, Host>): HostSubtitle {
  const chain = resolveJumpChain(host, hosts);
  if (chain.status !== 'resolved') {
    return { text: JUMP_CHAIN_MESSAGES[chain.status], isWarning: true };
  }
  const lastJumpHost = chain.jumpHosts.at(-1);
  const route = lastJumpHost ? ` · via ${getHostName(lastJumpHost)}` : '';
  return { text: `${formatHostTarget(host)}${route}`, isWarning: false };
}
