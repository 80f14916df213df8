import { extractPrivateKey, MAX_KEY_BYTE_COUNT } from './private-key-text';

const BODY = `${'QUJD'.repeat(16)}\nREVGRw==`;

function createBlock(label: string, content = BODY): string {
  return `-----BEGIN ${label}-----\n${content}\n-----END ${label}-----\n`;
}

const PLAIN_KEY = createBlock('OPENSSH PRIVATE KEY');
const ENCRYPTED_KEY = createBlock(
  'RSA PRIVATE KEY',
  `Proc-Type: 4,ENCRYPTED\nDEK-Info: AES-128-CBC,00112233445566778899AABBCCDDEEFF\n\n${BODY}`,
);

describe('extractPrivateKey', () => {
  describe.each([
    ['a plain key', PLAIN_KEY],
    ['a key with encryption headers', ENCRYPTED_KEY],
  ])('restores %s', (_description, privateKey) => {
    it.each<[string, (text: string) => string]>([
      ['no change', (text) => text],
      ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
      ['a BOM', (text) => `\ufeff${text}`],
      ['indentation', (text) => text.replace(/^/gm, '\t \u00a0')],
      ['trailing spaces', (text) => text.replace(/$/gm, '  ')],
      ['line breaks replaced by spaces', (text) => text.replaceAll('\n', ' ')],
      ['JSON escaping', (text) => JSON.stringify({ key: text })],
      ['RTF line breaks', (text) => `{\\rtf1 ${text.replaceAll('\n', '\\\n')}}`],
      ['mail quoting', (text) => text.replace(/^/gm, '> ')],
      ['smart dashes', (text) => text.replaceAll('--', '—')],
      ['a shell prompt around it', (text) => `$ cat id\n${text}$ `],
      ['a certificate before it', (text) => createBlock('CERTIFICATE') + text],
    ])('from text with %s', (_change, transformText) => {
      expect(extractPrivateKey(transformText(privateKey))).toEqual({ status: 'found', privateKey });
    });
  });

  it.each([
    ['empty', 'whitespace', ' \r\n'],
    ['tooLarge', 'text over the byte limit', PLAIN_KEY + 'é'.repeat(MAX_KEY_BYTE_COUNT / 2)],
    ['publicKey', 'an authorized_keys line', 'ssh-ed25519 AAAAC3NzaC1lZDI1NTE5 ops@work'],
    ['publicKey', 'a PEM public key', createBlock('PUBLIC KEY')],
    ['publicKey', 'an RFC 4716 public key', '---- BEGIN SSH2 PUBLIC KEY ----\nAAAA'],
    ['puttyKey', 'a PuTTY file', 'PuTTY-User-Key-File-3: ssh-ed25519\nEncryption: none'],
    ['certificate', 'an X.509 certificate', createBlock('CERTIFICATE')],
    ['multipleKeys', 'two keys', PLAIN_KEY + ENCRYPTED_KEY],
    ['truncated', 'a key without its last line', PLAIN_KEY.slice(0, 80)],
    ['truncated', 'a key without its first line', PLAIN_KEY.slice(40)],
    ['unsupportedType', 'a DSA key', createBlock('DSA PRIVATE KEY')],
    ['malformed', 'a body that is not base64', createBlock('PRIVATE KEY', 'QUJD…')],
    ['notAKey', 'other text', 'Meeting at ten'],
  ])('returns %s for %s', (expectedStatus, _description, text) => {
    expect(extractPrivateKey(text)).toEqual({ status: expectedStatus });
  });
});
