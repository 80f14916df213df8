import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Locator, Page } from '@playwright/test';

export const BACKUP_V1_TEXT = readFileSync(
  path.join(__dirname, '../../../src/domain/import/backup-v1.fixture.json'),
  'utf8',
);

export function getImportPreview(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Import Preview' });
}

export async function openImportSheet(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Hosts' }).click();
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Import from a file' }).click();
}

export async function openBackupSettings(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Import and backup' }).click();
}

/** Answers an import sheet's file picker with `content`. */
export async function chooseFile(page: Page, name: string, content: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from Files' }).click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}
