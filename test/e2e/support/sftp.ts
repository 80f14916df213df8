import { expect, type Locator, type Page } from '@playwright/test';
import { chooseMenuAction } from './hosts';
import { getBox } from './workspace';

export function getDevicePane(page: Page): Locator {
  return page.getByRole('region', { name: 'Device files' });
}

export function getServerPane(page: Page): Locator {
  return page.getByRole('region', { name: 'Server files' });
}

/** A row's accessible name is `name`, a comma and its details. */
export function getFileRow(pane: Locator, name: string): Locator {
  return pane.getByLabel(new RegExp(`^${name.replace(/[^\w\s]/g, '\\$&')}, `));
}

export function getTransferRow(page: Page, name: string): Locator {
  return page.getByRole('group', { name, exact: true });
}

/** Starts from the Hosts tab. */
export async function connectSftp(page: Page, hostName: string): Promise<void> {
  await chooseMenuAction(page, hostName, 'Connect SFTP');
}

/** Presses the button of the open sheet whose name starts with `title`. */
export async function pressSheetButton(page: Page, title: string): Promise<void> {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${title}`) })
    .click();
}

export async function choosePaneAction(pane: Locator, title: string): Promise<void> {
  await pane.getByRole('button', { name: 'More', exact: true }).click();
  await pressSheetButton(pane.page(), title);
}

export async function chooseFileAction(pane: Locator, name: string, title: string): Promise<void> {
  await getFileRow(pane, name).click();
  await pressSheetButton(pane.page(), title);
}

export async function goToPath(pane: Locator, path: string): Promise<void> {
  await choosePaneAction(pane, 'Go to path');
  await pane.page().getByLabel('Path', { exact: true }).fill(path);
  await pane.page().keyboard.press('Enter');
  await expect(pane.page().getByRole('dialog')).toBeHidden();
}

/** Holds `row` until it lifts, and moves it to the centre of `target` without releasing it. */
export async function dragRowOver(row: Locator, target: Locator): Promise<void> {
  const page = row.page();
  await row.hover();
  await page.mouse.down();
  await expect(page.getByRole('status', { name: 'Dragging' })).toBeVisible();
  const { x, y, width, height } = await getBox(target);
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 5 });
}
