import { formatHostPort, type Host } from './host';
import type { KnownHost, RdpCertPin } from './trust-records';

type Endpoint = Pick<Host, 'address' | 'port'>;

/** What a trust record applies to. The same address behind another chain is another server. */
export interface TrustScope {
  hostPort: string;
  jumpChain: string[];
}

type HostKey = Pick<KnownHost, 'keyType' | 'fingerprintSha256'>;

export type HostKeyVerdict =
  | { status: 'trusted' }
  | { status: 'unknown'; hasOtherKeyOnOtherChain: boolean }
  | { status: 'changed'; stored: KnownHost };

export type CertificateVerdict =
  | { status: 'trusted' }
  | { status: 'unknown'; hasOtherPinOnOtherChain: boolean }
  | { status: 'changed'; stored: RdpCertPin };

export function getTrustScope(host: Endpoint, jumpHosts: readonly Endpoint[]): TrustScope {
  const formatEndpoint = (endpoint: Endpoint): string => formatHostPort(endpoint).toLowerCase();
  return { hostPort: formatEndpoint(host), jumpChain: jumpHosts.map(formatEndpoint) };
}

function isSameJumpChain(first: readonly string[], second: readonly string[]): boolean {
  return first.length === second.length && first.every((hop, index) => hop === second[index]);
}

export function findKnownHost(
  knownHosts: ReadonlyMap<string, KnownHost>,
  scope: TrustScope,
): KnownHost | undefined {
  return [...knownHosts.values()].find(
    ({ hostPattern, jumpChain }) =>
      hostPattern === scope.hostPort && isSameJumpChain(jumpChain, scope.jumpChain),
  );
}

/** A key of another type than the stored one counts as changed. */
export function checkHostKey(
  knownHosts: ReadonlyMap<string, KnownHost>,
  scope: TrustScope,
  hostKey: HostKey,
): HostKeyVerdict {
  const isSameKey = (known: KnownHost): boolean =>
    known.keyType === hostKey.keyType && known.fingerprintSha256 === hostKey.fingerprintSha256;

  const stored = findKnownHost(knownHosts, scope);
  if (stored) {
    return isSameKey(stored) ? { status: 'trusted' } : { status: 'changed', stored };
  }
  return {
    status: 'unknown',
    hasOtherKeyOnOtherChain: [...knownHosts.values()].some(
      (known) => known.hostPattern === scope.hostPort && !isSameKey(known),
    ),
  };
}

export function findRdpCertPin(
  pins: ReadonlyMap<string, RdpCertPin>,
  scope: TrustScope,
): RdpCertPin | undefined {
  return [...pins.values()].find(
    ({ hostPort, jumpChain }) =>
      hostPort === scope.hostPort && isSameJumpChain(jumpChain, scope.jumpChain),
  );
}

/** Only the pin decides: neither a certificate authority nor the validity dates are consulted. */
export function checkCertificate(
  pins: ReadonlyMap<string, RdpCertPin>,
  scope: TrustScope,
  fingerprintSha256: string,
): CertificateVerdict {
  const isSamePin = (pin: RdpCertPin): boolean => pin.fingerprintSha256 === fingerprintSha256;

  const stored = findRdpCertPin(pins, scope);
  if (stored) {
    return isSamePin(stored) ? { status: 'trusted' } : { status: 'changed', stored };
  }
  return {
    status: 'unknown',
    hasOtherPinOnOtherChain: [...pins.values()].some(
      (pin) => pin.hostPort === scope.hostPort && !isSamePin(pin),
    ),
  };
}
