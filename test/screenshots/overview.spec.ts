import { test } from '../e2e/support/fixtures';
import { getTerminal } from '../e2e/support/terminal';
import { splitActivePane } from '../e2e/support/workspace';
import { capture } from './support/capture';

async function runCommands(page, paneIndex, commands) {
  const terminal = getTerminal(page, paneIndex);
  await terminal.waitForText('$');
  for (const command of commands) {
    await terminal.run(command);
  }
  await terminal.run('uptime');
  await terminal.waitForText('41 days');
}

test('The sample hosts with a terminal, as in the README', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample' });
  await page.getByRole('button', { name: /^web-01/ }).click();
  await runCommands(page, 0, ['systemctl status nginx', 'ls /srv/app', 'df -h /', 'git log']);
  await capture(page, 'overview-terminal');

  await splitActivePane(page, 'vertically');
  await runCommands(page, 1, ['tail app.log']);
  await splitActivePane(page, 'horizontally');
  await runCommands(page, 2, ['git log']);
  await capture(page, 'overview-splits');
});
