import { readdirSync, readFileSync, readlinkSync } from 'node:fs';
import { storeServerHost } from '../engine/support/server-hosts';
import { expect, test } from './support/fixtures';
import { getTerminal } from './support/terminal';

/** The remote port of each IP socket that this process, which hosts the engine, has opened itself. */
function listOutgoingPorts() {
  const inodes = readdirSync('/proc/self/fd').flatMap((descriptor) => {
    try {
      return readlinkSync(`/proc/self/fd/${descriptor}`).match(/(?<=^socket:\[)\d+/) ?? [];
    } catch {
      return [];
    }
  });
  const sockets = ['tcp', 'tcp6', 'udp', 'udp6']
    .flatMap((table) => readFileSync(`/proc/self/net/${table}`, 'utf8').trim().split('\n').slice(1))
    .map((line) => line.trim().split(/\s+/))
    .filter((fields) => inodes.includes(fields[9]))
    .map((fields) => fields.slice(1, 3).map((address) => parseInt(address.split(':')[1], 16)));
  const listeningPorts = sockets.filter(([, remotePort]) => remotePort === 0).map(([port]) => port);
  return sockets.filter(([port]) => !listeningPorts.includes(port)).map(([, port]) => port);
}

async function tourApp({ page, openApp, servers }) {
  const bastion = await servers.startSshServer({ name: 'bastion' });
  const web = await servers.startSshServer({ name: 'web' });
  await openApp({
    live: true,
    seed: async (context) => {
      const jumpHost = await storeServerHost(context, bastion);
      await storeServerHost(context, web, { jumpHosts: [jumpHost], pinned: true });
    },
  });
  await page.getByRole('button', { name: /^web/ }).click();
  await getTerminal(page).waitForText('tester@web$');
  await page.getByRole('tab', { name: 'Keys' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  for (const name of [
    'Security',
    'Licence',
    'Updates',
    'Report a problem',
    'Open-source notices',
  ]) {
    await page.getByRole('button', { name }).click();
    await expect(page.getByRole('heading', { name }).first()).toBeVisible();
  }
  return bastion;
}

test('the screens and the terminal page request nothing but the app’s own files', async ({
  page,
  openApp,
  servers,
  baseURL,
}) => {
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));

  await tourApp({ page, openApp, servers });

  const networkUrls = urls.filter((url) => url.startsWith('http'));
  expect([...new Set(networkUrls.map((url) => new URL(url).origin))]).toEqual([baseURL]);
});

test('the engine connects only to the first jump host', async ({ page, openApp, servers }) => {
  const earlierPorts = listOutgoingPorts();

  const bastion = await tourApp({ page, openApp, servers });

  expect(listOutgoingPorts().filter((port) => !earlierPorts.includes(port))).toEqual([
    bastion.port,
  ]);
});
