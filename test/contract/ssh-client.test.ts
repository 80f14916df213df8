import { createFakePrivateKey } from '../../dev/key-tool.fake';
import { FakeSshClient } from '../../dev/ssh-client.fake';
import {
  createChallengeRound,
  getFakeHostKey,
  type FakeServerConfig,
} from '../../dev/ssh-server.fake';
import { describeSshContract } from '../support/ssh-contract';

const PASSWORD = 'secret';

describeSshContract(() => {
  const client = new FakeSshClient();
  let serverCount = 0;
  const addServer = (config: Partial<FakeServerConfig>) => {
    serverCount += 1;
    const address = `server-${serverCount}.example.com`;
    client.configureServer(address, config);
    return { address, port: 22 };
  };

  return {
    client,
    createRefusingEndpoint: async () => addServer({ fault: 'refused' }),
    createSilentEndpoint: async () => addServer({ fault: 'noBanner' }),
    startServer: async ({ authMethods, ...config } = {}) => {
      const { address, port } = addServer({
        ...config,
        password: PASSWORD,
        authSteps: authMethods?.map((method) => [method]) ?? [['key', 'password']],
        challengeRounds: [createChallengeRound('Password: ', PASSWORD)],
      });
      return {
        address,
        port,
        username: 'tester',
        password: PASSWORD,
        privateKey: createFakePrivateKey(),
        getHostKey: () => getFakeHostKey(address, port, client.getServerConfig(address)),
        countAuthRequests: () =>
          client.authAttempts.filter((attempt) => attempt.address === address).length,
        replaceHostKey: async () => client.configureServer(address, { hostKeyVersion: 1 }),
        kill: async () => client.killServer(address),
      };
    },
  };
});
