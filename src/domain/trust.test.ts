import { checkHostKey, getTrustScope } from './trust';
import type { KnownHost } from './trust-records';

const stored: KnownHost = {
  id: 'known',
  hostPattern: '10.0.0.5:22',
  jumpChain: ['gate.example.com:22'],
  keyType: 'ssh-ed25519',
  fingerprintSha256: 'SHA256:first',
  addedAt: '2026-01-01T00:00:00.000Z',
};
const knownHosts = new Map([[stored.id, stored]]);
const scope = { hostPort: stored.hostPattern, jumpChain: stored.jumpChain };
const otherKey = { keyType: 'ssh-ed25519', fingerprintSha256: 'SHA256:second' };

describe('getTrustScope', () => {
  it('lowers the case of every address', () => {
    expect(
      getTrustScope({ address: 'Web.LAN', port: 22 }, [{ address: 'GATE', port: 2222 }]),
    ).toEqual({ hostPort: 'web.lan:22', jumpChain: ['gate:2222'] });
  });

  it('brackets an IPv6 address', () => {
    expect(getTrustScope({ address: 'FE80::1', port: 22 }, []).hostPort).toBe('[fe80::1]:22');
  });
});

describe('checkHostKey', () => {
  it('trusts the stored key', () => {
    expect(checkHostKey(knownHosts, scope, stored)).toEqual({ status: 'trusted' });
  });

  it('reports another fingerprint as changed', () => {
    expect(checkHostKey(knownHosts, scope, otherKey)).toEqual({ status: 'changed', stored });
  });

  it('reports another key type as changed', () => {
    expect(checkHostKey(knownHosts, scope, { ...otherKey, keyType: 'ssh-rsa' }).status).toBe(
      'changed',
    );
  });

  it('does not extend trust to another port', () => {
    expect(checkHostKey(knownHosts, { ...scope, hostPort: '10.0.0.5:2222' }, stored).status).toBe(
      'unknown',
    );
  });

  it('does not extend trust to another jump chain', () => {
    expect(checkHostKey(knownHosts, { ...scope, jumpChain: [] }, stored)).toEqual({
      status: 'unknown',
      hasOtherKeyOnOtherChain: false,
    });
  });

  it('reports that another jump chain holds a different key for the address', () => {
    expect(checkHostKey(knownHosts, { ...scope, jumpChain: ['other:22'] }, otherKey)).toEqual({
      status: 'unknown',
      hasOtherKeyOnOtherChain: true,
    });
  });
});
