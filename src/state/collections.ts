import { folderSchema } from '@/domain/folder';
import { hostSchema } from '@/domain/host';
import { sshKeySchema } from '@/domain/ssh-key';
import { knownHostSchema, rdpCertPinSchema } from '@/domain/trust-records';
import { defineCollection } from './storage/collection';

export const hostCollection = defineCollection({
  name: 'hosts',
  schema: hostSchema,
  listSecretRefs: (host) => [host.secretRef],
});

export const folderCollection = defineCollection({ name: 'folders', schema: folderSchema });

/** A generated key exists nowhere else, so its record is as durable as its private key. */
export const keyCollection = defineCollection({
  name: 'keys',
  schema: sshKeySchema,
  storeName: 'keychain',
  listSecretRefs: (key) => [key.privateRef, key.passphraseRef],
});

export const knownHostCollection = defineCollection({
  name: 'knownHosts',
  schema: knownHostSchema,
});

export const rdpCertPinCollection = defineCollection({
  name: 'rdpCertPins',
  schema: rdpCertPinSchema,
});

export const hostsAtom = hostCollection.recordsAtom;
export const foldersAtom = folderCollection.recordsAtom;
export const keysAtom = keyCollection.recordsAtom;
export const knownHostsAtom = knownHostCollection.recordsAtom;
export const rdpCertPinsAtom = rdpCertPinCollection.recordsAtom;
