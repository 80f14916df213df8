import type { Host } from '../host';
import { listDependentsByDepth } from '../jump-chain';

type NewHosts = ReadonlyMap<string, Host>;

/** Returns `hostIds` and their jump hosts, without the ids that are not in `newHosts`. */
export function includeJumpHosts(hostIds: Iterable<string>, newHosts: NewHosts): Set<string> {
  const selectedIds = new Set<string>();
  for (const hostId of hostIds) {
    let host = newHosts.get(hostId);
    while (host && !selectedIds.has(host.id)) {
      selectedIds.add(host.id);
      host = host.jumpHostId === null ? undefined : newHosts.get(host.jumpHostId);
    }
  }
  return selectedIds;
}

/** Selecting a host selects its jump hosts. Deselecting one deselects its dependents. */
export function toggleHost(
  selectedIds: ReadonlySet<string>,
  hostId: string,
  newHosts: NewHosts,
): Set<string> {
  if (!selectedIds.has(hostId)) {
    return includeJumpHosts([...selectedIds, hostId], newHosts);
  }
  const dependents = listDependentsByDepth([hostId], newHosts).flat();
  const removedIds = new Set([hostId, ...dependents.map(({ id }) => id)]);
  return new Set([...selectedIds].filter((id) => !removedIds.has(id)));
}

/** Selects hosts in file order, each with its jump hosts, up to `maxHostCount`. */
export function selectHostsWithinLimit(newHosts: NewHosts, maxHostCount: number): Set<string> {
  if (newHosts.size <= maxHostCount) {
    return new Set(newHosts.keys());
  }
  let selectedIds = new Set<string>();
  for (const hostId of newHosts.keys()) {
    const candidateIds = includeJumpHosts([...selectedIds, hostId], newHosts);
    if (candidateIds.size <= maxHostCount) {
      selectedIds = candidateIds;
    }
  }
  return selectedIds;
}
