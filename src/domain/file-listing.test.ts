import type { FileEntry } from './file-entry';
import {
  DEFAULT_SORT_ORDER,
  filterEntries,
  findChildName,
  getNextSortOrder,
  listBreadcrumbs,
  sortEntries,
} from './file-listing';

function createEntry(name: string, fields: Partial<FileEntry> = {}): FileEntry {
  return { name, type: 'file', size: 0, modifiedAt: 0, mode: null, owner: null, ...fields };
}

const getNames = (entries: FileEntry[]): string[] => entries.map(({ name }) => name);

describe('sortEntries', () => {
  const entries = [
    createEntry('log10', { size: 5, modifiedAt: 300 }),
    createEntry('var', { type: 'directory', size: 8192 }),
    createEntry('Log2', { size: 5, modifiedAt: null }),
    createEntry('etc', { type: 'directory', size: 4096 }),
    createEntry('zone', { size: 9, modifiedAt: 100 }),
  ];

  it('lists directories first, then names in natural order', () => {
    const sorted = sortEntries(entries, DEFAULT_SORT_ORDER);
    expect(getNames(sorted)).toEqual(['etc', 'var', 'Log2', 'log10', 'zone']);
  });

  it('keeps directories first in descending order', () => {
    const sorted = sortEntries(entries, { key: 'name', isDescending: true });
    expect(getNames(sorted)).toEqual(['var', 'etc', 'zone', 'log10', 'Log2']);
  });

  it('orders directories and equal sizes by name when sorting by size', () => {
    const sorted = sortEntries(entries, { key: 'size', isDescending: true });
    expect(getNames(sorted)).toEqual(['etc', 'var', 'zone', 'Log2', 'log10']);
  });

  it('treats a missing date as the oldest', () => {
    const sorted = sortEntries(entries, { key: 'modifiedAt', isDescending: true });
    expect(getNames(sorted).slice(2)).toEqual(['log10', 'zone', 'Log2']);
  });
});

describe('getNextSortOrder', () => {
  it('reverses the current key', () => {
    expect(getNextSortOrder(DEFAULT_SORT_ORDER, 'name').isDescending).toBe(true);
  });

  it('starts a date sort with the newest', () => {
    const order = getNextSortOrder(DEFAULT_SORT_ORDER, 'modifiedAt');
    expect(order).toEqual({ key: 'modifiedAt', isDescending: true });
  });
});

describe('filterEntries', () => {
  const entries = ['.env', 'app.env', 'Résumé (1).pdf'].map((name) => createEntry(name));

  it.each([
    { query: '', showsHidden: false, expected: ['app.env', 'Résumé (1).pdf'] },
    { query: 'env', showsHidden: false, expected: ['app.env'] },
    { query: 'env', showsHidden: true, expected: ['.env', 'app.env'] },
    { query: '.e', showsHidden: false, expected: ['.env', 'app.env'] },
    { query: ' RESUME ( ', showsHidden: false, expected: ['Résumé (1).pdf'] },
  ])('keeps $expected for query "$query" and showsHidden $showsHidden', (filter) => {
    expect(getNames(filterEntries(entries, filter))).toEqual(filter.expected);
  });
});

describe('listBreadcrumbs', () => {
  it('gives each ancestor its absolute path', () => {
    expect(listBreadcrumbs('/', '/srv/app')).toEqual([
      { name: 'srv', path: '/srv' },
      { name: 'app', path: '/srv/app' },
    ]);
  });

  it('omits rootDirectory and its ancestors', () => {
    expect(listBreadcrumbs('/data/documents', '/data/documents/Backups')).toEqual([
      { name: 'Backups', path: '/data/documents/Backups' },
    ]);
  });
});

describe('findChildName', () => {
  it.each([
    ['/', '/srv/app', 'srv'],
    ['/srv', '/srv/app/logs', 'app'],
    ['/srv', '/srv', null],
    ['/', '/', null],
    ['/srv', '/srv-old/app', null],
  ])('returns the child of %s that leads to %s: %s', (ancestor, directory, expectedName) => {
    expect(findChildName(ancestor, directory)).toBe(expectedName);
  });
});
