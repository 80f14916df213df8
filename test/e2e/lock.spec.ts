import { setPasscode } from '@/state/lock/passcode';
import { storeServerHost } from '../engine/support/server-hosts';
import { createTestHost, storeTestRecords } from '../support/test-records';
import { expect, test } from './support/fixtures';
import { leaveApp, PASSCODE, tapPasscode } from './support/lock';
import { getTerminal } from './support/terminal';

const getLockScreen = (page) => page.getByRole('heading', { name: 'Fairlead is locked' });

async function seedLockedApp(context) {
  await storeTestRecords(context, { hosts: [createTestHost({ label: 'payroll', pinned: true })] });
  await setPasscode(context, PASSCODE);
}

async function openShellAndLock({ page, openApp, servers }) {
  const server = await servers.startSshServer();
  await openApp({
    live: true,
    seed: async (context) => {
      await storeServerHost(context, server, { label: 'web', pinned: true });
      await setPasscode(context, PASSCODE);
    },
  });
  await tapPasscode(page, PASSCODE);
  await page.getByRole('button', { name: /^web/ }).click();
  const terminal = getTerminal(page);
  await terminal.waitForText(server.prompt.trim());
  await terminal.run('marker=$((6 * 7)); echo set-$marker');
  await terminal.waitForText('set-42');
  await leaveApp(page, 120_000);
  await expect(getLockScreen(page)).toBeVisible();
  return terminal;
}

test('acceptance 10: two minutes in the background with a 60 s delay show the Lock screen', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/settings' });
  await page.getByRole('button', { name: 'Security' }).click();
  await page.getByRole('switch', { name: 'App lock' }).click();
  await tapPasscode(page, PASSCODE);
  await expect(page.getByText('Confirm the passcode')).toBeVisible();
  await tapPasscode(page, PASSCODE);
  await expect(page.getByRole('button', { name: 'Lock delay After 1 minute' })).toBeVisible();

  await leaveApp(page, 120_000);

  await expect(getLockScreen(page)).toBeVisible();
});

test('a shell that was open before the lock is the same shell after it', async ({
  page,
  openApp,
  servers,
}) => {
  const terminal = await openShellAndLock({ page, openApp, servers });
  await tapPasscode(page, PASSCODE);
  await expect(getLockScreen(page)).toBeHidden();

  await terminal.run('echo still-$marker');

  await terminal.waitForText('still-42');
});

test('keys typed at the Lock screen do not reach the shell', async ({ page, openApp, servers }) => {
  const terminal = await openShellAndLock({ page, openApp, servers });
  await page.keyboard.type('intruder');
  await page.keyboard.type(PASSCODE);
  await expect(getLockScreen(page)).toBeHidden();

  await terminal.run('echo after-$marker');
  await terminal.waitForText('after-42');

  expect(await terminal.readText()).not.toContain('intruder');
});

test('a link to a tab shows nothing behind the lock', async ({ page, openApp }) => {
  await openApp({ seed: seedLockedApp, path: '/hosts' });
  await expect(getLockScreen(page)).toBeVisible();

  expect(await page.locator('body').ariaSnapshot()).not.toContain('payroll');
});

test('an open editor keeps its draft behind the lock', async ({ page, openApp }) => {
  await openApp({ seed: seedLockedApp });
  await tapPasscode(page, PASSCODE);
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByLabel('Address').fill('draft.example.com');
  await leaveApp(page, 120_000);
  await expect(page.getByLabel('Address')).toBeHidden();

  await tapPasscode(page, PASSCODE);

  await expect(page.getByLabel('Address')).toBeVisible();
  await expect(page.getByLabel('Address')).toHaveValue('draft.example.com');
});

test('Forgot passcode erases the hosts and the lock', async ({ page, openApp }) => {
  await openApp({ seed: seedLockedApp });
  await page.getByRole('button', { name: 'Forgot passcode' }).click();
  await page.getByRole('button', { name: 'Erase everything' }).click();

  await expect(page.getByRole('button', { name: 'Add your first host' })).toBeVisible();
});
