import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { findCommand } from '../servers/system-packages';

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

/** Brings the build of `sourceDirectory` up to date in build/`buildName`, and returns that path. */
export function buildCmakeProject(
  sourceDirectory: string,
  buildName: string,
  cacheEntries: string[] = [],
): string {
  findCommand('g++', 'g++');
  findCommand('ninja', 'ninja-build');
  findCommand('pkg-config', 'pkg-config');

  const root = process.env.FAIRLEAD_BUILD_DIRECTORY ?? path.join(__dirname, '../../build');
  const buildDirectory = path.resolve(root, buildName);
  mkdirSync(buildDirectory, { recursive: true });
  if (!existsSync(path.join(buildDirectory, 'build.ninja'))) {
    process.stderr.write(`Building ${buildDirectory}. This can take a few minutes.\n`);
    const directories = ['-S', sourceDirectory, '-B', buildDirectory];
    runCmake(buildDirectory, [...directories, '-G', 'Ninja', ...cacheEntries]);
  }
  const jobCount = process.env.CMAKE_BUILD_PARALLEL_LEVEL ?? String(availableParallelism());
  runCmake(buildDirectory, ['--build', buildDirectory, '--parallel', jobCount]);
  return buildDirectory;
}
