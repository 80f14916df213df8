import type { Page } from '@playwright/test';
import { test } from '../e2e/support/fixtures';
import { getTerminal } from '../e2e/support/terminal';
import { openTerminal, splitActivePane } from '../e2e/support/workspace';
import { capture } from './support/capture';

/** Ends with `uptime`, whose output shows that every command has finished. */
async function fillPane(page: Page, paneIndex: number, ...commands: string[]): Promise<void> {
  const terminal = getTerminal(page, paneIndex);
  await terminal.runCommands(...commands, 'uptime');
  await terminal.waitForText('41 days');
}

test('The sample hosts with a terminal, as in the README', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample' });
  await openTerminal(page, 'web-01');
  await fillPane(page, 0, 'systemctl status nginx', 'ls /srv/app', 'df -h /', 'git log');
  await capture(page, 'overview-terminal');

  await splitActivePane(page, 'vertically');
  await fillPane(page, 1, 'tail app.log');
  await splitActivePane(page, 'horizontally');
  await fillPane(page, 2, 'git log');
  await capture(page, 'overview-splits');
});
