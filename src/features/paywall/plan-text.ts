import { formatPricePerMonth, type Plan, type Product } from '@/domain/products';
import type { StoreId } from '@/services/billing';

export const PLAN_TITLES: Record<Plan, string> = {
  annual: 'Annual',
  monthly: 'Monthly',
  lifetime: 'Lifetime',
};

/** For use inside a sentence. */
export const STORE_NAMES: Record<StoreId, string> = {
  appStore: 'the App Store',
  googlePlay: 'Google Play',
};

export function getPlanSubtitle(plan: Plan, product: Product): string {
  switch (plan) {
    case 'annual': {
      const pricePerMonth = formatPricePerMonth(product);
      return pricePerMonth ? `${pricePerMonth} a month, billed yearly` : 'Billed yearly';
    }
    case 'monthly':
      return 'Billed monthly';
    case 'lifetime':
      return 'Pay once for version 1';
  }
}

export function getPurchaseButtonTitle(plan: Plan, { displayPrice }: Product): string {
  return plan === 'lifetime'
    ? `Buy for ${displayPrice}`
    : `Subscribe for ${displayPrice} a ${plan === 'annual' ? 'year' : 'month'}`;
}

export function getRenewalTerms(plan: Plan, isSubscriber: boolean): string {
  if (plan !== 'lifetime') {
    return 'Renews automatically. Cancel any time in the store.';
  }
  return isSubscriber
    ? 'One payment. Cancel your subscription afterwards.'
    : 'One payment for all of version 1. Nothing renews.';
}

export function getHostLimitText(hostCount: number, hostLimit: number): string {
  if (hostCount > hostLimit) {
    return `Your ${hostCount} hosts are safe and still connect.`;
  }
  return hostCount === hostLimit
    ? 'You’re using both free hosts.'
    : `The free plan saves up to ${hostLimit} hosts.`;
}
