import type { Page } from '@playwright/test';
import { getTrustScope } from '@/domain/trust';
import type { AppContext } from '@/state/app-context';
import { saveKnownHost } from '@/state/trust';
import { createFakePrivateKey } from '../../dev/key-tool.fake';
import { getFakeHostKey, type FakeServerConfig } from '../../dev/ssh-server.fake';
import { expect, test } from '../e2e/support/fixtures';
import { pressButton } from '../e2e/support/press-button';
import { getTerminal } from '../e2e/support/terminal';
import { getBox } from '../e2e/support/workspace';
import { storeTrustedHost } from '../support/fake-hosts';
import { storeHost } from '../support/store-host';
import { captureWithText } from './support/capture';

const BASTION_ADDRESS = 'gate.example.com';
const CONTROL_ADDRESS = '10.0.6.2';
const DATABASE_ADDRESS = '10.0.8.5';
const LONG_NAME = 'Harbor Dental legacy reporting database (read replica)';
const BANNER = 'Authorised use only.\nSessions are recorded and kept for 90 days.';

async function storeHosts(context: AppContext): Promise<void> {
  const bastion = await storeHost(context, {
    id: 'bastion',
    address: BASTION_ADDRESS,
    iconRef: 'logo:debian',
    privateKey: createFakePrivateKey(),
  });
  await saveKnownHost(context, getTrustScope(bastion, []), getFakeHostKey(BASTION_ADDRESS, 22));
  const control = await storeTrustedHost(
    context,
    { id: 'k8s-control', address: CONTROL_ADDRESS, iconRef: 'logo:kubernetes' },
    [bastion],
  );
  await storeTrustedHost(
    context,
    { id: 'db-primary', address: DATABASE_ADDRESS, iconRef: 'logo:postgresql' },
    [bastion, control],
  );
  await storeHost(context, {
    id: 'reporting',
    label: LONG_NAME,
    address: '10.0.6.9',
    username: '',
    jumpHostId: bastion.id,
    privateKey: createFakePrivateKey({ passphrase: 'phrase' }),
    hasPassphrase: true,
  });
  await storeHost(context, { id: 'other-client', address: CONTROL_ADDRESS });
  await storeHost(context, { id: 'orphan', jumpHostId: 'deleted' });
}

async function configureServer(page: Page, address: string, config: Partial<FakeServerConfig>) {
  await page.evaluate(
    (server) => window.fairlead.services.ssh.configureServer(server.address, server.config),
    { address, config },
  );
}

async function submitField(page: Page, label: string, text: string): Promise<void> {
  await page.getByLabel(label, { exact: true }).fill(text);
  await page.keyboard.press('Enter');
}

test.beforeEach(async ({ openApp }) => {
  await openApp({ path: '/hosts', seed: storeHosts });
});

/** The terminal refits its rows shortly after the closed banner takes their space. */
async function waitForTerminalAboveBanner(page: Page): Promise<void> {
  const banner = page.getByRole('alert').filter({ hasText: 'Connection closed' });
  await expect(async () => {
    const screenBox = await getBox(getTerminal(page).frame.locator('.xterm-screen'));
    const bannerBox = await getBox(banner);
    expect(screenBox.y + screenBox.height).toBeLessThanOrEqual(bannerBox.y);
  }).toPass();
}

test('progress, failures and a changed key', async ({ page }) => {
  await configureServer(page, CONTROL_ADDRESS, { allowsForwarding: false, banner: BANNER });
  await pressButton(page, /^db-primary/);
  await captureWithText(page, 'Forwarding refused', 'connection-failed');

  await configureServer(page, CONTROL_ADDRESS, { allowsForwarding: true });
  await configureServer(page, DATABASE_ADDRESS, { hostKeyVersion: 1 });
  await pressButton(page, 'Try again');
  await captureWithText(page, 'Replace stored key', 'connection-changed-key');

  await pressButton(page, 'Cancel');
  await captureWithText(page, 'Review key', 'connection-changed-key-blocked');

  await configureServer(page, DATABASE_ADDRESS, { fault: 'timeout' });
  await pressButton(page, 'Review key');
  await captureWithText(page, 'Sessions are recorded', 'connection-progress');
});

test('password, code and the closed banner', async ({ page }) => {
  await configureServer(page, CONTROL_ADDRESS, {
    password: 'rotated',
    authSteps: [['password'], ['keyboardInteractive']],
    banner: BANNER,
  });
  await pressButton(page, /^k8s-control/);
  await captureWithText(page, 'Password not accepted', 'connection-wrong-password');

  await pressButton(page, 'Enter password');
  await captureWithText(page, 'Save password', 'connection-password');
  await submitField(page, 'Password', 'rotated');
  await captureWithText(page, 'Verification code', 'connection-code');
  await submitField(page, 'Verification code', '123456');

  await getTerminal(page).run('seq 60');
  await getTerminal(page).run('tail pihole.log');
  await getTerminal(page).waitForText('blocked');
  await page.evaluate(() => window.fairlead.services.ssh.dropNetwork());
  await waitForTerminalAboveBanner(page);
  await captureWithText(page, 'Connection closed', 'connection-closed');
});

test('an address that another route trusts, and a deleted jump host', async ({ page }) => {
  await configureServer(page, CONTROL_ADDRESS, { hostKeyVersion: 1 });
  await pressButton(page, /^other-client/);
  await captureWithText(page, 'on another route', 'connection-trust-other-route');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');

  await pressButton(page, /^orphan/);
  await captureWithText(page, 'has been deleted', 'connection-jump-host-missing');
});

test('first use, username and passphrase', async ({ page }) => {
  await pressButton(page, /^Harbor Dental/);
  await captureWithText(page, 'ED25519 fingerprint', 'connection-trust');

  await pressButton(page, 'Trust');
  await captureWithText(page, 'Continue', 'connection-username');
  await submitField(page, 'Username', 'reports');
  await submitField(page, 'Passphrase', 'mistyped');
  await captureWithText(page, 'doesn’t unlock this key', 'connection-passphrase');

  await pressButton(page, 'Cancel');
  await captureWithText(page, 'You cancelled', 'connection-cancelled');
});
