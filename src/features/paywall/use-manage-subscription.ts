import { useToast } from '@/components/ui/toast';
import { useAppContext } from '@/state/app-context';
import { refreshEntitlement } from '@/state/entitlement';
import { runWithLockGrace } from '@/state/lock/inactivity';
import { STORE_NAMES } from './plan-text';

/** Returns the action that opens the store's subscription page. */
export function useManageSubscription(): () => void {
  const context = useAppContext();
  const toast = useToast();
  const { billing } = context.services;

  return () =>
    void runWithLockGrace(context, () => billing.openSubscriptionManagement()).then(
      () => refreshEntitlement(context),
      () => toast.showError(`Couldn’t open ${STORE_NAMES[billing.storeId]}. Try again.`),
    );
}
