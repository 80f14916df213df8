import type { Locator, Page } from '@playwright/test';
import { getTerminal } from './terminal';

/** Taps the host's row and waits for the shell's prompt in the first terminal. */
export async function openTerminal(page: Page, hostName: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${hostName}`) }).click();
  await getTerminal(page).waitForText('$');
}

/** Chooses an action in the More menu of the tab strip. */
export async function chooseMoreAction(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: 'More', exact: true }).last().click();
  await page.getByRole('dialog').getByText(title, { exact: true }).click();
}

export function getKeyBar(page: Page): Locator {
  return page.getByRole('toolbar', { name: 'Key bar' });
}

/** Taps keys of the key bar, by label, in order. */
export async function tapKeys(page: Page, ...labels: string[]): Promise<void> {
  for (const label of labels) {
    await getKeyBar(page).getByLabel(label, { exact: true }).tap();
  }
}

/** Splits the active pane, on the same host. */
export async function splitActivePane(
  page: Page,
  direction: 'vertically' | 'horizontally',
): Promise<void> {
  await page.getByRole('button', { name: 'Split', exact: true }).click();
  await page.getByRole('button', { name: `Split ${direction}` }).click();
}

/** Drags the centre of `locator` with the mouse. */
export async function dragBy(locator: Locator, offset: { x: number; y: number }): Promise<void> {
  const { mouse } = locator.page();
  await locator.hover();
  const box = await getBox(locator);
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + offset.x, box.y + box.height / 2 + offset.y, {
    steps: 10,
  });
  await mouse.up();
}

export async function getBox(
  locator: Locator,
): Promise<{ x: number; y: number; width: number; height: number }> {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} has no bounding box`);
  }
  return box;
}
