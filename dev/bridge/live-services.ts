import type { PickedFile } from '@/services/file-system';
import type { Services } from '@/services/services';

import { createFileSystem } from '../../modules/remote-engine/src/file-system';
import { createKeyTool } from '../../modules/remote-engine/src/key-tool';
import { createRdpClient } from '../../modules/remote-engine/src/rdp-client';
import { createSshClient } from '../../modules/remote-engine/src/ssh-client';
import { FrameSourceRdpClient } from '../desktop/frame-source';
import { chooseBrowserFile } from '../browser-file-chooser';
import { connectBridge } from './bridge-client';
import type { NodeServices } from './node-services';

/**
 * Returns the shipped adapters over the real engine, to use in place of their stand-ins, or null
 * when `params` names no bridge.
 */
export async function connectLiveServices(
  params: URLSearchParams,
): Promise<Pick<Services, 'ssh' | 'keyTool' | 'fileSystem' | 'rdp'> | null> {
  const port = params.get('bridgePort');
  if (port === null) {
    return null;
  }
  const token = encodeURIComponent(params.get('bridgeToken') ?? '');
  const socket = new WebSocket(`ws://127.0.0.1:${Number(port)}/${token}`);
  const { engine, documents, documentsDirectory } = await connectBridge<NodeServices>(socket);
  const pickFiles = async (): Promise<PickedFile[]> => {
    const file = await chooseBrowserFile();
    return file ? [{ name: file.name, path: await documents.writePickedFile(file.bytes) }] : [];
  };
  return {
    ssh: createSshClient(engine),
    keyTool: createKeyTool(engine),
    fileSystem: createFileSystem(engine, { documentsDirectory, pickFiles }),
    rdp: new FrameSourceRdpClient(createRdpClient(engine)),
  };
}
