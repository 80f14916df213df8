import dayjs from 'dayjs';
import type { FakeFileSystem } from './file-system.fake';
import type { FakeFileTree } from './file-tree.fake';

const KB = 1000;
const MB = 1000 * KB;
const HOUR_MINUTES = 60;
const DAY_MINUTES = 24 * HOUR_MINUTES;
const ROOT_ACCOUNT = { userId: 0, groupId: 0 };

type SampleFile = [path: string, size: number, ageMinutes: number, mode?: number];

const DEVICE_FILES: SampleFile[] = [
  ['Backups/db-primary.sql.gz', 684 * MB, 6 * DAY_MINUTES],
  ['Backups/router-config.tar.gz', 38 * KB, 19 * DAY_MINUTES],
  ['Certificates/example.com.crt', 2 * KB, 29 * DAY_MINUTES],
  ['Certificates/fullchain.pem', 5 * KB, 29 * DAY_MINUTES],
  ['access.log', 48.2 * MB, 5],
  ['compose.yaml', 2 * KB, 50],
  ['dump.sql.gz.part', 212 * MB, 2],
  ['nginx.conf', 4 * KB, DAY_MINUTES],
  ['release-2.8.tar.gz', 310 * MB, 11],
];

const APP_FILES: SampleFile[] = [
  ['.gitignore', 120, 52 * DAY_MINUTES],
  ['app.env', KB, 8 * DAY_MINUTES, 0o600],
  ['config/database.yml', 640, 8 * DAY_MINUTES, 0o640],
  ['config/nginx.conf', 3.8 * KB, 89],
  ['deploy.sh', 3 * KB, 2 * DAY_MINUTES, 0o755],
  ['dump.sql.gz', 1400 * MB, 401],
  ['logs/access.log', 48.2 * MB, 0],
  ['logs/access.log.1.gz', 6.1 * MB, DAY_MINUTES],
  ['logs/error.log', 214 * KB, 17],
  ['README.md', 6 * KB, 52 * DAY_MINUTES],
  ['releases/2.6/server.js', 1.8 * MB, 23 * DAY_MINUTES],
  ['releases/2.7/package.json', 1.2 * KB, 2 * DAY_MINUTES],
  ['releases/2.7/server.js', 1.9 * MB, 2 * DAY_MINUTES],
];

const HOME_FILES: SampleFile[] = [
  ['.bashrc', 3.5 * KB, 90 * DAY_MINUTES],
  ['.ssh/authorized_keys', 190, 30 * DAY_MINUTES, 0o600],
  ['backups/site.tar.gz', 92 * MB, 3 * DAY_MINUTES],
  ['notes.txt', 860, 5 * HOUR_MINUTES],
  ['scripts/rotate-logs.sh', 1.1 * KB, 14 * DAY_MINUTES, 0o755],
];

function getPastTime(ageMinutes: number): number {
  return dayjs().subtract(ageMinutes, 'minute').valueOf();
}

function writeFiles(tree: FakeFileTree, directory: string, files: SampleFile[]): void {
  const oldestFirst = [...files].sort((a, b) => b[2] - a[2]);
  for (const [path, size, ageMinutes, mode = 0o644] of oldestFirst) {
    const modifiedAt = getPastTime(ageMinutes);
    tree.writeFile(`${directory}/${path}`, { size: Math.round(size) }, { mode, modifiedAt });
    if (path.includes('/')) {
      tree.createDirectories(`${directory}/${path.split('/')[0]}`, { modifiedAt });
    }
  }
}

export function addSampleDocuments({ tree, documentsDirectory }: FakeFileSystem): void {
  writeFiles(tree, documentsDirectory, DEVICE_FILES);
}

/** An application in /srv/app, and system directories that the account cannot write or read. */
export function addSampleServerFiles(tree: FakeFileTree): void {
  const system = { owner: ROOT_ACCOUNT, modifiedAt: getPastTime(60 * DAY_MINUTES) };
  writeFiles(tree, '/srv/app', APP_FILES);
  tree.createSymlink('/srv/app/current', 'releases/2.7', {
    modifiedAt: getPastTime(2 * DAY_MINUTES),
  });
  tree.writeFile('/etc/hosts', '127.0.0.1 localhost\n', system);
  tree.createDirectories('/tmp', { ...system, mode: 0o1777 });
  tree.createDirectories('/var/log/private', { ...system, mode: 0o700 });
  for (const path of ['/', '/etc', '/home', '/srv', '/var', '/var/log']) {
    tree.createDirectories(path, system);
  }
}

export function addSampleHomeFiles(tree: FakeFileTree, homeDirectory: string): void {
  writeFiles(tree, homeDirectory, HOME_FILES);
  tree.createSymlink(`${homeDirectory}/app`, '/srv/app', {
    modifiedAt: getPastTime(52 * DAY_MINUTES),
  });
}
