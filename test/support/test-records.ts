import type { Folder } from '@/domain/folder';
import type { Host } from '@/domain/host';
import { getHostFormValues, hostFormSchema, type HostDraft } from '@/domain/host-form';
import type { AppContext } from '@/state/app-context';
import { folderCollection, hostCollection } from '@/state/collections';
import { isSecretRef } from '@/state/secrets';
import { runTransaction } from '@/state/storage/transaction';
import type { FakeKeychain } from '../../dev/keychain.fake';

/** The `id` defaults to the `label`, and the `label` to the `id`. */
export function createTestHost(fields: Partial<Host> = {}): Host {
  const id = fields.id ?? (fields.label || 'web');
  return {
    id,
    label: id,
    address: `${id}.example.com`,
    port: fields.protocol === 'rdp' ? 3389 : 22,
    protocol: 'ssh',
    username: 'deploy',
    authMethod: 'password',
    keyId: null,
    secretRef: null,
    jumpHostId: null,
    folderId: null,
    iconRef: null,
    terminalThemeId: null,
    startupCommand: null,
    rdpDomain: null,
    rdpNativeResolution: true,
    pinned: false,
    lastUsedAt: null,
    createdAt: '2026-01-01T00:00:00.000Z',
    ...fields,
  };
}

/** The `id` defaults to the `name`, and the `name` to the `id`. */
export function createTestFolder(fields: Partial<Folder> = {}): Folder {
  const id = fields.id ?? fields.name ?? 'production';
  return {
    id,
    name: id,
    parentId: null,
    color: '#f0717b',
    iconRef: null,
    collapsed: false,
    sortIndex: 0,
    ...fields,
  };
}

/** Stores records as they are, without the host limit or the route check. */
export function storeTestRecords(
  context: AppContext,
  { hosts = [], folders = [] }: { hosts?: Host[]; folders?: Folder[] },
): Promise<void> {
  return runTransaction(context, ({ putRecord }) => {
    hosts.forEach((host) => putRecord(hostCollection, host));
    folders.forEach((folder) => putRecord(folderCollection, folder));
  });
}

export function createTestDraft(fields: Partial<HostDraft> = {}): HostDraft {
  const { password, ...hostFields } = fields;
  return { ...hostFormSchema.parse(getHostFormValues(createTestHost(hostFields))), password };
}

/** Returns the values of the secrets in the keychain, sorted. */
export function listStoredSecrets({
  services,
}: {
  services: { keychain: FakeKeychain };
}): string[] {
  return [...services.keychain.items]
    .filter(([name]) => isSecretRef(name))
    .map(([, value]) => value)
    .sort();
}
