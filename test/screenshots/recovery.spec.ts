import { expect, test } from '../e2e/support/fixtures';
import { pressButton } from '../e2e/support/press-button';
import { capture } from './support/capture';

test('a screen that fails to render', async ({ page, openApp, expectedErrors }) => {
  expectedErrors.push(/appInfo\.storeUrl is unavailable/);
  await openApp({ path: '/settings' });
  await page.evaluate(() => {
    Object.defineProperty(window.fairlead.services.appInfo, 'storeUrl', {
      get: () => {
        throw new Error('appInfo.storeUrl is unavailable');
      },
    });
  });

  await pressButton(page, 'Updates');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await capture(page, 'recovery');
});

test('storage that cannot be read at launch', async ({ page, openApp }) => {
  // The dev entry assigns `fairlead` before the app starts to read.
  await page.addInitScript(() => {
    Object.defineProperty(window, 'fairlead', {
      set: ({ services }: Window['fairlead']) => {
        services.keyValueStore.listKeys = () => Promise.reject(new Error('listKeys failed'));
      },
    });
  });

  await openApp();
  await expect(page.getByText('Couldn’t open your data')).toBeVisible();
  await capture(page, 'recovery-storage');
});
