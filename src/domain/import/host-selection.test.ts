import { createTestHost } from '../../../test/support/test-records';
import { indexById } from '../record-maps';
import { includeJumpHosts, selectHostsWithinLimit, toggleHost } from './host-selection';

const hosts = indexById([
  createTestHost({ id: 'database', jumpHostId: 'inner' }),
  createTestHost({ id: 'inner', jumpHostId: 'gate' }),
  createTestHost({ id: 'gate' }),
  createTestHost({ id: 'web', jumpHostId: 'stored-host' }),
]);

test('selecting a host selects its whole jump chain', () => {
  expect(toggleHost(new Set(), 'database', hosts)).toEqual(new Set(['database', 'inner', 'gate']));
});

test('deselecting a jump host deselects its dependents', () => {
  expect(toggleHost(new Set(hosts.keys()), 'gate', hosts)).toEqual(new Set(['web']));
});

test('a stored jump host is not selected', () => {
  expect(includeJumpHosts(['web'], hosts)).toEqual(new Set(['web']));
});

test('a chain that exceeds the limit is not selected', () => {
  expect(selectHostsWithinLimit(hosts, 2)).toEqual(new Set(['inner', 'gate']));
});

test('a cyclic chain terminates', () => {
  const cyclicHosts = indexById([
    createTestHost({ id: 'first', jumpHostId: 'second' }),
    createTestHost({ id: 'second', jumpHostId: 'first' }),
  ]);
  expect(includeJumpHosts(['first'], cyclicHosts)).toEqual(new Set(['first', 'second']));
});
