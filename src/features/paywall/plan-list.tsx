import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import { getAnnualSavingPercent, type Plan } from '@/domain/products';
import { useServices } from '@/state/app-context';
import { getCatalogFailureText } from './outcome-text';
import { PlanCard, PlanCardSkeleton } from './plan-card';
import { PLAN_TITLES } from './plan-text';
import type { CatalogState } from './use-catalog';

interface PlanListProps {
  plans: readonly Plan[];
  catalogState: CatalogState;
  selectedPlan: Plan | undefined;
  disabled: boolean;
  onSelect: (plan: Plan) => void;
}

export function PlanList({
  plans,
  catalogState,
  selectedPlan,
  disabled,
  onSelect,
}: PlanListProps): ReactElement {
  const { billing } = useServices();

  if (catalogState.type === 'loading') {
    return (
      <View className="gap-2">
        {plans.map((plan) => (
          <PlanCardSkeleton key={plan} />
        ))}
      </View>
    );
  }

  if (catalogState.type === 'failed') {
    const { title, message } = getCatalogFailureText(catalogState.code, billing.storeId);
    return (
      <View role="alert">
        <EmptyState
          icon={catalogState.code === 'notAllowed' ? Lock : CloudOff}
          title={title}
          message={message}
          className="min-h-[208px] rounded-card bg-card py-4"
        />
      </View>
    );
  }

  const { catalog } = catalogState;
  const missingTitles = plans.filter((plan) => !catalog[plan]).map((plan) => PLAN_TITLES[plan]);
  return (
    <View className="gap-2">
      <View role="radiogroup" aria-label="Plan" className="gap-2">
        {plans.map(
          (plan) =>
            catalog[plan] && (
              <PlanCard
                key={plan}
                plan={plan}
                product={catalog[plan]}
                savingPercent={plan === 'annual' ? getAnnualSavingPercent(catalog) : null}
                isChecked={plan === selectedPlan}
                disabled={disabled}
                onPress={() => onSelect(plan)}
              />
            ),
        )}
      </View>
      {missingTitles.length > 0 && (
        <Text variant="footnote" tone="muted" className="pt-1 text-center">
          {`${missingTitles.join(' and ')} ${missingTitles.length > 1 ? 'aren’t' : 'isn’t'} available right now.`}
        </Text>
      )}
    </View>
  );
}
