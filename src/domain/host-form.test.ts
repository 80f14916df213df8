import { createTestHost } from '../../test/support/test-records';
import {
  getHostFormValues,
  getPortForProtocol,
  hostFormSchema,
  type HostFormValues,
} from './host-form';

function parseForm(changes: Partial<HostFormValues>) {
  return hostFormSchema.safeParse({ ...getHostFormValues(createTestHost()), ...changes });
}

function listInvalidFields(changes: Partial<HostFormValues>): string[] {
  return parseForm(changes).error?.issues.map((issue) => issue.path.join()) ?? [];
}

describe('hostFormSchema', () => {
  it('requires an address', () => {
    expect(parseForm({ address: ' ' }).error?.issues[0]?.message).toBe('Enter an address.');
  });

  it.each(['', '0', '65536', '22.5', '1e3', '-1'])('rejects port %j', (port) => {
    expect(listInvalidFields({ port })).toEqual(['port']);
  });

  it.each([1, 65535])('accepts port %i', (port) => {
    expect(parseForm({ port: String(port) }).data?.port).toBe(port);
  });

  it('requires a key for key authentication', () => {
    expect(listInvalidFields({ authMethod: 'key', keyId: null })).toEqual(['keyId']);
  });

  it('ignores the SSH fields of an RDP host', () => {
    const { data } = parseForm({ protocol: 'rdp', authMethod: 'key', startupCommand: 'a\nb' });

    expect(data).toMatchObject({ authMethod: 'password', keyId: null, startupCommand: null });
  });

  it('splits the domain from an RDP username', () => {
    const { data } = parseForm({ protocol: 'rdp', username: 'CORP\\admin' });

    expect(data).toMatchObject({ rdpDomain: 'CORP', username: 'admin' });
  });

  it('keeps a backslash in an SSH username', () => {
    expect(parseForm({ username: 'CORP\\admin' }).data?.username).toBe('CORP\\admin');
  });

  it.each([
    [{ password: ' a b ' }, ' a b '],
    [{ keepsSavedPassword: true }, undefined],
    [{ keepsSavedPassword: false }, null],
    [{ password: 'hidden', authMethod: 'key' as const, keyId: 'key' }, null],
  ])('maps %j to password %j', (changes, expected) => {
    expect(parseForm(changes).data).toHaveProperty('password', expected);
  });
});

describe('getPortForProtocol', () => {
  it('follows the protocol while the port is the default', () => {
    expect(getPortForProtocol({ protocol: 'ssh', port: '22' }, 'rdp')).toBe('3389');
  });

  it('keeps an edited port', () => {
    expect(getPortForProtocol({ protocol: 'ssh', port: '2222' }, 'rdp')).toBe('2222');
  });
});
