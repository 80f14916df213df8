import { loadEngine } from '../../dev/engine-host/load-engine';
import { getResourceCounts, waitForResourceRelease } from './support/resource-counts';
import { startSshServer } from './support/servers';

const engine = loadEngine();

const TIMEOUTS = {
  stepTimeoutMs: 15_000,
  challengeReplyTimeoutMs: 60_000,
  keepaliveIntervalMs: 15_000,
  keepaliveTimeoutMs: 45_000,
};

// If the counters missed these, every leak test would pass without checking anything.
it("counts an open connection's thread and descriptors", async () => {
  const server = await startSshServer();
  const baseline = getResourceCounts();
  const connection = engine.createSshConnection(TIMEOUTS, () => undefined);

  await connection.connect(server.address, server.port, '');
  const counts = getResourceCounts();
  connection.close();

  expect(counts.threadCount).toBeGreaterThan(baseline.threadCount);
  expect(counts.descriptorCount).toBeGreaterThan(baseline.descriptorCount);
  await waitForResourceRelease(baseline);
});
