import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import type { SshServer } from '../../dev/servers/ssh-server';
import { findLibrary } from '../../dev/servers/system-packages';
import { startFullListener } from './support/full-listener';
import { startSshServer } from './support/servers';

const HOST_NAME = 'multihomed.test';
const FIRST_ADDRESS = '127.0.0.2';
const LAST_ADDRESS = '127.0.0.3';

/**
 * Connects to a name that has the server's address between two others, so that it is not the first
 * in either order. nss_wrapper resolves the name, and has to be preloaded into a new process.
 */
async function readHostKeyByName(server: SshServer): Promise<string> {
  const hostsPath = path.join(server.homeDirectory, 'hosts');
  const addresses = [FIRST_ADDRESS, server.address, LAST_ADDRESS];
  writeFileSync(hostsPath, addresses.map((address) => `${address} ${HOST_NAME}\n`).join(''));

  const scriptPath = require.resolve('./support/print-host-key');
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', scriptPath, HOST_NAME, String(server.port)],
    {
      env: {
        ...process.env,
        // nss_wrapper takes the place of a sanitizer's runtime.
        FAIRLEAD_SANITIZER: '',
        LD_PRELOAD: findLibrary('libnss_wrapper.so', 'libnss-wrapper'),
        NSS_WRAPPER_HOSTS: hostsPath,
      },
    },
  );
  return stdout;
}

// Under a sanitizer, the first test builds the release variant of the engine.
jest.setTimeout(15 * 60_000);

describe('a name with several addresses', () => {
  it('connects when an earlier address refuses', async () => {
    const server = await startSshServer();

    expect(await readHostKeyByName(server)).toBe(server.getHostKey().fingerprintSha256);
  });

  it('connects when an earlier address does not answer', async () => {
    const server = await startSshServer();
    await startFullListener({ address: FIRST_ADDRESS, port: server.port });
    await startFullListener({ address: LAST_ADDRESS, port: server.port });

    expect(await readHostKeyByName(server)).toBe(server.getHostKey().fingerprintSha256);
  });
});
