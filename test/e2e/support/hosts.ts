import { expect, type Locator, type Page } from '@playwright/test';

export const LONG_PRESS_MS = 900;

interface HostFields {
  label: string;
  address: string;
  port?: number;
  username?: string;
  password?: string;
  keyName?: string;
  jumpHostName?: string;
}

/** The row of a host or a folder in the Hosts tab, with its More button. */
export function getTreeItem(page: Page, name: string): Locator {
  return page.getByRole('group').filter({ has: page.getByText(name, { exact: true }) });
}

/** Opens the row's menu with its More button, and chooses `actionTitle`. */
export async function chooseMenuAction(
  page: Page,
  name: string,
  actionTitle: string,
): Promise<void> {
  await getTreeItem(page, name).getByRole('button', { name: 'More' }).click();
  await page.getByRole('dialog').getByRole('button', { name: actionTitle, exact: true }).click();
}

/** Opens the Host Editor from the Hosts tab, fills it in without saving, and returns it. */
export async function fillNewHost(page: Page, fields: HostFields): Promise<Locator> {
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('button', { name: 'New host' }).click();
  const editor = page.getByRole('dialog', { name: 'New Host' });
  const getInput = (label: string): Locator => editor.getByLabel(label, { exact: true });

  await getInput('Label').fill(fields.label);
  await getInput('Address').fill(fields.address);
  if (fields.port !== undefined) {
    await getInput('Port').fill(String(fields.port));
  }
  if (fields.username !== undefined) {
    await getInput('Username').fill(fields.username);
  }
  if (fields.password !== undefined) {
    await editor.getByRole('radio', { name: 'Password' }).click();
    await getInput('Password').fill(fields.password);
  }
  if (fields.keyName !== undefined) {
    await editor.getByRole('radio', { name: 'Key' }).click();
    await editor.getByRole('button', { name: /^Key/ }).click();
    await page.getByRole('radio', { name: fields.keyName }).click();
  }
  if (fields.jumpHostName !== undefined) {
    await chooseJumpHost(page, fields.jumpHostName);
  }
  return editor;
}

export async function chooseJumpHost(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: /^Jump host/ }).click();
  await page.getByRole('dialog', { name: 'Jump Host' }).getByText(name, { exact: true }).click();
}

export async function addHost(page: Page, fields: HostFields): Promise<void> {
  const editor = await fillNewHost(page, fields);
  await editor.getByRole('button', { name: 'Save' }).click();
  await expect(editor).toBeHidden();
}
