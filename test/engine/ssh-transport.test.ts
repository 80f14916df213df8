import { waitUntil } from '../../dev/servers/wait-until';
import { startSshServer } from './support/servers';
import { connectTo, IMPLEMENTATIONS, signIn, TestShell } from './support/ssh-connections';

describe.each(IMPLEMENTATIONS)('the transport to %s', (implementation) => {
  it.each(['ed25519', 'ecdsa', 'rsa'] as const)(
    'returns the %s host key as ssh-keygen prints it',
    async (algorithm) => {
      const server = await startSshServer({ implementation, hostKeyTypes: [algorithm] });
      expect(await (await connectTo(server)).verify()).toEqual(server.getHostKey());
    },
  );

  it('connects over IPv6', async () => {
    const server = await startSshServer({ implementation, address: '::1' });
    expect(await (await connectTo(server)).verify()).toEqual(server.getHostKey());
  });

  it('stays open while idle across many keepalives', async () => {
    const onClosed = jest.fn();
    const server = await startSshServer({ implementation });
    const connection = await signIn(server, { keepaliveIntervalMs: 10, onClosed });
    expect((await connection.runCommand('sleep 1', '')).exitStatus).toBe(0);
    expect(onClosed).not.toHaveBeenCalled();
  });

  it('carries a shell through one jump host', async () => {
    const jumpConnection = await signIn(await startSshServer({ implementation, name: 'jump' }));
    const target = await startSshServer({ implementation, name: 'target' });
    const shell = await TestShell.open(await signIn(target, { jumpConnection }));
    expect(shell.getOutput().toString()).toContain(target.prompt);
  });
});

describe('the transport', () => {
  it.each(['127.0.0.1', '::1'] as const)(
    'reaches a server on %s through a jump host',
    async (address) => {
      const jumpHost = await startSshServer();
      const target = await startSshServer({ address });
      await connectTo(target, { jumpConnection: await signIn(jumpHost) });
      expect(jumpHost.listForwardedTargets()).toEqual([{ address, port: target.port }]);
    },
  );

  it('resolves a host name', async () => {
    const server = await startSshServer();
    const connection = await connectTo({ address: 'localhost', port: server.port });
    expect(await connection.verify()).toEqual(server.getHostKey());
  });

  it('carries a shell through three jump hosts with a different sign-in on each', async () => {
    const first = await startSshServer({ authMethods: ['keyboardInteractive'] });
    const second = await startSshServer({ implementation: 'dropbear', authMethods: ['key'] });
    const third = await startSshServer({ authMethods: ['password'] });
    const target = await startSshServer({ name: 'target' });

    let jumpConnection = await signIn(first, { method: 'keyboardInteractive' });
    jumpConnection = await signIn(second, { method: 'key', jumpConnection });
    jumpConnection = await signIn(third, { method: 'password', jumpConnection });
    const shell = await TestShell.open(await signIn(target, { jumpConnection }));

    expect(shell.getOutput().toString()).toContain(target.prompt);
    expect(third.listForwardedTargets()).toEqual([{ address: target.address, port: target.port }]);
  });

  it('prefers an Ed25519 host key', async () => {
    const server = await startSshServer({ hostKeyTypes: ['rsa', 'ecdsa', 'ed25519'] });
    expect(await (await connectTo(server)).verify()).toEqual(server.getHostKey(2));
  });

  it.each([
    ['ssh-rsa', 0],
    ['ecdsa-sha2-nistp256', 1],
  ])('negotiates the preferredKeyType %s first', async (preferredKeyType, index) => {
    const server = await startSshServer({ hostKeyTypes: ['rsa', 'ecdsa', 'ed25519'] });
    const connection = await connectTo(server, { preferredKeyType });
    expect(await connection.verify()).toEqual(server.getHostKey(index));
  });

  it.each([
    [['KexAlgorithms ecdh-sha2-nistp521', 'Ciphers aes256-gcm@openssh.com']],
    [['KexAlgorithms diffie-hellman-group14-sha256', 'Ciphers chacha20-poly1305@openssh.com']],
    [['KexAlgorithms diffie-hellman-group-exchange-sha256', 'Ciphers aes128-ctr']],
    [['KexAlgorithms diffie-hellman-group16-sha512', 'Ciphers aes256-ctr', 'MACs hmac-sha2-512']],
  ])('works with a server restricted to %j', async (configLines) => {
    const connection = await signIn(await startSshServer({ configLines }));
    const input = 'x'.repeat(200_000);
    expect((await connection.runCommand('cat', input)).stdout).toBe(input);
  });

  it("answers the server's keepalives while no channel is open", async () => {
    const server = await startSshServer({
      configLines: ['ClientAliveInterval 1', 'ClientAliveCountMax 3'],
    });
    await signIn(server, { keepaliveIntervalMs: 600_000 });
    await waitUntil(() => server.readLog().includes('for keepalive'));
  });
});
