import { createTestHost } from '../../test/support/test-records';
import { findRouteError, resolveJumpChain } from './jump-chain';
import { indexById } from './record-maps';

const first = createTestHost({ id: 'first' });
const second = createTestHost({ id: 'second', jumpHostId: 'first' });
const third = createTestHost({ id: 'third', jumpHostId: 'second' });
const fourth = createTestHost({ id: 'fourth', jumpHostId: 'third' });
const desktop = createTestHost({ id: 'desktop', protocol: 'rdp' });
const direct = createTestHost({ id: 'direct' });
const hosts = indexById([first, second, third, fourth, desktop, direct]);

describe('resolveJumpChain', () => {
  it('returns no jump hosts for a direct host', () => {
    expect(resolveJumpChain(first, hosts)).toEqual({ status: 'resolved', jumpHosts: [] });
  });

  it('returns three jump hosts in connection order', () => {
    expect(resolveJumpChain(fourth, hosts)).toMatchObject({ jumpHosts: [first, second, third] });
  });

  it.each([
    ['tooLong', { id: 'fifth', jumpHostId: 'fourth' }],
    ['cycle', { id: 'first', jumpHostId: 'first' }],
    ['cycle', { id: 'first', jumpHostId: 'fourth' }],
    ['missing', { id: 'web', jumpHostId: 'deleted' }],
    ['notSsh', { id: 'web', jumpHostId: 'desktop' }],
  ])('returns %s for %j', (status, target) => {
    expect(resolveJumpChain(target, hosts)).toEqual({ status });
  });
});

describe('findRouteError', () => {
  it('accepts an unchanged host in the longest chain', () => {
    expect(findRouteError(second, hosts)).toBeNull();
  });

  it('reports a cycle as "Jump chain loops"', () => {
    expect(findRouteError({ ...first, jumpHostId: 'third' }, hosts)?.message).toBe(
      'Jump chain loops',
    );
  });

  it('names the dependent that would get a fourth jump host', () => {
    expect(findRouteError({ ...first, jumpHostId: 'direct' }, hosts)?.message).toBe(
      'This would give fourth more than 3 jump hosts',
    );
  });

  it('refuses RDP for a host with dependents', () => {
    expect(findRouteError({ ...first, protocol: 'rdp' }, hosts)?.field).toBe('protocol');
  });

  it('names the jump host whose own jump host is missing', () => {
    expect(findRouteError(third, indexById([second, third]))?.message).toContain('route to second');
  });
});
