import type { Page } from '@playwright/test';
import type { FakeRdpServerConfig } from '../../dev/rdp-server.fake';
import { expect, test } from '../e2e/support/fixtures';
import { storeDesktopHost } from '../support/desktop-sessions';
import { capture } from './support/capture';

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

async function captureWithText(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).last()).toBeVisible();
  await capture(page, `rdp-${name}`);
}

async function configureServers(page: Page, changes: Partial<FakeRdpServerConfig>): Promise<void> {
  await page.evaluate((config) => window.fairlead.services.rdp.configureServers(config), changes);
}

test.beforeEach(async ({ page, openApp }) => {
  await openApp({
    path: '/hosts',
    seed: (context) =>
      storeDesktopHost(context, { label: 'Reception PC', iconRef: 'logo:windows' }),
  });
  await pressButton(page, /^Reception PC/);
});

test('the desktop and its controls', async ({ page }) => {
  await pressButton(page, 'Trust');
  await captureWithText(page, 'Using the remote desktop', 'guide');
  await pressButton(page, 'Got it');
  await captureWithText(page, 'This desktop is simulated', 'desktop');

  await pressButton(page, 'Keyboard');
  await page.keyboard.type('Grüße');
  await page.getByRole('switch', { name: 'ctrl' }).click();
  await captureWithText(page, 'Grüße', 'keyboard');
  await pressButton(page, 'Hide keyboard');

  await pressButton(page, 'Clipboard');
  await captureWithText(page, 'Send clipboard', 'clipboard');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Ctrl+Alt+Del');
  await captureWithText(page, 'Task Manager', 'security-screen');
  await page.keyboard.press('Escape');

  await pressButton(page, 'Sessions');
  await captureWithText(page, 'Show hosts', 'sessions');
  await pressButton(page, 'Show hosts');
  await captureWithText(page, 'Reception PC', 'host-list');
  await pressButton(page, /^Reception PC/);

  await pressButton(page, 'Pointer mode');
  await page.getByRole('radio', { name: 'Trackpad' }).click();
  await pressButton(page, 'Zoom in');
  await captureWithText(page, '150%', 'pointer-mode');
  await pressButton(page, 'Done');
  await pressButton(page, 'Hide toolbar');
  await capture(page, 'rdp-zoomed');
});

test('certificates, failures and the closed banner', async ({ page }) => {
  await captureWithText(page, 'SHA-256 fingerprint', 'trust');
  await pressButton(page, 'Trust');
  await pressButton(page, 'Got it');
  await page.evaluate(() => window.fairlead.services.rdp.dropConnections('sessionTakenOver'));
  await captureWithText(page, 'took over your session', 'closed');

  await configureServers(page, { certificateVersion: 1 });
  await pressButton(page, 'Reconnect');
  await captureWithText(page, 'Replace pinned certificate', 'changed-certificate');
  await pressButton(page, 'Cancel');
  await captureWithText(page, 'Review certificate', 'changed-certificate-blocked');

  await configureServers(page, { certificateVersion: 0, signInFault: 'accountLocked' });
  await pressButton(page, 'Review certificate');
  await captureWithText(page, 'Account locked', 'account-locked');
  await pressButton(page, 'Show last screen');
  await captureWithText(page, 'Connection closed', 'last-screen');

  await configureServers(page, { fault: 'timeout' });
  await pressButton(page, 'Reconnect');
  await captureWithText(page, 'Connecting…', 'progress');
});
