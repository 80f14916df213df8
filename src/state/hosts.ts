import { getHostName, type Host } from '@/domain/host';
import type { HostDraft } from '@/domain/host-form';
import { findRouteError, type RouteError } from '@/domain/jump-chain';
import { getCopyName } from '@/domain/names';
import type { AppContext } from './app-context';
import { hostCollection, hostsAtom, keysAtom } from './collections';
import { deleteUnusedImages } from './custom-images';
import { stageDestination } from './folders';
import { canAddHosts } from './host-limit';
import { createId } from './ids';
import { readSecret } from './secrets';
import { runTransaction, type Transaction } from './storage/transaction';

export type AddHostResult = { status: 'saved'; host: Host } | { status: 'hostLimit' };
export type SaveHostResult = AddHostResult | { status: 'invalidRoute'; error: RouteError };

export function saveHost(
  context: AppContext,
  { password, ...fields }: HostDraft,
): Promise<SaveHostResult> {
  return runTransaction(context, (transaction): SaveHostResult => {
    const { get, putRecord, createSecret } = transaction;
    const hosts = get(hostsAtom);
    const storedHost = hosts.get(fields.id);
    const error = findRouteError(fields, hosts);
    if (error) {
      return { status: 'invalidRoute', error };
    }
    if (!storedHost && !canAddHosts(get, 1)) {
      return { status: 'hostLimit' };
    }
    const keptSecretRef = password === null ? null : (storedHost?.secretRef ?? null);
    const host: Host = {
      ...fields,
      folderId: stageDestination(transaction, fields.folderId),
      // The key can be deleted while the draft is open.
      keyId: fields.keyId !== null && get(keysAtom).has(fields.keyId) ? fields.keyId : null,
      secretRef: typeof password === 'string' ? createSecret(password) : keptSecretRef,
      pinned: storedHost?.pinned ?? false,
      lastUsedAt: storedHost?.lastUsedAt ?? null,
      createdAt: storedHost?.createdAt ?? new Date().toISOString(),
    };
    putRecord(hostCollection, host);
    return { status: 'saved', host };
  });
}

export function duplicateHost(context: AppContext, hostId: string): Promise<AddHostResult> {
  return runTransaction<AddHostResult>(context, async ({ get, putRecord, createSecret }) => {
    const hosts = get(hostsAtom);
    const original = hosts.get(hostId);
    if (!original) {
      throw new Error(`hostId ${hostId} does not exist`);
    }
    if (!canAddHosts(get, 1)) {
      return { status: 'hostLimit' };
    }
    const password = await readSecret(context, original.secretRef);
    const host: Host = {
      ...original,
      id: createId(context),
      label: getCopyName(getHostName(original), [...hosts.values()].map(getHostName)),
      secretRef: password === null ? null : createSecret(password),
      pinned: false,
      lastUsedAt: null,
      createdAt: new Date().toISOString(),
    };
    putRecord(hostCollection, host);
    return { status: 'saved', host };
  });
}

/** Dependents keep their `jumpHostId`, so that they refuse to connect instead of going direct. */
export async function deleteHost(context: AppContext, hostId: string): Promise<void> {
  await runTransaction(context, ({ removeRecord }) => removeRecord(hostCollection, hostId));
  await deleteUnusedImages(context);
}

export function moveHost(
  context: AppContext,
  hostId: string,
  folderId: string | null,
): Promise<void> {
  return updateHost(context, hostId, (transaction) => ({
    folderId: stageDestination(transaction, folderId),
  }));
}

export function setHostPinned(context: AppContext, hostId: string, pinned: boolean): Promise<void> {
  return updateHost(context, hostId, () => ({ pinned }));
}

/** The saved password is kept, because a server can require it as a second factor. */
export function setHostKey(context: AppContext, hostId: string, keyId: string): Promise<void> {
  return updateHost(context, hostId, () => ({ authMethod: 'key', keyId }));
}

export function markHostUsed(context: AppContext, hostId: string): Promise<void> {
  return updateHost(context, hostId, () => ({ lastUsedAt: new Date().toISOString() }));
}

export function saveHostPassword(
  context: AppContext,
  hostId: string,
  password: string,
): Promise<void> {
  return updateHost(context, hostId, ({ createSecret }) => ({ secretRef: createSecret(password) }));
}

/** Does nothing when the host no longer exists. */
function updateHost(
  context: AppContext,
  hostId: string,
  getChanges: (transaction: Transaction) => Partial<Host>,
): Promise<void> {
  return runTransaction(context, (transaction) => {
    const host = transaction.get(hostsAtom).get(hostId);
    if (host) {
      transaction.putRecord(hostCollection, { ...host, ...getChanges(transaction) });
    }
  });
}
