import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useServices } from '@/state/app-context';
import { entitlementAtom } from '@/state/entitlement';
import { getLicenceNotice, hasManageableSubscription } from './licence-text';
import { useManageSubscription } from './use-manage-subscription';

/** Explains a lapse, a failed renewal or a subscription that lifetime made redundant. */
export function LicenceNotice(): ReactElement | null {
  const entitlement = useAtomValue(entitlementAtom);
  const notice = getLicenceNotice(entitlement, useServices().billing.storeId);
  const manageSubscription = useManageSubscription();

  return (
    notice && (
      <Notice {...notice}>
        {hasManageableSubscription(entitlement) && (
          <Button
            title="Open subscriptions"
            variant="secondary"
            size="small"
            onPress={manageSubscription}
            className="border border-warning/30"
          />
        )}
      </Notice>
    )
  );
}
