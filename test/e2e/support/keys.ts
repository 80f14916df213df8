import { expect, type Page } from '@playwright/test';

/** Opens the sheet that generates or imports a key, from the Keys tab's list. */
export async function openNewKeySheet(
  page: Page,
  title: 'Generate a key' | 'Import a key',
): Promise<void> {
  await page.getByRole('tab', { name: 'Keys' }).click();
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('dialog', { name: 'Add a key' }).getByText(title).click();
}

/** Generates a key through the interface, and returns its authorized_keys line. */
export async function generateKey(
  page: Page,
  name: string,
  type: 'ED25519' | 'RSA 4096' = 'ED25519',
): Promise<string> {
  await openNewKeySheet(page, 'Generate a key');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('radio', { name: type }).click();
  await page.getByRole('button', { name: 'Generate', exact: true }).click();
  // The search for RSA primes has no upper bound, so this waits as long as the test may run.
  await expect(page.getByRole('heading', { name })).toBeVisible({ timeout: 0 });
  return page.getByText(/^ssh-\S+ AAAA/).innerText();
}
