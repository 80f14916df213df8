import { sanitizeServerText } from './server-text';

describe('sanitizeServerText', () => {
  it('removes escape sequences and control characters', () => {
    expect(sanitizeServerText('\x1b[1;31mWarning\x1b[0m\x07\r\n\u202eNotice\r\n')).toBe(
      'Warning\nNotice',
    );
  });

  it('keeps the indentation of the first line', () => {
    expect(sanitizeServerText('\n  /\\\n /  \\\n')).toBe('  /\\\n /  \\');
  });

  it('truncates a very long text', () => {
    expect(sanitizeServerText('x'.repeat(100_000))).toHaveLength(8_000);
  });
});
