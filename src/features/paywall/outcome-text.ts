import type { BillingErrorCode, StoreId } from '@/services/billing';
import type { StoreOutcome } from '@/state/purchases';
import { STORE_NAMES } from './plan-text';

export interface NoticeText {
  tone: 'primary' | 'success' | 'warning' | 'destructive';
  title: string;
  message: string;
}

/** Null when the outcome needs no message: the user cancelled, or the confirmation is showing. */
export function getOutcomeText(outcome: StoreOutcome, storeId: StoreId): NoticeText | null {
  const store = STORE_NAMES[storeId];
  switch (outcome) {
    case 'purchased':
    case 'cancelled':
      return null;
    case 'restored':
      return {
        tone: 'success',
        title: 'Purchase restored',
        message: 'Pro is active on this device.',
      };
    case 'nothingToRestore':
      return {
        tone: 'primary',
        title: 'Nothing to restore',
        message: `No active purchase was found. Check which account you use in ${store}.`,
      };
    case 'pending':
      return {
        tone: 'primary',
        title: 'Waiting for approval',
        message: `Pro unlocks as soon as ${store} confirms the payment.`,
      };
    case 'unverified':
      return {
        tone: 'destructive',
        title: 'The purchase couldn’t be verified',
        message:
          storeId === 'appStore'
            ? 'Check this device’s date and time, then choose Restore. You needn’t pay again.'
            : 'Choose Restore. If that fails too, Google Play refunds you after three days.',
      };
    case 'declined':
      return {
        tone: 'destructive',
        title: 'Payment declined',
        message: `You weren’t charged. Check your payment method in ${store} and try again.`,
      };
    case 'alreadyOwned':
      return {
        tone: 'warning',
        title: 'You already have this plan',
        message: `It isn’t active at the moment. Check its status in ${store}.`,
      };
    case 'unreachable':
      return {
        tone: 'destructive',
        title: `Can’t reach ${store}`,
        message: 'Check your connection and try again. Your plan and hosts are unchanged.',
      };
    case 'timeout':
      return {
        tone: 'destructive',
        title: `No answer from ${store}`,
        message: 'It’s taking too long. Check your connection and try again.',
      };
    case 'notAllowed':
      return {
        tone: 'warning',
        title: 'Purchases aren’t allowed',
        message:
          storeId === 'appStore'
            ? 'Screen Time or your organisation has turned them off. Restore still works.'
            : 'Sign in to Google Play and update it, or ask your organisation to allow purchases.',
      };
    case 'productUnavailable':
      return {
        tone: 'warning',
        title: 'Not on sale right now',
        message: `It isn’t available from ${store} for your account. Try again later.`,
      };
    case 'unknown':
      return {
        tone: 'destructive',
        title: 'That didn’t go through',
        message: `Something went wrong in ${store}. Try again, or choose Restore if you were charged.`,
      };
  }
}

export function getCatalogFailureText(code: BillingErrorCode, storeId: StoreId): NoticeText {
  const text = code === 'unknown' ? null : getOutcomeText(code, storeId);
  return (
    text ?? {
      tone: 'destructive',
      title: 'Couldn’t load the prices',
      message: `Something went wrong in ${STORE_NAMES[storeId]}. Try again in a moment.`,
    }
  );
}
