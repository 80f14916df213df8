import { isValidAddress, splitAddress } from './host-address';

describe('splitAddress', () => {
  it.each([
    ['  web.example.com\n', { address: 'web.example.com' }],
    ['ops@web:2222', { address: 'web', username: 'ops', port: '2222' }],
    ['ann@corp.example@web', { address: 'web', username: 'ann@corp.example' }],
    ['fd00::1', { address: 'fd00::1' }],
    ['ops@fd00::22', { address: 'fd00::22', username: 'ops' }],
    ['[fd00::1]', { address: 'fd00::1' }],
    ['[fd00::1]:2222', { address: 'fd00::1', port: '2222' }],
    ['SSH://a%40b@web:22/srv', { address: 'web', username: 'a@b', port: '22', protocol: 'ssh' }],
    ['ssh://100%@web', { address: 'web', username: '100%', protocol: 'ssh' }],
    ['rdp://pc:3390', { address: 'pc', port: '3390', protocol: 'rdp' }],
    ['ssh -p 2222 ops@web', { address: 'web', username: 'ops', port: '2222', protocol: 'ssh' }],
    ['ssh web -p2222', { address: 'web', port: '2222', protocol: 'ssh' }],
  ])('splits %j', (input, expected) => {
    expect(splitAddress(input)).toEqual(expected);
  });

  it('keeps a password out of the username', () => {
    expect(splitAddress('sftp://ops:p:w@web')).toMatchObject({ username: 'ops', password: 'p:w' });
  });

  it.each(['https://ops@web', 'ssh -J gate ops@web'])('leaves %j whole', (input) => {
    expect(splitAddress(input)).toEqual({ address: input });
  });
});

describe('isValidAddress', () => {
  it.each(['web', 'web_01.example.com.', '10.0.4.11', '::1', 'fe80::1%en0', '::ffff:10.0.0.1'])(
    'accepts %j',
    (address) => expect(isValidAddress(address)).toBe(true),
  );

  it.each(['', 'a b', 'a..b', '-web', 'web:ssh', '10.0.4', '10.0.0.256', '010.0.0.1', 'fd00:::1'])(
    'rejects %j',
    (address) => expect(isValidAddress(address)).toBe(false),
  );
});
