import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';

import { findCommand } from './system-packages';

export type KeyAlgorithm = 'ed25519' | 'ecdsa' | 'rsa';

export interface KeyFile {
  path: string;
  privateKey: string;
  /** `<keyType> <base64 blob>`, without a comment. */
  publicKey: string;
  keyType: string;
  /** As `ssh-keygen -l` prints it. */
  fingerprintSha256: string;
}

/** Generates an unencrypted OpenSSH key at `path`, replacing any key there. */
export function generateKeyFile(path: string, algorithm: KeyAlgorithm = 'ed25519'): KeyFile {
  const sshKeygen = findCommand('ssh-keygen', 'openssh-client');
  rmSync(path, { force: true });
  execFileSync(sshKeygen, ['-q', '-t', algorithm, '-N', '', '-C', '', '-f', path]);
  const publicKey = readFileSync(`${path}.pub`, 'utf8').trim();
  const [keyType = ''] = publicKey.split(' ');
  const [, fingerprintSha256 = ''] = execFileSync(sshKeygen, ['-lf', path]).toString().split(' ');
  return { path, privateKey: readFileSync(path, 'utf8'), publicKey, keyType, fingerprintSha256 };
}
