import { atom } from 'jotai';
import type { Host } from '@/domain/host';
import { sortByName } from '@/domain/names';
import { extractPrivateKey, type KeyTextProblem } from '@/domain/private-key-text';
import { nameSchema } from '@/domain/record-fields';
import { groupByKey } from '@/domain/record-maps';
import type { SshKey } from '@/domain/ssh-key';
import type { KeyInspection } from '@/services/key-tool';
import type { AppContext } from './app-context';
import { hostCollection, hostsAtom, keyCollection, keysAtom } from './collections';
import { createId } from './ids';
import { readSecret } from './secrets';
import { runTransaction, type Transaction } from './storage/transaction';

export type KeyProblem = KeyTextProblem | Exclude<KeyInspection['status'], 'valid'>;

type ValidKey = Extract<KeyInspection, { status: 'valid' }> & { privateKey: string };

interface KeyImportRequest {
  name: string;
  /** The key as the user pasted or saved it. */
  text: string;
  passphrase: string | null;
  savesPassphrase: boolean;
}

type KeyImportResult = { status: 'imported' | 'duplicate'; key: SshKey } | { status: KeyProblem };

export const sortedKeysAtom = atom((get) => sortByName(get(keysAtom).values(), (key) => key.name));

export const hostsByKeyIdAtom = atom((get): ReadonlyMap<string | null, readonly Host[]> =>
  groupByKey(get(hostsAtom).values(), (host) => host.keyId),
);

export function getKeyHosts({ store }: AppContext, keyId: string): readonly Host[] {
  return store.get(hostsByKeyIdAtom).get(keyId) ?? [];
}

export async function generateKey(
  context: AppContext,
  { name, type }: { name: string; type: 'ed25519' | 'rsa' },
): Promise<SshKey> {
  const validName = nameSchema.parse(name);
  const { publicKey, privateKey } = await context.services.keyTool.generateKey(type);
  return runTransaction(context, ({ createSecret, putRecord }) => {
    const key: SshKey = {
      id: createId(context),
      name: validName,
      type,
      publicKey,
      privateRef: createSecret(privateKey),
      hasPassphrase: false,
      passphraseRef: null,
      createdAt: new Date().toISOString(),
    };
    putRecord(keyCollection, key);
    return key;
  });
}

/** Finds and validates the private key in `text`, without storing it. */
export async function inspectKeyText(
  { services }: AppContext,
  text: string,
  passphrase: string | null,
): Promise<ValidKey | { status: KeyProblem }> {
  const extraction = extractPrivateKey(text);
  if (extraction.status !== 'found') {
    return extraction;
  }
  const { privateKey } = extraction;
  const inspection = await services.keyTool.inspectKey(privateKey, passphrase);
  return inspection.status === 'valid' ? { ...inspection, privateKey } : inspection;
}

/**
 * Stores the key in `text`, still encrypted if it was. A key that is already stored is returned as
 * a duplicate, unless its keychain item is missing: then the import restores that item.
 */
export async function importKey(
  context: AppContext,
  { name, text, passphrase, savesPassphrase }: KeyImportRequest,
): Promise<KeyImportResult> {
  const validName = nameSchema.parse(name);
  const inspection = await inspectKeyText(context, text, passphrase);
  if (inspection.status !== 'valid') {
    return inspection;
  }
  const { type, publicKey, privateKey, isEncrypted } = inspection;

  return runTransaction(context, async ({ get, createSecret, putRecord }) => {
    const storedKey = [...get(keysAtom).values()].find((key) => key.publicKey === publicKey);
    if (storedKey && (await readPrivateKey(context, storedKey)) !== null) {
      return { status: 'duplicate', key: storedKey };
    }
    const key: SshKey = {
      id: storedKey?.id ?? createId(context),
      name: validName,
      type,
      publicKey,
      privateRef: createSecret(privateKey),
      hasPassphrase: isEncrypted,
      passphraseRef: isEncrypted && savesPassphrase && passphrase ? createSecret(passphrase) : null,
      createdAt: new Date().toISOString(),
    };
    putRecord(keyCollection, key);
    return { status: 'imported', key };
  });
}

export function renameKey(context: AppContext, keyId: string, name: string): Promise<void> {
  return updateKey(context, keyId, () => ({ name: nameSchema.parse(name) }));
}

export function saveKeyPassphrase(
  context: AppContext,
  keyId: string,
  passphrase: string,
): Promise<void> {
  return updateKey(context, keyId, ({ createSecret }) => ({
    passphraseRef: createSecret(passphrase),
  }));
}

export function forgetKeyPassphrase(context: AppContext, keyId: string): Promise<void> {
  return updateKey(context, keyId, () => ({ passphraseRef: null }));
}

/** Deletes the key and its secrets, and clears `keyId` on every host that refers to it. */
export function deleteKey(context: AppContext, keyId: string): Promise<void> {
  return runTransaction(context, ({ putRecord, removeRecord }) => {
    for (const host of getKeyHosts(context, keyId)) {
      putRecord(hostCollection, { ...host, keyId: null });
    }
    removeRecord(keyCollection, keyId);
  });
}

/** Resolves with null when the keychain item is missing. */
export function readPrivateKey(context: AppContext, key: SshKey): Promise<string | null> {
  return readSecret(context, key.privateRef);
}

/** Resolves with null when no passphrase is saved or its keychain item is missing. */
export function readKeyPassphrase(context: AppContext, key: SshKey): Promise<string | null> {
  return readSecret(context, key.passphraseRef);
}

/** Does nothing when the key has been deleted in the meantime. */
function updateKey(
  context: AppContext,
  keyId: string,
  getChanges: (transaction: Transaction) => Partial<SshKey>,
): Promise<void> {
  return runTransaction(context, (transaction) => {
    const key = transaction.get(keysAtom).get(keyId);
    if (key) {
      transaction.putRecord(keyCollection, { ...key, ...getChanges(transaction) });
    }
  });
}
