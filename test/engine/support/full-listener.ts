import { once } from 'node:events';
import { connect } from 'node:net';
import { Worker } from 'node:worker_threads';

import { type Endpoint, LOOPBACK_ADDRESS } from '../../../dev/servers/ports';
import { stopAfterTest } from './servers';

/** More than the two connections that Linux queues for a backlog of 1. */
const QUEUED_SOCKET_COUNT = 4;

// Node accepts connections whenever its event loop runs, so the listener's thread is blocked.
const WORKER_SOURCE = `
  const { parentPort, workerData } = require('node:worker_threads');
  const server = require('node:net').createServer();
  server.listen({ host: workerData.address, port: workerData.port, backlog: 1 }, () => {
    parentPort.postMessage(server.address().port);
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  });
`;

/** Starts a listener whose accept queue is full, so that the system ignores each further SYN. */
export async function startFullListener(
  endpoint: Endpoint = { address: LOOPBACK_ADDRESS, port: 0 },
): Promise<Endpoint> {
  const worker = new Worker(WORKER_SOURCE, { eval: true, workerData: endpoint });
  stopAfterTest(async () => void (await worker.terminate()));
  const [port] = (await once(worker, 'message')) as [number];

  const sockets = Array.from({ length: QUEUED_SOCKET_COUNT }, () =>
    connect(port, endpoint.address),
  );
  stopAfterTest(() => sockets.forEach((socket) => socket.destroy()));
  await Promise.race(sockets.map((socket) => once(socket, 'connect')));
  return { ...endpoint, port };
}
