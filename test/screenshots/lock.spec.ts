import { setPasscode, verifyPasscode } from '@/state/lock/passcode';
import { expect, test } from '../e2e/support/fixtures';
import { PASSCODE, tapPasscode } from '../e2e/support/lock';
import { capture } from './support/capture';

test('Lock screen', async ({ page, openApp }) => {
  await openApp({
    seed: async (context) => {
      await setPasscode(context, PASSCODE);
      for (const passcode of ['000001', '000002', '000003', '000004']) {
        await verifyPasscode(context, passcode);
      }
    },
  });
  await tapPasscode(page, '000');
  await capture(page, 'lock');
  await tapPasscode(page, '005');
  await expect(page.getByText('Too many tries')).toBeVisible();
  await capture(page, 'lock-countdown');
  await page.getByRole('button', { name: 'Forgot passcode' }).click();
  await capture(page, 'lock-forgot');
});

test('Security settings', async ({ page, openApp }) => {
  await openApp({ path: '/settings' });
  await page.getByRole('button', { name: 'Security' }).click();
  await capture(page, 'settings-security-off');
  await page.getByRole('switch', { name: 'App lock' }).click();
  await capture(page, 'lock-new-passcode');
  await tapPasscode(page, PASSCODE + PASSCODE);
  await expect(page.getByText('After 1 minute')).toBeVisible();
  await capture(page, 'settings-security');
});
