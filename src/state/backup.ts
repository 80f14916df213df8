import { atom } from 'jotai';
import type { Folder } from '@/domain/folder';
import { encodeBackup, MAX_IMPORT_BYTE_COUNT, type BackupContents } from '@/domain/import/backup';
import { createImportPlan, type StoredRecords } from '@/domain/import/import-plan';
import { listImportRecords } from '@/domain/import/import-records';
import { MAX_IMPORT_HOST_COUNT } from '@/domain/import/parsed-host';
import type { AppContext } from './app-context';
import {
  folderCollection,
  foldersAtom,
  hostCollection,
  hostsAtom,
  keysAtom,
  knownHostCollection,
  knownHostsAtom,
  rdpCertPinCollection,
  rdpCertPinsAtom,
} from './collections';
import { customImageCollection } from './custom-images';
import { stageDestination } from './folders';
import { canAddHosts } from './host-limit';
import { createId } from './ids';
import { settingsAtom, settingsRecord } from './settings';
import { snippetCollection } from './snippets';
import { runTransaction, type Transaction } from './storage/transaction';
import { hasUnreadableKnownHostsAtom, hasUnreadableRdpCertPinsAtom } from './trust';

export const storedRecordsAtom = atom((get): StoredRecords => ({
  hosts: get(hostsAtom),
  folders: get(foldersAtom),
  images: get(customImageCollection.recordsAtom),
  knownHosts: get(knownHostsAtom),
  rdpCertPins: get(rdpCertPinsAtom),
  snippets: get(snippetCollection.recordsAtom),
  settings: get(settingsAtom),
  hasUnreadableKnownHosts: get(hasUnreadableKnownHostsAtom),
  hasUnreadableRdpCertPins: get(hasUnreadableRdpCertPinsAtom),
}));

/** `tooLarge` means that the import would refuse the file. */
export type ExportResult = { status: 'exported'; text: string } | { status: 'tooLarge' };

export function exportBackup({ store }: AppContext): ExportResult {
  const stored = store.get(storedRecordsAtom);
  const keys = store.get(keysAtom);
  const contents: BackupContents = {
    folders: [...stored.folders.values()],
    hosts: [...stored.hosts.values()].map((host) => ({
      ...host,
      keyName: host.keyId === null ? null : (keys.get(host.keyId)?.name ?? null),
    })),
    images: [...stored.images.values()],
    knownHosts: [...stored.knownHosts.values()],
    rdpCertPins: [...stored.rdpCertPins.values()],
    snippets: [...stored.snippets.values()],
    appearance: stored.settings,
  };
  const text = encodeBackup(contents, new Date().toISOString());
  const isImportable =
    stored.hosts.size <= MAX_IMPORT_HOST_COUNT &&
    new TextEncoder().encode(text).length <= MAX_IMPORT_BYTE_COUNT;
  return isImportable ? { status: 'exported', text } : { status: 'tooLarge' };
}

export interface ImportChoices {
  /** Ids from the imported contents. Their jump hosts are imported too. */
  hostIds: ReadonlySet<string>;
  keyIdsByName: ReadonlyMap<string, string | null>;
  appliesAppearance: boolean;
}

export type ImportResult = { status: 'imported'; hostCount: number } | { status: 'hostLimit' };

/**
 * Stores everything in `choices`, or nothing. The plan is computed inside the transaction, so a
 * record that was stored after the preview is neither repeated nor replaced.
 */
export function importBackup(
  context: AppContext,
  contents: BackupContents,
  { hostIds, keyIdsByName, appliesAppearance }: ImportChoices,
): Promise<ImportResult> {
  return runTransaction(context, (transaction): ImportResult => {
    const { get, putRecord, setValue } = transaction;
    const plan = createImportPlan(contents, get(storedRecordsAtom));
    const records = listImportRecords(plan, hostIds);
    if (!canAddHosts(get, records.hosts.length)) {
      return { status: 'hostLimit' };
    }

    const keys = get(keysAtom);
    for (const { keyName, ...host } of records.hosts) {
      const keyId = keyName === null ? null : keyIdsByName.get(keyName);
      // The key can be deleted while the preview is open.
      const hasKey = keyId && keys.has(keyId);
      putRecord(hostCollection, hasKey ? { ...host, authMethod: 'key', keyId } : host);
    }
    stageFolders(transaction, records.folders);
    const destinationIds = new Set([
      ...records.hosts.map(({ folderId }) => folderId),
      ...records.folders.map(({ parentId }) => parentId),
    ]);
    destinationIds.forEach((folderId) => stageDestination(transaction, folderId));
    records.images.forEach((image) => putRecord(customImageCollection, image));
    records.snippets.forEach((snippet) => putRecord(snippetCollection, snippet));
    for (const knownHost of records.knownHosts) {
      putRecord(knownHostCollection, { ...knownHost, id: createId(context) });
    }
    for (const pin of records.rdpCertPins) {
      putRecord(rdpCertPinCollection, { ...pin, id: createId(context) });
    }
    if (appliesAppearance && plan.appearance) {
      setValue(settingsRecord, { ...get(settingsAtom), ...plan.appearance });
    }
    return { status: 'imported', hostCount: records.hosts.length };
  });
}

/** Orders `folders` after their stored siblings. */
function stageFolders({ get, putRecord }: Transaction, folders: readonly Folder[]): void {
  const nextSortIndexes = new Map<string | null, number>();
  for (const { parentId, sortIndex } of get(foldersAtom).values()) {
    nextSortIndexes.set(parentId, Math.max(nextSortIndexes.get(parentId) ?? 0, sortIndex + 1));
  }
  for (const folder of folders) {
    const sortIndex = (nextSortIndexes.get(folder.parentId) ?? 0) + folder.sortIndex;
    putRecord(folderCollection, { ...folder, sortIndex });
  }
}
