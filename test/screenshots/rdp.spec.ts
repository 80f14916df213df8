import type { Page } from '@playwright/test';
import type { FakeRdpServerConfig } from '../../dev/rdp-server.fake';
import { test } from '../e2e/support/fixtures';
import { pressButton } from '../e2e/support/press-button';
import { storeDesktopHost } from '../support/desktop-sessions';
import { capture, captureWithText } from './support/capture';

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
  await captureWithText(page, 'Using the remote desktop', 'rdp-guide');
  await pressButton(page, 'Got it');
  await captureWithText(page, 'This desktop is simulated', 'rdp-desktop');

  await pressButton(page, 'Keyboard');
  await page.keyboard.type('Grüße');
  await page.getByRole('switch', { name: 'ctrl' }).click();
  await captureWithText(page, 'Grüße', 'rdp-keyboard');
  await pressButton(page, 'Hide keyboard');

  await pressButton(page, 'Clipboard');
  await captureWithText(page, 'Send clipboard', 'rdp-clipboard');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Ctrl+Alt+Del');
  await captureWithText(page, 'Task Manager', 'rdp-security-screen');
  await page.keyboard.press('Escape');

  await pressButton(page, 'Sessions');
  await captureWithText(page, 'Show hosts', 'rdp-sessions');
  await pressButton(page, 'Show hosts');
  await captureWithText(page, 'Reception PC', 'rdp-host-list');
  await pressButton(page, /^Reception PC/);

  await pressButton(page, 'Pointer mode');
  await page.getByRole('radio', { name: 'Trackpad' }).click();
  await pressButton(page, 'Zoom in');
  await captureWithText(page, '150%', 'rdp-pointer-mode');
  await pressButton(page, 'Done');
  await pressButton(page, 'Hide toolbar');
  await capture(page, 'rdp-zoomed');
});

test('certificates, failures and the closed banner', async ({ page }) => {
  await captureWithText(page, 'SHA-256 fingerprint', 'rdp-trust');
  await pressButton(page, 'Trust');
  await pressButton(page, 'Got it');
  await page.evaluate(() => window.fairlead.services.rdp.dropConnections('sessionTakenOver'));
  await captureWithText(page, 'took over your session', 'rdp-closed');

  await configureServers(page, { certificateVersion: 1 });
  await pressButton(page, 'Reconnect');
  await captureWithText(page, 'Replace pinned certificate', 'rdp-changed-certificate');
  await pressButton(page, 'Cancel');
  await captureWithText(page, 'Review certificate', 'rdp-changed-certificate-blocked');

  await configureServers(page, { certificateVersion: 0, signInFault: 'accountLocked' });
  await pressButton(page, 'Review certificate');
  await captureWithText(page, 'Account locked', 'rdp-account-locked');
  await pressButton(page, 'Show last screen');
  await captureWithText(page, 'Connection closed', 'rdp-last-screen');

  await configureServers(page, { fault: 'timeout' });
  await pressButton(page, 'Reconnect');
  await captureWithText(page, 'Connecting…', 'rdp-progress');
});
