import { atom } from 'jotai';
import { z } from 'zod';
import {
  deriveEntitlement,
  entitlementSchema,
  FREE_ENTITLEMENT,
  shouldFinishPurchase,
  type Entitlement,
  type PurchaseReport,
  type StorePurchase,
} from '@/domain/entitlement';
import type { AppContext } from './app-context';
import { withStoreTimeout } from './store-timeout';

export const ENTITLEMENT_CACHE_KEY = 'cache:entitlement';

const cacheSchema = z.object({ version: z.literal(1), entitlement: entitlementSchema });

const currentEntitlementAtom = atom<Entitlement>(FREE_ENTITLEMENT);
const issuedSequenceNumberAtom = atom(0);
const appliedSequenceNumberAtom = atom(0);

export const entitlementAtom = atom((get) => get(currentEntitlementAtom));
export const isProAtom = atom((get) => get(currentEntitlementAtom).tier === 'pro');

/** Whether the latest query failed or came from the store's offline cache. */
export const isEntitlementStaleAtom = atom(false);

/** Whether the store is waiting for an approval or a payment. */
export const hasPendingPurchaseAtom = atom(false);

/** Reads the cache without contacting the store. Never rejects. */
export async function loadEntitlement({ store, services }: AppContext): Promise<void> {
  try {
    const [entry] = await services.keyValueStore.readValues([ENTITLEMENT_CACHE_KEY]);
    if (entry?.[1]) {
      store.set(currentEntitlementAtom, cacheSchema.parse(JSON.parse(entry[1])).entitlement);
    }
  } catch {
    // An unreadable cache means the free tier until the store's next answer rebuilds it.
  }
}

function issueSequenceNumber({ store }: AppContext): number {
  store.set(issuedSequenceNumberAtom, (previous) => previous + 1);
  return store.get(issuedSequenceNumberAtom);
}

async function applyReport(
  { store, services }: AppContext,
  report: PurchaseReport,
  sequenceNumber: number,
): Promise<void> {
  // A query that started before a purchase can answer after it, and must not undo it.
  if (sequenceNumber < store.get(appliedSequenceNumberAtom)) {
    return;
  }
  store.set(appliedSequenceNumberAtom, sequenceNumber);
  store.set(
    hasPendingPurchaseAtom,
    report.purchases.some(({ status }) => status === 'pending'),
  );

  const previous = store.get(currentEntitlementAtom);
  const entitlement = deriveEntitlement(previous, report, new Date());
  store.set(currentEntitlementAtom, entitlement);

  // Neither failure loses the purchase: the store reports it again, and the next refresh retries.
  if (entitlement !== previous) {
    const cache = JSON.stringify({ version: 1, entitlement } satisfies z.infer<typeof cacheSchema>);
    await Promise.allSettled([
      services.keyValueStore.writeValues([[ENTITLEMENT_CACHE_KEY, cache]]),
    ]);
  }
  void Promise.allSettled(
    report.purchases
      .filter(shouldFinishPurchase)
      .map(({ transactionId }) => services.billing.finishPurchase(transactionId)),
  );
}

/** Applies a purchase that has just completed, without depending on another store query. */
export function applyPurchase(context: AppContext, purchase: StorePurchase): Promise<void> {
  const report = { purchases: [purchase], isDefinitive: false };
  return applyReport(context, report, issueSequenceNumber(context));
}

/** Queries the store and applies its answer. Rejects with `BillingError`, keeping the tier. */
export async function syncEntitlement(context: AppContext): Promise<PurchaseReport> {
  const sequenceNumber = issueSequenceNumber(context);
  const setStale = (isStale: boolean): void => {
    if (sequenceNumber === context.store.get(issuedSequenceNumberAtom)) {
      context.store.set(isEntitlementStaleAtom, isStale);
    }
  };
  try {
    const report = await withStoreTimeout(context.services.billing.getEntitlement());
    setStale(!report.isDefinitive);
    await applyReport(context, report, sequenceNumber);
    return report;
  } catch (error) {
    setStale(true);
    throw error;
  }
}

/** `syncEntitlement` for the background: a failure shows only in `isEntitlementStaleAtom`. */
export async function refreshEntitlement(context: AppContext): Promise<void> {
  await Promise.allSettled([syncEntitlement(context)]);
}

/**
 * Refreshes now, on each return to the foreground and on each store update. Call it after
 * `loadEntitlement`. Returns the function that stops it.
 */
export function watchEntitlement(context: AppContext): () => void {
  const { appLifecycle, billing } = context.services;
  const refresh = (): void => void refreshEntitlement(context);
  const removePurchaseListener = billing.addPurchaseListener(refresh);
  const removePhaseListener = appLifecycle.addPhaseListener((phase) => {
    if (phase === 'active') {
      refresh();
    }
  });
  refresh();

  return () => {
    removePurchaseListener();
    removePhaseListener();
  };
}
