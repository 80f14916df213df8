import { sortByName } from '@/domain/names';
import { getAlgorithmLabel } from '@/domain/public-key';
import type { KnownHost, RdpCertPin } from '@/domain/trust-records';

/** A known host or a certificate pin, in the form that the trusted hosts list shows. */
export interface TrustedHostEntry {
  id: string;
  protocol: 'ssh' | 'rdp';
  hostPort: string;
  jumpChain: string[];
  /** The host key's algorithm, or "Certificate". */
  label: string;
  fingerprintSha256: string;
  addedAt: string;
}

/** Merges both kinds of record, in natural order of address. */
export function createTrustedHostEntries(
  knownHosts: readonly KnownHost[],
  pins: readonly RdpCertPin[],
): TrustedHostEntry[] {
  const entries: TrustedHostEntry[] = [
    ...knownHosts.map(({ hostPattern, keyType, ...fields }) => ({
      ...fields,
      protocol: 'ssh' as const,
      hostPort: hostPattern,
      label: getAlgorithmLabel(keyType),
    })),
    ...pins.map((pin) => ({ ...pin, protocol: 'rdp' as const, label: 'Certificate' })),
  ];
  return sortByName(entries, (entry) => entry.hostPort);
}

/** Matches the address, the jump hosts, the label and the fingerprint, ignoring case. */
export function filterTrustedHostEntries(
  entries: readonly TrustedHostEntry[],
  query: string,
): TrustedHostEntry[] {
  const normalisedQuery = query.trim().toLowerCase();
  return entries.filter(({ hostPort, jumpChain, label, fingerprintSha256 }) =>
    [hostPort, ...jumpChain, label, fingerprintSha256].some((text) =>
      text.toLowerCase().includes(normalisedQuery),
    ),
  );
}
