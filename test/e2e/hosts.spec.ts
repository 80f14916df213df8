import type { Page } from '@playwright/test';
import { SCREEN_SIZES } from '../screenshots/support/screen-variants';
import { createTestFolder, createTestHost, storeTestRecords } from '../support/test-records';
import { expect, test } from './support/fixtures';
import {
  addHost,
  chooseJumpHost,
  chooseMenuAction,
  fillNewHost,
  getTreeItem,
  LONG_PRESS_MS,
} from './support/hosts';
import { pressButton } from './support/press-button';
import { getBox } from './support/workspace';

function getIconColor(page: Page, folderName: string): Promise<string | null> {
  // The first icon is the chevron.
  return getTreeItem(page, folderName).locator('svg').nth(1).getAttribute('stroke');
}

test.describe('with sample data', () => {
  test.beforeEach(({ openApp }) => openApp({ scenario: 'sample', path: '/hosts' }));

  test('acceptance 11: a long press moves a host to a subfolder, whose colour stays', async ({
    page,
  }) => {
    const expectedColor = await getIconColor(page, 'Databases');
    expect(expectedColor).toMatch(/^#/);

    await getTreeItem(page, 'web-01').getByText('web-01').click({ delay: LONG_PRESS_MS });
    await pressButton(page, 'Move to…');
    await page.getByRole('radio', { name: 'Databases' }).click();

    await expect(page.getByRole('button', { name: 'Databases, 2 hosts' })).toBeVisible();
    expect(await getIconColor(page, 'Databases')).toBe(expectedColor);
    await pressButton(page, 'Databases, 2 hosts');
    await expect(getTreeItem(page, 'web-01')).toBeHidden();
  });

  test('a folder cannot be moved into itself or a descendant', async ({ page }) => {
    await chooseMenuAction(page, 'Production', 'Move to…');

    await expect(page.getByRole('radio', { name: 'Production' })).toBeDisabled();
    await expect(page.getByRole('radio', { name: 'Databases' })).toBeDisabled();
    await expect(page.getByRole('radio', { name: 'Home lab' })).toBeEnabled();
  });

  test('search finds a host in a collapsed folder and shows its path', async ({ page }) => {
    await page.getByRole('searchbox').fill('PROX');

    await expect(getTreeItem(page, 'proxmox')).toContainText('in Home lab');
    await expect(getTreeItem(page, 'bastion')).toBeHidden();
  });

  test('deleting a jump host lists its dependents and marks them', async ({ page }) => {
    await chooseMenuAction(page, 'bastion', 'Delete');
    await expect(page.getByRole('dialog')).toContainText('db-primary, k8s-control and web-01');
    await pressButton(page, 'Delete host');

    await expect(getTreeItem(page, 'web-01')).toContainText('Jump host missing');
  });

  test('the editor refuses a jump chain that loops', async ({ page }) => {
    await chooseMenuAction(page, 'bastion', 'Edit');
    await chooseJumpHost(page, 'web-01');
    await pressButton(page, 'Save');

    await expect(page.getByText('Not saved. Jump chain loops')).toBeVisible();
    await expect(page.getByRole('dialog', { name: 'Edit Host' })).toBeVisible();
  });

  test('deleting a folder can move its contents to the parent', async ({ page }) => {
    await chooseMenuAction(page, 'Databases', 'Delete');
    await pressButton(page, 'Move contents to Production');

    await expect(getTreeItem(page, 'Databases')).toBeHidden();
    await expect(page.getByRole('button', { name: 'Production, 4 hosts' })).toBeVisible();
  });

  test('a host is saved with its key and its jump host', async ({ page }) => {
    await addHost(page, {
      label: 'api',
      address: '10.0.4.12',
      keyName: 'Work key',
      jumpHostName: 'bastion',
    });
    await chooseMenuAction(page, 'api', 'Edit');

    await expect(page.getByRole('img', { name: /^This \w+ to bastion to api$/ })).toBeVisible();
    await expect(page.getByText('Work key · ED25519')).toBeVisible();
  });
});

test.describe('on a fresh install', () => {
  test.beforeEach(({ openApp }) => openApp({ path: '/hosts' }));

  test('a pasted address is split into its fields', async ({ page }) => {
    const editor = await fillNewHost(page, { label: 'web', address: 'ssh://ops@[fd00::1]:2222' });
    await page.keyboard.press('Enter');

    await expect(editor.getByLabel('Address')).toHaveValue('fd00::1');
    await expect(editor.getByLabel('Port')).toHaveValue('2222');
    await expect(editor.getByLabel('Username')).toHaveValue('ops');
  });

  test('a saved host survives a restart', async ({ page }) => {
    await addHost(page, { label: 'web', address: 'ops@web.example.com' });
    await page.reload();

    await expect(getTreeItem(page, 'web')).toContainText('ops@web.example.com');
  });

  test('a typed password is stored in the keychain only', async ({ page }) => {
    await addHost(page, { label: 'web', address: 'web.example.com', password: 'hunter2' });

    const { values, items } = await page.evaluate(() => ({
      values: [...window.fairlead.services.keyValueStore.values.values()],
      items: [...window.fairlead.services.keychain.items.values()],
    }));
    expect(items).toContain('hunter2');
    expect(values.join()).not.toContain('hunter2');
  });

  test('saving without a key says why, as the Key row can be out of view', async ({ page }) => {
    const editor = await fillNewHost(page, { label: 'web', address: 'web.example.com' });
    await editor.getByRole('radio', { name: 'Key' }).click();
    await pressButton(page, 'Save');

    await expect(page.getByText('Not saved. Choose a key')).toBeVisible();
  });

  test('a new folder appears in the tree', async ({ page }) => {
    await pressButton(page, 'Add');
    await pressButton(page, 'New folder');
    await page.getByLabel('Name').fill('Clients');
    await pressButton(page, 'Save');

    await expect(page.getByRole('button', { name: 'Clients, 0 hosts' })).toBeVisible();
  });
});

test('a tree of 2,000 hosts mounts only the rows near the viewport', async ({ page, openApp }) => {
  const folders = [createTestFolder({ id: 'fleet' })];
  const hosts = Array.from({ length: 2_000 }, (_, index) =>
    createTestHost({ id: `node${index}`, folderId: 'fleet' }),
  );
  await openApp({
    path: '/hosts',
    seed: (context) => storeTestRecords(context, { hosts, folders }),
  });

  await expect(getTreeItem(page, 'node2')).toBeVisible();
  expect(await page.getByRole('group').count()).toBeLessThan(60);
});

test.describe('on a phone', () => {
  test.use({ viewport: SCREEN_SIZES.phone });

  test('the red handle’s touch target is clear of the More buttons', async ({ page, openApp }) => {
    await openApp({ scenario: 'sample', path: '/hosts' });
    const moreButton = getTreeItem(page, 'web-01').getByRole('button', { name: 'More' });
    const moreBox = await getBox(moreButton);
    const handle = page.getByRole('button', { name: 'Hide host list' });

    await expect
      .poll(async () => (await getBox(handle)).x)
      .toBeGreaterThanOrEqual(moreBox.x + moreBox.width);
  });

  test('a sheet keeps its focused field visible when it shrinks', async ({ page, openApp }) => {
    await openApp({ path: '/hosts' });
    await pressButton(page, 'Add');
    await pressButton(page, 'New folder');
    const nameField = page.getByRole('textbox', { name: 'Name' });
    await expect(nameField).toBeFocused();

    // A browser has no on-screen keyboard. This is the height that one leaves in landscape.
    await page.setViewportSize({ ...SCREEN_SIZES.phone, height: 140 });

    await expect(nameField).toBeInViewport({ ratio: 1 });
  });
});

test.describe('on a phone in landscape', () => {
  test.use({ viewport: SCREEN_SIZES['phone-landscape'] });
  test.beforeEach(({ openApp }) => openApp({ scenario: 'sample', path: '/hosts' }));

  test('a host’s menu shows its last action without scrolling', async ({ page }) => {
    await getTreeItem(page, 'bastion').getByRole('button', { name: 'More' }).click();

    await expect(page.getByRole('button', { name: 'Delete' })).toBeInViewport({ ratio: 1 });
  });

  test('a sheet that scrolls keeps its buttons in view', async ({ page }) => {
    await chooseMenuAction(page, 'bastion', 'Edit');
    await pressButton(page, /^Terminal theme/);

    await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport({ ratio: 1 });
  });
});
