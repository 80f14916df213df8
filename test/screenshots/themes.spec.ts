import { THEMES } from '@/theme/themes';
import { expect, test } from '../e2e/support/fixtures';
import { getTerminal } from '../e2e/support/terminal';
import { capture } from './support/capture';

const TIMEOUT_MS = 300_000;

test('Settings, Home and a terminal in every theme', async ({ page, openApp }) => {
  test.setTimeout(TIMEOUT_MS);
  const showTab = (name: string) => page.getByRole('tab', { name, exact: true }).click();
  await openApp({ scenario: 'sample' });
  await showTab('Settings');
  await page.getByRole('button', { name: 'Appearance' }).click();

  for (const [index, { id, name }] of THEMES.entries()) {
    const themeCard = page.getByRole('radio', { name, exact: true });
    await themeCard.click();
    await expect(themeCard).toBeChecked();
    await capture(page, `theme-${id}-settings`);

    await showTab('Home');
    await capture(page, `theme-${id}-home`);

    await page
      .getByRole('button', { name: /^bastion/ })
      .first()
      .click();
    await getTerminal(page).waitForText('$');
    if (index === 0) {
      await getTerminal(page).run('systemctl status nginx');
      await getTerminal(page).run('git log --oneline -3');
    }
    await capture(page, `theme-${id}-terminal`);

    // In a compact or short window the workspace covers the tabs.
    const handle = page.getByRole('button', { name: 'Show host list' });
    if (await handle.isVisible()) {
      await handle.click();
    }
    await showTab('Settings');
  }
});
