import type { CustomImage } from '../custom-image';
import type { Folder } from '../folder';
import { listFolderPath } from '../folder-hierarchy';
import { getHostName, type Host } from '../host';
import { resolveJumpChain } from '../jump-chain';
import { indexById } from '../record-maps';
import type { Settings } from '../settings';
import type { Snippet } from '../snippet';
import type { KnownHost, RdpCertPin } from '../trust-records';
import type { Appearance, BackupContents } from './backup';
import { matchRecords } from './match-records';

export interface StoredRecords {
  hosts: ReadonlyMap<string, Host>;
  folders: ReadonlyMap<string, Folder>;
  images: ReadonlyMap<string, CustomImage>;
  knownHosts: ReadonlyMap<string, KnownHost>;
  rdpCertPins: ReadonlyMap<string, RdpCertPin>;
  snippets: ReadonlyMap<string, Snippet>;
  settings: Settings;
  hasUnreadableKnownHosts: boolean;
  hasUnreadableRdpCertPins: boolean;
}

export type PlannedHost = Host & { keyName: string | null };

/** `unverifiable`: an unreadable stored record may have the same scope. Only `new` is stored. */
export type TrustStatus = 'new' | 'existing' | 'conflict' | 'unverifiable';

export interface PlannedTrustRecord<Item> {
  record: Omit<Item, 'id'>;
  status: TrustStatus;
}

/** References in a plan already use the stored id of each record that exists. */
export interface ImportPlan {
  newHosts: ReadonlyMap<string, PlannedHost>;
  /** The stored hosts that match hosts of the file. */
  existingHosts: Host[];
  newFolders: ReadonlyMap<string, Folder>;
  /** The new folders that hold no host in the file, at any depth. */
  emptyFolders: Folder[];
  newImages: CustomImage[];
  knownHosts: PlannedTrustRecord<KnownHost>[];
  rdpCertPins: PlannedTrustRecord<RdpCertPin>[];
  snippets: { record: Snippet; isNew: boolean }[];
  /** Null when the file has none, or when it equals the stored settings. */
  appearance: Appearance | null;
}

export function createImportPlan(contents: BackupContents, stored: StoredRecords): ImportPlan {
  const hosts = indexById(
    contents.hosts.map((host): PlannedHost => ({ ...host, keyId: null, secretRef: null })),
  );
  const folders = indexById(contents.folders);
  const hostIds = matchRecords<Host>(hosts, stored.hosts, [getNamedRouteKey, getRouteKey]);
  const folderIds = matchRecords(folders, stored.folders, [getFolderKey]);
  const snippetIds = matchRecords(indexById(contents.snippets), stored.snippets, [
    ({ name, command }) => JSON.stringify([name, command]),
  ]);

  const newHosts = [...hosts.values()]
    .filter(({ id }) => !hostIds.has(id))
    .map((host) => ({
      ...host,
      jumpHostId: resolveReference(host.jumpHostId, hostIds),
      folderId: resolveReference(host.folderId, folderIds),
    }));
  const newFolders = contents.folders
    .filter(({ id }) => !folderIds.has(id))
    .map((folder) => ({ ...folder, parentId: resolveReference(folder.parentId, folderIds) }));
  const occupiedFolderIds = new Set(
    contents.hosts.flatMap(({ folderId }) => listFolderPath(folderId, folders).map(({ id }) => id)),
  );

  return {
    newHosts: indexById(newHosts),
    existingHosts: [...hostIds.values()].flatMap((id) => stored.hosts.get(id) ?? []),
    newFolders: indexById(newFolders),
    emptyFolders: newFolders.filter(({ id }) => !occupiedFolderIds.has(id)),
    newImages: contents.images.filter(({ id }) => !stored.images.has(id)),
    knownHosts: planTrustRecords(contents.knownHosts, {
      storedRecords: stored.knownHosts,
      hasUnreadableRecords: stored.hasUnreadableKnownHosts,
      getHostPort: (record) => record.hostPattern,
    }),
    rdpCertPins: planTrustRecords(contents.rdpCertPins, {
      storedRecords: stored.rdpCertPins,
      hasUnreadableRecords: stored.hasUnreadableRdpCertPins,
      getHostPort: (record) => record.hostPort,
    }),
    snippets: contents.snippets.map((record) => ({ record, isNew: !snippetIds.has(record.id) })),
    appearance: changesSettings(contents.appearance, stored.settings) ? contents.appearance : null,
  };
}

function resolveReference(id: string | null, storedIds: ReadonlyMap<string, string>) {
  return id === null ? null : (storedIds.get(id) ?? id);
}

/** Equal for hosts that sign in to the same account through the same jump chain. */
function getRouteKey(host: Host, hosts: ReadonlyMap<string, Host>): string {
  const chain = resolveJumpChain(host, hosts);
  const hops = chain.status === 'resolved' ? [...chain.jumpHosts, host] : [host];
  const accounts = hops.map(({ protocol, address, port, username, rdpDomain }) => [
    protocol,
    address.toLowerCase(),
    port,
    username,
    rdpDomain?.toLowerCase(),
  ]);
  return JSON.stringify([chain.status, accounts]);
}

function getNamedRouteKey(host: Host, hosts: ReadonlyMap<string, Host>): string {
  return `${getRouteKey(host, hosts)}${getHostName(host).toLowerCase()}`;
}

function getFolderKey({ id }: Folder, folders: ReadonlyMap<string, Folder>): string {
  return JSON.stringify(listFolderPath(id, folders).map(({ name }) => name.toLowerCase()));
}

interface TrustOptions<Item> {
  storedRecords: ReadonlyMap<string, Item>;
  hasUnreadableRecords: boolean;
  getHostPort: (record: Item) => string;
}

/** Within the file, the first record of a scope takes precedence. */
function planTrustRecords<Item extends Pick<KnownHost, 'jumpChain' | 'fingerprintSha256'>>(
  records: readonly Item[],
  { storedRecords, hasUnreadableRecords, getHostPort }: TrustOptions<NoInfer<Item>>,
): { record: Item; status: TrustStatus }[] {
  const getScopeKey = (record: Item) => JSON.stringify([...record.jumpChain, getHostPort(record)]);
  const fingerprintsByScope = new Map(
    [...storedRecords.values()].map((record) => [getScopeKey(record), record.fingerprintSha256]),
  );
  return records.map((record) => {
    const fingerprint = fingerprintsByScope.get(getScopeKey(record));
    if (fingerprint !== undefined) {
      return { record, status: fingerprint === record.fingerprintSha256 ? 'existing' : 'conflict' };
    }
    if (hasUnreadableRecords) {
      return { record, status: 'unverifiable' };
    }
    fingerprintsByScope.set(getScopeKey(record), record.fingerprintSha256);
    return { record, status: 'new' };
  });
}

function changesSettings(appearance: Appearance | null, settings: Settings): boolean {
  return JSON.stringify({ ...settings, ...appearance }) !== JSON.stringify(settings);
}
