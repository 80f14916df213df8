import type { Host, Protocol } from '@/domain/host';
import { formatHostNames } from '@/domain/host-names-text';
import { resolveJumpChain } from '@/domain/jump-chain';
import { sortByName } from '@/domain/names';
import { getAlgorithmLabel } from '@/domain/public-key';
import { getTrustScope, type TrustScope } from '@/domain/trust';
import type { KnownHost, RdpCertPin } from '@/domain/trust-records';

/** A known host or a certificate pin, in the form that the trusted hosts list shows. */
export interface TrustedHostEntry {
  id: string;
  protocol: Protocol;
  hostPort: string;
  jumpChain: string[];
  /** The names of the saved hosts that the record applies to. Empty when there are none. */
  hostNames: string;
  /** The host key's algorithm, or "Certificate". */
  label: string;
  fingerprintSha256: string;
  addedAt: string;
}

/** Merges both kinds of record, in natural order of address. */
export function createTrustedHostEntries(
  knownHosts: readonly KnownHost[],
  pins: readonly RdpCertPin[],
  hosts: ReadonlyMap<string, Host>,
): TrustedHostEntry[] {
  const hostsByScope = groupHostsByScope(hosts);
  const entries = [
    ...knownHosts.map(({ hostPattern, keyType, ...fields }) => ({
      ...fields,
      protocol: 'ssh' as const,
      hostPort: hostPattern,
      label: getAlgorithmLabel(keyType),
    })),
    ...pins.map((pin) => ({ ...pin, protocol: 'rdp' as const, label: 'Certificate' })),
  ];
  return sortByName(entries, (entry) => entry.hostPort).map((entry) => ({
    ...entry,
    hostNames: formatHostNames(hostsByScope.get(formatScopeKey(entry.protocol, entry)) ?? []),
  }));
}

function formatScopeKey(protocol: Protocol, { jumpChain, hostPort }: TrustScope): string {
  return [protocol, ...jumpChain, hostPort].join(' ');
}

function groupHostsByScope(hosts: ReadonlyMap<string, Host>): Map<string, Host[]> {
  const hostsByScope = new Map<string, Host[]>();
  for (const host of hosts.values()) {
    const chain = resolveJumpChain(host, hosts);
    if (chain.status === 'resolved') {
      const scopeKey = formatScopeKey(host.protocol, getTrustScope(host, chain.jumpHosts));
      hostsByScope.set(scopeKey, [...(hostsByScope.get(scopeKey) ?? []), host]);
    }
  }
  return hostsByScope;
}

/** Matches the names, the address, the jump hosts, the label and the fingerprint, ignoring case. */
export function filterTrustedHostEntries(
  entries: readonly TrustedHostEntry[],
  query: string,
): TrustedHostEntry[] {
  const normalizedQuery = query.trim().toLowerCase();
  return entries.filter(({ hostNames, hostPort, jumpChain, label, fingerprintSha256 }) =>
    [hostNames, hostPort, ...jumpChain, label, fingerprintSha256].some((text) =>
      text.toLowerCase().includes(normalizedQuery),
    ),
  );
}
