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
/** Below two significant digits, rounding would misstate the price per month. */
const MIN_MONTHLY_UNITS = 10;
/** From the first digit to the last, with the separators between them. */
const AMOUNT_PATTERN = /\d(?:.*\d)?/;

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

/**
 * One twelfth of the annual price, in the format of `displayPrice`. `Intl` would use the device's
 * locale, which can differ from the storefront's. Null when `displayPrice` does not spell the price
 * in ASCII digits, or has too few digits for a twelfth to be accurate.
 */
export function formatPricePerMonth({ displayPrice, priceMicros }: Product): string | null {
  const annualAmount = AMOUNT_PATTERN.exec(displayPrice)?.[0] ?? '';
  const annualUnits = Number(annualAmount.replace(/\D/g, ''));
  const fractionDigitCount = [0, 1, 2, 3].find(
    (count) => annualUnits * MICROS_PER_UNIT === priceMicros * 10 ** count,
  );
  const monthlyUnits = Math.round(annualUnits / MONTHS_PER_YEAR);
  if (fractionDigitCount === undefined || monthlyUnits < MIN_MONTHLY_UNITS) {
    return null;
  }
  const monthlyDigits = String(monthlyUnits).padStart(fractionDigitCount + 1, '0');
  return displayPrice.replace(annualAmount, copySeparators(annualAmount, monthlyDigits));
}

/** Right-aligns `digits` in `template`: ('1.299,00', '10825') gives '108,25'. */
function copySeparators(template: string, digits: string): string {
  const separators = template.split(/\d/).slice(-digits.length);
  return [...digits].map((digit, index) => `${digit}${separators[index]}`).join('');
}

export function formatFreeHostCount(hostCount: number, hostLimit: number): string {
  return hostCount > hostLimit
    ? `${hostCount} hosts on the free plan`
    : `${hostCount} of ${hostLimit} free hosts`;
}
