import { execFileSync } from 'node:child_process';

import { loadEngine } from '../../dev/engine-host/load-engine';
import { findCommand } from '../../dev/servers/system-packages';

const IOS_DESCRIPTOR_LIMIT = 256;

function runPrlimit(...options: string[]): string {
  const command = findCommand('prlimit', 'util-linux');
  return execFileSync(command, [`--pid=${process.pid}`, ...options], { encoding: 'utf8' });
}

function getSoftLimit(): number {
  return Number(runPrlimit('--nofile', '--noheadings', '--output=SOFT'));
}

function setSoftLimit(descriptorCount: number): void {
  runPrlimit(`--nofile=${descriptorCount}:`);
}

const originalLimit = getSoftLimit();

afterEach(() => setSoftLimit(originalLimit));

it('raises the descriptor limit that iOS gives an app', () => {
  setSoftLimit(IOS_DESCRIPTOR_LIMIT);

  loadEngine();

  expect(getSoftLimit()).toBeGreaterThan(IOS_DESCRIPTOR_LIMIT);
});
