import { formatFolderPath } from '@/domain/folder-hierarchy';
import { listTreeRows } from '@/domain/host-tree';
import fixture from '@/domain/import/backup-v1.fixture.json';
import { grantPro } from '../../test/support/grant-pro';
import { importText } from '../../test/support/import-text';
import { createTestContext } from '../../test/support/test-context';
import {
  createTestFolder,
  createTestHost,
  storeTestRecords,
} from '../../test/support/test-records';
import { storeTestTrustRecords } from '../../test/support/test-trust-records';
import type { AppContext } from './app-context';
import { exportBackup, storedRecordsAtom } from './backup';
import { foldersAtom, hostsAtom, knownHostsAtom, rdpCertPinsAtom } from './collections';
import { eraseAllData } from './erase-data';
import { saveHostPassword } from './hosts';
import { generateKey } from './keys';
import { loadState } from './load-state';
import { settingsAtom } from './settings';

const BACKUP_TEXT = JSON.stringify(fixture);
const SSH_CONFIG = `Host gate
  HostName gate.example.com
  User deploy
Host web
  HostName 10.0.4.11
  ProxyJump gate
  IdentityFile ~/.ssh/work
`;

function exportText(context: AppContext): string {
  const result = exportBackup(context);
  if (result.status !== 'exported') {
    throw new Error(`exportBackup returned ${result.status}`);
  }
  return result.text;
}

function findHost({ store }: AppContext, label: string) {
  return [...store.get(hostsAtom).values()].find((host) => host.label === label);
}

async function createProContext() {
  const context = createTestContext();
  await grantPro(context);
  return context;
}

describe('exportBackup', () => {
  test('writes every record that an import stored', async () => {
    const context = createTestContext();
    const { id: keyId } = await generateKey(context, { name: 'Work key', type: 'ed25519' });
    await importText(context, BACKUP_TEXT, { keyIdsByName: new Map([['Work key', keyId]]) });

    expect(JSON.parse(exportText(context))).toEqual({ ...fixture, exportedAt: expect.any(String) });
  });

  test('omits secrets and keychain references', async () => {
    const context = createTestContext();
    const key = await generateKey(context, { name: 'Work key', type: 'ed25519' });
    await storeTestRecords(context, { hosts: [createTestHost({ id: 'web', keyId: key.id })] });
    await saveHostPassword(context, 'web', 'hunter2');

    const text = exportText(context);

    const keychainTexts = [key.id, ...[...context.services.keychain.items].flat()];
    expect(keychainTexts).toContain('hunter2');
    expect(keychainTexts.filter((keychainText) => text.includes(keychainText))).toEqual([]);
  });
});

describe('importBackup', () => {
  test('restores an export exactly, including repeated names and a missing jump host', async () => {
    const context = await createProContext();
    const folders = ['first', 'second'].map((id) => createTestFolder({ id, name: 'Lab' }));
    const hosts = [
      createTestHost({ id: 'web', folderId: 'first' }),
      createTestHost({ id: 'copy', label: 'web', address: 'web.example.com', folderId: 'second' }),
      createTestHost({ id: 'orphan', jumpHostId: 'deleted' }),
    ];
    await storeTestRecords(context, { hosts, folders });
    const text = exportText(context);
    await eraseAllData(context);

    await importText(context, text);

    expect([...context.store.get(hostsAtom).values()]).toEqual(hosts);
    expect([...context.store.get(foldersAtom).values()]).toEqual(folders);
  });

  test.each([
    ['a backup', BACKUP_TEXT],
    ['an OpenSSH config', SSH_CONFIG],
    ['a CSV file', 'Name,Address,Folder\nweb,10.0.0.1,Clients/Acme\nalias,10.0.0.1,Clients'],
  ])('adds nothing when %s is imported twice', async (_name, text) => {
    const context = createTestContext();
    await importText(context, text);
    const expectedRecords = context.store.get(storedRecordsAtom);

    expect(await importText(context, text)).toEqual({ status: 'imported', hostCount: 0 });
    expect(context.store.get(storedRecordsAtom)).toEqual(expectedRecords);
  });

  test('links a new host to a stored jump host with another label', async () => {
    const context = createTestContext();
    const jumpHost = createTestHost({ id: 'Jump box', address: 'GATE.example.com' });
    await storeTestRecords(context, { hosts: [jumpHost] });

    expect(await importText(context, SSH_CONFIG)).toEqual({ status: 'imported', hostCount: 1 });
    expect(findHost(context, 'web')?.jumpHostId).toBe(jumpHost.id);
  });

  test('treats the same address behind another jump chain as a new host', async () => {
    const context = await createProContext();
    const directHost = createTestHost({ id: 'web', address: '10.0.4.11', username: '' });
    await storeTestRecords(context, { hosts: [directHost] });

    expect(await importText(context, SSH_CONFIG)).toEqual({ status: 'imported', hostCount: 2 });
  });

  test('merges repeated rows', async () => {
    const result = await importText(createTestContext(), 'Name,Address\na,10.0.0.1\na,10.0.0.1');

    expect(result).toEqual({ status: 'imported', hostCount: 1 });
  });

  test('reuses a stored folder with the same path', async () => {
    const context = createTestContext();
    await storeTestRecords(context, { folders: [createTestFolder({ name: 'Clients' })] });

    await importText(context, 'Name,Address,Folder\nweb,10.0.0.1,clients/Acme');

    const folderId = findHost(context, 'web')?.folderId ?? null;
    expect(formatFolderPath(folderId, context.store.get(foldersAtom))).toBe('Clients / Acme');
  });

  test('adds the jump chain of a selected host', async () => {
    const context = createTestContext();
    await importText(context, BACKUP_TEXT, { hostIds: new Set(['reception']) });

    expect([...context.store.get(hostsAtom).keys()]).toEqual(['gate', 'reception']);
  });

  test('omits the folder and the image of an unselected host', async () => {
    const context = createTestContext();
    await importText(context, BACKUP_TEXT, { hostIds: new Set(['gate']) });

    const { folders, images } = context.store.get(storedRecordsAtom);
    expect([[...folders.keys()], images.size]).toEqual([['harbor', 'archive'], 0]);
  });

  test('assigns the chosen key only to the hosts with that IdentityFile', async () => {
    const context = createTestContext();
    const { id: keyId } = await generateKey(context, { name: 'Work', type: 'ed25519' });

    await importText(context, SSH_CONFIG, { keyIdsByName: new Map([['~/.ssh/work', keyId]]) });

    expect(findHost(context, 'web')).toMatchObject({ authMethod: 'key', keyId });
    expect(findHost(context, 'gate')).toMatchObject({ authMethod: 'password', keyId: null });
  });

  test('ignores a keychain reference in the file', async () => {
    const context = createTestContext();
    const hosts = [{ ...fixture.hosts[0], secretRef: 'secret.other', keyId: 'other' }];

    await importText(context, JSON.stringify({ ...fixture, hosts }));

    expect(findHost(context, 'gate')).toMatchObject({ secretRef: null, keyId: null });
  });

  test('keeps a stored host whose id the file reuses', async () => {
    const context = createTestContext();
    const storedHost = createTestHost({ id: 'gate', address: '10.9.9.9' });
    await storeTestRecords(context, { hosts: [storedHost] });

    await importText(context, BACKUP_TEXT);

    expect(context.store.get(hostsAtom).get('gate')).toEqual(storedHost);
  });

  test('lists every record of a file with a folder cycle and a jump cycle', async () => {
    const context = createTestContext();
    const folders = [{ ...fixture.folders[0], parentId: 'office' }, fixture.folders[1]];
    const hosts = [{ ...fixture.hosts[0], jumpHostId: 'gate' }, fixture.hosts[1]];

    await importText(context, JSON.stringify({ ...fixture, folders, hosts }));

    const stored = context.store.get(storedRecordsAtom);
    expect(listTreeRows([...stored.hosts.values()], stored.folders)).toHaveLength(4);
  });

  test('never replaces a stored host key or pin', async () => {
    const context = createTestContext();
    await storeTestTrustRecords(context);
    const readTrust = () => [context.store.get(knownHostsAtom), context.store.get(rdpCertPinsAtom)];
    const expectedTrust = readTrust();
    const rdpCertPins = [{ ...fixture.rdpCertPins[0], id: 'desktop', jumpChain: [] }];

    await importText(context, JSON.stringify({ ...fixture, rdpCertPins }));

    expect(readTrust()).toEqual(expectedTrust);
  });

  test('adds no host key while a stored one is unreadable', async () => {
    const context = createTestContext();
    context.services.keyValueStore.values.set('knownHosts.damaged', '{');
    await loadState(context, 'dark');

    await importText(context, BACKUP_TEXT);

    expect(context.store.get(knownHostsAtom).size).toBe(0);
  });

  test('keeps the appearance unless it is chosen', async () => {
    const context = createTestContext();
    await importText(context, BACKUP_TEXT, { appliesAppearance: false });

    expect(context.store.get(settingsAtom).uiThemeId).toBe('fairlead-dark');
  });

  test('stores nothing over the free limit', async () => {
    const context = createTestContext();
    await storeTestRecords(context, { hosts: [createTestHost()] });
    const expectedRecords = context.store.get(storedRecordsAtom);

    expect(await importText(context, BACKUP_TEXT)).toEqual({ status: 'hostLimit' });
    expect(context.store.get(storedRecordsAtom)).toEqual(expectedRecords);
  });

  test('stores nothing when the write fails', async () => {
    const context = createTestContext();
    const expectedRecords = context.store.get(storedRecordsAtom);
    jest.spyOn(context.services.keyValueStore, 'writeValues').mockRejectedValue(new Error('full'));

    await expect(importText(context, BACKUP_TEXT)).rejects.toThrow('Failed to apply');
    expect(context.store.get(storedRecordsAtom)).toEqual(expectedRecords);
  });
});
