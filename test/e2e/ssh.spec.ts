import type { Page } from '@playwright/test';
import type { SshServer } from '../../dev/servers/ssh-server';
import { storeServerHost } from '../engine/support/server-hosts';
import { expect, test } from './support/fixtures';
import { addHost } from './support/hosts';
import { generateKey } from './support/keys';
import { getTerminal } from './support/terminal';
import { getButton } from './support/tools';

function getHostFields({ name, address, port, username }: SshServer) {
  return { label: name, address, port, username };
}

async function tapHost(page: Page, { name }: SshServer): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${name}\\b`) }).click();
}

/** Checks the fingerprint and that nothing was sent, then taps Trust. */
async function trustServer(page: Page, server: SshServer): Promise<void> {
  const prompt = page.getByRole('dialog', { name: `Trust ${server.name}?` });
  await expect(prompt).toContainText('ED25519');
  await expect(prompt).toContainText(server.getHostKey().fingerprintSha256);
  expect(server.countAuthRequests()).toBe(0);
  await getButton(prompt, 'Trust').click();
}

/** The expected output is computed by the server, so an echo of the command cannot match. */
async function expectWorkingShell(page: Page): Promise<void> {
  await getTerminal(page).run('echo $((6 * 7))nd');
  await getTerminal(page).waitForText('42nd');
}

test('acceptance check 2: a trusted host key is not prompted for again', async ({
  page,
  openApp,
  servers,
}) => {
  const server = await servers.startSshServer({ name: 'web' });
  await openApp({ live: true, path: '/hosts' });
  await addHost(page, { ...getHostFields(server), password: server.password });

  await tapHost(page, server);
  await trustServer(page, server);
  await getTerminal(page).run('exit');
  await getButton(page, 'Reconnect').click();

  await expectWorkingShell(page);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('acceptance check 3: a changed host key gives a warning and no session', async ({
  page,
  openApp,
  servers,
}) => {
  const server = await servers.startSshServer({ name: 'web' });
  await openApp({
    live: true,
    path: '/hosts',
    seed: (context) => storeServerHost(context, server),
  });
  await tapHost(page, server);
  await expectWorkingShell(page);
  const storedKey = server.getHostKey();

  await server.replaceHostKey();
  const requestCount = server.countAuthRequests();
  await getButton(page, 'Reconnect').click();

  const warning = page.getByRole('dialog', { name: 'Host key changed' });
  await expect(warning).toContainText(storedKey.fingerprintSha256);
  await expect(warning).toContainText(server.getHostKey().fingerprintSha256);
  await getButton(warning, 'Cancel').click();
  await expect(page.getByRole('heading', { name: 'Couldn’t verify web' })).toBeVisible();
  expect(server.countAuthRequests()).toBe(requestCount);
});

test('"Replace stored key" opens the session', async ({ page, openApp, servers }) => {
  const server = await servers.startSshServer({ name: 'web' });
  await openApp({
    live: true,
    path: '/hosts',
    seed: (context) => storeServerHost(context, server),
  });
  await server.replaceHostKey();

  await tapHost(page, server);
  await getButton(page, 'Replace stored key').click();

  await expectWorkingShell(page);
});

test('acceptance check 4: a generated key opens a shell on B through jump host A', async ({
  page,
  openApp,
  servers,
}) => {
  const serverA = await servers.startSshServer({ name: 'alpha', authMethods: ['key'] });
  const serverB = await servers.startSshServer({ name: 'bravo', authMethods: ['key'] });
  await openApp({ live: true });
  const keyName = 'Tablet';
  const publicKey = await generateKey(page, keyName);
  serverA.authorizeKey(publicKey);
  serverB.authorizeKey(publicKey);
  await page.getByRole('tab', { name: 'Hosts' }).click();
  await addHost(page, { ...getHostFields(serverA), keyName });
  await addHost(page, { ...getHostFields(serverB), keyName, jumpHostName: serverA.name });

  await tapHost(page, serverB);
  await trustServer(page, serverA);
  await trustServer(page, serverB);
  await getTerminal(page).run('echo written > from-fairlead');

  await expect
    .poll(() => serverB.runScript('cat from-fairlead 2> /dev/null || true'))
    .toBe('written\n');
  expect(serverA.listForwardedTargets()).toEqual([
    { address: serverB.address, port: serverB.port },
  ]);
});

test('a password typed at the prompt is saved in the keychain only', async ({
  page,
  openApp,
  servers,
}) => {
  const server = await servers.startSshServer({ name: 'web' });
  const consoleLines: string[] = [];
  page.on('console', (message) => consoleLines.push(message.text()));
  await openApp({
    live: true,
    path: '/hosts',
    seed: (context) =>
      storeServerHost(context, server, { authMethod: 'password', secretRef: null }),
  });

  await tapHost(page, server);
  await page.getByLabel('Password', { exact: true }).fill(server.password);
  await page.getByRole('switch', { name: 'Save password' }).click();
  await getButton(page, 'Sign in').click();
  await expectWorkingShell(page);

  const { secrets, values } = await page.evaluate(() => ({
    secrets: [...window.fairlead.services.keychain.items.values()],
    values: [...window.fairlead.services.keyValueStore.values.values()],
  }));
  expect(secrets).toContain(server.password);
  expect([...values, ...consoleLines].join('\n')).not.toContain(server.password);
});

test('a lost jump host is named, and the output stays', async ({ page, openApp, servers }) => {
  const bastion = await servers.startSshServer({ name: 'bastion' });
  const web = await servers.startSshServer({ name: 'web' });
  await openApp({
    live: true,
    path: '/hosts',
    seed: async (context) =>
      storeServerHost(context, web, { jumpHosts: [await storeServerHost(context, bastion)] }),
  });
  await tapHost(page, web);
  await expectWorkingShell(page);

  await bastion.kill();

  await expect(page.getByText('The connection to bastion was lost.')).toBeVisible();
  expect(await getTerminal(page).readText()).toContain('42nd');
});
