import type { RemoteEngine } from '../../modules/remote-engine/src/remote-engine.nitro';
import { loadEngine } from '../engine-host/load-engine';
import type { ServerGroup } from '../servers/server-group';
import { NodeDocuments } from './node-documents';

/**
 * What the page reaches through the bridge. Class instances stay in Node, and their methods must be
 * asynchronous or return nothing. Plain data is copied to the page once.
 */
export interface NodeServices {
  engine: RemoteEngine;
  documents: Pick<NodeDocuments, 'writePickedFile'>;
  documentsDirectory: string;
}

/** The documents directory is deleted when `group` stops. */
export function createNodeServices(group: ServerGroup): NodeServices {
  const documents = group.add(new NodeDocuments());
  return { engine: loadEngine(), documents, documentsDirectory: documents.documentsDirectory };
}
