// `npm run dev:live [-- --port N]`: the dev entry on the real engine, with SSH and RDP servers.

import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { startBridge } from './bridge/bridge-server';
import { createNodeServices } from './bridge/node-services';
import { spawnExpo } from './expo-cli';
import type { RdpServer } from './servers/rdp-server';
import { ServerGroup } from './servers/server-group';
import type { SshServer } from './servers/ssh-server';
import { TEST_LOGIN } from './servers/test-logins';
import { waitUntil } from './servers/wait-until';

const PUBLIC_KEY_PATTERN = /^(ssh-ed25519|ssh-rsa|ecdsa-sha2-nistp\d+) [A-Za-z0-9+/=]+( .*)?$/;
const DEV_SERVER_TIMEOUT_MS = 120_000;

function formatServer(server: SshServer): string {
  return `  ${server.name}  address ${server.address}, port ${server.port}
     host key ${server.getHostKey().fingerprintSha256}
     keys     ${path.join(server.homeDirectory, '.ssh/authorized_keys')}`;
}

function printInstructions(url: string, sshServers: SshServer[], rdpServer: RdpServer): void {
  console.log(`
Open ${url}

SSH servers (username ${TEST_LOGIN.username}, password ${TEST_LOGIN.password}):
${sshServers.map(formatServer).join('\n')}

RDP server (the same username and password):
     address ${rdpServer.address}, port ${rdpServer.port}
     certificate ${rdpServer.getFingerprint()}

To reach B through A, choose A as B's jump host.
To sign in with a key, copy its public key in the app, paste it here and press Enter.
Ctrl+C stops everything and deletes the servers' files.
`);
}

function authorizePastedKeys(sshServers: SshServer[]): { stop(): void } {
  const input = createInterface({ input: process.stdin, terminal: false });
  input.on('line', (line) => {
    if (PUBLIC_KEY_PATTERN.test(line.trim())) {
      sshServers.forEach((server) => server.authorizeKey(line));
      console.log('A and B now accept that key.');
    } else if (line.trim() !== '') {
      console.log('That is not a public key. Expected one line such as "ssh-ed25519 AAAA…".');
    }
  });
  return { stop: () => input.close() };
}

function isResponding(origin: string): Promise<boolean> {
  return fetch(`${origin}/status`).then(
    () => true,
    () => false,
  );
}

async function runLiveEnvironment(group: ServerGroup): Promise<void> {
  const { port = '8081' } = parseArgs({ options: { port: { type: 'string' } } }).values;
  if (!/^\d+$/.test(port) || Number(port) < 1 || Number(port) > 65_535) {
    throw new Error(`--port must be in 1..65535, received ${port}`);
  }
  const origin = `http://localhost:${port}`;
  if (await isResponding(origin)) {
    throw new Error(`Port ${port} is in use. Choose another with: npm run dev:live -- --port N`);
  }

  const bridge = group.add(await startBridge(origin, createNodeServices(group)));
  const stopSignal = Promise.race(
    ['SIGINT', 'SIGTERM', 'SIGHUP'].map((name) => once(process, name)),
  );
  const sshServers = [
    await group.startSshServer({ name: 'A' }),
    await group.startSshServer({ name: 'B' }),
  ];
  const rdpServer = await group.startRdpServer();
  group.add(authorizePastedKeys(sshServers));

  const expo = spawnExpo(['start', '--port', port], ['ignore', 'inherit', 'inherit']);
  const expoExit = once(expo, 'exit');
  group.add({ stop: () => void expo.kill() });
  await waitUntil(() => expo.exitCode !== null || isResponding(origin), {
    timeoutMs: DEV_SERVER_TIMEOUT_MS,
    describeTimeout: () => `the dev server did not answer at ${origin}`,
  });
  if (expo.exitCode !== null) {
    throw new Error(`The dev server exited with status ${expo.exitCode}`);
  }

  const query = new URLSearchParams({ scenario: 'fresh', ...bridge.searchParams });
  printInstructions(`${origin}/?${query}`, sshServers, rdpServer);
  await Promise.race([stopSignal, expoExit]);
}

const group = new ServerGroup();
runLiveEnvironment(group)
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  })
  .finally(() => group.stop());
