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
    [19.99, 'USD', 'en-US', '$1.67'],
    [22.99, 'EUR', 'de-DE', '1,92\u00a0€'],
    [3100, 'JPY', 'en-US', '¥258'],
  ])('formats %d %s in %s', (price, currencyCode, locale, expectedText) => {
    expect(formatPricePerMonth(createProduct(price, currencyCode), locale)).toBe(expectedText);
  });
});
