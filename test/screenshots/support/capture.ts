import path from 'node:path';

import { expect, type Page, test } from '@playwright/test';
import axe from 'axe-core';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');

/** axe-core's rules that require an accessible name on a control. */
const NAME_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'button-name',
  'label',
  'link-name',
];

/** Returns the opening HTML of each control that has no accessible name. */
async function listUnnamedControls(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  return page.evaluate(async (runOnly) => {
    const { axe: pageAxe } = window as unknown as { axe: typeof axe };
    const { violations } = await pageAxe.run(document, { runOnly, iframes: false });
    return violations.flatMap(({ nodes }) => nodes.map(({ html }) => html));
  }, NAME_RULES);
}

/** Writes screenshots/<name>/<size>-<scheme>.png, and fails the test on an unnamed control. */
export async function capture(page: Page, name: string): Promise<void> {
  const fileName = `${test.info().project.metadata.variantName}.png`;
  await page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  });
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, name, fileName),
    animations: 'disabled',
  });
  expect.soft(await listUnnamedControls(page), `unnamed controls in ${name}`).toEqual([]);
}

/** Waits for `text` in the topmost layer that has it, and then calls `capture`. */
export async function captureWithText(
  page: Page,
  text: string | RegExp,
  name: string,
): Promise<void> {
  await expect(page.getByText(text).last()).toBeVisible();
  await capture(page, name);
}
