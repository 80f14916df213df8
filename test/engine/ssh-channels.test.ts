import { signInToScriptedServer } from './support/scripted-ssh-server';
import { startSshServer } from './support/servers';
import { connectTo, IMPLEMENTATIONS, signIn, TestShell } from './support/ssh-connections';

describe.each(IMPLEMENTATIONS)('a shell on %s', (implementation) => {
  async function openShell(): Promise<TestShell> {
    return TestShell.open(await signIn(await startSshServer({ implementation })));
  }

  it('runs on a 256-colour PTY of the requested size', async () => {
    const shell = await openShell();
    shell.sendLine('echo "$TERM $(stty size)"');
    await shell.waitForOutput('xterm-256color 24 80');
  });

  it('applies the last of several sizes', async () => {
    const shell = await openShell();
    shell.channel.resize({ columns: 100, rows: 30 });
    shell.channel.resize({ columns: 132, rows: 43 });
    shell.sendLine('stty size');
    await shell.waitForOutput('43 132');
  });

  it('reports the exit status after the last output', async () => {
    const shell = await openShell();
    shell.sendLine('echo $((6 * 7)); exit 3');
    expect(await shell.waitForEnd()).toEqual({ reason: 'exited', exitStatus: 3, signal: null });
    expect(shell.getOutput().toString()).toContain('42');
  });

  it('reports the signal that ended it', async () => {
    const shell = await openShell();
    shell.sendLine('kill -KILL $$');
    expect(await shell.waitForEnd()).toEqual({
      reason: 'exited',
      exitStatus: null,
      signal: 'KILL',
    });
  });

  it('sends only the bytes of a view into a larger buffer', async () => {
    const shell = await openShell();
    await shell.startRawCommand('cat');
    shell.channel.write(Uint8Array.of(1, 2, 0, 255, 5).subarray(1, 4));
    await shell.waitForByteCount(3);
    expect([...shell.getOutput()]).toEqual([2, 0, 255]);
  });

  it('closes without affecting another shell on its connection', async () => {
    const connection = await signIn(await startSshServer({ implementation }));
    const [first, second] = await Promise.all([
      TestShell.open(connection),
      TestShell.open(connection),
    ]);
    first.channel.close();
    second.sendLine('echo $((6 * 7))');
    await second.waitForOutput('42');
    expect(first.end).toBeNull();
  });
});

describe.each(IMPLEMENTATIONS)('runCommand on %s', (implementation) => {
  it('returns both output streams and the exit status', async () => {
    const connection = await signIn(await startSshServer({ implementation }));
    expect(await connection.runCommand('cat; echo problem >&2; exit 7', 'grüße')).toEqual({
      exitStatus: 7,
      stdout: 'grüße',
      stderr: 'problem\n',
    });
  });

  it('sends an input larger than the channel window', async () => {
    const connection = await signIn(await startSshServer({ implementation }));
    const result = await connection.runCommand('wc -c', 'x'.repeat(5_000_000));
    expect(result.stdout.trim()).toBe('5000000');
  });
});

describe('runCommand', () => {
  it('truncates output at 4 MB', async () => {
    const connection = await signIn(await startSshServer());
    const result = await connection.runCommand('yes | head -c 6000000', '');
    expect(result.stdout.length).toBe(4 * 1024 * 1024);
  });

  it('replaces output that is not UTF-8', async () => {
    const connection = await signIn(await startSshServer());
    expect((await connection.runCommand("printf 'a\\377b'", '')).stdout).toBe('a\ufffdb');
  });

  // Node alone would yield one U+FFFD for the sequence, and Hermes would truncate the output at it.
  it('replaces each byte of an incomplete UTF-8 sequence in the engine', async () => {
    const connection = await signIn(await startSshServer());
    const result = await connection.runCommand("printf 'a\\346\\227b'", '');
    expect(result.stdout).toBe('a\ufffd\ufffdb');
  });
});

describe('opening a channel', () => {
  it('rejects with channelRefused beyond the session limit, and keeps the connection', async () => {
    const connection = await signIn(await startSshServer({ configLines: ['MaxSessions 1'] }));
    const shell = await TestShell.open(connection);
    await expect(TestShell.open(connection)).rejects.toMatchObject({ code: 'channelRefused' });
    shell.sendLine('echo $((6 * 7))');
    await shell.waitForOutput('42');
  });

  it('frees the session of a closed shell on the server', async () => {
    const connection = await signIn(await startSshServer({ configLines: ['MaxSessions 3'] }));
    for (let index = 0; index < 8; index += 1) {
      (await TestShell.open(connection)).channel.close();
    }
    expect((await connection.runCommand('true', '')).exitStatus).toBe(0);
  });

  it('rejects with channelRefused when the server denies a PTY', async () => {
    const connection = await signIn(await startSshServer({ configLines: ['PermitTTY no'] }));
    await expect(TestShell.open(connection)).rejects.toMatchObject({ code: 'channelRefused' });
  });

  it('rejects with channelRefused before authentication', async () => {
    const connection = await connectTo(await startSshServer());
    await expect(TestShell.open(connection)).rejects.toMatchObject({ code: 'channelRefused' });
  });

  it('starts two commands whose requests the server answers in reverse order', async () => {
    const pendingReplies: (() => void)[] = [];
    const connection = await signInToScriptedServer((client) =>
      client.on('session', (acceptSession) =>
        acceptSession().on('exec', (accept, _reject, { command }) => {
          pendingReplies.unshift(() => void accept().end(command));
          if (pendingReplies.length === 2) {
            pendingReplies.forEach((sendReply) => sendReply());
          }
        }),
      ),
    );
    const results = await Promise.all([
      connection.runCommand('first', ''),
      connection.runCommand('second', ''),
    ]);
    expect(results.map(({ stdout }) => stdout)).toEqual(['first', 'second']);
  });

  it('rejects with timeout when the server never answers the shell request', async () => {
    const connection = await signInToScriptedServer(
      (client) =>
        client.on('session', (accept) =>
          accept()
            .on('pty', () => {})
            .on('shell', () => {}),
        ),
      { stepTimeoutMs: 2_000 },
    );
    await expect(TestShell.open(connection)).rejects.toMatchObject({ code: 'timeout' });
  });
});
