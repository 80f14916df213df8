import { createTestContext, type TestContext } from '../../test/support/test-context';
import {
  createTestDraft,
  createTestHost,
  listStoredSecrets,
  storeTestRecords,
} from '../../test/support/test-records';
import { hostCollection, hostsAtom, keysAtom } from './collections';
import { eraseAllData } from './erase-data';
import { deleteHost, saveHost } from './hosts';
import { generateKey, readPrivateKey } from './keys';
import { deleteOrphans, loadState } from './load-state';
import { readSecret } from './secrets';
import { settingsAtom, updateSettings } from './settings';
import { runTransaction } from './storage/transaction';
import { discardUnreadableRecords, unreadableRecordsAtom } from './storage/unreadable-records';

let context: TestContext;

async function restartApp(colorScheme: 'dark' | 'light' = 'dark'): Promise<void> {
  context = createTestContext(context.services);
  await loadState(context, colorScheme);
  await deleteOrphans(context);
}

const getStoredValues = () => context.services.keyValueStore.values;
const storeKey = () => generateKey(context, { name: 'Work key', type: 'ed25519' });

beforeEach(async () => {
  context = createTestContext();
  await loadState(context, 'dark');
});

describe('loadState', () => {
  it('loads what an earlier run stored', async () => {
    await storeTestRecords(context, { hosts: [createTestHost()] });

    await restartApp();

    expect(context.store.get(hostsAtom).get('web')).toEqual(createTestHost());
  });

  it('keeps the theme of the first launch when the system theme changes', async () => {
    await restartApp('light');

    expect(context.store.get(settingsAtom).uiThemeId).toBe('fairlead-dark');
  });

  it('starts on a full disk', async () => {
    getStoredValues().clear();
    context.services.keyValueStore.isFailing = true;

    await restartApp('light');

    expect(context.store.get(settingsAtom).uiThemeId).toBe('fairlead-light');
  });

  it('rejects when the keychain is unavailable, instead of reporting no keys', async () => {
    context.services.keychain.isFailing = true;

    await expect(restartApp()).rejects.toThrow('isFailing');
  });
});

describe('deleteOrphans', () => {
  it('deletes the backup that an earlier run shared', async () => {
    await context.services.sharing.shareTextFile('backup.json', '{}');

    await restartApp();

    expect(context.services.sharing.sharedTextFiles).toEqual([]);
  });

  it('deletes a secret that an interrupted deletion left', async () => {
    await saveHost(context, createTestDraft({ password: 'hunter2' }));
    jest.spyOn(context.services.keychain, 'removeItem').mockRejectedValueOnce(new Error('busy'));
    await deleteHost(context, 'web');
    expect(listStoredSecrets(context)).toEqual(['hunter2']);

    await restartApp();

    expect(listStoredSecrets(context)).toEqual([]);
  });
});

describe('an unreadable record', () => {
  it.each([
    ['invalid JSON', '{'],
    ['invalid data', JSON.stringify({ version: 1, data: createTestHost({ id: 'db', port: 0 }) })],
    ['a newer version', JSON.stringify({ version: 99, data: createTestHost({ id: 'db' }) })],
    ['another id', JSON.stringify({ version: 1, data: createTestHost({ id: 'other' }) })],
  ])('with %s is reported and leaves the rest usable', async (_description, storedValue) => {
    await storeTestRecords(context, { hosts: [createTestHost()] });
    getStoredValues().set('hosts.db', storedValue);

    await restartApp();

    expect([...context.store.get(hostsAtom).keys()]).toEqual(['web']);
    expect(context.store.get(unreadableRecordsAtom)).toMatchObject([{ storageKey: 'hosts.db' }]);
  });

  it('keeps its secret', async () => {
    await saveHost(context, createTestDraft({ password: 'hunter2' }));
    getStoredValues().set('hosts.web', '{');

    await restartApp();

    expect(listStoredSecrets(context)).toEqual(['hunter2']);
  });

  it('is preserved when its key is written again', async () => {
    getStoredValues().set('settings.current', 'damaged');
    await restartApp();

    await updateSettings(context, { terminalFontSize: 20 });
    await restartApp();

    expect(context.store.get(settingsAtom).terminalFontSize).toBe(20);
    expect(context.store.get(unreadableRecordsAtom)).toMatchObject([{ storedValue: 'damaged' }]);
  });

  it('is deleted by discardUnreadableRecords only for the named collection', async () => {
    getStoredValues().set('hosts.db', '{').set('knownHosts.db', '{');
    await restartApp();

    await discardUnreadableRecords(context, [hostCollection.name]);
    await restartApp();

    expect(context.store.get(unreadableRecordsAtom)).toMatchObject([
      { storageKey: 'knownHosts.db' },
    ]);
  });
});

describe('the keychain', () => {
  it('keeps keys when the key-value store is emptied', async () => {
    const key = await storeKey();
    getStoredValues().clear();

    await restartApp();

    expect(context.store.get(keysAtom).get(key.id)).toEqual(key);
    expect(await readPrivateKey(context, key)).toContain('PRIVATE KEY');
  });

  it('is erased after a reinstall', async () => {
    await storeKey();
    getStoredValues().clear();
    context.services.installMarker.deleteFile();

    await restartApp();

    expect([...context.services.keychain.items.keys()]).toEqual(['index.0']);
  });

  it('is kept when only the marker file is lost', async () => {
    await storeKey();
    context.services.installMarker.deleteFile();

    await restartApp();

    expect(context.store.get(keysAtom).size).toBe(1);
  });

  it('gives null for a missing secret', async () => {
    expect(await readSecret(context, 'secret.missing')).toBeNull();
  });

  it('gives null for an unreadable secret', async () => {
    context.services.keychain.isFailing = true;

    expect(await readSecret(context, 'secret.locked')).toBeNull();
  });
});

describe('with 5,000 saved passwords', () => {
  beforeEach(() =>
    runTransaction(context, ({ putRecord, createSecret }) => {
      for (let index = 0; index < 5_000; index += 1) {
        putRecord(
          hostCollection,
          createTestHost({ id: `h${index}`, secretRef: createSecret('p') }),
        );
      }
    }),
  );

  it('no stored value exceeds 2,048 bytes', () => {
    const values = [...getStoredValues().values(), ...context.services.keychain.items.values()];

    expect(values.filter((value) => value.length > 2_048)).toEqual([]);
  });

  it('eraseAllData leaves no record and no secret', async () => {
    await eraseAllData(context);

    expect(context.store.get(hostsAtom).size).toBe(0);
    expect(getStoredValues().size).toBe(0);
    expect(listStoredSecrets(context)).toEqual([]);
  });
});
