import { formatCount } from '@/domain/count-text';
import type { Host } from '@/domain/host';
import { formatHostNames } from '@/domain/host-names-text';
import { listDependentsByDepth } from '@/domain/jump-chain';

/** Names the hosts that lose their route when `deletedIds` are deleted. Null when there are none. */
export function describeDependents(
  deletedIds: string[],
  hosts: ReadonlyMap<string, Host>,
): string | null {
  const dependents = listDependentsByDepth(deletedIds, hosts).flat();
  return dependents.length === 0
    ? null
    : `${formatHostNames(dependents)} will lose a jump host, and won’t connect until you choose a new route.`;
}

export function describeFolderContents(hostCount: number, subfolderCount: number): string {
  return [
    ...(hostCount > 0 ? [formatCount(hostCount, 'host')] : []),
    ...(subfolderCount > 0 ? [formatCount(subfolderCount, 'folder')] : []),
  ].join(' and ');
}
