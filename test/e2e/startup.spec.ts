import { storeServerHost } from '../engine/support/server-hosts';
import { expect, test } from './support/fixtures';
import { getTerminal } from './support/terminal';

test('connects with the stored host, key and trust after a restart', async ({
  page,
  openApp,
  servers,
}) => {
  const server = await servers.startSshServer({ name: 'web' });
  await openApp({
    live: true,
    path: '/hosts',
    seed: (context) => storeServerHost(context, server),
  });
  const hostLabel = page.getByText('web', { exact: true });
  await expect(hostLabel).toBeVisible();

  await page.reload();
  await hostLabel.click();

  await getTerminal(page).waitForText('tester@web$');
});
