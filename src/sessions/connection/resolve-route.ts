import type { Host } from '@/domain/host';
import { resolveJumpChain, type JumpChainProblem } from '@/domain/jump-chain';
import type { AppContext } from '@/state/app-context';
import { hostsAtom } from '@/state/collections';
import { ConnectionError, type FailureCode } from './connection-failure';
import type { Route } from './route';

const FAILURE_CODES: Record<JumpChainProblem, FailureCode> = {
  missing: 'jumpHostMissing',
  notSsh: 'jumpHostNotSsh',
  cycle: 'jumpChainLoops',
  tooLong: 'jumpChainTooLong',
};

/** Throws `ConnectionError` for a broken chain: such a host is never connected directly. */
export function resolveRoute({ store }: AppContext, host: Host): Route {
  const chain = resolveJumpChain(host, store.get(hostsAtom));
  if (chain.status !== 'resolved') {
    throw new ConnectionError(FAILURE_CODES[chain.status]);
  }
  return { host, jumpHosts: chain.jumpHosts };
}
