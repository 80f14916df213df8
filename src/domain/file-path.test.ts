import { getParentPath, joinPath, resolveTypedPath } from './file-path';

it('joins to the root without a second slash', () => {
  expect(joinPath('/', 'etc')).toBe('/etc');
});

it.each([
  ['/srv/app', '/srv'],
  ['/srv', '/'],
  ['/', '/'],
])('the parent of %s is %s', (path, expected) => {
  expect(getParentPath(path)).toBe(expected);
});

describe('resolveTypedPath', () => {
  it.each([
    ['/var//log/', '/var/log'],
    ['logs', '/srv/app/logs'],
    ['../other/./x', '/srv/other/x'],
    ['~', '/home/ops'],
    ['~/bin', '/home/ops/bin'],
    ['~backup', '/srv/app/~backup'],
    ['../../../..', '/'],
  ])('resolves %s on a server to %s', (input, expected) => {
    const bases = { rootDirectory: '/', homeDirectory: '/home/ops', currentDirectory: '/srv/app' };

    expect(resolveTypedPath(input, bases)).toBe(expected);
  });

  it.each([
    ['/Backups', '/app/Documents/Backups'],
    ['../../Library', '/app/Documents/Library'],
    ['/..', '/app/Documents'],
  ])('keeps %s inside rootDirectory as %s', (input, expected) => {
    const rootDirectory = '/app/Documents';
    const currentDirectory = `${rootDirectory}/Backups`;
    const bases = { rootDirectory, homeDirectory: rootDirectory, currentDirectory };

    expect(resolveTypedPath(input, bases)).toBe(expected);
  });
});
