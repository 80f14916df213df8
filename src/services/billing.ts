import type { PurchaseReport, StorePurchase } from '@/domain/entitlement';
import type { Product } from '@/domain/products';

export type StoreId = 'appStore' | 'googlePlay';

export type BillingErrorCode =
  | 'unreachable'
  | 'timeout'
  /** Parental controls, a management profile, or no usable store account. */
  | 'notAllowed'
  | 'declined'
  | 'productUnavailable'
  | 'alreadyOwned'
  /** The user closed the store's purchase or sign-in sheet. */
  | 'cancelled'
  | 'unknown';

export class BillingError extends Error {
  override readonly name = 'BillingError';
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, detail: string) {
    super(`${code}: ${detail}`);
    this.code = code;
  }
}

export type PurchaseResult = { type: 'purchased'; purchase: StorePurchase } | { type: 'pending' };

/** The app store. Methods reject with `BillingError`, and none has a timeout of its own. */
export interface Billing {
  readonly storeId: StoreId;
  /** Omits a product that the store does not sell to this user. */
  getProducts(): Promise<Product[]>;
  /** Shows the store's purchase sheet. The purchase is left unfinished. */
  purchase(productId: string): Promise<PurchaseResult>;
  /** Synchronises with the store account, which may show a sign-in sheet. */
  restore(): Promise<void>;
  /** What the store account owns, as the input of `deriveEntitlement`. Shows no interface. */
  getEntitlement(): Promise<PurchaseReport>;
  /** Tells the store that the purchase was delivered. Play refunds it after three days otherwise. */
  finishPurchase(transactionId: string): Promise<void>;
  openSubscriptionManagement(): Promise<void>;
  /**
   * Reports a change made outside `purchase`: an approval, a renewal or a refund. Returns the
   * function that removes `listener`.
   */
  addPurchaseListener(listener: () => void): () => void;
}
