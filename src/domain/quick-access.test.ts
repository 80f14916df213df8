import { createTestHost } from '../../test/support/test-records';
import { formatLastUsed, listNewestHosts, listQuickAccessHosts } from './quick-access';

function listIds(hostFields) {
  const hosts = new Map(hostFields.map((fields) => [fields.id, createTestHost(fields)]));
  return listQuickAccessHosts(hosts).map((host) => host.id);
}

describe('listQuickAccessHosts', () => {
  it('lists pinned hosts before recent ones', () => {
    expect(
      listIds([
        { id: 'recent', lastUsedAt: '2026-03-02T10:00:00.000Z' },
        { id: 'pinned', pinned: true, lastUsedAt: '2026-03-01T10:00:00.000Z' },
      ]),
    ).toEqual(['pinned', 'recent']);
  });

  it('lists the most recently used host first', () => {
    expect(
      listIds([
        { id: 'older', lastUsedAt: '2026-03-01T10:00:00.000Z' },
        { id: 'newer', lastUsedAt: '2026-03-02T10:00:00.000Z' },
      ]),
    ).toEqual(['newer', 'older']);
  });

  it('omits a host that is neither pinned nor used', () => {
    expect(listIds([{ id: 'unused' }])).toEqual([]);
  });

  it('returns at most 8 hosts', () => {
    const hosts = Array.from({ length: 9 }, (_, index) => ({ id: `web${index}`, pinned: true }));
    expect(listIds(hosts)).toHaveLength(8);
  });
});

describe('listNewestHosts', () => {
  it('omits the oldest of 9 hosts', () => {
    const hosts = [1, 2, 3, 4, 5, 6, 7, 8, 9].map((day) =>
      createTestHost({ id: `web${day}`, createdAt: `2026-03-0${day}T10:00:00.000Z` }),
    );
    expect(listNewestHosts(new Map(hosts.map((host) => [host.id, host])))).toEqual(hosts.slice(1));
  });
});

describe('formatLastUsed', () => {
  const now = new Date(2026, 2, 12, 15, 0);

  it.each([
    [new Date(2026, 2, 12, 15, 5), 'Just now'],
    [new Date(2026, 2, 12, 14, 48), '12 min ago'],
    [new Date(2026, 2, 12, 12, 30), '2 h ago'],
    [new Date(2026, 2, 11, 23, 0), 'Yesterday'],
    [new Date(2026, 2, 9, 9, 0), 'Monday'],
    [new Date(2026, 0, 4, 9, 0), '4 Jan'],
    [new Date(2025, 10, 14, 9, 0), '14 Nov 2025'],
  ])('formats %s as %s', (time, expected) => {
    expect(formatLastUsed(time.toISOString(), now)).toBe(expected);
  });
});
