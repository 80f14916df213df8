import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { mergeClasses } from '@/components/ui/class-names';
import { Notice } from '@/components/ui/notice';
import { useLayout } from '@/components/ui/use-layout';
import { useTheme } from '@/theme/theme-context';
import { LicenceCard } from './licence-card';
import { LicenceNotice } from './licence-notice';
import { PaywallLayout } from './paywall-layout';
import { PaywallLinks } from './paywall-links';
import { useStoreActions } from './use-store-actions';

interface PaywallConfirmationProps {
  title: string;
  onClose: () => void;
}

export function PaywallConfirmation({ title, onClose }: PaywallConfirmationProps): ReactElement {
  const { colors } = useTheme();
  const { isShort } = useLayout();
  const actions = useStoreActions();

  return (
    <PaywallLayout
      isCentered
      title={title}
      subtitle={'Thank you for supporting Fairlead.\nSave as many hosts as you need.'}
      logoBadge={
        <View
          className={mergeClasses(
            'absolute -bottom-1.5 -right-2 items-center justify-center rounded-full border-2 border-background bg-success',
            isShort ? 'h-5 w-5' : 'h-7 w-7',
          )}
        >
          <Check size={isShort ? 12 : 16} color={colors.background} />
        </View>
      }
      notice={actions.notice && <Notice {...actions.notice} />}
      action={<Button title="Done" onPress={onClose} />}
      links={<PaywallLinks actions={actions} />}
      onClose={onClose}
    >
      <LicenceNotice />
      <LicenceCard />
    </PaywallLayout>
  );
}
