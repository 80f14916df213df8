import fc from 'fast-check';
import { listFolderPath } from '@/domain/folder-hierarchy';
import { resolveJumpChain } from '@/domain/jump-chain';
import { grantPro } from '../../test/support/grant-pro';
import { createTestContext, type TestContext } from '../../test/support/test-context';
import { createTestDraft, createTestFolder } from '../../test/support/test-records';
import { foldersAtom, hostsAtom } from './collections';
import { deleteFolder, moveFolder, saveFolder } from './folders';
import { FREE_HOST_LIMIT } from './host-limit';
import { deleteHost, duplicateHost, moveHost, saveHost, saveHostPassword } from './hosts';
import { loadState } from './load-state';
import { isSecretRef } from './secrets';

type Action = (context: TestContext) => Promise<unknown>;

const RUN_OPTIONS = { seed: 20_260_110, numRuns: 60 };

jest.setTimeout(60_000);

const hostId = fc.constantFrom('h1', 'h2', 'h3', 'h4', 'h5', 'h6');
const folderId = fc.constantFrom('f1', 'f2', 'f3', 'f4');
const parentId = fc.option(folderId);
const password = fc.constantFrom('one', 'two');
const hostDraft = fc
  .record({
    id: hostId,
    folderId: parentId,
    jumpHostId: fc.option(hostId, { freq: 3 }),
    protocol: fc.constantFrom('ssh', 'ssh', 'ssh', 'rdp'),
    password: fc.oneof(password, fc.constantFrom(null, undefined)),
  })
  .map(createTestDraft);
const folderDraft = fc.record({ id: folderId, parentId }).map(createTestFolder);

/** Generates calls of `action`, which a counterexample prints with their arguments. */
function generateCalls<Args extends unknown[]>(
  action: (context: TestContext, ...args: Args) => Promise<unknown>,
  ...args: { [Index in keyof Args]: fc.Arbitrary<Args[Index]> }
): fc.Arbitrary<Action> {
  return fc.tuple<Args>(...args).map((values) =>
    Object.assign((context: TestContext) => action(context, ...values), {
      [fc.toStringMethod]: () => `${action.name}(${fc.stringify(values)})`,
    }),
  );
}

const action = fc.oneof(
  { weight: 5, arbitrary: generateCalls(saveHost, hostDraft) },
  { weight: 3, arbitrary: generateCalls(saveFolder, folderDraft) },
  generateCalls(duplicateHost, hostId),
  generateCalls(deleteHost, hostId),
  generateCalls(moveHost, hostId, parentId),
  generateCalls(saveHostPassword, hostId, password),
  generateCalls(moveFolder, folderId, parentId),
  generateCalls(deleteFolder, folderId, fc.constantFrom('moveContents', 'deleteContents')),
);

/** The actions of a step start together. `fault` is the storage call that fails once in it. */
const steps = fc.array(
  fc.record({
    actions: fc.array(action, { minLength: 1, maxLength: 3 }),
    fault: fc.constantFrom(null, null, null, 'writeValues', 'removeValues'),
  }),
  { maxLength: 25, size: 'max' },
);

function checkAfterEveryStep(
  tier: 'free' | 'pro',
  checkState: (context: TestContext) => void | Promise<void>,
): Promise<void> {
  const property = fc.asyncProperty(steps, async (generatedSteps) => {
    const context = createTestContext();
    if (tier === 'pro') {
      await grantPro(context);
    }
    for (const { actions, fault } of generatedSteps) {
      const spy = fault && jest.spyOn(context.services.keyValueStore, fault);
      spy?.mockRejectedValueOnce(new Error('disk full'));
      await Promise.allSettled(actions.map((runAction) => runAction(context)));
      spy?.mockRestore();
      await checkState(context);
    }
  });
  return fc.assert(property, RUN_OPTIONS);
}

describe('any sequence of edits, moves, deletions and failed writes', () => {
  it('leaves every folder below the top level, with no cycle or missing parent', () =>
    checkAfterEveryStep('pro', ({ store }) => {
      const folders = store.get(foldersAtom);
      for (const id of folders.keys()) {
        expect(listFolderPath(id, folders)[0]?.parentId).toBeNull();
      }
    }));

  it('leaves no host in a missing folder', () =>
    checkAfterEveryStep('pro', ({ store }) => {
      for (const host of store.get(hostsAtom).values()) {
        expect([null, ...store.get(foldersAtom).keys()]).toContain(host.folderId);
      }
    }));

  it('leaves no jump chain that loops, is too long or passes an RDP host', () =>
    checkAfterEveryStep('pro', ({ store }) => {
      const hosts = store.get(hostsAtom);
      for (const host of hosts.values()) {
        expect(['resolved', 'missing']).toContain(resolveJumpChain(host, hosts).status);
      }
    }));

  it('leaves exactly one secret per saved password', () =>
    checkAfterEveryStep('pro', ({ store, services }) => {
      const expectedRefs = [...store.get(hostsAtom).values()].flatMap(
        (host) => host.secretRef ?? [],
      );
      const storedRefs = [...services.keychain.items.keys()].filter(isSecretRef);
      expect(storedRefs.sort()).toEqual(expectedRefs.sort());
    }));

  it('leaves storage equal to the atoms', () =>
    checkAfterEveryStep('pro', async ({ store, services }) => {
      const restarted = createTestContext(services);
      await loadState(restarted, 'dark');
      expect(restarted.store.get(hostsAtom)).toEqual(store.get(hostsAtom));
      expect(restarted.store.get(foldersAtom)).toEqual(store.get(foldersAtom));
    }));

  it('never stores a third free host', () =>
    checkAfterEveryStep('free', ({ store }) => {
      expect(store.get(hostsAtom).size).toBeLessThanOrEqual(FREE_HOST_LIMIT);
    }));
});
