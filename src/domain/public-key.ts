import { sha256 } from '@noble/hashes/sha2.js';
import { base64, base64nopad } from '@scure/base';
import type { SshKey } from './ssh-key';

const UINT32_BYTE_COUNT = 4;

/** The fingerprint of an SSH public key blob, as `ssh-keygen -l` prints it. */
function getBlobFingerprint(blob: Uint8Array): string {
  return `SHA256:${base64nopad.encode(sha256(blob))}`;
}

/** `publicKey` is `<wire name> <base64 blob>`. */
export function getFingerprint(publicKey: string): string {
  return getBlobFingerprint(decodeBlob(publicKey));
}

/** Maps a wire name (`ssh-ed25519`, `rsa-sha2-512`) or an `SshKeyType` to OpenSSH's short name. */
export function getAlgorithmLabel(algorithm: string): string {
  return /ed25519|ecdsa|rsa/.exec(algorithm)?.[0].toUpperCase() ?? algorithm;
}

/** The algorithm and, where it varies, the key size: `ED25519`, `RSA 4096`, `ECDSA 256`. */
export function getKeyLabel(publicKey: string): string {
  const [wireName = ''] = publicKey.split(' ');
  const label = getAlgorithmLabel(wireName);
  const bitCount = label === 'RSA' ? getRsaBitCount(publicKey) : /nistp(\d+)/.exec(wireName)?.[1];
  return bitCount ? `${label} ${bitCount}` : label;
}

/**
 * Formats one authorized_keys line. Users paste it between shell quotes, so the comment keeps only
 * the characters of `name` that no shell interprets.
 */
export function formatAuthorizedKey({
  name,
  publicKey,
}: Pick<SshKey, 'name' | 'publicKey'>): string {
  const words = name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .match(/[\w.@+-]+/g);
  return `${publicKey} ${words?.join('-') ?? 'fairlead'}`;
}

function decodeBlob(publicKey: string): Uint8Array {
  const [, encodedBlob = ''] = publicKey.split(' ');
  return base64.decode(encodedBlob);
}

/** An RSA blob holds three length-prefixed fields: wire name, exponent and modulus (RFC 4253). */
function getRsaBitCount(publicKey: string): number {
  const [, , modulus = new Uint8Array()] = splitFields(decodeBlob(publicKey));
  const [firstByte = 0] = modulus;
  const firstByteBitCount = 32 - Math.clz32(firstByte);
  return Math.max(modulus.length - 1, 0) * 8 + firstByteBitCount;
}

function splitFields(blob: Uint8Array): Uint8Array[] {
  const view = new DataView(blob.buffer, blob.byteOffset, blob.byteLength);
  const fields: Uint8Array[] = [];
  let offset = 0;
  while (offset + UINT32_BYTE_COUNT <= blob.length) {
    const start = offset + UINT32_BYTE_COUNT;
    offset = start + view.getUint32(offset);
    fields.push(blob.subarray(start, offset));
  }
  return fields;
}
