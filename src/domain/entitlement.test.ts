import {
  deriveEntitlement,
  FREE_ENTITLEMENT,
  shouldFinishPurchase,
  type Entitlement,
  type StorePurchase,
} from './entitlement';
import { PRODUCT_IDS } from './products';

const NOW = new Date('2026-06-01T12:00:00.000Z');
const PAST = '2026-05-01T00:00:00.000Z';
const FUTURE = '2027-06-01T00:00:00.000Z';

const ANNUAL: StorePurchase = {
  transactionId: '1',
  productId: PRODUCT_IDS.annual,
  status: 'active',
  isVerified: true,
  isFinished: false,
  expiresAt: FUTURE,
  willRenew: true,
};
const LIFETIME = { ...ANNUAL, productId: PRODUCT_IDS.lifetime, expiresAt: null, willRenew: null };
const EXPIRED: StorePurchase = { ...ANNUAL, status: 'expired', expiresAt: PAST, willRenew: false };

function deriveDefinitive(previous: Entitlement, ...purchases: StorePurchase[]): Entitlement {
  return deriveEntitlement(previous, { purchases, isDefinitive: true }, NOW);
}

function derivePartial(previous: Entitlement, ...purchases: StorePurchase[]): Entitlement {
  return deriveEntitlement(previous, { purchases, isDefinitive: false }, NOW);
}

const SUBSCRIBER = deriveDefinitive(FREE_ENTITLEMENT, ANNUAL);
const LIFETIME_OWNER = deriveDefinitive(FREE_ENTITLEMENT, LIFETIME);

describe('deriveEntitlement', () => {
  it('grants Pro for an active subscription', () => {
    expect(deriveDefinitive(FREE_ENTITLEMENT, ANNUAL)).toEqual({
      tier: 'pro',
      productId: PRODUCT_IDS.annual,
      expiresAt: FUTURE,
      lastVerifiedAt: NOW.toISOString(),
      willRenew: true,
      isInGracePeriod: false,
      lapseReason: null,
    });
  });

  it('trusts the store over a device clock that is past expiresAt', () => {
    expect(deriveDefinitive(FREE_ENTITLEMENT, { ...ANNUAL, expiresAt: PAST }).tier).toBe('pro');
  });

  it.each<[string, Partial<StorePurchase>]>([
    ['pending', { status: 'pending' }],
    ['unverified', { isVerified: false }],
    ['for an unknown product', { productId: 'fairlead.pro.lifetime.v2' }],
  ])('grants nothing for a purchase that is %s', (_title, changes) => {
    expect(deriveDefinitive(FREE_ENTITLEMENT, { ...ANNUAL, ...changes })).toMatchObject({
      tier: 'free',
      lapseReason: null,
    });
  });

  it.each(['expired', 'suspended', 'revoked'] as const)('ends Pro on status %s', (status) => {
    expect(deriveDefinitive(SUBSCRIBER, { ...ANNUAL, status })).toMatchObject({
      tier: 'free',
      lapseReason: status,
    });
  });

  it('treats an absent subscription as expired', () => {
    expect(deriveDefinitive(SUBSCRIBER)).toMatchObject({ tier: 'free', lapseReason: 'expired' });
  });

  it('treats an absent lifetime licence as revoked', () => {
    expect(deriveDefinitive(LIFETIME_OWNER)).toMatchObject({
      tier: 'free',
      lapseReason: 'revoked',
    });
  });

  it('keeps the lapse reason across later empty reports', () => {
    expect(deriveDefinitive(deriveDefinitive(SUBSCRIBER)).lapseReason).toBe('expired');
  });

  it('keeps Pro when the report is not definitive', () => {
    expect(derivePartial(SUBSCRIBER, EXPIRED)).toBe(SUBSCRIBER);
  });

  it('keeps Pro when the active purchase fails verification', () => {
    expect(deriveDefinitive(SUBSCRIBER, { ...ANNUAL, isVerified: false })).toBe(SUBSCRIBER);
  });

  it('ranks lifetime above an active subscription', () => {
    expect(deriveDefinitive(SUBSCRIBER, ANNUAL, LIFETIME).productId).toBe(PRODUCT_IDS.lifetime);
  });

  it('keeps willRenew when a subscriber buys lifetime', () => {
    expect(derivePartial(SUBSCRIBER, LIFETIME).willRenew).toBe(true);
  });

  it('sets willRenew when a suspended subscription can resume beside lifetime', () => {
    const suspended: StorePurchase = { ...ANNUAL, status: 'suspended' };

    expect(deriveDefinitive(LIFETIME_OWNER, LIFETIME, suspended).willRenew).toBe(true);
  });

  it('keeps lastVerifiedAt when the offline cache repeats a lifetime licence', () => {
    const previous = { ...LIFETIME_OWNER, lastVerifiedAt: PAST };

    expect(derivePartial(previous, LIFETIME).lastVerifiedAt).toBe(PAST);
  });

  it('falls back to the subscription when lifetime is refunded', () => {
    const entitlement = deriveDefinitive(
      LIFETIME_OWNER,
      { ...LIFETIME, status: 'revoked' },
      ANNUAL,
    );
    expect(entitlement).toMatchObject({ tier: 'pro', productId: PRODUCT_IDS.annual });
  });

  it('keeps lifetime when a partial report holds only a subscription', () => {
    expect(derivePartial(LIFETIME_OWNER, ANNUAL)).toBe(LIFETIME_OWNER);
  });
});

describe('shouldFinishPurchase', () => {
  it.each<[Partial<StorePurchase>, boolean]>([
    [{}, true],
    [{ status: 'expired' }, true],
    [{ isFinished: true }, false],
    [{ isVerified: false }, false],
    [{ status: 'pending' }, false],
    [{ productId: 'other' }, false],
  ])('for %j returns %s', (changes, expected) => {
    expect(shouldFinishPurchase({ ...ANNUAL, ...changes })).toBe(expected);
  });
});
