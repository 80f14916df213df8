import { FREE_ENTITLEMENT, type Entitlement } from '@/domain/entitlement';
import { PRODUCT_IDS } from '@/domain/products';
import { formatLastVerified, getLicenceDetails } from './licence-text';

const SUBSCRIBER: Entitlement = {
  ...FREE_ENTITLEMENT,
  tier: 'pro',
  productId: PRODUCT_IDS.annual,
  expiresAt: new Date(2027, 2, 5, 12).toISOString(),
  willRenew: true,
};

describe('getLicenceDetails', () => {
  it.each<[Partial<Entitlement>, string, string]>([
    [{}, 'Renews', '5 March 2027'],
    [{ willRenew: false }, 'Ends', '5 March 2027'],
    [{ isInGracePeriod: true }, 'Ends', '5 March 2027'],
    [{ expiresAt: null }, 'Renews', 'Automatically'],
    [{ tier: 'free' }, 'Pro ended', '5 March 2027'],
    [{ productId: PRODUCT_IDS.lifetime }, 'Valid for', 'All of version 1'],
  ])('describes %j as "%s %s"', (changes, title, value) => {
    expect(getLicenceDetails({ ...SUBSCRIBER, ...changes })).toContainEqual({ title, value });
  });
});

describe('formatLastVerified', () => {
  it.each([
    [null, 'Not yet'],
    [new Date(2027, 2, 5, 9, 5).toISOString(), 'Today at 09:05'],
    [new Date(2027, 2, 4, 9, 5).toISOString(), '4 March 2027'],
  ])('formats %s as "%s"', (lastVerifiedAt, expectedText) => {
    expect(formatLastVerified(lastVerifiedAt, new Date(2027, 2, 5, 12))).toBe(expectedText);
  });
});
