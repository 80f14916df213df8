import type { AppContext } from './app-context';
import { createId } from './ids';
import type { Collection } from './storage/collection';
import { getStore } from './storage/stores';
import { unreadableRecordsAtom } from './storage/unreadable-records';

// A secret belongs to one record. `Transaction.createSecret` writes it together with that record,
// and the transaction that drops the reference deletes it.

const SECRET_REF_PREFIX = 'secret.';

export function createSecretRef(context: AppContext): string {
  return `${SECRET_REF_PREFIX}${createId(context)}`;
}

export function isSecretRef(name: string): boolean {
  return name.startsWith(SECRET_REF_PREFIX);
}

/** Resolves with null when the item is missing or unreadable, so that the caller prompts for it. */
export async function readSecret(
  { services }: AppContext,
  secretRef: string | null,
): Promise<string | null> {
  return secretRef === null ? null : services.keychain.readItem(secretRef).catch(() => null);
}

/** Must run inside the write queue. */
export async function deleteSecrets(context: AppContext, secretRefs: string[]): Promise<void> {
  if (secretRefs.length > 0) {
    await getStore(context, 'keychain').removeValues(secretRefs);
  }
}

/** Deletes the secrets that an interrupted transaction left. Must run inside the write queue. */
export async function deleteOrphanedSecrets(
  context: AppContext,
  collections: readonly Collection[],
): Promise<void> {
  const { store } = context;
  // An unreadable record can refer to any secret.
  if (store.get(unreadableRecordsAtom).length > 0) {
    return;
  }
  const usedRefs = new Set(
    collections.flatMap((collection) =>
      [...store.get(collection.recordsAtom).values()].flatMap((record) =>
        collection.listSecretRefs(record),
      ),
    ),
  );
  const names = await getStore(context, 'keychain').listKeys();
  await deleteSecrets(
    context,
    names.filter((name) => isSecretRef(name) && !usedRefs.has(name)),
  );
}
