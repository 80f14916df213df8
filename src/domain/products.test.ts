import {
  createCatalog,
  formatPricePerMonth,
  getAnnualSavingPercent,
  PRODUCT_IDS,
  type Product,
} from './products';

function createProduct(price: number, currencyCode = 'USD', id = 'any'): Product {
  return { id, displayPrice: String(price), priceMicros: Math.round(price * 1e6), currencyCode };
}

describe('createCatalog', () => {
  it('ignores a product id that no plan has', () => {
    const annual = createProduct(19.99, 'USD', PRODUCT_IDS.annual);
    expect(createCatalog([annual, createProduct(1)])).toEqual({ annual });
  });
});

describe('getAnnualSavingPercent', () => {
  it.each([
    ['compares with twelve monthly payments', 19.99, 2.99, 44],
    ['rounds down', 60.1, 10, 49],
    ['returns null when annual costs the same', 120, 10, null],
    ['returns null when annual costs more', 130, 10, null],
    ['returns null when monthly is free', 10, 0, null],
  ])('%s', (_title, annualPrice, monthlyPrice, expectedPercent) => {
    const catalog = { annual: createProduct(annualPrice), monthly: createProduct(monthlyPrice) };
    expect(getAnnualSavingPercent(catalog)).toBe(expectedPercent);
  });

  it('returns null without a monthly product', () => {
    expect(getAnnualSavingPercent({ annual: createProduct(19.99) })).toBeNull();
  });

  it('returns null for different currencies', () => {
    const catalog = { annual: createProduct(20, 'EUR'), monthly: createProduct(400, 'JPY') };
    expect(getAnnualSavingPercent(catalog)).toBeNull();
  });
});

describe('formatPricePerMonth', () => {
  it.each([
    ['$19.99', 19.99, '$1.67'],
    ['US$19.99', 19.99, 'US$1.67'],
    ['$9.99', 9.99, '$0.83'],
    ['22,99\u00a0€', 22.99, '1,92\u00a0€'],
    ['¥3,100', 3100, '¥258'],
    ['₩29,000', 29_000, '₩2,417'],
    ['1.299,00 kr.', 1299, '108,25 kr.'],
    ['14\u202f990 Ft', 14_990, '1\u202f249 Ft'],
    ['KWD 6.500', 6.5, 'KWD 0.542'],
  ])('keeps the format of %s', (displayPrice, price, expectedText) => {
    expect(formatPricePerMonth({ ...createProduct(price), displayPrice })).toBe(expectedText);
  });

  it.each([
    ['non-ASCII digits', '٧٩٫٩٩ ر.س.', 79.99],
    ['an abbreviated amount', 'Rp 329ribu', 329_000],
    ['too few digits', '$20', 20],
  ])('returns null for %s', (_title, displayPrice, price) => {
    expect(formatPricePerMonth({ ...createProduct(price), displayPrice })).toBeNull();
  });
});
