import dayjs from 'dayjs';
import type { Entitlement, LapseReason } from '@/domain/entitlement';
import { getPlan } from '@/domain/products';
import type { StoreId } from '@/services/billing';
import { FREE_HOST_LIMIT } from '@/state/host-limit';
import type { NoticeText } from './outcome-text';
import { PLAN_TITLES, STORE_NAMES } from './plan-text';

export interface LicenceDetail {
  title: string;
  value: string;
}

const LAPSE_TITLES: Record<LapseReason, string> = {
  expired: 'Your subscription has ended',
  suspended: 'Your subscription is on hold',
  revoked: 'Your purchase was refunded or withdrawn',
};

function formatDate(timestamp: string): string {
  return dayjs(timestamp).format('D MMMM YYYY');
}

export function formatLastVerified(lastVerifiedAt: string | null, now: Date): string {
  if (lastVerifiedAt === null) {
    return 'Not yet';
  }
  const time = dayjs(lastVerifiedAt);
  return time.isSame(now, 'day') ? `Today at ${time.format('HH:mm')}` : formatDate(lastVerifiedAt);
}

function getTermDetail(entitlement: Entitlement): LicenceDetail | null {
  const { tier, productId, expiresAt, willRenew, isInGracePeriod } = entitlement;
  if (tier === 'free') {
    return expiresAt === null ? null : { title: 'Pro ended', value: formatDate(expiresAt) };
  }
  if (getPlan(productId) === 'lifetime') {
    return { title: 'Valid for', value: 'All of version 1' };
  }
  const title = willRenew && !isInGracePeriod ? 'Renews' : 'Ends';
  if (expiresAt === null) {
    return { title, value: title === 'Renews' ? 'Automatically' : 'After the paid period' };
  }
  return { title, value: formatDate(expiresAt) };
}

export function getLicenceDetails(entitlement: Entitlement): LicenceDetail[] {
  const plan = entitlement.tier === 'pro' ? getPlan(entitlement.productId) : null;
  const term = getTermDetail(entitlement);
  return [{ title: 'Plan', value: plan ? PLAN_TITLES[plan] : 'Free' }, ...(term ? [term] : [])];
}

/** Whether the store has a subscription for the user to cancel, change or repair. */
export function hasManageableSubscription(entitlement: Entitlement): boolean {
  const { tier, productId, willRenew, lapseReason } = entitlement;
  return (
    willRenew ||
    lapseReason === 'suspended' ||
    (tier === 'pro' && getPlan(productId) !== 'lifetime')
  );
}

/** What the user should know about, or act on, in `entitlement`. */
export function getLicenceNotice(entitlement: Entitlement, storeId: StoreId): NoticeText | null {
  const store = STORE_NAMES[storeId];
  const { productId, willRenew, isInGracePeriod, lapseReason } = entitlement;
  if (lapseReason !== null) {
    const message =
      lapseReason === 'suspended'
        ? `Update your payment method or resume it in ${store}. Your hosts still work.`
        : `All your hosts are kept, and you can still edit and connect to them. Adding one needs Pro while you have ${FREE_HOST_LIMIT} or more.`;
    return { tone: 'warning', title: LAPSE_TITLES[lapseReason], message };
  }
  if (isInGracePeriod) {
    return {
      tone: 'warning',
      title: 'Your renewal didn’t go through',
      message: `Pro stays on while ${store} tries again. Update your payment method to keep it.`,
    };
  }
  if (willRenew && getPlan(productId) === 'lifetime') {
    return {
      tone: 'warning',
      title: 'Cancel your subscription',
      message: `Lifetime covers you now, but ${store} keeps charging for the subscription until you cancel it.`,
    };
  }
  return null;
}
