import { formatCount } from '@/domain/count-text';
import { getHostName, type Host } from '@/domain/host';
import { listDependentsByDepth } from '@/domain/jump-chain';
import { sortByName } from '@/domain/names';

const MAX_LISTED_NAME_COUNT = 8;

function formatNames(hosts: Host[]): string {
  const names = sortByName(hosts, getHostName).slice(0, MAX_LISTED_NAME_COUNT).map(getHostName);
  if (hosts.length > names.length) {
    names.push(`${hosts.length - names.length} more`);
  }
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join('');
}

/** Names the hosts that lose their route when `deletedIds` are deleted. Null when there are none. */
export function describeDependents(
  deletedIds: string[],
  hosts: ReadonlyMap<string, Host>,
): string | null {
  const dependents = listDependentsByDepth(deletedIds, hosts).flat();
  return dependents.length === 0
    ? null
    : `${formatNames(dependents)} will lose a jump host, and won’t connect until you choose a new route.`;
}

export function describeFolderContents(hostCount: number, subfolderCount: number): string {
  return [
    ...(hostCount > 0 ? [formatCount(hostCount, 'host')] : []),
    ...(subfolderCount > 0 ? [formatCount(subfolderCount, 'folder')] : []),
  ].join(' and ');
}
