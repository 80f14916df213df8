import { grantsPro } from '@/domain/entitlement';
import { createCatalog, PRODUCT_IDS, type Catalog, type Plan } from '@/domain/products';
import { BillingError, type BillingErrorCode } from '@/services/billing';
import type { AppContext } from './app-context';
import { applyPurchase, isProAtom, syncEntitlement } from './entitlement';
import { runWithLockGrace } from './lock/inactivity';
import { withStoreTimeout } from './store-timeout';

export type CatalogResult =
  { type: 'loaded'; catalog: Catalog } | { type: 'failed'; code: BillingErrorCode };

export type StoreOutcome =
  'purchased' | 'restored' | 'nothingToRestore' | 'pending' | 'unverified' | BillingErrorCode;

function getErrorCode(error: unknown): BillingErrorCode {
  return error instanceof BillingError ? error.code : 'unknown';
}

export async function loadCatalog({ services }: AppContext): Promise<CatalogResult> {
  try {
    const catalog = createCatalog(await withStoreTimeout(services.billing.getProducts()));
    return Object.keys(catalog).length > 0
      ? { type: 'loaded', catalog }
      : { type: 'failed', code: 'productUnavailable' };
  } catch (error) {
    return { type: 'failed', code: getErrorCode(error) };
  }
}

/** Resolves to false when the store reports that its sign-in sheet was cancelled. */
async function requestRestore(context: AppContext): Promise<boolean> {
  try {
    await runWithLockGrace(context, () => context.services.billing.restore());
    return true;
  } catch (error) {
    if (getErrorCode(error) === 'cancelled') {
      return false;
    }
    throw error;
  }
}

export async function restorePurchases(context: AppContext): Promise<StoreOutcome> {
  try {
    // `AppStore.sync` also reports a cancellation when offline. The query tells the two apart.
    const isSignedIn = await requestRestore(context);
    const { purchases, isDefinitive } = await syncEntitlement(context);
    const proPurchases = purchases.filter(grantsPro);
    if (proPurchases.length > 0) {
      const isRestored = proPurchases.some(({ isVerified }) => isVerified);
      return isRestored && context.store.get(isProAtom) ? 'restored' : 'unverified';
    }
    if (purchases.some(({ status }) => status === 'pending')) {
      return 'pending';
    }
    if (!isDefinitive) {
      return 'unreachable';
    }
    return isSignedIn ? 'nothingToRestore' : 'cancelled';
  } catch (error) {
    return getErrorCode(error);
  }
}

export async function purchasePlan(context: AppContext, plan: Plan): Promise<StoreOutcome> {
  try {
    const result = await runWithLockGrace(context, () =>
      context.services.billing.purchase(PRODUCT_IDS[plan]),
    );
    if (result.type === 'pending') {
      return 'pending';
    }
    await applyPurchase(context, result.purchase);
    if (!result.purchase.isVerified) {
      return 'unverified';
    }
    return grantsPro(result.purchase) ? 'purchased' : 'unknown';
  } catch (error) {
    const code = getErrorCode(error);
    if (code !== 'alreadyOwned') {
      return code;
    }
    const outcome = await restorePurchases(context);
    return outcome === 'nothingToRestore' ? code : outcome;
  }
}
