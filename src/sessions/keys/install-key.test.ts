import { AUTHORIZE_COMMAND } from '@/domain/authorized-keys';
import { hostsAtom } from '@/state/collections';
import { generateKey } from '@/state/keys';
import { FakeSshConnection } from '../../../dev/ssh-connection.fake';
import type { FakeServerConfig } from '../../../dev/ssh-server.fake';
import { storeTrustedHost } from '../../../test/support/fake-hosts';
import { createTestContext } from '../../../test/support/test-context';
import { COMMAND_TIMEOUT_MS, installKey, type InstallationStep } from './install-key';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function startInstallation(config: Partial<FakeServerConfig> = {}) {
  const context = createTestContext();
  const { ssh } = context.services;
  const bastion = await storeTrustedHost(context, { id: 'bastion', address: 'bastion.test' });
  const { address } = await storeTrustedHost(context, { id: 'web' }, [bastion]);
  const key = await generateKey(context, { name: "Ann's $(reboot) key", type: 'ed25519' });
  ssh.configureServer(address, config);

  const getHost = () => context.store.get(hostsAtom).get('web') ?? bastion;
  const abortController = new AbortController();
  const steps: InstallationStep[] = [];
  const result = installKey(context, getHost(), key, {
    signal: abortController.signal,
    onStep: (step) => steps.push(step),
  });
  await jest.advanceTimersByTimeAsync(1);
  return { ssh, key, getHost, abortController, steps, result };
}

describe('installKey', () => {
  it('switches the host to a key that works', async () => {
    const { key, getHost, result } = await startInstallation();
    expect(await result).toEqual({ status: 'installed', outcome: 'added' });
    expect(getHost()).toMatchObject({ authMethod: 'key', keyId: key.id });
  });

  it('sends a constant command, with the key on standard input', async () => {
    const runCommand = jest.spyOn(FakeSshConnection.prototype, 'runCommand');
    const { key } = await startInstallation();
    expect(runCommand.mock.calls).toEqual([
      [AUTHORIZE_COMMAND, `${key.publicKey} Anns-reboot-key\n`],
    ]);
  });

  it.each<Partial<FakeServerConfig>>([{ acceptsKeys: false }, { authSteps: [['password']] }])(
    'does not switch the host when only the password works: %j',
    async (config) => {
      const { getHost, result } = await startInstallation(config);
      expect(await result).toEqual({ status: 'keyNotAccepted' });
      expect(getHost()).toMatchObject({ authMethod: 'password', keyId: null });
    },
  );

  it('reports the error output of a failed command', async () => {
    const { result } = await startInstallation({ keyInstallation: 'denied' });
    expect(await result).toEqual({
      status: 'commandFailed',
      serverText: expect.stringContaining('Permission denied'),
    });
  });

  it('stops at a rejected password', async () => {
    const { steps, result } = await startInstallation({ password: 'another' });
    expect(await result).toMatchObject({ failure: { code: 'passwordRejected', hopIndex: 1 } });
    expect(steps).toEqual(['signIn']);
  });

  it('disconnects after the command timeout', async () => {
    const { ssh, result } = await startInstallation({ keyInstallation: 'unanswered' });
    await jest.advanceTimersByTimeAsync(COMMAND_TIMEOUT_MS);
    expect(await result).toEqual({ status: 'commandTimeout' });
    expect(ssh.getOpenConnections()).toEqual([]);
  });

  it('disconnects when it is cancelled', async () => {
    const { ssh, abortController, result } = await startInstallation({
      keyInstallation: 'unanswered',
    });
    abortController.abort();
    expect(await result).toEqual({ status: 'cancelled' });
    expect(ssh.getOpenConnections()).toEqual([]);
  });
});
