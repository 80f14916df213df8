import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { PLANS, type Plan } from '@/domain/products';
import { useServices } from '@/state/app-context';
import { hostsAtom } from '@/state/collections';
import { entitlementAtom } from '@/state/entitlement';
import { FREE_HOST_LIMIT } from '@/state/host-limit';
import { LicenceCard } from './licence-card';
import { LicenceNotice } from './licence-notice';
import { PaywallLayout } from './paywall-layout';
import { PaywallLinks } from './paywall-links';
import { PlanList } from './plan-list';
import { getHostLimitText, getPurchaseButtonTitle, getRenewalTerms } from './plan-text';
import { useCatalog } from './use-catalog';
import { useStoreActions } from './use-store-actions';

/** A subscriber changes between annual and monthly in the store, which prorates the price. */
const SUBSCRIBER_PLANS = ['lifetime'] as const;

export function PaywallOffer({ onClose }: { onClose: () => void }): ReactElement {
  const { haptics } = useServices();
  const entitlement = useAtomValue(entitlementAtom);
  const hostCount = useAtomValue(hostsAtom).size;
  const { catalogState, reloadCatalog } = useCatalog();
  const actions = useStoreActions();
  const [chosenPlan, setChosenPlan] = useState<Plan | null>(null);

  const isSubscriber = entitlement.tier === 'pro';
  const plans = isSubscriber ? SUBSCRIBER_PLANS : PLANS;
  const catalog = catalogState.type === 'loaded' ? catalogState.catalog : {};
  const selectedPlan = chosenPlan ?? plans.find((plan) => catalog[plan]);
  const product = selectedPlan && catalog[selectedPlan];
  // A subscription on hold can recover by itself, so buying another could charge twice.
  const isSuspended = entitlement.lapseReason === 'suspended';

  return (
    <PaywallLayout
      title="Fairlead Pro"
      subtitle={
        isSubscriber
          ? 'You already have Pro.\nLifetime can replace your subscription.'
          : `${getHostLimitText(hostCount, FREE_HOST_LIMIT)}\nGo Pro to save as many as you need.`
      }
      notice={actions.notice ? <Notice {...actions.notice} /> : isSuspended && <LicenceNotice />}
      action={
        <>
          {product ? (
            <Button
              title={
                actions.isPurchasing ? 'Purchasing…' : getPurchaseButtonTitle(selectedPlan, product)
              }
              isBusy={actions.isPurchasing}
              onPress={() => actions.purchase(selectedPlan)}
            />
          ) : (
            <Button
              title={catalogState.type === 'loading' ? 'Loading prices…' : 'Try again'}
              variant={catalogState.type === 'loading' ? 'tinted' : 'primary'}
              isBusy={catalogState.type === 'loading'}
              onPress={reloadCatalog}
            />
          )}
          <Text variant="caption" tone="muted" className="text-center">
            {product
              ? getRenewalTerms(selectedPlan, isSubscriber)
              : 'Every function is free. Pro removes the host limit.'}
          </Text>
        </>
      }
      links={<PaywallLinks actions={actions} />}
      onClose={onClose}
    >
      {isSubscriber && <LicenceCard />}
      <PlanList
        plans={plans}
        catalogState={catalogState}
        selectedPlan={selectedPlan}
        disabled={actions.isPurchasing}
        onSelect={(plan) => {
          haptics.playEffect('selection');
          setChosenPlan(plan);
        }}
      />
    </PaywallLayout>
  );
}
