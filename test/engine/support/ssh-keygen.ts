import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findCommand } from '../../../dev/servers/system-packages';

function withKeyPath<Result>(callback: (keyPath: string) => Result): Result {
  const directory = mkdtempSync(path.join(tmpdir(), 'fairlead-key-'));
  try {
    return callback(path.join(directory, 'key'));
  } finally {
    rmSync(directory, { recursive: true });
  }
}

function callSshKeygen(commandArguments: string[]): string {
  const command = findCommand('ssh-keygen', 'openssh-client');
  return execFileSync(command, commandArguments, { encoding: 'utf8' }).trim();
}

/** Generates a key with the space-separated ssh-keygen `options`. */
export function runSshKeygen(
  options: string,
  passphrase = '',
): { privateKey: string; publicKey: string } {
  return withKeyPath((keyPath) => {
    callSshKeygen(['-q', ...options.split(' '), '-N', passphrase, '-C', '', '-f', keyPath]);
    return {
      privateKey: readFileSync(keyPath, 'utf8'),
      publicKey: readFileSync(`${keyPath}.pub`, 'utf8').trim(),
    };
  });
}

/** Returns the fields that `ssh-keygen -l` prints for `publicKey`. */
function describePublicKey(publicKey: string): string[] {
  return withKeyPath((keyPath) => {
    writeFileSync(keyPath, publicKey);
    return callSshKeygen(['-lf', keyPath]).split(' ');
  });
}

export function readBitCount(publicKey: string): number {
  return Number(describePublicKey(publicKey)[0]);
}

export function readFingerprint(publicKey: string): string | undefined {
  return describePublicKey(publicKey)[1];
}

/** Returns the public key that `ssh-keygen -y` derives from an unencrypted `privateKey`. */
export function readPublicKey(privateKey: string): string {
  return withKeyPath((keyPath) => {
    writeFileSync(keyPath, privateKey, { mode: 0o600 });
    return callSshKeygen(['-yf', keyPath]);
  });
}
