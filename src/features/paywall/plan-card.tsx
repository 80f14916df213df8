import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { mergeClasses } from '@/components/ui/class-names';
import { Text } from '@/components/ui/text';
import type { Plan, Product } from '@/domain/products';
import { useTheme } from '@/theme/theme-context';
import { getPlanSubtitle, PLAN_TITLES } from './plan-text';

const CARD_CLASSES =
  'min-h-[64px] flex-row items-center gap-3 rounded-card border-2 border-card bg-card px-3.5 py-2';

interface PlanCardProps {
  plan: Plan;
  product: Product;
  savingPercent: number | null;
  isChecked: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function PlanCard({
  plan,
  product,
  savingPercent,
  isChecked,
  disabled,
  onPress,
}: PlanCardProps): ReactElement {
  const { colors } = useTheme();
  const Icon = isChecked ? CircleCheck : Circle;
  return (
    <Pressable
      role="radio"
      aria-checked={isChecked}
      disabled={disabled}
      onPress={onPress}
      className={mergeClasses(
        CARD_CLASSES,
        'active:opacity-70',
        isChecked && 'border-primary',
        disabled && !isChecked && 'opacity-40',
      )}
    >
      <Icon size={22} color={isChecked ? colors.primary : colors.muted} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="label">{PLAN_TITLES[plan]}</Text>
          {savingPercent !== null && <Badge title={`Save ${savingPercent}%`} />}
        </View>
        <Text variant="caption" tone="muted">
          {getPlanSubtitle(plan, product)}
        </Text>
      </View>
      <Text variant="headline" className="max-w-[45%] text-right">
        {product.displayPrice}
      </Text>
    </Pressable>
  );
}

export function PlanCardSkeleton(): ReactElement {
  return (
    <View aria-hidden className={CARD_CLASSES}>
      <View className="h-[22px] w-[22px] rounded-full bg-muted/15" />
      <View className="flex-1 gap-2">
        <View className="h-3 w-20 rounded-full bg-muted/15" />
        <View className="h-2.5 w-36 rounded-full bg-muted/15" />
      </View>
      <View className="h-4 w-14 rounded-full bg-muted/15" />
    </View>
  );
}
