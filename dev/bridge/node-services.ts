import type { RemoteEngine } from '../../modules/remote-engine/src/remote-engine.nitro';
import { loadEngine } from '../engine-host/load-engine';

/**
 * What the page reaches through the bridge. Class instances stay in Node, and their methods must be
 * asynchronous or return nothing. Plain data is copied to the page once.
 */
export interface NodeServices {
  engine: RemoteEngine;
}

export function createNodeServices(): NodeServices {
  return { engine: loadEngine() };
}
