import { createTestFolder, createTestHost } from '../../test/support/test-records';
import { buildSearchIndex, searchHosts } from './host-search';
import { indexById } from './record-maps';

const index = buildSearchIndex(
  [
    createTestHost({ id: 'db', address: '10.0.8.5', username: 'postgres', folderId: 'Storage' }),
    createTestHost({ id: 'Réception', address: 'pc.example.com', username: 'ann' }),
  ],
  indexById([
    createTestFolder({ id: 'Production', collapsed: true }),
    createTestFolder({ id: 'Storage', parentId: 'Production' }),
  ]),
);

describe('searchHosts', () => {
  it.each([
    ['a label in another case', 'DB', ['db']],
    ['a label without its accent', 'reception', ['Réception']],
    ['an address', '0.8.', ['db']],
    ['a username', 'ann', ['Réception']],
    ['an ancestor folder', 'prod', ['db']],
    ['words from several fields', ' storage  postgres ', ['db']],
    ['nothing when one word differs', 'db ann', []],
    ['pattern characters literally', '.*', []],
  ])('matches %s', (_description, query, expectedIds) => {
    expect(searchHosts(index, query).map((entry) => entry.host.id)).toEqual(expectedIds);
  });

  it('returns the folder path of a result', () => {
    expect(searchHosts(index, 'db')[0]?.folderPath).toBe('Production / Storage');
  });
});
