import X from 'lucide-react-native/icons/x';
import { useId, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { mergeClasses } from '@/components/ui/class-names';
import { IconButton } from '@/components/ui/icon-button';
import { Logo } from '@/components/ui/logo';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/components/ui/use-layout';
import { useTheme } from '@/theme/theme-context';
import { ProBenefits } from './pro-benefits';

interface PaywallLayoutProps {
  title: string;
  subtitle: string;
  /** Centres the content in spare height. Leave it off for content that changes size. */
  isCentered?: boolean;
  /** Drawn on the corner of the logo. */
  logoBadge?: ReactNode;
  /** In a short window it replaces the benefits; otherwise it sits above `action`. */
  notice: ReactNode;
  /** The main button and its terms. They stay visible while the rest scrolls. */
  action: ReactNode;
  links: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** One column, or two side by side on a phone in landscape. */
export function PaywallLayout({
  title,
  subtitle,
  isCentered = false,
  logoBadge,
  notice,
  action,
  links,
  onClose,
  children,
}: PaywallLayoutProps): ReactElement {
  const { isShort } = useLayout();
  const header = (
    <View className="items-center">
      <View>
        <Logo size={isShort ? 44 : 64} />
        {logoBadge}
      </View>
      <Text
        role="heading"
        variant={isShort ? 'title' : 'display'}
        className={isShort ? 'mt-2 text-center' : 'mt-3.5 text-center'}
      >
        {title}
      </Text>
      <Text variant={isShort ? 'footnote' : 'body'} tone="muted" className="mt-1 text-center">
        {subtitle}
      </Text>
    </View>
  );

  return (
    <>
      <Glow />
      {isShort ? (
        <View className="flex-1 flex-row gap-4 px-4">
          <View className="w-[45%]">
            <ScrollView
              alwaysBounceVertical={false}
              contentContainerClassName={mergeClasses(
                'gap-3 pt-4',
                isCentered && 'grow justify-center',
              )}
            >
              {header}
              {notice || <ProBenefits />}
            </ScrollView>
            {links}
          </View>
          <View className="flex-1 gap-2 pb-3">
            <ScrollView
              alwaysBounceVertical={false}
              contentContainerClassName={mergeClasses(
                'gap-2 pt-4',
                isCentered && 'grow justify-center',
              )}
            >
              {children}
            </ScrollView>
            {action}
          </View>
        </View>
      ) : (
        <>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerClassName={mergeClasses(
              'gap-5 px-5 pb-3 pt-8',
              isCentered && 'grow justify-center',
            )}
          >
            {header}
            <ProBenefits />
            <View className="gap-3">{children}</View>
          </ScrollView>
          <View className="gap-2.5 px-5 pt-2">
            {notice}
            {action}
          </View>
          <View className="pb-2">{links}</View>
        </>
      )}
      <IconButton
        label="Close"
        icon={X}
        variant="card"
        onPress={onClose}
        className="absolute left-4 top-3.5"
      />
    </>
  );
}

function Glow(): ReactElement {
  const gradientId = useId();
  const { primary } = useTheme().colors;
  return (
    <View aria-hidden className="absolute inset-x-0 top-0 h-[320px]">
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx={50} cy={0} r={100} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={primary} stopOpacity={0.28} />
            <Stop offset={0.5} stopColor={primary} stopOpacity={0.08} />
            <Stop offset={1} stopColor={primary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
