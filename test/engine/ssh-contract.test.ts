import { loadEngine } from '../../dev/engine-host/load-engine';
import { findFreePort, LOOPBACK_ADDRESS } from '../../dev/servers/ports';
import { createSshClient } from '../../modules/remote-engine/src/ssh-client';
import { describeSshContract } from '../support/ssh-contract';
import { startSshServer, startTcpProxy } from './support/servers';

describeSshContract(() => ({
  client: createSshClient(loadEngine()),
  startServer: ({ maxSessions = 10, allowsForwarding = true, ...options } = {}) =>
    startSshServer({
      ...options,
      configLines: [
        `MaxSessions ${maxSessions}`,
        `AllowTcpForwarding ${allowsForwarding ? 'yes' : 'no'}`,
      ],
    }),
  createRefusingEndpoint: async () => ({ address: LOOPBACK_ADDRESS, port: await findFreePort() }),
  createSilentEndpoint: async () => {
    const proxy = await startTcpProxy({ target: await startSshServer() });
    proxy.stall();
    return proxy;
  },
}));
