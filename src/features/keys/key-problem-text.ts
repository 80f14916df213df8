import type { KeyProblem } from '@/state/keys';

export type ImportProblem =
  Exclude<KeyProblem, 'passphraseRequired' | 'wrongPassphrase'> | 'unreadable' | 'saveFailed';

export const IMPORT_PROBLEM_TEXT: Record<ImportProblem, { title: string; message: string }> = {
  empty: {
    title: 'Nothing to import',
    message: 'There is no text there. Copy the whole private key, or choose another file.',
  },
  tooLarge: {
    title: 'Too large to be a key',
    message: 'This is over 64 KB, and a private key is only a few. Choose the key file itself.',
  },
  publicKey: {
    title: 'This is a public key',
    message: 'Fairlead needs the private key. It usually has the same name, without “.pub”.',
  },
  puttyKey: {
    title: 'This is a PuTTY key',
    message: 'Open it in PuTTYgen, choose Conversions, then Export OpenSSH key, and import that.',
  },
  certificate: {
    title: 'This is a certificate',
    message: 'Import the private key that belongs to it instead.',
  },
  multipleKeys: {
    title: 'This holds more than one key',
    message: 'Copy and import them one at a time, each from its BEGIN line to its END line.',
  },
  truncated: {
    title: 'Part of the key is missing',
    message: 'Copy all of it, including the BEGIN and END lines.',
  },
  unsupportedType: {
    title: 'This kind of key isn’t supported',
    message: 'Use an ED25519, RSA or ECDSA key in OpenSSH, PEM or PKCS#8 format.',
  },
  unsupportedCipher: {
    title: 'This key’s encryption isn’t supported',
    message: 'On your computer, run “ssh-keygen -p -Z aes256-ctr” on a copy, and import that.',
  },
  malformed: {
    title: 'This key is damaged',
    message: 'Some of its text has changed or is missing. Try the original file.',
  },
  notAKey: {
    title: 'No private key found',
    message: 'A private key starts with a line such as “BEGIN OPENSSH PRIVATE KEY”.',
  },
  unreadable: {
    title: 'Couldn’t read it',
    message: 'Try again. If the file is in cloud storage, download it to this device first.',
  },
  saveFailed: {
    title: 'Couldn’t save the key',
    message: 'Check that this device has free space, then try again.',
  },
};
