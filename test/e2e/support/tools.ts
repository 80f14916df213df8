import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Opens the snippet list from the More menu, which has it at every window size. */
export async function openSnippets(page: Page): Promise<Locator> {
  await getButton(page, 'More').last().click();
  await getButton(page.getByRole('dialog'), 'Snippets').click();
  return page.getByRole('dialog', { name: 'Snippets' });
}

export async function toggleTypeInAllPanes(page: Page): Promise<void> {
  await getButton(page, 'More').last().click();
  await page.getByRole('radio', { name: 'Type in all panes' }).click();
}
