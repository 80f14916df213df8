import type { ReactElement } from 'react';
import {
  DEFAULT_BILLING_OPTIONS,
  type FakeBilling,
  type FakeBillingOptions,
} from '../billing.fake';
import { ConfigSection, type ConfigSwitch } from './config-section';

const SWITCHES: ConfigSwitch<FakeBillingOptions>[] = [
  ['Act as Google Play', 'storeId', 'googlePlay'],
  ['Answer slowly', 'availability', 'slow'],
  ['Never answer', 'availability', 'unresponsive'],
  ['Unreachable', 'availability', 'unreachable'],
  ['Forbid purchases', 'canMakePayments', false],
  ['Omit the monthly plan', 'missingPlans', ['monthly']],
  ['Cancel purchases', 'purchaseBehavior', 'cancel'],
  ['Decline purchases', 'purchaseBehavior', 'decline'],
  ['Hold purchases for approval', 'purchaseBehavior', 'pend'],
  ['Keep the purchase sheet open', 'purchaseBehavior', 'hang'],
  ['Fail verification', 'purchaseBehavior', 'unverified'],
];

export function BillingControls({ billing }: { billing: FakeBilling }): ReactElement {
  return (
    <ConfigSection
      title="Store"
      switches={SWITCHES}
      initialConfig={billing.options}
      defaultConfig={DEFAULT_BILLING_OPTIONS}
      onChange={(changes) => billing.configure(changes)}
      actions={{
        'Grant annual': () => billing.grant('annual'),
        'Grant lifetime': () => billing.grant('lifetime'),
        'Subscribe on another device': () => billing.grantOnAnotherDevice(),
        'Approve the pending purchase': () => billing.approvePendingPurchase(),
        'Cancel renewal': () => billing.cancelRenewal(),
        'Start a grace period': () => billing.enterGracePeriod(),
        'Put on hold': () => billing.lapse('suspended'),
        Lapse: () => billing.lapse(),
        Refund: () => billing.refund(),
      }}
    />
  );
}
