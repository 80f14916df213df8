import dayjs from 'dayjs';
import { grantsPro, type PurchaseReport, type StorePurchase } from '@/domain/entitlement';
import { getPlan, PLANS, PRODUCT_IDS, type Plan, type Product } from '@/domain/products';
import { BillingError, type Billing, type PurchaseResult, type StoreId } from '@/services/billing';

export interface FakeBillingOptions {
  storeId: StoreId;
  /** `slow` answers after `SLOW_DELAY_MS`, and `unresponsive` never answers. */
  availability: 'available' | 'slow' | 'unresponsive' | 'unreachable';
  /** `hang` keeps the purchase sheet open until `approvePendingPurchase`. */
  purchaseBehavior: 'succeed' | 'cancel' | 'pend' | 'decline' | 'unverified' | 'hang';
  canMakePayments: boolean;
  canFinishPurchases: boolean;
  missingPlans: Plan[];
}

export const DEFAULT_BILLING_OPTIONS: FakeBillingOptions = {
  storeId: 'appStore',
  availability: 'available',
  purchaseBehavior: 'succeed',
  canMakePayments: true,
  canFinishPurchases: true,
  missingPlans: [],
};

const SLOW_DELAY_MS = 4000;
const PRICES = { annual: 19.99, monthly: 2.99, lifetime: 49.99 } satisfies Record<Plan, number>;

function getExpiryDate(plan: Plan | null): string | null {
  if (plan === 'lifetime') {
    return null;
  }
  return dayjs()
    .add(1, plan === 'annual' ? 'year' : 'month')
    .toISOString();
}

/** A store account in memory. */
export class FakeBilling implements Billing {
  options = DEFAULT_BILLING_OPTIONS;
  purchases: StorePurchase[] = [];
  managementOpenCount = 0;
  private purchasesToRestore: StorePurchase[] = [];
  private transactionCount = 0;
  private confirmPurchaseSheet: (() => void) | null = null;
  private readonly listeners = new Set<() => void>();

  get storeId(): StoreId {
    return this.options.storeId;
  }

  async getProducts(): Promise<Product[]> {
    await this.contactStore();
    if (!this.options.canMakePayments) {
      throw new BillingError('notAllowed', 'canMakePayments is false');
    }
    return PLANS.filter((plan) => !this.options.missingPlans.includes(plan)).map((plan) => ({
      id: PRODUCT_IDS[plan],
      displayPrice: `$${PRICES[plan]}`,
      priceMicros: Math.round(PRICES[plan] * 1_000_000),
      currencyCode: 'USD',
    }));
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    const plan = getPlan((await this.getProducts()).find(({ id }) => id === productId)?.id ?? null);
    if (!plan) {
      throw new BillingError('productUnavailable', `productId ${productId} is not on sale`);
    }
    if (this.purchases.some((owned) => owned.productId === productId && grantsPro(owned))) {
      throw new BillingError('alreadyOwned', `productId ${productId} is already owned`);
    }

    const behavior = this.options.purchaseBehavior;
    if (behavior === 'cancel' || behavior === 'decline') {
      const code = behavior === 'cancel' ? 'cancelled' : 'declined';
      throw new BillingError(code, `purchaseBehavior is ${behavior}`);
    }
    if (behavior === 'pend') {
      this.purchases.push(this.createPurchase(plan, { status: 'pending' }));
      return { type: 'pending' };
    }
    if (behavior === 'hang') {
      await new Promise<void>((resolve) => (this.confirmPurchaseSheet = resolve));
    }
    const purchase = this.createPurchase(plan, { isVerified: behavior !== 'unverified' });
    this.purchases.push(purchase);
    return { type: 'purchased', purchase };
  }

  async restore(): Promise<void> {
    if (this.options.availability === 'unreachable') {
      throw new BillingError('unreachable', 'availability is unreachable');
    }
    this.purchases.push(...this.purchasesToRestore.splice(0));
  }

  async getEntitlement(): Promise<PurchaseReport> {
    const purchases = [...this.purchases];
    await this.contactStore();
    return { purchases, isDefinitive: true };
  }

  async finishPurchase(transactionId: string): Promise<void> {
    if (!this.options.canFinishPurchases) {
      throw new BillingError('unreachable', 'canFinishPurchases is false');
    }
    this.purchases = this.purchases.map((purchase) =>
      purchase.transactionId === transactionId ? { ...purchase, isFinished: true } : purchase,
    );
  }

  async openSubscriptionManagement(): Promise<void> {
    await this.contactStore();
    this.managementOpenCount += 1;
  }

  addPurchaseListener(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  configure(options: Partial<FakeBillingOptions>): void {
    this.options = { ...this.options, ...options };
  }

  grant(plan: Plan = 'annual', overrides: Partial<StorePurchase> = {}): void {
    this.purchases.push(this.createPurchase(plan, { isFinished: true, ...overrides }));
    this.emitUpdate();
  }

  /** Adds a purchase that this device learns of only through `restore`. */
  grantOnAnotherDevice(plan: Plan = 'annual'): void {
    this.purchasesToRestore.push(this.createPurchase(plan, { isFinished: true }));
  }

  approvePendingPurchase(): void {
    this.confirmPurchaseSheet?.();
    this.confirmPurchaseSheet = null;
    this.updatePurchases(({ status }) => status === 'pending', { status: 'active' });
  }

  cancelRenewal(): void {
    this.updateSubscriptions({ willRenew: false });
  }

  enterGracePeriod(): void {
    const expiresAt = dayjs().add(16, 'day').toISOString();
    this.updateSubscriptions({ status: 'gracePeriod', expiresAt });
  }

  lapse(status: 'expired' | 'suspended' = 'expired'): void {
    const expiresAt = dayjs().subtract(1, 'day').toISOString();
    this.updateSubscriptions({ status, expiresAt, willRenew: false });
  }

  refund(): void {
    this.updatePurchases(grantsPro, { status: 'revoked' });
  }

  private async contactStore(): Promise<void> {
    const { availability } = this.options;
    if (availability === 'unreachable') {
      throw new BillingError('unreachable', 'availability is unreachable');
    }
    if (availability === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    }
    if (availability === 'unresponsive') {
      await new Promise(() => undefined);
    }
  }

  private createPurchase(plan: Plan, overrides: Partial<StorePurchase>): StorePurchase {
    this.transactionCount += 1;
    return {
      transactionId: String(this.transactionCount),
      productId: PRODUCT_IDS[plan],
      status: 'active',
      isVerified: true,
      isFinished: false,
      expiresAt: this.storeId === 'appStore' ? getExpiryDate(plan) : null,
      willRenew: plan === 'lifetime' ? null : true,
      ...overrides,
    };
  }

  private updateSubscriptions(changes: Partial<StorePurchase>): void {
    this.updatePurchases(
      (purchase) => grantsPro(purchase) && purchase.productId !== PRODUCT_IDS.lifetime,
      changes,
    );
  }

  private updatePurchases(
    isAffected: (purchase: StorePurchase) => boolean,
    changes: Partial<StorePurchase>,
  ): void {
    this.purchases = this.purchases.map((purchase) =>
      isAffected(purchase) ? { ...purchase, ...changes } : purchase,
    );
    this.emitUpdate();
  }

  private emitUpdate(): void {
    this.listeners.forEach((listener) => listener());
  }
}
