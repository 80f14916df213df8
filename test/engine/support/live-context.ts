import { loadEngine } from '../../../dev/engine-host/load-engine';
import { createKeyTool } from '../../../modules/remote-engine/src/key-tool';
import { createSshClient } from '../../../modules/remote-engine/src/ssh-client';
import { closeAllSessions } from '@/sessions/connection/session-lifecycle';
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
