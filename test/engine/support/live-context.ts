import { loadEngine } from '../../../dev/engine-host/load-engine';
import type { SshServer } from '../../../dev/servers/ssh-server';
import { createKeyTool } from '../../../modules/remote-engine/src/key-tool';
import { createSshClient } from '../../../modules/remote-engine/src/ssh-client';
import type { Host } from '@/domain/host';
import { closeAllSessions } from '@/sessions/connection/session-lifecycle';
import type { AppContext } from '@/state/app-context';
import { storeHost, type HostSetup } from '../../support/shell-sessions';
import { createTestContext } from '../../support/test-context';
import { stopAfterTest } from './servers';

/** The app's logic on the real engine. Its sessions close after the current test. */
export function createLiveContext() {
  const engine = loadEngine();
  const context = createTestContext({
    ssh: createSshClient(engine),
    keyTool: createKeyTool(engine),
  });
  stopAfterTest(() => closeAllSessions(context, { type: 'user' }));
  return context;
}

/** Stores a host whose id and label are the server's name. By default it signs in with a key. */
export function storeServerHost(
  context: AppContext,
  { name, address, port, username, privateKey }: SshServer,
  setup: HostSetup = {},
): Promise<Host> {
  return storeHost(context, { id: name, address, port, username, privateKey, ...setup });
}
