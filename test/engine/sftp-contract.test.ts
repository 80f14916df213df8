import { readFileSync, symlinkSync, writeFileSync } from 'node:fs';

import type { FileOperations } from '@/services/file-system';

import { describeSftpContract, type ContractSide } from '../support/sftp-contract';
import { startSshServer } from './support/servers';
import { createLiveFileSystem } from './support/sftp';
import { signIn } from './support/ssh-connections';

function createSide<Files extends FileOperations>(
  files: Files,
  directory: string,
  setOwnership = (): void => {},
): ContractSide<Files> {
  return {
    files,
    directory,
    writeFile: (name, text) => {
      writeFileSync(`${directory}/${name}`, text);
      setOwnership();
    },
    readText: (name) => readFileSync(`${directory}/${name}`, 'utf8'),
    createSymlink: (name, target) => symlinkSync(target, `${directory}/${name}`),
  };
}

describeSftpContract(async () => {
  const fileSystem = createLiveFileSystem();
  const server = await startSshServer();
  server.runScript('mkdir work');
  let onClosed = (): void => {};
  const closed = new Promise<void>((resolve) => (onClosed = resolve));
  const channel = await (await signIn(server)).openSftp(onClosed);

  return {
    local: createSide(fileSystem, fileSystem.documentsDirectory),
    remote: createSide(channel, `${server.homeDirectory}/work`, () => server.setHomeOwnership()),
    homeDirectory: server.homeDirectory,
    killServer: () => server.kill(),
    closed,
  };
});
