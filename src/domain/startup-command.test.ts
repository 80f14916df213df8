import { startupCommandSchema } from './startup-command';

describe('startupCommandSchema', () => {
  it('trims the command', () => {
    expect(startupCommandSchema.parse('  cd /srv/app \n')).toBe('cd /srv/app');
  });

  it('returns null for a blank field', () => {
    expect(startupCommandSchema.parse('  ')).toBeNull();
  });

  it('rejects a second line', () => {
    expect(startupCommandSchema.safeParse('ls\npwd').error?.issues[0]?.message).toMatch(/one line/);
  });
});
