import type { SshKeyType } from '@/domain/ssh-key';

export interface PublicKeyInfo {
  type: SshKeyType;
  bitCount: number;
  /** `<wire name> <base64 blob>`, without a comment. */
  publicKey: string;
}

export type KeyInspection =
  | ({ status: 'valid'; isEncrypted: boolean } & PublicKeyInfo)
  | {
      status:
        | 'passphraseRequired'
        | 'wrongPassphrase'
        | 'unsupportedCipher'
        | 'unsupportedType'
        | 'malformed';
    };

/** Private key operations that need no connection. */
export interface KeyTool {
  /** Generates an Ed25519 or RSA 4096 key. `privateKey` is unencrypted PEM text. */
  generateKey(type: 'ed25519' | 'rsa'): Promise<PublicKeyInfo & { privateKey: string }>;
  /** `privateKey` is one OpenSSH, PEM or PKCS#8 block, without a BOM or indentation. */
  inspectKey(privateKey: string, passphrase: string | null): Promise<KeyInspection>;
}
