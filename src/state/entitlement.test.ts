import { PRODUCT_IDS } from '@/domain/products';
import { grantPro } from '../../test/support/grant-pro';
import { createTestContext } from '../../test/support/test-context';
import { createTestHost, storeTestRecords } from '../../test/support/test-records';
import { hostsAtom } from './collections';
import {
  ENTITLEMENT_CACHE_KEY,
  entitlementAtom,
  isEntitlementStaleAtom,
  isProAtom,
  loadEntitlement,
  refreshEntitlement,
  watchEntitlement,
} from './entitlement';
import { loadState } from './load-state';
import { purchasePlan } from './purchases';

const HOST_IDS = ['a', 'b', 'c'];

type TestContext = ReturnType<typeof createTestContext>;

async function flushPromises(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

/** Starts an app with an empty store on `services`, as the root does. */
async function startApp(services?: TestContext['services']) {
  const context = createTestContext(services);
  await Promise.all([loadState(context, 'dark'), loadEntitlement(context)]);
  watchEntitlement(context);
  await flushPromises();
  return { ...context, billing: context.services.billing };
}

async function startAppWithHosts() {
  const app = await startApp();
  await storeTestRecords(app, { hosts: HOST_IDS.map((id) => createTestHost({ id })) });
  return app;
}

function getSummary({ store }: TestContext) {
  return { ...store.get(entitlementAtom), hostIds: [...store.get(hostsAtom).keys()].sort() };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('store updates', () => {
  it('ends Pro on a refund', async () => {
    const app = await startAppWithHosts();
    await grantPro(app, 'lifetime');

    app.billing.refund();
    await flushPromises();

    expect(getSummary(app)).toMatchObject({
      tier: 'free',
      lapseReason: 'revoked',
      hostIds: HOST_IDS,
    });
  });

  it('keeps Pro in a billing grace period', async () => {
    const app = await startAppWithHosts();
    await grantPro(app);

    app.billing.enterGracePeriod();
    await flushPromises();

    expect(getSummary(app)).toMatchObject({
      tier: 'pro',
      isInGracePeriod: true,
      hostIds: HOST_IDS,
    });
  });

  it('keeps lifetime when a subscription expires', async () => {
    const app = await startAppWithHosts();
    await grantPro(app, 'annual');
    await grantPro(app, 'lifetime');

    app.billing.lapse();
    await flushPromises();

    expect(getSummary(app)).toMatchObject({
      tier: 'pro',
      productId: PRODUCT_IDS.lifetime,
      willRenew: false,
      hostIds: HOST_IDS,
    });
  });

  it('grants and finishes a pending purchase once it is approved', async () => {
    const app = await startAppWithHosts();
    app.billing.configure({ purchaseBehavior: 'pend' });
    await purchasePlan(app, 'annual');
    await refreshEntitlement(app);
    expect(app.store.get(isProAtom)).toBe(false);

    app.billing.approvePendingPurchase();
    await flushPromises();

    expect(getSummary(app)).toMatchObject({ tier: 'pro', hostIds: HOST_IDS });
    expect(app.billing.purchases).toMatchObject([{ isFinished: true }]);
  });

  it('neither grants nor finishes an unverified transaction', async () => {
    const app = await startAppWithHosts();

    app.billing.grant('annual', { isVerified: false, isFinished: false });
    await flushPromises();

    expect(getSummary(app)).toMatchObject({ tier: 'free', hostIds: HOST_IDS });
    expect(app.billing.purchases).toMatchObject([{ isFinished: false }]);
  });

  it('refreshes on return to the foreground', async () => {
    const app = await startApp();
    await grantPro(app);
    app.billing.purchases = [];

    app.services.appLifecycle.setPhase('active');
    await flushPromises();

    expect(app.store.get(isProAtom)).toBe(false);
  });

  it('stops refreshing once watchEntitlement is stopped', async () => {
    const context = createTestContext();
    watchEntitlement(context)();

    context.services.billing.grant();
    context.services.appLifecycle.setPhase('active');
    await flushPromises();

    expect(context.store.get(isProAtom)).toBe(false);
  });

  it('discards an answer to a query that started before a purchase', async () => {
    const app = await startApp();
    app.billing.configure({ availability: 'slow' });
    const slowRefresh = refreshEntitlement(app);
    app.billing.configure({ availability: 'available' });
    await purchasePlan(app, 'annual');

    await jest.runAllTimersAsync();
    await slowRefresh;

    expect(app.store.get(isProAtom)).toBe(true);
  });
});

describe('at launch', () => {
  it('keeps cached Pro past its expiry while the store is unreachable', async () => {
    const firstRun = await startAppWithHosts();
    await grantPro(firstRun, 'monthly');
    firstRun.billing.configure({ availability: 'unreachable' });
    jest.setSystemTime(Date.now() + 90 * 24 * 3600 * 1000);

    const app = await startApp(firstRun.services);

    expect(getSummary(app)).toMatchObject({ tier: 'pro', hostIds: HOST_IDS });
    expect(app.store.get(isEntitlementStaleAtom)).toBe(true);
  });

  it('has cached Pro before the store answers', async () => {
    const firstRun = await startApp();
    await grantPro(firstRun);
    firstRun.billing.configure({ availability: 'unresponsive' });

    const app = await startApp(firstRun.services);

    expect(app.store.get(isProAtom)).toBe(true);
  });

  it('grants and finishes a purchase that was paid as the app closed', async () => {
    const firstRun = await startAppWithHosts();
    await firstRun.billing.purchase(PRODUCT_IDS.annual);

    const app = await startApp(firstRun.services);

    expect(getSummary(app)).toMatchObject({ tier: 'pro', hostIds: HOST_IDS });
    expect(app.billing.purchases).toMatchObject([{ isFinished: true }]);
  });

  it('retries an acknowledgement that failed', async () => {
    const firstRun = await startApp();
    firstRun.billing.configure({ canFinishPurchases: false });
    await purchasePlan(firstRun, 'annual');
    firstRun.billing.configure({ canFinishPurchases: true });

    const app = await startApp(firstRun.services);

    expect(app.billing.purchases).toMatchObject([{ isFinished: true }]);
  });

  it.each(['{"version":1,', 'null', '{"version":1,"entitlement":{"tier":"pro"}}'])(
    'starts free with the corrupt cache %s',
    async (cache) => {
      const firstRun = await startAppWithHosts();
      firstRun.services.keyValueStore.values.set(ENTITLEMENT_CACHE_KEY, cache);
      firstRun.billing.configure({ availability: 'unreachable' });

      const app = await startApp(firstRun.services);

      expect(getSummary(app)).toMatchObject({ tier: 'free', hostIds: HOST_IDS });
    },
  );

  it('rebuilds a corrupt cache from the store', async () => {
    const firstRun = await startApp();
    await grantPro(firstRun);
    firstRun.services.keyValueStore.values.set(ENTITLEMENT_CACHE_KEY, '{');
    await startApp(firstRun.services);
    firstRun.billing.configure({ availability: 'unreachable' });

    const app = await startApp(firstRun.services);

    expect(app.store.get(isProAtom)).toBe(true);
  });
});
