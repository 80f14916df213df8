import { createRequire } from 'node:module';

import type { RemoteEngine } from '../../modules/remote-engine/src/remote-engine.nitro';
import { buildEngine } from './build-engine';

interface Addon {
  nitroModules: { createHybridObject(name: 'RemoteEngine'): RemoteEngine };
}

/**
 * Builds modules/remote-engine if it has changed and loads it into this process. A pending engine
 * call does not keep Node running: a server, a socket or a timer must.
 */
export function loadEngine(): RemoteEngine {
  const addon = createRequire(__filename)(buildEngine()) as Addon;
  return addon.nitroModules.createHybridObject('RemoteEngine');
}
