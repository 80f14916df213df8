import { useAtomValue } from 'jotai';
import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Plan } from '@/domain/products';
import { useAppContext } from '@/state/app-context';
import { hasPendingPurchaseAtom, isProAtom } from '@/state/entitlement';
import { isLockedAtom } from '@/state/lock/lock-record';
import { purchasePlan, restorePurchases, type StoreOutcome } from '@/state/purchases';
import { getOutcomeText, type NoticeText } from './outcome-text';

type StoreAction = 'purchase' | 'restore';

export interface StoreActions {
  isPurchasing: boolean;
  isRestoring: boolean;
  /** The result of the latest action. Before any, a purchase that the store holds as pending. */
  notice: NoticeText | null;
  purchase: (plan: Plan) => void;
  restore: () => void;
}

/** Ignores a second tap while an action runs. Restore stays available during a purchase. */
export function useStoreActions(): StoreActions {
  const context = useAppContext();
  const { storeId } = context.services.billing;
  const hasPendingPurchase = useAtomValue(hasPendingPurchaseAtom);
  const isPro = useAtomValue(isProAtom);
  const runningActions = useRef(new Set<StoreAction>());
  const [busyActions, setBusyActions] = useState<StoreAction[]>([]);
  const [lastResult, setLastResult] = useState<{ outcome: StoreOutcome; isPro: boolean } | null>(
    null,
  );

  async function runAction(action: StoreAction, run: () => Promise<StoreOutcome>): Promise<void> {
    if (runningActions.current.has(action)) {
      return;
    }
    runningActions.current.add(action);
    setBusyActions([...runningActions.current]);
    setLastResult(null);

    const outcome = await run();

    runningActions.current.delete(action);
    setBusyActions([...runningActions.current]);
    setLastResult({ outcome, isPro: context.store.get(isProAtom) });
    const text = getOutcomeText(outcome, storeId);
    if (text && !context.store.get(isLockedAtom)) {
      AccessibilityInfo.announceForAccessibility(text.title);
    }
  }

  // A later change of tier makes a result such as "Nothing to restore" untrue.
  const currentOutcome = lastResult?.isPro === isPro ? lastResult.outcome : null;
  const shownOutcome = currentOutcome ?? (hasPendingPurchase ? 'pending' : null);
  return {
    isPurchasing: busyActions.includes('purchase'),
    isRestoring: busyActions.includes('restore'),
    notice: shownOutcome && getOutcomeText(shownOutcome, storeId),
    purchase: (plan) => void runAction('purchase', () => purchasePlan(context, plan)),
    restore: () => void runAction('restore', () => restorePurchases(context)),
  };
}
