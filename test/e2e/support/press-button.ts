import type { Page } from '@playwright/test';

/** Presses the last button with exactly this name, which is the one in the topmost layer. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}
