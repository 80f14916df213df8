import { randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { SshServer } from '../../dev/servers/ssh-server';
import { hashBytes, MB } from './support/bytes';
import { startSshServer } from './support/servers';
import { IMPLEMENTATIONS, signIn, TestShell } from './support/ssh-connections';

/** The engine's limit of unacknowledged output, plus one chunk. */
const MAX_UNACKNOWLEDGED_BYTE_COUNT = (384 + 64) * 1024;

/** Writes random bytes to `~/data` and returns their hash. */
function writeRandomFile(server: SshServer, byteCount: number): string {
  const bytes = randomBytes(byteCount);
  writeFileSync(path.join(server.homeDirectory, 'data'), bytes);
  return hashBytes(bytes);
}

function countKeyExchanges(server: SshServer): number {
  return server.readLog().match(/SSH2_MSG_NEWKEYS received/g)?.length ?? 0;
}

describe.each(IMPLEMENTATIONS)('shell output from %s', (implementation) => {
  it('arrives unchanged over 100 MB', async () => {
    const server = await startSshServer({ implementation });
    const expectedHash = writeRandomFile(server, 100 * MB);
    const shell = await TestShell.open(await signIn(server));
    await shell.startRawCommand('cat data -');
    await shell.waitForByteCount(100 * MB);
    expect(hashBytes(shell.getOutput())).toBe(expectedHash);
  });
});

describe.each(IMPLEMENTATIONS)(
  'a shell on %s whose output is not acknowledged',
  (implementation) => {
    const BYTE_COUNT = 16 * MB;

    async function startPausedShell() {
      const server = await startSshServer({ implementation });
      const expectedHash = writeRandomFile(server, BYTE_COUNT);
      const connection = await signIn(server, { keepaliveIntervalMs: 50 });
      const shell = await TestShell.open(connection);
      await shell.startRawCommand('cat data && touch finished && cat');
      shell.pause();
      await shell.waitForByteCount(384 * 1024);
      return { connection, shell, expectedHash };
    }

    it('stops the remote writer while other channels keep flowing', async () => {
      const { connection, shell } = await startPausedShell();
      // Had the engine kept reading, the shell's smaller output would have finished during this one.
      const result = await connection.runCommand('cat data data >&2; sleep 1; ls finished', '');
      expect(result.stdout).toBe('');
      expect(shell.byteCount).toBeLessThanOrEqual(MAX_UNACKNOWLEDGED_BYTE_COUNT);
    });

    it('loses nothing once it is acknowledged', async () => {
      const { shell, expectedHash } = await startPausedShell();
      shell.resume();
      await shell.waitForByteCount(BYTE_COUNT);
      expect(hashBytes(shell.getOutput())).toBe(expectedHash);
    });
  },
);

describe('rekeying under load', () => {
  it.each([0, 1])('keeps three busy channels exact through %i jump hosts', async (jumpCount) => {
    const configLines = ['RekeyLimit 256K'];
    const jumpConnection =
      jumpCount === 0 ? null : await signIn(await startSshServer({ configLines }));
    const server = await startSshServer({ configLines });
    const expectedHash = writeRandomFile(server, 8 * MB);
    const connection = await signIn(server, { jumpConnection, keepaliveIntervalMs: 5 });
    const downloadShell = await TestShell.open(connection);
    const echoShell = await TestShell.open(connection);
    const echoInput = randomBytes(4 * MB);
    const uploadInput = randomBytes(4 * MB).toString('hex');

    await echoShell.startRawCommand('cat');
    await downloadShell.startRawCommand('cat data -');
    echoShell.channel.write(echoInput);
    const [upload] = await Promise.all([
      connection.runCommand('sha256sum', uploadInput),
      downloadShell.waitForByteCount(8 * MB),
      echoShell.waitForByteCount(echoInput.length),
    ]);

    expect(upload.stdout).toContain(hashBytes(Buffer.from(uploadInput)));
    expect(hashBytes(downloadShell.getOutput())).toBe(expectedHash);
    expect(hashBytes(echoShell.getOutput())).toBe(hashBytes(echoInput));
    expect(countKeyExchanges(server)).toBeGreaterThan(5);
  });

  it('opens shells while the keys keep changing', async () => {
    const connection = await signIn(await startSshServer({ configLines: ['RekeyLimit 32K'] }));
    await (
      await TestShell.open(connection)
    ).startRawCommand('while head -c 65536 /dev/zero; do :; done');
    for (let index = 0; index < 5; index += 1) {
      const shell = await TestShell.open(connection);
      shell.sendLine('stty size; exit');
      await shell.waitForOutput('24 80');
    }
  });
});
