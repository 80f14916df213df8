import InfinityIcon from 'lucide-react-native/icons/infinity';
import Laptop from 'lucide-react-native/icons/laptop';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconComponent } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/components/ui/use-layout';
import { useServices } from '@/state/app-context';
import { useTheme } from '@/theme/theme-context';

export function ProBenefits(): ReactElement {
  const { billing } = useServices();
  return (
    <View className="gap-2.5 self-center">
      <Benefit icon={InfinityIcon} text="Unlimited SSH and Remote Desktop hosts" />
      {/* Universal purchase exists only on the App Store. */}
      {billing.storeId === 'appStore' && (
        <Benefit icon={Laptop} text="Also unlocks the desktop version" />
      )}
      <Benefit icon={ShieldCheck} text="Your hosts keep working if Pro ends" />
    </View>
  );
}

function Benefit({ icon: Icon, text }: { icon: IconComponent; text: string }): ReactElement {
  const { colors } = useTheme();
  const { isShort } = useLayout();
  return (
    <View className="flex-row items-center gap-2.5">
      <Icon size={20} color={colors.primary} />
      <Text variant={isShort ? 'footnote' : 'body'} className="shrink">
        {text}
      </Text>
    </View>
  );
}
