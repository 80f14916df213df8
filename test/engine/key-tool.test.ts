import { generateKeyPairSync } from 'node:crypto';

import { loadEngine } from '../../dev/engine-host/load-engine';
import { createKeyTool } from '../../modules/remote-engine/src/key-tool';
import { startSshServer } from './support/servers';
import { connectTo } from './support/ssh-connections';
import { readBitCount, runSshKeygen } from './support/ssh-keygen';

const keyTool = createKeyTool(loadEngine());

const PASSPHRASE = 'correct hörse';

describe('generateKey', () => {
  it.each([
    ['ed25519', 256],
    ['rsa', 4096],
  ] as const)('returns an %s key of %i bits', async (type, bitCount) => {
    const key = await keyTool.generateKey(type);

    expect(key).toMatchObject({ type, bitCount });
    expect(readBitCount(key.publicKey)).toBe(bitCount);
  });

  it.each(['ed25519', 'rsa'] as const)('returns an %s key that OpenSSH accepts', async (type) => {
    const { privateKey, publicKey } = await keyTool.generateKey(type);
    const server = await startSshServer({ authorizedKeys: [publicKey] });
    const connection = await connectTo(server);
    const credential = { method: 'key', privateKey, passphrase: null } as const;

    expect((await connection.authenticate(server.username, credential)).isAuthenticated).toBe(true);
  });

  it('returns a different key each time', async () => {
    const first = await keyTool.generateKey('ed25519');
    const second = await keyTool.generateKey('ed25519');
    expect(first.publicKey).not.toBe(second.publicKey);
  });
});

describe('inspectKey', () => {
  it.each([
    ['ed25519', '-t ed25519'],
    ['rsa', '-t rsa -b 2047'],
    ['rsa', '-t rsa -b 2048 -m PEM'],
    ['rsa', '-t rsa -b 2048 -m PKCS8'],
    ['ecdsa', '-t ecdsa -b 256'],
    ['ecdsa', '-t ecdsa -b 384 -m PEM'],
    ['ecdsa', '-t ecdsa -b 521 -m PKCS8'],
  ])('agrees with ssh-keygen on the %s key from %s', async (type, options) => {
    const { privateKey, publicKey } = runSshKeygen(options);
    expect(await keyTool.inspectKey(privateKey, null)).toEqual({
      status: 'valid',
      isEncrypted: false,
      type,
      bitCount: readBitCount(publicKey),
      publicKey,
    });
  });

  it.each([
    'aes128-ctr',
    'aes192-ctr',
    'aes256-ctr',
    'aes128-cbc',
    'aes192-cbc',
    'aes256-cbc',
    '3des-cbc',
    'aes128-gcm@openssh.com',
    'aes256-gcm@openssh.com',
  ])('decrypts an OpenSSH key with the cipher %s', async (cipher) => {
    const { privateKey, publicKey } = runSshKeygen(`-t ed25519 -a 1 -Z ${cipher}`, PASSPHRASE);
    expect(await keyTool.inspectKey(privateKey, PASSPHRASE)).toMatchObject({
      isEncrypted: true,
      publicKey,
    });
  });

  describe.each(['RFC4716', 'PEM', 'PKCS8'])('with an encrypted key in the format %s', (format) => {
    const { privateKey, publicKey } = runSshKeygen(`-t ecdsa -a 1 -m ${format}`, PASSPHRASE);

    it.each([
      [null, { status: 'passphraseRequired' }],
      ['wrong', { status: 'wrongPassphrase' }],
      [PASSPHRASE, { status: 'valid', isEncrypted: true, publicKey }],
    ])('answers the passphrase %p', async (passphrase, expectedInspection) => {
      expect(await keyTool.inspectKey(privateKey, passphrase)).toMatchObject(expectedInspection);
    });
  });

  it('ignores a passphrase for an unencrypted key', async () => {
    const { privateKey } = runSshKeygen('-t ed25519');
    expect(await keyTool.inspectKey(privateKey, PASSPHRASE)).toMatchObject({ isEncrypted: false });
  });

  it('returns unsupportedCipher for a key encrypted with ChaCha20', async () => {
    const { privateKey } = runSshKeygen('-t ed25519 -Z chacha20-poly1305@openssh.com', PASSPHRASE);
    expect(await keyTool.inspectKey(privateKey, null)).toEqual({ status: 'unsupportedCipher' });
  });

  it.each([
    ['DSA', () => generateKeyPairSync('dsa', { modulusLength: 1024, divisorLength: 160 })],
    ['Ed448', () => generateKeyPairSync('ed448')],
    ['secp256k1', () => generateKeyPairSync('ec', { namedCurve: 'secp256k1' })],
  ])('returns unsupportedType for %s', async (_name, generateKeyPair) => {
    const privateKey = generateKeyPair().privateKey.export({ type: 'pkcs8', format: 'pem' });
    expect(await keyTool.inspectKey(String(privateKey), null)).toEqual({
      status: 'unsupportedType',
    });
  });

  it.each(['RFC4716', 'PEM', 'PKCS8'])(
    'returns malformed for a key in the format %s that lacks a line',
    async (format) => {
      const lines = runSshKeygen(`-t ecdsa -m ${format}`).privateKey.split('\n');
      lines.splice(2, 1);
      expect(await keyTool.inspectKey(lines.join('\n'), null)).toEqual({ status: 'malformed' });
    },
  );

  it.each(['', 'not a key'])('returns malformed for %p', async (text) => {
    expect(await keyTool.inspectKey(text, null)).toEqual({ status: 'malformed' });
  });
});
