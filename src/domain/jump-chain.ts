import { getHostName, type Host } from './host';

export const MAX_JUMP_HOST_COUNT = 3;

export type JumpChainProblem = 'missing' | 'cycle' | 'tooLong' | 'notSsh';

/** `jumpHosts` is in connection order and excludes the target. */
export type JumpChain = { status: 'resolved'; jumpHosts: Host[] } | { status: JumpChainProblem };

export const JUMP_CHAIN_MESSAGES: Record<JumpChainProblem, string> = {
  missing: 'Jump host missing',
  cycle: 'Jump chain loops',
  tooLong: `A route can have at most ${MAX_JUMP_HOST_COUNT} jump hosts`,
  notSsh: 'A jump host must be an SSH host',
};

type HostsById = ReadonlyMap<string, Host>;

/** Follows `jumpHostId` from `target`, which need not be in `hosts`. */
export function resolveJumpChain(
  target: Pick<Host, 'id' | 'jumpHostId'>,
  hosts: HostsById,
): JumpChain {
  const jumpHosts: Host[] = [];
  const visitedIds = new Set([target.id]);
  let { jumpHostId } = target;
  while (jumpHostId !== null) {
    if (visitedIds.has(jumpHostId)) {
      return { status: 'cycle' };
    }
    const jumpHost = hosts.get(jumpHostId);
    if (!jumpHost) {
      return { status: 'missing' };
    }
    if (jumpHost.protocol !== 'ssh') {
      return { status: 'notSsh' };
    }
    visitedIds.add(jumpHostId);
    jumpHosts.unshift(jumpHost);
    jumpHostId = jumpHost.jumpHostId;
  }
  return jumpHosts.length > MAX_JUMP_HOST_COUNT
    ? { status: 'tooLong' }
    : { status: 'resolved', jumpHosts };
}

/** Lists the hosts that connect through any of `hostIds`. Index 0 holds the direct dependents. */
export function listDependentsByDepth(hostIds: readonly string[], hosts: HostsById): Host[][] {
  const levels: Host[][] = [];
  const visitedIds = new Set(hostIds);
  for (;;) {
    const level = [...hosts.values()].filter(
      ({ id, jumpHostId }) =>
        jumpHostId !== null && visitedIds.has(jumpHostId) && !visitedIds.has(id),
    );
    if (level.length === 0) {
      return levels;
    }
    levels.push(level);
    level.forEach((host) => visitedIds.add(host.id));
  }
}

export interface RouteError {
  field: 'jumpHostId' | 'protocol';
  message: string;
}

/** Checks that saving `host` leaves its own route and the routes of its dependents valid. */
export function findRouteError(
  host: Pick<Host, 'id' | 'jumpHostId' | 'protocol'>,
  hosts: HostsById,
): RouteError | null {
  const chain = resolveJumpChain(host, hosts);
  const jumpHost = host.jumpHostId === null ? undefined : hosts.get(host.jumpHostId);
  if (chain.status === 'missing' && jumpHost) {
    const message = `The route to ${getHostName(jumpHost)} has a missing jump host. Fix that first.`;
    return { field: 'jumpHostId', message };
  }
  if (chain.status !== 'resolved') {
    return { field: 'jumpHostId', message: JUMP_CHAIN_MESSAGES[chain.status] };
  }
  const levels = listDependentsByDepth([host.id], hosts);
  const directDependent = levels[0]?.[0];
  if (directDependent && host.protocol !== 'ssh') {
    const message = `${getHostName(directDependent)} uses this as a jump host, so it must stay SSH.`;
    return { field: 'protocol', message };
  }
  const deepestDependent = levels.at(-1)?.[0];
  if (deepestDependent && chain.jumpHosts.length + levels.length > MAX_JUMP_HOST_COUNT) {
    const message = `This would give ${getHostName(deepestDependent)} more than ${MAX_JUMP_HOST_COUNT} jump hosts`;
    return { field: 'jumpHostId', message };
  }
  return null;
}
