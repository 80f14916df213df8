import path from 'node:path';

import { buildCmakeProject } from './cmake-project';
import { getSanitizer } from './sanitizers';

/** Brings the Node addon up to date with modules/remote-engine and returns its path. */
export function buildEngine(): string {
  const sanitizer = getSanitizer();
  const buildDirectory = buildCmakeProject(__dirname, `engine-${sanitizer?.name ?? 'release'}`, [
    `-DSANITIZERS=${sanitizer?.compilerFlag ?? ''}`,
  ]);
  return path.join(buildDirectory, 'engine.node');
}
