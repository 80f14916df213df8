import { execFileSync } from 'node:child_process';
import { getFingerprint } from '@/domain/public-key';
import { readKeySource } from '@/features/keys/read-key-source';
import { importKey } from '@/state/keys';
import { loadEngine } from '../../dev/engine-host/load-engine';
import { createKeyTool } from '../../modules/remote-engine/src/key-tool';
import { createTestContext } from '../support/test-context';
import { readFingerprint, readPublicKey, runSshKeygen } from './support/ssh-keygen';

const PASSPHRASE = 'pässword with spaces';

const keyTool = createKeyTool(loadEngine());

function runOpenSsl(commandArguments: string[], input?: string): string {
  return execFileSync('openssl', commandArguments, { input, encoding: 'utf8', stdio: 'pipe' });
}

/** Follows the import sheet's steps. Returns the stored key's fingerprint, or the problem. */
async function importFile(content: string | Buffer, passphrase: string | null = null) {
  const context = createTestContext({ keyTool });
  const { documentPicker, keychain } = context.services;
  documentPicker.nextFile = { name: 'id', bytes: Uint8Array.from(Buffer.from(content)) };

  const source = await readKeySource(context, 'file');
  const request = { name: 'Imported', passphrase, savesPassphrase: true };
  const result =
    source.status === 'read'
      ? await importKey(context, { ...request, text: source.candidate.text })
      : source;

  return result.status === 'imported'
    ? { fingerprint: getFingerprint(result.key.publicKey) }
    : { problem: result.status, keychainItemCount: keychain.items.size };
}

const KEY_OPTIONS = [
  '-t ed25519',
  '-t rsa -b 2048',
  '-t rsa -b 2048 -m PEM',
  '-t rsa -b 2048 -m PKCS8',
  '-t ecdsa -b 256',
  '-t ecdsa -b 384 -m PEM',
  '-t ecdsa -b 521 -m PKCS8',
];

const TEXT_VARIANTS: [string, (text: string) => string | Buffer][] = [
  ['unchanged', (text) => text],
  ['with CRLF and a BOM', (text) => `\ufeff${text.replaceAll('\n', '\r\n')}`],
  ['indented, with trailing spaces', (text) => `\n${text.replace(/^(.*)$/gm, '    $1 ')}`],
  ['on one line', (text) => text.replaceAll('\n', ' ')],
  ['in UTF-16', (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
];

describe.each(KEY_OPTIONS)('a key from ssh-keygen %s', (options) => {
  const plainKey = runSshKeygen(options);
  const encryptedKey = runSshKeygen(options, PASSPHRASE);

  it.each(TEXT_VARIANTS)('imports %s', async (_variant, transformText) => {
    expect(await importFile(transformText(plainKey.privateKey))).toEqual({
      fingerprint: readFingerprint(plainKey.publicKey),
    });
  });

  it.each(TEXT_VARIANTS)('imports encrypted and %s', async (_variant, transformText) => {
    expect(await importFile(transformText(encryptedKey.privateKey), PASSPHRASE)).toEqual({
      fingerprint: readFingerprint(encryptedKey.publicKey),
    });
  });

  it.each([
    ['passphraseRequired', null],
    ['wrongPassphrase', 'wrong'],
  ])('gives %s for the passphrase %j and stores nothing', async (problem, passphrase) => {
    expect(await importFile(encryptedKey.privateKey, passphrase)).toEqual({
      problem,
      keychainItemCount: 0,
    });
  });
});

describe('a key from openssl', () => {
  it('imports with the EC PARAMETERS block before it', async () => {
    const text = runOpenSsl(['ecparam', '-genkey', '-name', 'prime256v1']);

    expect(await importFile(text)).toEqual({ fingerprint: readFingerprint(readPublicKey(text)) });
  });

  it.each([
    ['unencrypted', [], null],
    ['encrypted', ['-aes256', '-passout', `pass:${PASSPHRASE}`], PASSPHRASE],
  ])('imports as %s Ed25519 PKCS#8', async (_description, cipherOptions, passphrase) => {
    // ssh-keygen cannot read this format before OpenSSH 9.6, so it gets the public key instead.
    const plainText = runOpenSsl(['genpkey', '-algorithm', 'ed25519']);
    const publicKeyPem = runOpenSsl(['pkey', '-pubout'], plainText);
    const point = Buffer.from(publicKeyPem.split('\n')[1] ?? '', 'base64').subarray(-32);
    const blob = Buffer.concat([Buffer.from('\0\0\0\x0bssh-ed25519\0\0\0\x20'), point]);
    const fingerprint = readFingerprint(`ssh-ed25519 ${blob.toString('base64')}`);
    const text = runOpenSsl(['pkey', ...cipherOptions], plainText);

    expect(await importFile(text, passphrase)).toEqual({ fingerprint });
  });
});

describe('a file that cannot be imported', () => {
  const { privateKey: text, publicKey } = runSshKeygen('-t ed25519');
  const chachaKey = runSshKeygen('-t ed25519 -Z chacha20-poly1305@openssh.com', PASSPHRASE);

  it.each([
    ['publicKey', publicKey],
    ['puttyKey', 'PuTTY-User-Key-File-3: ssh-ed25519\r\nEncryption: none\r\nPublic-Lines: 2\r\n'],
    ['tooLarge', text.padEnd(64 * 1024 + 1, '\n')],
    ['truncated', text.slice(0, 200)],
    ['malformed', text.replace(/\n.*\n(.*\n-----END)/, '\n$1')],
    ['unsupportedCipher', chachaKey.privateKey],
    ['notAKey', Buffer.from([0x89, 0x50, 0x4e, 0x47, 0, 0xff])],
  ])('gives %s and stores nothing', async (problem, content) => {
    expect(await importFile(content, PASSPHRASE)).toEqual({ problem, keychainItemCount: 0 });
  });
});
