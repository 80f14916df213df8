import { test } from '../e2e/support/fixtures';
import { getTerminal } from '../e2e/support/terminal';
import { openTerminal, splitActivePane } from '../e2e/support/workspace';
import { capture } from './support/capture';

test('The sample hosts with a terminal, as in the README', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample' });
  await openTerminal(page, 'web-01');
  await getTerminal(page).runCommands('systemctl status nginx', 'ls /srv/app', 'git log');
  await getTerminal(page).waitForText('Add health check');
  await capture(page, 'overview-terminal');

  await splitActivePane(page, 'vertically');
  await getTerminal(page, 1).runCommands('tail app.log');
  await getTerminal(page, 1).waitForText('blocked');
  await splitActivePane(page, 'horizontally');
  await getTerminal(page, 2).runCommands('df -h /');
  await getTerminal(page, 2).waitForText('/dev/vda1');
  await capture(page, 'overview-splits');
});
