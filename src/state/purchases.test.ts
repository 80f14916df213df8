import { PLANS } from '@/domain/products';
import { BillingError } from '@/services/billing';
import type { FakeBillingOptions } from '../../dev/billing.fake';
import { grantPro } from '../../test/support/grant-pro';
import { createTestContext } from '../../test/support/test-context';
import { isProAtom } from './entitlement';
import { loadCatalog, purchasePlan, restorePurchases } from './purchases';
import { STORE_TIMEOUT_MS } from './store-timeout';

function createContext(options: Partial<FakeBillingOptions> = {}) {
  const context = createTestContext();
  context.services.billing.configure(options);
  return context;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('loadCatalog', () => {
  it('times out at 15 s', async () => {
    const onResult = jest.fn();
    void loadCatalog(createContext({ availability: 'unresponsive' })).then(onResult);

    await jest.advanceTimersByTimeAsync(14_999);
    expect(onResult).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResult).toHaveBeenCalledWith({ type: 'failed', code: 'timeout' });
  });

  it.each<[Partial<FakeBillingOptions>, string]>([
    [{ availability: 'unreachable' }, 'unreachable'],
    [{ canMakePayments: false }, 'notAllowed'],
    [{ missingPlans: [...PLANS] }, 'productUnavailable'],
  ])('with %j fails with %s', async (options, code) => {
    expect(await loadCatalog(createContext(options))).toEqual({ type: 'failed', code });
  });

  it('loads the remaining plans when one is missing', async () => {
    expect(await loadCatalog(createContext({ missingPlans: ['annual'] }))).toEqual({
      type: 'loaded',
      catalog: { monthly: expect.anything(), lifetime: expect.anything() },
    });
  });
});

describe('purchasePlan', () => {
  it.each([
    ['succeed', 'purchased', true],
    ['cancel', 'cancelled', false],
    ['pend', 'pending', false],
    ['decline', 'declined', false],
    ['unverified', 'unverified', false],
  ] as const)('on %s returns %s', async (purchaseBehavior, expectedOutcome, isPro) => {
    const context = createContext({ purchaseBehavior });

    expect(await purchasePlan(context, 'annual')).toBe(expectedOutcome);
    expect(context.store.get(isProAtom)).toBe(isPro);
  });

  it('applies no timeout to the purchase sheet', async () => {
    const context = createContext({ purchaseBehavior: 'hang' });
    const outcome = purchasePlan(context, 'annual');

    await jest.advanceTimersByTimeAsync(10 * STORE_TIMEOUT_MS);
    context.services.billing.approvePendingPurchase();

    expect(await outcome).toBe('purchased');
  });

  it('restores a plan that the account already owns', async () => {
    const context = createContext();
    context.services.billing.grant('lifetime');

    expect(await purchasePlan(context, 'lifetime')).toBe('restored');
  });

  it('grants Pro when the cache cannot be written', async () => {
    const context = createContext();
    context.services.keyValueStore.isFailing = true;

    expect(await purchasePlan(context, 'annual')).toBe('purchased');
    expect(context.store.get(isProAtom)).toBe(true);
  });
});

describe('restorePurchases', () => {
  it('restores a subscription bought on another device', async () => {
    const context = createContext();
    context.services.billing.grantOnAnotherDevice();

    expect(await restorePurchases(context)).toBe('restored');
    expect(context.store.get(isProAtom)).toBe(true);
  });

  it('finds nothing to restore in an expired subscription', async () => {
    const context = createContext();
    context.services.billing.grant('annual', { status: 'expired' });

    expect(await restorePurchases(context)).toBe('nothingToRestore');
  });

  it('reports an empty offline cache as unreachable', async () => {
    const context = createContext();
    context.services.billing.getEntitlement = async () => ({ purchases: [], isDefinitive: false });

    expect(await restorePurchases(context)).toBe('unreachable');
  });

  it.each([
    ['available', 'cancelled'],
    ['unreachable', 'unreachable'],
  ] as const)(
    'reports a cancelled sign-in with the store %s as %s',
    async (availability, expectedOutcome) => {
      const context = createContext({ availability });
      context.services.billing.restore = () =>
        Promise.reject(new BillingError('cancelled', 'sync'));

      expect(await restorePurchases(context)).toBe(expectedOutcome);
    },
  );

  it('keeps Pro when the store is unreachable', async () => {
    const context = createContext();
    await grantPro(context);
    context.services.billing.configure({ availability: 'unreachable' });

    expect(await restorePurchases(context)).toBe('unreachable');
    expect(context.store.get(isProAtom)).toBe(true);
  });

  it('times out the purchase query', async () => {
    const outcome = restorePurchases(createContext({ availability: 'unresponsive' }));

    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);

    expect(await outcome).toBe('timeout');
  });

  it('applies no timeout to the sign-in sheet', async () => {
    const context = createContext();
    context.services.billing.grant();
    context.services.billing.restore = () =>
      new Promise((resolve) => setTimeout(resolve, 10 * STORE_TIMEOUT_MS));
    const outcome = restorePurchases(context);

    await jest.runAllTimersAsync();

    expect(await outcome).toBe('restored');
  });
});
