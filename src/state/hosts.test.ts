import { createTestContext, type TestContext } from '../../test/support/test-context';
import {
  createTestDraft,
  createTestFolder,
  createTestHost,
  listStoredSecrets,
  storeTestRecords,
} from '../../test/support/test-records';
import { foldersAtom, hostsAtom } from './collections';
import {
  deleteHost,
  duplicateHost,
  markHostUsed,
  moveHost,
  saveHost,
  saveHostPassword,
} from './hosts';

let context: TestContext;

const getHost = (hostId: string) => context.store.get(hostsAtom).get(hostId);

beforeEach(() => {
  context = createTestContext();
});

describe('saveHost', () => {
  it('stores one host when the same draft is saved twice', async () => {
    const draft = createTestDraft();

    await Promise.all([saveHost(context, draft), saveHost(context, draft)]);

    expect(context.store.get(hostsAtom).size).toBe(1);
  });

  it('keeps the fields that the editor does not show', async () => {
    const host = createTestHost({ pinned: true, lastUsedAt: '2026-02-01T00:00:00.000Z' });
    await storeTestRecords(context, { hosts: [host] });

    await saveHost(context, createTestDraft({ port: 2222 }));

    expect(getHost(host.id)).toEqual({ ...host, port: 2222 });
  });

  it('rewrites no other host', async () => {
    await storeTestRecords(context, { hosts: ['a', 'b'].map((id) => createTestHost({ id })) });
    const writeValues = jest.spyOn(context.services.keyValueStore, 'writeValues');

    await saveHost(context, createTestDraft({ id: 'a', port: 2222 }));

    expect(writeValues.mock.calls).toEqual([[[['hosts.a', expect.any(String)]]]]);
  });

  it.each([
    ['replaces', 'new', ['new']],
    ['keeps', undefined, ['old']],
    ['removes', null, []],
  ])('%s the saved password for password %j', async (_verb, password, expectedSecrets) => {
    await saveHost(context, createTestDraft({ password: 'old' }));

    await saveHost(context, createTestDraft({ password }));

    expect(listStoredSecrets(context)).toEqual(expectedSecrets);
  });
});

describe('duplicateHost', () => {
  it('resets pinned and lastUsedAt', async () => {
    await storeTestRecords(context, { hosts: [createTestHost({ pinned: true })] });
    await markHostUsed(context, 'web');

    expect(await duplicateHost(context, 'web')).toMatchObject({
      host: { label: 'web copy', pinned: false, lastUsedAt: null },
    });
  });

  it('gives the copy a password that outlives the original', async () => {
    await saveHost(context, createTestDraft({ password: 'hunter2' }));

    await duplicateHost(context, 'web');
    await deleteHost(context, 'web');

    expect(listStoredSecrets(context)).toEqual(['hunter2']);
  });
});

describe('deleteHost', () => {
  it('keeps jumpHostId on dependents, so that they never connect directly', async () => {
    const hosts = [createTestHost({ id: 'bastion' }), createTestHost({ jumpHostId: 'bastion' })];
    await storeTestRecords(context, { hosts });

    await deleteHost(context, 'bastion');

    expect(getHost('web')?.jumpHostId).toBe('bastion');
  });
});

describe('moveHost', () => {
  it('expands the destination and changes nothing else about it', async () => {
    const folder = createTestFolder({ collapsed: true });
    await storeTestRecords(context, { hosts: [createTestHost()], folders: [folder] });

    await moveHost(context, 'web', folder.id);

    expect(context.store.get(foldersAtom).get(folder.id)).toEqual({ ...folder, collapsed: false });
  });
});

describe('saveHostPassword', () => {
  it('stores nothing for a deleted host', async () => {
    await saveHostPassword(context, 'deleted', 'hunter2');

    expect(listStoredSecrets(context)).toEqual([]);
  });
});
