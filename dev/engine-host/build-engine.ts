import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { findCommand } from '../servers/system-packages';
import { getSanitizer } from './sanitizers';

function getBuildDirectory(): string {
  const root = process.env.FAIRLEAD_BUILD_DIRECTORY ?? path.join(__dirname, '../../build');
  return path.resolve(root, `engine-${getSanitizer()?.name ?? 'release'}`);
}

/** Runs CMake under a file lock, because test workers share one build directory. */
function runCmake(buildDirectory: string, cmakeArguments: string[]): void {
  const result = spawnSync(
    findCommand('flock', 'util-linux'),
    [path.join(buildDirectory, 'build.lock'), findCommand('cmake', 'cmake'), ...cmakeArguments],
    { encoding: 'utf8', maxBuffer: Infinity },
  );
  if (result.status !== 0) {
    throw new Error(`cmake ${cmakeArguments.join(' ')} failed:\n${result.stdout}${result.stderr}`);
  }
}

/** Brings the Node addon up to date with modules/remote-engine and returns its path. */
export function buildEngine(): string {
  findCommand('g++', 'g++');
  findCommand('ninja', 'ninja-build');
  findCommand('pkg-config', 'pkg-config');

  const buildDirectory = getBuildDirectory();
  mkdirSync(buildDirectory, { recursive: true });
  if (!existsSync(path.join(buildDirectory, 'build.ninja'))) {
    process.stderr.write(`Building the engine in ${buildDirectory}. This takes a few minutes.\n`);
    const sanitizers = `-DSANITIZERS=${getSanitizer()?.compilerFlag ?? ''}`;
    runCmake(buildDirectory, ['-S', __dirname, '-B', buildDirectory, '-G', 'Ninja', sanitizers]);
  }
  const jobCount = process.env.CMAKE_BUILD_PARALLEL_LEVEL ?? String(availableParallelism());
  runCmake(buildDirectory, ['--build', buildDirectory, '--parallel', jobCount]);
  return path.join(buildDirectory, 'engine.node');
}
