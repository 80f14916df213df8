import { grantPro } from '../../test/support/grant-pro';
import { createTestContext } from '../../test/support/test-context';
import { createTestHost, storeTestRecords } from '../../test/support/test-records';
import { hostsAtom } from './collections';
import { refreshEntitlement } from './entitlement';
import { canAddHosts, remainingHostSlotsAtom } from './host-limit';
import { deleteHost, duplicateHost, saveHost } from './hosts';

const NEW_HOST = createTestHost({ id: 'new' });

async function createFreeContext(hostCount: number) {
  const context = createTestContext();
  const hosts = Array.from({ length: hostCount }, (_, index) =>
    createTestHost({ id: `web${index}` }),
  );
  await storeTestRecords(context, { hosts });
  return context;
}

async function createLapsedContext(hostCount: number) {
  const context = await createFreeContext(hostCount);
  await grantPro(context);
  context.services.billing.lapse();
  await refreshEntitlement(context);
  return context;
}

describe('on the free tier', () => {
  it('refuses a new host at the limit', async () => {
    const context = await createFreeContext(2);

    expect(await saveHost(context, NEW_HOST)).toEqual({ status: 'hostLimit' });
    expect([...context.store.get(hostsAtom).keys()]).toEqual(['web0', 'web1']);
  });

  it('refuses Duplicate at the limit', async () => {
    const context = await createFreeContext(2);

    expect(await duplicateHost(context, 'web0')).toEqual({ status: 'hostLimit' });
    expect(context.store.get(hostsAtom).size).toBe(2);
  });

  it('writes no secret for a refused host', async () => {
    const context = await createFreeContext(2);

    await saveHost(context, { ...NEW_HOST, password: 'hunter2' });

    expect([...context.services.keychain.items.values()].join()).not.toContain('hunter2');
  });

  it('gives the last slot to one of two concurrent saves', async () => {
    const context = await createFreeContext(1);

    const results = await Promise.all([
      saveHost(context, NEW_HOST),
      saveHost(context, createTestHost({ id: 'other' })),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['saved', 'hostLimit']);
    expect(context.store.get(hostsAtom).size).toBe(2);
  });

  it('refuses a batch larger than the remaining slots', async () => {
    const { store } = await createFreeContext(1);

    expect([1, 2].map((count) => canAddHosts(store.get, count))).toEqual([true, false]);
  });

  it('frees a slot when a host is deleted', async () => {
    const context = await createFreeContext(2);

    await deleteHost(context, 'web0');

    expect(context.store.get(remainingHostSlotsAtom)).toBe(1);
  });
});

describe('with Pro', () => {
  it('saves beyond the limit', async () => {
    const context = await createFreeContext(2);
    await grantPro(context);

    expect((await saveHost(context, NEW_HOST)).status).toBe('saved');
  });
});

describe('after a lapse', () => {
  it.each([
    [5, 'hostLimit', 5],
    [2, 'hostLimit', 2],
    [1, 'saved', 2],
  ])('with %d hosts, a save returns %s and leaves %d', async (hostCount, status, expectedCount) => {
    const context = await createLapsedContext(hostCount);

    expect((await saveHost(context, NEW_HOST)).status).toBe(status);
    expect(context.store.get(hostsAtom).size).toBe(expectedCount);
  });

  it('edits each of 5 hosts', async () => {
    const context = await createLapsedContext(5);

    for (const host of [...context.store.get(hostsAtom).values()]) {
      await saveHost(context, { ...host, port: 2222 });
    }

    const ports = [...context.store.get(hostsAtom).values()].map(({ port }) => port);
    expect(ports).toEqual(Array(5).fill(2222));
  });

  it('reports 0 remaining slots with 5 hosts', async () => {
    const { store } = await createLapsedContext(5);

    expect(store.get(remainingHostSlotsAtom)).toBe(0);
  });
});
