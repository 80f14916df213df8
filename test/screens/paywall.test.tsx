import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import type { FakeBillingOptions } from '../../dev/billing.fake';
import { grantPro } from '../support/grant-pro';
import { renderApp } from '../support/render-app';
import { pressTab, pressText } from '../support/screen-actions';

async function renderLicence(options?: Parameters<typeof renderApp>[0]) {
  const services = await renderApp(options);
  await pressTab('Settings');
  await pressText('Licence');
  return services;
}

async function renderPaywall(options: Partial<FakeBillingOptions>) {
  const services = await renderLicence();
  services.billing.configure(options);
  await pressText('Go Pro');
  return services;
}

describe('Paywall', () => {
  it('shows no message when the purchase is cancelled', async () => {
    await renderPaywall({ purchaseBehavior: 'cancel' });
    await screen.findByText('Subscribe for $19.99 a year');
    const textCount = screen.getAllByText(/./).length;

    await pressText('Subscribe for $19.99 a year');
    await screen.findByText('Subscribe for $19.99 a year');

    expect(screen.getAllByText(/./)).toHaveLength(textCount);
  });

  it('restores when purchases are not allowed', async () => {
    const { billing } = await renderPaywall({ canMakePayments: false });
    billing.grantOnAnotherDevice();
    await screen.findByText('Purchases aren’t allowed');

    await fireEventAsync.press(screen.getByLabelText('Restore'));

    expect(await screen.findByText('Pro is unlocked')).toBeOnTheScreen();
  });

  it('does not mention the desktop version on Google Play', async () => {
    await renderPaywall({ storeId: 'googlePlay' });

    await screen.findByText('Your hosts keep working if Pro ends');

    expect(screen.queryByText(/desktop version/)).not.toBeOnTheScreen();
  });
});

describe('Licence', () => {
  it('tells a subscriber who buys lifetime to cancel the subscription', async () => {
    await renderLicence({ prepare: grantPro });

    await pressText('Switch to Lifetime');
    await pressText('Buy for $49.99');
    await pressText('Done');

    expect(await screen.findByText('Cancel your subscription')).toBeOnTheScreen();
  });

  it('opens subscription management in the store', async () => {
    const { billing } = await renderLicence({ prepare: grantPro });

    await pressText('Manage subscription');

    await waitFor(() => expect(billing.managementOpenCount).toBe(1));
  });
});
