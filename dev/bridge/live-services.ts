import type { Services } from '@/services/services';

import { createKeyTool } from '../../modules/remote-engine/src/key-tool';
import { createSshClient } from '../../modules/remote-engine/src/ssh-client';
import { connectBridge } from './bridge-client';
import type { NodeServices } from './node-services';

/**
 * Returns the shipped adapters over the real engine, to use in place of their stand-ins, or null
 * when `params` names no bridge.
 */
export async function connectLiveServices(
  params: URLSearchParams,
): Promise<Pick<Services, 'ssh' | 'keyTool'> | null> {
  const port = params.get('bridgePort');
  if (port === null) {
    return null;
  }
  const token = encodeURIComponent(params.get('bridgeToken') ?? '');
  const socket = new WebSocket(`ws://127.0.0.1:${Number(port)}/${token}`);
  const { engine } = await connectBridge<NodeServices>(socket);
  return { ssh: createSshClient(engine), keyTool: createKeyTool(engine) };
}
