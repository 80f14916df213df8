/** In the order of the Paywall. */
export const PLANS = ['annual', 'monthly', 'lifetime'] as const;
export type Plan = (typeof PLANS)[number];

/** The same ids are registered in App Store Connect and the Play Console. */
export const PRODUCT_IDS = {
  annual: 'fairlead.pro.annual',
  monthly: 'fairlead.pro.monthly',
  lifetime: 'fairlead.pro.lifetime.v1',
} as const satisfies Record<Plan, string>;

export interface Product {
  id: string;
  /** The price as the store formats it for the user's storefront. */
  displayPrice: string;
  /** Millionths of the currency unit. */
  priceMicros: number;
  /** ISO 4217. */
  currencyCode: string;
}

/** The products that the store sells to this user. Any plan may be absent. */
export type Catalog = Partial<Record<Plan, Product>>;

const MONTHS_PER_YEAR = 12;
const MICROS_PER_UNIT = 1_000_000;

export function getPlan(productId: string | null): Plan | null {
  return PLANS.find((plan) => PRODUCT_IDS[plan] === productId) ?? null;
}

export function createCatalog(products: readonly Product[]): Catalog {
  const catalog: Catalog = {};
  for (const product of products) {
    const plan = getPlan(product.id);
    if (plan) {
      catalog[plan] = product;
    }
  }
  return catalog;
}

/** Rounded down, so that the saving is never overstated. Null when there is none to claim. */
export function getAnnualSavingPercent({ annual, monthly }: Catalog): number | null {
  if (!annual || !monthly || annual.currencyCode !== monthly.currencyCode) {
    return null;
  }
  const twelveMonthMicros = monthly.priceMicros * MONTHS_PER_YEAR;
  const percent = Math.floor((100 * (twelveMonthMicros - annual.priceMicros)) / twelveMonthMicros);
  return percent >= 1 ? percent : null;
}

/** One twelfth of the price of `annual`. `locale` defaults to the device's. */
export function formatPricePerMonth(annual: Product, locale?: string): string {
  return new Intl.NumberFormat(locale, { style: 'currency', currency: annual.currencyCode }).format(
    annual.priceMicros / MONTHS_PER_YEAR / MICROS_PER_UNIT,
  );
}

export function formatFreeHostCount(hostCount: number, hostLimit: number): string {
  return hostCount > hostLimit
    ? `${hostCount} hosts on the free plan`
    : `${hostCount} of ${hostLimit} free hosts`;
}
