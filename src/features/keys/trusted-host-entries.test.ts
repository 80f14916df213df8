import { createTestHost } from '../../../test/support/test-records';
import { createTrustedHostEntries, filterTrustedHostEntries } from './trusted-host-entries';

const FIELDS = { jumpChain: [], fingerprintSha256: 'SHA256:aaaa', addedAt: '2026-01-01T00:00:00Z' };

const HOSTS = [
  createTestHost({ id: 'gate', address: 'gate' }),
  createTestHost({ id: 'routed', label: 'Shop', address: 'web10', jumpHostId: 'gate' }),
  createTestHost({ id: 'direct', label: 'Blog', address: 'web10' }),
];

const ENTRIES = createTrustedHostEntries(
  [
    { ...FIELDS, id: 'web10', hostPattern: 'web10:22', keyType: 'ssh-rsa', jumpChain: ['gate:22'] },
    { ...FIELDS, id: 'web2', hostPattern: 'web2:22', keyType: 'ssh-ed25519' },
  ],
  [{ ...FIELDS, id: 'desktop', hostPort: 'desktop:3389', fingerprintSha256: '4F:A1:0C' }],
  new Map(HOSTS.map((host) => [host.id, host])),
);

describe('createTrustedHostEntries', () => {
  it('merges host keys and pins in natural order of address', () => {
    expect(ENTRIES.map((entry) => entry.id)).toEqual(['desktop', 'web2', 'web10']);
  });

  it('names only the saved hosts with the same address and jump chain', () => {
    expect(ENTRIES.map((entry) => entry.hostNames)).toEqual(['', '', 'Shop']);
  });
});

describe('filterTrustedHostEntries', () => {
  it.each([
    ['host name', 'shop', 'web10'],
    ['address', ' WEB2 ', 'web2'],
    ['jump host', 'gate', 'web10'],
    ['fingerprint', '4f:a1', 'desktop'],
  ])('matches the %s', (_field, query, expectedId) => {
    expect(filterTrustedHostEntries(ENTRIES, query).map((entry) => entry.id)).toEqual([expectedId]);
  });
});
