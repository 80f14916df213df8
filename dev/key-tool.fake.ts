import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64, utf8 } from '@scure/base';
import { z } from 'zod';
import { sshKeySchema, type SshKeyType } from '@/domain/ssh-key';
import type { KeyInspection, KeyTool, PublicKeyInfo } from '@/services/key-tool';

/** A fake private key is this JSON in a PEM block. No server accepts it. */
const fakeKeySchema = z.object({
  type: sshKeySchema.shape.type,
  /** Equal seeds give equal public keys. */
  seed: z.string(),
  passphrase: z.string().nullable(),
});

type FakeKey = z.infer<typeof fakeKeySchema>;

export function createFakePrivateKey(overrides: Partial<FakeKey> = {}): string {
  const key: FakeKey = { type: 'ed25519', seed: createSeed(), passphrase: null, ...overrides };
  const body = base64.encode(utf8ToBytes(JSON.stringify(key)));
  const lines = body.match(/.{1,64}/g) ?? [];
  return ['-----BEGIN PRIVATE KEY-----', ...lines, '-----END PRIVATE KEY-----', ''].join('\n');
}

/** Does no cryptography, so it reads only keys from `createFakePrivateKey` and `generateKey`. */
export class FakeKeyTool implements KeyTool {
  generateKey(type: 'ed25519' | 'rsa'): Promise<PublicKeyInfo & { privateKey: string }> {
    const seed = createSeed();
    return Promise.resolve({
      ...derivePublicKey(type, seed),
      privateKey: createFakePrivateKey({ type, seed }),
    });
  }

  inspectKey(privateKey: string, passphrase: string | null): Promise<KeyInspection> {
    const key = parseFakeKey(privateKey);
    if (!key) {
      return Promise.resolve({ status: 'malformed' });
    }
    const isEncrypted = key.passphrase !== null;
    if (isEncrypted && passphrase !== key.passphrase) {
      return Promise.resolve({ status: passphrase ? 'wrongPassphrase' : 'passphraseRequired' });
    }
    return Promise.resolve({
      status: 'valid',
      isEncrypted,
      ...derivePublicKey(key.type, key.seed),
    });
  }
}

function createSeed(): string {
  return Math.random().toString(36);
}

function parseFakeKey(privateKey: string): FakeKey | null {
  try {
    const body = privateKey.replace(/-----[A-Z ]+-----|\n/g, '');
    return fakeKeySchema.parse(JSON.parse(utf8.encode(base64.decode(body))));
  } catch {
    return null;
  }
}

/** Builds a blob with the wire layout of `type`, filled with bytes derived from `seed`. */
function derivePublicKey(type: SshKeyType, seed: string): PublicKeyInfo {
  const deriveBytes = (blockCount: number): Uint8Array =>
    concatBytes(
      ...Array.from({ length: blockCount }, (_, index) => sha256(utf8ToBytes(`${seed}${index}`))),
    );

  switch (type) {
    case 'ed25519':
      return { type, bitCount: 256, publicKey: formatPublicKey('ssh-ed25519', [deriveBytes(1)]) };
    case 'rsa': {
      const exponent = Uint8Array.of(1, 0, 1);
      const modulus = concatBytes(Uint8Array.of(0, 0xc5), deriveBytes(16).subarray(1));
      return { type, bitCount: 4096, publicKey: formatPublicKey('ssh-rsa', [exponent, modulus]) };
    }
    case 'ecdsa': {
      const fields = [utf8ToBytes('nistp256'), concatBytes(Uint8Array.of(4), deriveBytes(2))];
      return { type, bitCount: 256, publicKey: formatPublicKey('ecdsa-sha2-nistp256', fields) };
    }
  }
}

function formatPublicKey(wireName: string, fields: Uint8Array[]): string {
  const chunks = [utf8ToBytes(wireName), ...fields].flatMap((field) => {
    const lengthPrefix = new Uint8Array(4);
    new DataView(lengthPrefix.buffer).setUint32(0, field.length);
    return [lengthPrefix, field];
  });
  return `${wireName} ${base64.encode(concatBytes(...chunks))}`;
}
