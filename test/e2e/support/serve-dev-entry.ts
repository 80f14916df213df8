import { once } from 'node:events';
import path from 'node:path';

import { context } from 'esbuild';

import { spawnExpo } from '../../../dev/expo-cli';
import { findFreePort, LOOPBACK_ADDRESS } from '../../../dev/servers/ports';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../build/dev-entry');

/**
 * Playwright's global setup. Unless FAIRLEAD_DEV_URL names a running dev server, it exports the dev
 * entry, serves the result and sets that variable. Returns the teardown.
 */
export default async function serveDevEntry(): Promise<() => Promise<void>> {
  if (process.env.FAIRLEAD_DEV_URL) {
    return async () => undefined;
  }

  const expo = spawnExpo(
    ['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY],
    'inherit',
  );
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) {
    throw new Error(`expo export of the dev entry exited with status ${exitCode}`);
  }

  const server = await context({ logLevel: 'silent' });
  const { port } = await server.serve({
    host: LOOPBACK_ADDRESS,
    port: await findFreePort(),
    servedir: OUTPUT_DIRECTORY,
    fallback: path.join(OUTPUT_DIRECTORY, 'index.html'),
  });
  process.env.FAIRLEAD_DEV_URL = `http://${LOOPBACK_ADDRESS}:${port}`;
  return () => {
    delete process.env.FAIRLEAD_DEV_URL;
    return server.dispose();
  };
}
