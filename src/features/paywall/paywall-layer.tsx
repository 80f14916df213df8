import { useAtomValue } from 'jotai';
import { useEffect, useState, type ReactElement } from 'react';
import { SheetFrame } from '@/components/ui/sheet-frame';
import { useLayout } from '@/components/ui/use-layout';
import { isUpgrade } from '@/domain/entitlement';
import { PRODUCT_IDS } from '@/domain/products';
import { proUpgradePrompts } from '@/sessions/feature-prompts';
import { useAppContext } from '@/state/app-context';
import { entitlementAtom } from '@/state/entitlement';
import { PaywallConfirmation } from './paywall-confirmation';
import { PaywallOffer } from './paywall-offer';

/**
 * Answers `requestProUpgrade`. It answers the moment Pro is unlocked, whether by a purchase, a
 * restore or a late approval, so the caller saves its draft while the confirmation still shows.
 */
export function PaywallLayer(): ReactElement | null {
  const { store, services } = useAppContext();
  const { isCompact, isShort } = useLayout();
  const prompt = useAtomValue(proUpgradePrompts.currentAtom);
  const { tier, productId } = useAtomValue(entitlementAtom);
  const [hasUpgraded, setHasUpgraded] = useState(false);

  useEffect(() => {
    if (!prompt) {
      return;
    }
    let previous = store.get(entitlementAtom);
    if (previous.tier === 'pro' && prompt.request === 'hostLimit') {
      prompt.respond(true);
      return;
    }
    return store.sub(entitlementAtom, () => {
      const current = store.get(entitlementAtom);
      if (isUpgrade(previous, current)) {
        services.haptics.playEffect('success');
        setHasUpgraded(true);
        prompt.respond(true);
      }
      previous = current;
    });
  }, [prompt, services, store]);

  if (!prompt && !hasUpgraded) {
    return null;
  }

  const isPro = tier === 'pro';
  const close = (): void => {
    setHasUpgraded(false);
    prompt?.respond(isPro ? true : null);
  };

  return (
    <SheetFrame
      label="Fairlead Pro"
      variant={isCompact || isShort ? 'editor' : 'prompt'}
      avoidsKeyboard={false}
      onClose={close}
    >
      {isPro && (hasUpgraded || productId === PRODUCT_IDS.lifetime) ? (
        <PaywallConfirmation
          title={hasUpgraded ? 'Pro is unlocked' : 'You already have Pro'}
          onClose={close}
        />
      ) : (
        <PaywallOffer onClose={close} />
      )}
    </SheetFrame>
  );
}
