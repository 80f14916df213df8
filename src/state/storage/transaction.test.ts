import { createTestContext, type TestContext } from '../../../test/support/test-context';
import {
  createTestDraft,
  createTestFolder,
  createTestHost,
  listStoredSecrets,
  storeTestRecords,
} from '../../../test/support/test-records';
import { folderCollection, foldersAtom, hostCollection, hostsAtom } from '../collections';
import { saveHost } from '../hosts';
import { runTransaction } from './transaction';

let context: TestContext;

function captureState() {
  return {
    hosts: context.store.get(hostsAtom),
    folders: context.store.get(foldersAtom),
    values: new Map(context.services.keyValueStore.values),
    secrets: listStoredSecrets(context),
  };
}

/** Creates a secret, replaces a record and removes a record. */
function runMixedTransaction(): Promise<void> {
  return runTransaction(context, ({ putRecord, removeRecord, createSecret }) => {
    putRecord(hostCollection, createTestHost({ secretRef: createSecret('new') }));
    removeRecord(folderCollection, 'production');
  });
}

beforeEach(async () => {
  context = createTestContext();
  await storeTestRecords(context, { folders: [createTestFolder({ id: 'production' })] });
  await saveHost(context, createTestDraft({ password: 'old' }));
});

describe('runTransaction', () => {
  it.each([
    ['the secret write', () => jest.spyOn(context.services.keychain, 'writeItem')],
    ['the record write', () => jest.spyOn(context.services.keyValueStore, 'writeValues')],
    ['the record removal', () => jest.spyOn(context.services.keyValueStore, 'removeValues')],
  ])('rejects and changes nothing when %s fails', async (_step, spyOnStep) => {
    const expectedState = captureState();
    spyOnStep().mockRejectedValueOnce(new Error('disk full'));

    await expect(runMixedTransaction()).rejects.toThrow('Failed to apply');

    expect(captureState()).toEqual(expectedState);
  });

  it('rejects and changes nothing when one record violates its schema', async () => {
    const expectedState = captureState();
    const hosts = [createTestHost({ id: 'valid' }), createTestHost({ id: 'invalid', port: 0 })];

    await expect(storeTestRecords(context, { hosts })).rejects.toThrow('port');

    expect(captureState()).toEqual(expectedState);
  });

  it('runs after an earlier transaction has failed', async () => {
    const failure = runTransaction(context, () => Promise.reject(new Error('failed')));

    const results = await Promise.allSettled([failure, runMixedTransaction()]);

    expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
  });

  it('notifies a subscriber only after every atom has changed', async () => {
    const folderCounts: number[] = [];
    context.store.sub(hostsAtom, () => folderCounts.push(context.store.get(foldersAtom).size));

    await runMixedTransaction();

    expect(folderCounts).toEqual([0]);
  });
});
