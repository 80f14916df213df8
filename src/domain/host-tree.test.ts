import { createTestFolder, createTestHost } from '../../test/support/test-records';
import type { Folder } from './folder';
import { getHostName, type Host } from './host';
import { listTreeRows, listVisibleRows, sortHosts } from './host-tree';
import { indexById } from './record-maps';

/** Indents each visible row by its depth, and appends the host count to a folder. */
function formatTree(hosts: Host[], folders: Folder[] = []): string[] {
  return listVisibleRows(listTreeRows(sortHosts(indexById(hosts)), indexById(folders))).map(
    (row) =>
      ' '.repeat(row.depth) +
      (row.type === 'host' ? getHostName(row.host) : `${row.folder.name}/${row.hostCount}`),
  );
}

describe('the host tree', () => {
  it('sorts hosts in natural order, ignoring case and accents', () => {
    const hosts = ['web10', 'Web2', 'fax', 'école'].map((id) => createTestHost({ id }));

    expect(formatTree(hosts)).toEqual(['école', 'fax', 'Web2', 'web10']);
  });

  it('lists folders by sortIndex before hosts', () => {
    const folders = [createTestFolder({ id: 'y', sortIndex: 1 }), createTestFolder({ id: 'z' })];

    expect(formatTree([createTestHost({ id: 'a' })], folders)).toEqual(['z/0', 'y/0', 'a']);
  });

  it('counts the hosts of subfolders', () => {
    const folders = [createTestFolder({ id: 'a' }), createTestFolder({ id: 'b', parentId: 'a' })];

    expect(formatTree([createTestHost({ folderId: 'b' })], folders)).toEqual([
      'a/1',
      ' b/1',
      '  web',
    ]);
  });

  it('hides only the descendants of a collapsed folder', () => {
    const folders = [
      createTestFolder({ id: 'a', collapsed: true }),
      createTestFolder({ id: 'b', parentId: 'a' }),
      createTestFolder({ id: 'c' }),
    ];
    const hosts = [createTestHost({ id: 'db', folderId: 'b' }), createTestHost({ folderId: 'c' })];

    expect(formatTree(hosts, folders)).toEqual(['a/1', 'c/1', ' web']);
  });

  it('shows the children of a missing folder at the top level', () => {
    const folders = [createTestFolder({ id: 'a', parentId: 'unreadable' })];

    expect(formatTree([createTestHost({ folderId: 'unreadable' })], folders)).toEqual([
      'a/0',
      'web',
    ]);
  });

  it('shows folders that are stored in a cycle at the top level', () => {
    const folders = [
      createTestFolder({ id: 'a', parentId: 'b' }),
      createTestFolder({ id: 'b', parentId: 'a' }),
    ];

    expect(formatTree([], folders)).toEqual(['a/0', 'b/0']);
  });
});
