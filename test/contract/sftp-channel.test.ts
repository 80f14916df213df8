import type { FileOperations } from '@/services/file-system';
import { CONNECTION_TIMEOUTS } from '@/sessions/connection/connect-hop';
import { createFakeServices } from '../../dev/fake-services';
import type { FakeFileTree } from '../../dev/file-tree.fake';
import { describeSftpContract, type ContractSide } from '../support/sftp-contract';

const ADDRESS = 'files.example.com';

function createSide<Files extends FileOperations>(
  files: Files,
  tree: FakeFileTree,
): ContractSide<Files> {
  const directory = '/work';
  tree.createDirectories(directory);
  return {
    files,
    directory,
    writeFile: (name, text) => tree.writeFile(`${directory}/${name}`, text),
    readText: (name) => tree.readText(`${directory}/${name}`),
    createSymlink: (name, target) => tree.createSymlink(`${directory}/${name}`, target),
  };
}

describeSftpContract(async () => {
  const { ssh, fileSystem } = createFakeServices();
  const connection = ssh.createConnection({ ...CONNECTION_TIMEOUTS, onClosed: () => {} });
  await connection.connect({
    address: ADDRESS,
    port: 22,
    jumpConnection: null,
    preferredKeyType: null,
  });
  await connection.authenticate('ops', { method: 'password', password: 'secret' });
  let onClosed = (): void => {};
  const closed = new Promise<void>((resolve) => (onClosed = resolve));

  return {
    local: createSide(fileSystem, fileSystem.tree),
    remote: createSide(await connection.openSftp(onClosed), ssh.getFileTree(ADDRESS)),
    homeDirectory: '/home/ops',
    killServer: async () => ssh.killServer(ADDRESS),
    closed,
  };
});
