import { readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Locator, Page } from '@playwright/test';
import type { AppContext } from '@/state/app-context';
import { saveHostPassword } from '@/state/hosts';
import { saveSnippet } from '@/state/snippets';
import type { ServerGroup } from '../../dev/servers/server-group';
import type { SshServerOptions } from '../../dev/servers/ssh-server';
import { REJECTED_PASSWORD } from '../../dev/ssh-server.fake';
import { storeServerHost } from '../engine/support/server-hosts';
import { storeTrustedHost } from '../support/fake-hosts';
import { expect, test } from './support/fixtures';
import { chooseMenuAction } from './support/hosts';
import { generateKey } from './support/keys';
import { getTerminal } from './support/terminal';
import { getButton, openSnippets } from './support/tools';
import { chooseMoreAction, splitActivePane } from './support/workspace';

/** Starts `web`, which signs in with a password, behind `bastion`. */
async function startServers(servers: ServerGroup, webOptions: SshServerOptions = {}) {
  const bastion = await servers.startSshServer({ name: 'bastion' });
  const web = await servers.startSshServer({ name: 'web', ...webOptions });
  const seed = async (context: AppContext): Promise<void> => {
    const jumpHosts = [await storeServerHost(context, bastion)];
    await storeServerHost(context, web, { jumpHosts, authMethod: 'password' });
    await saveSnippet(context, 'answer', { name: 'Answer', command: 'echo $((6 * 7))nd' });
  };
  return { bastion, web, appOptions: { live: true, path: '/hosts', seed } };
}

async function installFromKeyDetail(page: Page): Promise<Locator> {
  await getButton(page, 'Install on a host…').click();
  await getButton(page.getByRole('dialog'), /^web\b/).click();
  const sheet = page.getByRole('dialog', { name: 'Install a key on web' });
  await getButton(sheet, 'Install').click();
  return sheet;
}

test('a key is installed once, and the host then signs in with it', async ({
  page,
  openApp,
  servers,
}) => {
  const { bastion, web, appOptions } = await startServers(servers);
  const keysPath = path.join(web.homeDirectory, '.ssh/authorized_keys');
  writeFileSync(keysPath, web.publicKey.trim());
  await openApp(appOptions);
  const keyLine = await generateKey(page, 'Ann’s "$(key)"');

  const sheet = await installFromKeyDetail(page);
  await expect(sheet).toContainText('Key installed');
  await getButton(sheet, 'Done').click();
  await expect(await installFromKeyDetail(page)).toContainText('The key was already there');

  expect(readFileSync(keysPath, 'utf8')).toBe(`${web.publicKey.trim()}\n${keyLine}\n`);
  expect(statSync(keysPath).mode & 0o777).toBe(0o600);
  expect(web.readLog().match(/Accepted (password|publickey)/g)).toEqual([
    'Accepted password',
    'Accepted publickey',
    'Accepted publickey',
    'Accepted publickey',
  ]);
  expect(bastion.listForwardedTargets()).toContainEqual({ address: web.address, port: web.port });
});

test('a host whose server refuses keys keeps its password', async ({ page, openApp, servers }) => {
  const { web, appOptions } = await startServers(servers, { authMethods: ['password'] });
  await openApp(appOptions);

  await chooseMenuAction(page, 'web', 'Install a key…');
  const sheet = page.getByRole('dialog', { name: 'Install a key on web' });
  await getButton(sheet, 'Install').click();
  await expect(sheet).toContainText('web didn’t accept the key');
  await getButton(sheet, 'Close').click();

  await chooseMenuAction(page, 'web', 'Edit');
  await expect(page.getByRole('radio', { name: 'Password' })).toBeChecked();
  expect(web.readLog().match(/Accepted \w+/g)).toEqual(['Accepted password']);
});

test('retrying an installation asks for a password that was rejected', async ({
  page,
  openApp,
}) => {
  await openApp({
    path: '/hosts',
    seed: async (context) => {
      await storeTrustedHost(context, { id: 'web' });
      await saveHostPassword(context, 'web', REJECTED_PASSWORD);
    },
  });
  await generateKey(page, 'Work key');
  const sheet = await installFromKeyDetail(page);

  await getButton(sheet, 'Try again').click();
  await page.getByLabel('Password', { exact: true }).fill('correct');
  await getButton(page, 'Sign in').click();

  await expect(sheet).toContainText('Key installed');
});

test('a new snippet of several lines runs', async ({ page, openApp, servers }) => {
  const { web, appOptions } = await startServers(servers);
  await openApp(appOptions);
  await getButton(page, /^web\b/).click();
  await getTerminal(page).waitForText(web.prompt.trim());

  const list = await openSnippets(page);
  await getButton(list, 'New snippet').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Square');
  await page.getByRole('textbox', { name: 'Command' }).fill('side=12\necho $((side * side))th');
  await getButton(page, 'Save').click();
  await getButton(list.getByRole('group', { name: 'Square' }), 'Run').click();

  await getTerminal(page).waitForText('144th');
});

test('an inserted snippet can be completed before it runs', async ({ page, openApp, servers }) => {
  const { web, appOptions } = await startServers(servers);
  await openApp(appOptions);
  await getButton(page, /^web\b/).click();
  await getTerminal(page).waitForText(web.prompt.trim());

  await getButton(await openSnippets(page), 'Insert').click();
  await getTerminal(page).run(' street');

  await getTerminal(page).waitForText('42nd street');
});

test('typing reaches every pane until the toggle is off', async ({ page, openApp, servers }) => {
  const { web, appOptions } = await startServers(servers);
  await openApp(appOptions);
  await getButton(page, /^web\b/).click();
  const [first, second] = [getTerminal(page, 0), getTerminal(page, 1)];
  await first.waitForText(web.prompt.trim());
  await splitActivePane(page, 'horizontally');
  await second.waitForText(web.prompt.trim());

  await chooseMoreAction(page, 'Type in all panes');
  await expect(page.getByText('Typing in all panes')).toHaveCount(2);
  await second.run('count=41');
  await getButton(page, 'Stop typing in all panes').click();
  await second.run('count=$((count + 2)); echo ${count}rd');
  await second.waitForText('43rd');
  await first.run('echo ${count}st');

  await first.waitForText('41st');
});
