import { useAtomValue } from 'jotai';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Logo } from '@/components/ui/logo';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { formatFreeHostCount, PRODUCT_IDS } from '@/domain/products';
import { requestProUpgrade } from '@/sessions/feature-prompts';
import { useAppContext } from '@/state/app-context';
import { hostsAtom } from '@/state/collections';
import {
  entitlementAtom,
  isEntitlementStaleAtom,
  isProAtom,
  refreshEntitlement,
} from '@/state/entitlement';
import { FREE_HOST_LIMIT } from '@/state/host-limit';
import { useTheme } from '@/theme/theme-context';
import { LegalSheet } from './legal-sheet';
import type { LegalPage } from './legal-text';
import { LicenceCard } from './licence-card';
import { LicenceNotice } from './licence-notice';
import { formatLastVerified, hasManageableSubscription } from './licence-text';
import { STORE_NAMES } from './plan-text';
import { useManageSubscription } from './use-manage-subscription';
import { useStoreActions } from './use-store-actions';

/** The content of Settings → Licence. Its parent scrolls. */
export function LicenceSettings(): ReactElement {
  const context = useAppContext();
  const entitlement = useAtomValue(entitlementAtom);
  const isStale = useAtomValue(isEntitlementStaleAtom);
  const [legalPage, setLegalPage] = useState<LegalPage | null>(null);
  const storeName = STORE_NAMES[context.services.billing.storeId];

  useEffect(() => void refreshEntitlement(context), [context]);

  return (
    <View className="gap-5">
      <TierCard />
      <LicenceNotice />
      <Section
        title="Details"
        footer={isStale ? `Couldn’t check with ${storeName}. Your plan is unchanged.` : undefined}
      >
        <LicenceCard>
          <Row
            title="Last verified"
            value={formatLastVerified(entitlement.lastVerifiedAt, new Date())}
          />
        </LicenceCard>
      </Section>
      <PurchasesSection />
      <Section title="Legal">
        <Card>
          <Row title="Terms of Use" hasChevron onPress={() => setLegalPage('terms')} />
          <Row title="Privacy Policy" hasChevron onPress={() => setLegalPage('privacy')} />
        </Card>
      </Section>
      {legalPage && <LegalSheet page={legalPage} onClose={() => setLegalPage(null)} />}
    </View>
  );
}

function TierCard(): ReactElement {
  const context = useAppContext();
  const isPro = useAtomValue(isProAtom);
  const hostCount = useAtomValue(hostsAtom).size;

  return (
    <Card hasDividers={false} className="gap-4 p-4">
      <View className="flex-row items-center gap-3.5">
        <Logo size={52} />
        <View className="flex-1 gap-0.5">
          <Text variant="headline">{isPro ? 'Fairlead Pro' : 'Fairlead Free'}</Text>
          <Text variant="footnote" tone="muted">
            {isPro
              ? 'Every function, unlimited hosts'
              : formatFreeHostCount(hostCount, FREE_HOST_LIMIT)}
          </Text>
        </View>
        {isPro && <Badge title="Active" tone="success" />}
      </View>
      {!isPro && (
        <Button title="Go Pro" onPress={() => void requestProUpgrade(context, 'browsing')} />
      )}
    </Card>
  );
}

function PurchasesSection(): ReactElement {
  const context = useAppContext();
  const { colors } = useTheme();
  const entitlement = useAtomValue(entitlementAtom);
  const { isRestoring, notice, restore } = useStoreActions();
  const manageSubscription = useManageSubscription();
  const { storeId } = context.services.billing;
  const desktopText = storeId === 'appStore' ? ' It also unlocks the desktop version.' : '';

  return (
    <Section
      title="Purchases"
      footer={`A purchase belongs to your account in ${STORE_NAMES[storeId]}.${desktopText}`}
    >
      <Card>
        {hasManageableSubscription(entitlement) && (
          <Row title="Manage subscription" hasChevron onPress={manageSubscription} />
        )}
        {entitlement.tier === 'pro' && entitlement.productId !== PRODUCT_IDS.lifetime && (
          <Row
            title="Switch to Lifetime"
            hasChevron
            onPress={() => void requestProUpgrade(context, 'browsing')}
          />
        )}
        <Row
          title="Restore"
          tone="primary"
          trailing={
            isRestoring && <ActivityIndicator aria-label="Restoring" color={colors.muted} />
          }
          onPress={restore}
        />
      </Card>
      {notice && <Notice {...notice} />}
    </Section>
  );
}
