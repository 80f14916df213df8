import { formatByteCount, formatModifiedAt } from './file-text';

describe('formatByteCount', () => {
  it.each([
    [0, '0 B'],
    [999, '999 B'],
    [4096, '4 KB'],
    [999_600, '1 MB'],
    [48_200_000, '48.2 MB'],
    [310_400_000, '310 MB'],
    [5_000_000_000, '5 GB'],
  ])('formats %d as %s', (byteCount, expected) => {
    expect(formatByteCount(byteCount)).toBe(expected);
  });
});

describe('formatModifiedAt', () => {
  const now = new Date('2026-01-10T09:41').getTime();

  it.each([
    ['2026-01-10T00:05', 'Today 00:05'],
    ['2026-01-09T23:59', 'Yesterday'],
    ['2025-12-12T09:05', '12 Dec 09:05'],
    ['2025-01-08T16:44', '8 Jan 2025'],
    ['2026-03-01T12:00', '1 Mar 2026'],
  ])('formats %s as %s', (localTime, expected) => {
    expect(formatModifiedAt(new Date(localTime).getTime(), now)).toBe(expected);
  });
});
