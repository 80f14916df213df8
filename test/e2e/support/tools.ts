import type { Locator, Page } from '@playwright/test';
import { chooseMoreAction } from './workspace';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Opens the snippet list from the More menu, which has it at every window size. */
export async function openSnippets(page: Page): Promise<Locator> {
  await chooseMoreAction(page, 'Snippets');
  return page.getByRole('dialog', { name: 'Snippets' });
}
