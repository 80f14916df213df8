import { fileNameSchema, getNumberedName, getPartName, isSafeFileName } from './file-name';

it.each(['', '.', '..', '../x', '/etc', 'a/b', 'a\0b'])('isSafeFileName rejects %j', (name) => {
  expect(isSafeFileName(name)).toBe(false);
});

it.each(['...', '..x', '-rf', 'a\\b', ' '])('isSafeFileName accepts %j', (name) => {
  expect(isSafeFileName(name)).toBe(true);
});

it.each([
  [' ', 'Enter a name.'],
  ['a/b', 'A name can’t contain “/”.'],
  ['..', 'Choose another name.'],
  ['é'.repeat(128), 'This name is too long.'],
])('fileNameSchema explains the problem with %j', (name, message) => {
  expect(fileNameSchema.safeParse(name).error?.issues).toMatchObject([{ message }]);
});

it.each([
  ['nginx.conf', 'nginx 2.conf'],
  ['dump.sql.gz', 'dump 2.sql.gz'],
  ['release-2.8.tar.gz', 'release-2.8 2.tar.gz'],
  ['release-2.8', 'release-2.8 2'],
  ['.bashrc', '.bashrc 2'],
  ['Makefile', 'Makefile 2'],
])('getNumberedName turns %s into %s', (name, expected) => {
  expect(getNumberedName(name, 2, false)).toBe(expected);
});

it('getNumberedName sees no extension in a directory name', () => {
  expect(getNumberedName('conf.d', 3, true)).toBe('conf.d 3');
});

it('getPartName shortens a long name between characters', () => {
  expect(getPartName('🚢'.repeat(63))).toBe(`${'🚢'.repeat(62)}.part`);
});

it('getPartName never returns the name itself', () => {
  const name = `${'n'.repeat(250)}.part`;

  expect(getPartName(name)).not.toBe(name);
});
