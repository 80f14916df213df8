// Checks the test servers with OpenSSH's client, so that an engine test cannot pass or fail
// because a server does something other than what its options say.

import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import type { Endpoint } from '../../dev/servers/ports';
import type { SshServer } from '../../dev/servers/ssh-server';
import { startSshServer, startTcpProxy } from './support/servers';

async function runSsh(
  server: SshServer,
  { methods, endpoint = server }: { methods: string; endpoint?: Endpoint },
): Promise<string> {
  const knownHostsPath = path.join(server.homeDirectory, 'known_hosts');
  const askpassPath = path.join(server.homeDirectory, 'askpass');
  writeFileSync(knownHostsPath, server.formatKnownHosts('*'));
  writeFileSync(askpassPath, `#!/bin/sh\necho ${server.password}\n`, { mode: 0o700 });
  const { stdout } = await promisify(execFile)(
    'ssh',
    [
      ...['-F', 'none', '-tt', '-i', server.privateKeyPath, '-p', String(endpoint.port)],
      ...['-o', `UserKnownHostsFile=${knownHostsPath}`, '-o', 'StrictHostKeyChecking=yes'],
      ...['-o', `PreferredAuthentications=${methods}`, '-o', 'ConnectTimeout=5'],
      ...[`${server.username}@${endpoint.address}`, 'pwd'],
    ],
    { env: { ...process.env, SSH_ASKPASS: askpassPath, SSH_ASKPASS_REQUIRE: 'force' } },
  );
  return stdout.trim();
}

describe.each(['openssh', 'dropbear'] as const)('%s test server', (implementation) => {
  it.each(['publickey', 'password'])('accepts %s by default', async (methods) => {
    const server = await startSshServer({ implementation });

    expect(await runSsh(server, { methods })).toBe(server.homeDirectory);
    expect(server.countAuthRequests()).toBeGreaterThan(0);
  });

  it('requires every method in authMethods', async () => {
    const server = await startSshServer({ implementation, authMethods: ['key', 'password'] });

    await expect(runSsh(server, { methods: 'publickey' })).rejects.toThrow('Permission denied');
    expect(await runSsh(server, { methods: 'publickey,password' })).toBe(server.homeDirectory);
  });

  it('serves a replaced host key on the same port', async () => {
    const server = await startSshServer({ implementation });
    const previousKey = server.getHostKey();

    await server.replaceHostKey();

    expect(server.getHostKey()).not.toEqual(previousKey);
    expect(await runSsh(server, { methods: 'publickey' })).toBe(server.homeDirectory);
  });
});

it('signs in to OpenSSH with a key and then keyboard-interactive', async () => {
  const server = await startSshServer({ authMethods: ['key', 'keyboardInteractive'] });

  const output = await runSsh(server, { methods: 'publickey,keyboard-interactive' });

  expect(output).toBe(server.homeDirectory);
});

describe('TCP proxy', () => {
  it('relays a session over a delayed, rate-limited link', async () => {
    const server = await startSshServer();
    const endpoint = await startTcpProxy({ target: server, roundTripMs: 20, bytesPerSecond: 1e5 });

    expect(await runSsh(server, { methods: 'publickey', endpoint })).toBe(server.homeDirectory);
  });

  it('delivers nothing while stalled', async () => {
    const server = await startSshServer();
    const endpoint = await startTcpProxy({ target: server });

    endpoint.stall();

    await expect(runSsh(server, { methods: 'publickey', endpoint })).rejects.toThrow('timed out');
  });
});
