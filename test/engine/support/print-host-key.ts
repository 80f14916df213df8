// Usage: print-host-key.ts ADDRESS PORT. Prints the fingerprint of that SSH server's host key.

import { loadEngine } from '../../../dev/engine-host/load-engine';

const TIMEOUTS = {
  stepTimeoutMs: 15_000,
  challengeReplyTimeoutMs: 15_000,
  keepaliveIntervalMs: 15_000,
  keepaliveTimeoutMs: 15_000,
};

async function printHostKey(address: string, port: number): Promise<void> {
  const connection = loadEngine().createSshConnection(TIMEOUTS, () => {});
  try {
    await connection.connect(address, port, '');
    process.stdout.write((await connection.verify()).fingerprintSha256);
  } finally {
    connection.close();
  }
}

const [address = '', port] = process.argv.slice(2);
// A pending engine call does not keep Node running.
const timer = setInterval(() => {}, 1_000);
void printHostKey(address, Number(port)).finally(() => clearInterval(timer));
