import { z } from 'zod';
import { getPlan, PRODUCT_IDS } from './products';

/** The store's own verdict. The device clock takes no part in it. */
export type PurchaseStatus =
  | 'active'
  /** A renewal failed, and the store grants access while it retries. */
  | 'gracePeriod'
  /** A renewal failed or the user paused the subscription, and the store grants no access. */
  | 'suspended'
  | 'pending'
  | 'expired'
  | 'revoked';

export interface StorePurchase {
  /** The StoreKit transaction id or the Play purchase token. */
  transactionId: string;
  productId: string;
  status: PurchaseStatus;
  /** Whether the store's signature is valid. */
  isVerified: boolean;
  /** Finished in StoreKit's terms, acknowledged in Play's. */
  isFinished: boolean;
  /** The end of the paid or grace period. Google Play does not report it on the device. */
  expiresAt: string | null;
  /** Null for lifetime, and when the store did not say. */
  willRenew: boolean | null;
}

export interface PurchaseReport {
  purchases: StorePurchase[];
  /** False for an offline cache or a single purchase, where an absent purchase proves nothing. */
  isDefinitive: boolean;
}

const LAPSE_REASONS = ['expired', 'suspended', 'revoked'] as const;

export const entitlementSchema = z.object({
  tier: z.enum(['free', 'pro']),
  productId: z.string().nullable(),
  expiresAt: z.iso.datetime().nullable(),
  /** Null until the store has answered once. */
  lastVerifiedAt: z.iso.datetime().nullable(),
  /** Whether a subscription will be charged again. It can be true beside a lifetime licence. */
  willRenew: z.boolean(),
  isInGracePeriod: z.boolean(),
  /** Why Pro ended. Null with Pro, and for a user who never had it. */
  lapseReason: z.enum(LAPSE_REASONS).nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type LapseReason = (typeof LAPSE_REASONS)[number];

export const FREE_ENTITLEMENT: Entitlement = {
  tier: 'free',
  productId: null,
  expiresAt: null,
  lastVerifiedAt: null,
  willRenew: false,
  isInGracePeriod: false,
  lapseReason: null,
};

/** Whether the store claims that `purchase` gives Pro, whatever its signature. */
export function grantsPro(purchase: StorePurchase): boolean {
  return (
    getPlan(purchase.productId) !== null &&
    (purchase.status === 'active' || purchase.status === 'gracePeriod')
  );
}

/** An unverified purchase stays unfinished, so that the store delivers it again or refunds it. */
export function shouldFinishPurchase(purchase: StorePurchase): boolean {
  return (
    !purchase.isFinished &&
    purchase.isVerified &&
    purchase.status !== 'pending' &&
    getPlan(purchase.productId) !== null
  );
}

function isLifetime({ productId }: { productId: string | null }): boolean {
  return productId === PRODUCT_IDS.lifetime;
}

/** The store can still charge for a suspended subscription. */
function isRenewing(purchase: StorePurchase): boolean {
  return purchase.willRenew === true && (grantsPro(purchase) || purchase.status === 'suspended');
}

function sortByLatestExpiry(purchases: StorePurchase[]): StorePurchase[] {
  return [...purchases].sort((a, b) => (b.expiresAt ?? '').localeCompare(a.expiresAt ?? ''));
}

function deriveLapse(previous: Entitlement, purchases: StorePurchase[]): Partial<Entitlement> {
  const candidates = sortByLatestExpiry(purchases);
  const ended =
    candidates.find(({ productId }) => productId === previous.productId) ?? candidates[0];
  const lapseReason = LAPSE_REASONS.find((reason) => reason === ended?.status);
  if (ended && lapseReason) {
    const expiresAt = lapseReason === 'revoked' ? null : ended.expiresAt;
    return { productId: ended.productId, expiresAt, lapseReason };
  }
  if (previous.productId === null) {
    return {};
  }
  // Google Play omits a purchase that has ended, and a lifetime licence cannot expire.
  return {
    productId: previous.productId,
    lapseReason: isLifetime(previous) ? 'revoked' : 'expired',
  };
}

/**
 * Decides the tier. Only a verified purchase grants Pro, and lifetime outranks a subscription.
 * Pro ends only on a definitive `report`; anything less returns `previous` unchanged.
 */
export function deriveEntitlement(
  previous: Entitlement,
  report: PurchaseReport,
  now: Date,
): Entitlement {
  const verified = report.purchases.filter(
    (purchase) => purchase.isVerified && getPlan(purchase.productId) !== null,
  );
  const granting = sortByLatestExpiry(verified.filter(grantsPro));
  const isDefinitive =
    report.isDefinitive &&
    !report.purchases.some((purchase) => grantsPro(purchase) && !purchase.isVerified);
  const base = { ...FREE_ENTITLEMENT, lastVerifiedAt: now.toISOString() };

  if (granting.some(isLifetime)) {
    if (!isDefinitive && previous.tier === 'pro' && isLifetime(previous)) {
      return previous;
    }
    const willRenew = verified.some(isRenewing) || (!isDefinitive && previous.willRenew);
    return { ...base, tier: 'pro', productId: PRODUCT_IDS.lifetime, willRenew };
  }

  const [subscription] = granting;
  if (subscription && (isDefinitive || previous.tier === 'free')) {
    return {
      ...base,
      tier: 'pro',
      productId: subscription.productId,
      expiresAt: subscription.expiresAt,
      willRenew: subscription.willRenew ?? true,
      isInGracePeriod: subscription.status === 'gracePeriod',
    };
  }

  return isDefinitive ? { ...base, ...deriveLapse(previous, verified) } : previous;
}

/** Whether the user went from free to Pro, or from a subscription to lifetime. */
export function isUpgrade(previous: Entitlement, current: Entitlement): boolean {
  return (
    current.tier === 'pro' &&
    (previous.tier === 'free' || (isLifetime(current) && !isLifetime(previous)))
  );
}
