import { getCopyName, sortByName } from './names';

describe('sortByName', () => {
  it('compares numbers of more than 12 digits by value', () => {
    const names = ['dump-1000000000000', 'dump-999999999999'];

    expect(sortByName(names, (name) => name)).toEqual(['dump-999999999999', 'dump-1000000000000']);
  });
});

describe('getCopyName', () => {
  it.each([
    ['web', ['web'], 'web copy'],
    ['web', ['web', 'web copy'], 'web copy 2'],
    ['web copy 2', ['web copy', 'web copy 2'], 'web copy 3'],
  ])('names a copy of %j among %j as %j', (name, usedNames, expectedName) => {
    expect(getCopyName(name, usedNames)).toBe(expectedName);
  });
});
