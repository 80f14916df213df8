// `npm run test:engine`: builds the engine, then runs Jest with the selected sanitizer preloaded.

import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { buildEngine } from './build-engine';
import { getSanitizer, getSanitizerEnvironment } from './sanitizers';

buildEngine();

const sanitizer = getSanitizer();
const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('jest/bin/jest'),
    `--config=${path.join(__dirname, '../../test/engine/jest.config.js')}`,
    // Leaks are reported when a process exits, and Jest ignores the exit status of its workers.
    ...(sanitizer ? ['--runInBand'] : []),
    ...process.argv.slice(2),
  ],
  {
    stdio: 'inherit',
    env: { ...process.env, ...(sanitizer && getSanitizerEnvironment(sanitizer)) },
  },
);
process.exitCode = status ?? 1;
