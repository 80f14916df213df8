import { useState, type ReactElement } from 'react';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import {
  DEFAULT_BILLING_OPTIONS,
  type FakeBilling,
  type FakeBillingOptions,
} from '../billing.fake';

function createSwitch<Field extends keyof FakeBillingOptions>(
  title: string,
  field: Field,
  value: FakeBillingOptions[Field],
) {
  return { title, field, value };
}

const SWITCHES = [
  createSwitch('Act as Google Play', 'storeId', 'googlePlay'),
  createSwitch('Answer slowly', 'availability', 'slow'),
  createSwitch('Never answer', 'availability', 'unresponsive'),
  createSwitch('Unreachable', 'availability', 'unreachable'),
  createSwitch('Forbid purchases', 'canMakePayments', false),
  createSwitch('Omit the monthly plan', 'missingPlans', ['monthly']),
  createSwitch('Cancel purchases', 'purchaseBehavior', 'cancel'),
  createSwitch('Decline purchases', 'purchaseBehavior', 'decline'),
  createSwitch('Hold purchases for approval', 'purchaseBehavior', 'pend'),
  createSwitch('Keep the purchase sheet open', 'purchaseBehavior', 'hang'),
  createSwitch('Fail verification', 'purchaseBehavior', 'unverified'),
];

const ACTIONS: Record<string, (billing: FakeBilling) => void> = {
  'Grant annual': (billing) => billing.grant('annual'),
  'Grant lifetime': (billing) => billing.grant('lifetime'),
  'Subscribe on another device': (billing) => billing.grantOnAnotherDevice(),
  'Approve the pending purchase': (billing) => billing.approvePendingPurchase(),
  'Cancel renewal': (billing) => billing.cancelRenewal(),
  'Start a grace period': (billing) => billing.enterGracePeriod(),
  'Put on hold': (billing) => billing.lapse('suspended'),
  Lapse: (billing) => billing.lapse(),
  Refund: (billing) => billing.refund(),
};

export function BillingControls({ billing }: { billing: FakeBilling }): ReactElement {
  const [options, setOptions] = useState(billing.options);

  return (
    <Section title="Store">
      {SWITCHES.map(({ title, field, value }) => (
        <SwitchRow
          key={title}
          title={title}
          value={options[field] === value}
          onValueChange={(isOn) => {
            billing.configure({ [field]: isOn ? value : DEFAULT_BILLING_OPTIONS[field] });
            setOptions(billing.options);
          }}
        />
      ))}
      {Object.entries(ACTIONS).map(([title, runAction]) => (
        <Row key={title} title={title} tone="primary" onPress={() => runAction(billing)} />
      ))}
    </Section>
  );
}
