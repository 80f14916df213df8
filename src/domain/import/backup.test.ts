import { decodeBackup, encodeBackup } from './backup';
import fixture from './backup-v1.fixture.json';

const [gate] = fixture.hosts;

function decodeWithChanges(changes: object) {
  return decodeBackup(JSON.stringify({ ...fixture, ...changes }));
}

function createChain(record: object | undefined, parentField: string, length: number): object[] {
  return Array.from({ length }, (_, index) => ({
    ...record,
    id: String(index),
    [parentField]: index === 0 ? null : String(index - 1),
  }));
}

function createProblemMatcher(text: string) {
  return { status: 'problem', message: expect.stringContaining(text) };
}

test('a version 1 backup decodes without loss', () => {
  expect(decodeWithChanges({})).toEqual({ status: 'parsed', contents: fixture });
});

test('encoding writes the version 1 format', () => {
  const result = decodeWithChanges({});
  if (result.status !== 'parsed') {
    throw new Error(result.message);
  }
  expect(JSON.parse(encodeBackup(result.contents, fixture.exportedAt))).toEqual(fixture);
});

test.each([
  ['joined into one line', ' gate\r\nway ', 'gate way'],
  ['cut to 255 characters', 'a'.repeat(300), 'a'.repeat(255)],
])('a label is %s', (_name, label, expectedLabel) => {
  expect(decodeWithChanges({ hosts: [{ ...gate, label }] })).toMatchObject({
    contents: { hosts: [{ label: expectedLabel }] },
  });
});

test('a truncated file is refused', () => {
  expect(decodeBackup(JSON.stringify(fixture).slice(0, -20))).toEqual(
    createProblemMatcher('incomplete'),
  );
});

test.each([
  ['a newer version', { version: 2, hosts: null }, 'Update the app'],
  ['other JSON', { format: undefined }, 'isn’t a Fairlead backup'],
  ['10,001 hosts', { hosts: Array(10_001).fill({}) }, '10,000 hosts'],
  ['an invalid port', { hosts: [{ ...gate, port: 0 }] }, 'hosts.0.port'],
  ['101 nested folders', { folders: createChain(fixture.folders[0], 'parentId', 101) }, 'nested'],
  ['101 chained hosts', { hosts: createChain(gate, 'jumpHostId', 101) }, 'jump hosts'],
  ['a two-line username', { hosts: [{ ...gate, username: 'ops\nroot' }] }, 'hosts.0.username'],
  ['a two-line domain', { hosts: [{ ...gate, rdpDomain: 'A\nB' }] }, 'hosts.0.rdpDomain'],
  ['a blank folder name', { folders: [{ ...fixture.folders[0], name: ' ' }] }, 'folders.0.name'],
  ['a repeated id', { hosts: [gate, gate] }, '“hosts”'],
  ['a second command line', { hosts: [{ ...gate, startupCommand: 'ls\rid' }] }, 'startupCommand'],
  [
    'a remote image',
    { images: [{ ...fixture.images[0], dataUri: 'https://example.com/a.png' }] },
    'images.0.dataUri',
  ],
])('a backup with %s is refused', (_name, changes, expectedText) => {
  expect(decodeWithChanges(changes)).toEqual(createProblemMatcher(expectedText));
});
