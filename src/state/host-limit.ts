import { atom, type Getter } from 'jotai';
import { hostsAtom } from './collections';
import { isProAtom } from './entitlement';

export const FREE_HOST_LIMIT = 2;

/** Infinity with Pro. 0, never less, when a lapse has left more hosts than the limit. */
export const remainingHostSlotsAtom = atom((get) =>
  get(isProAtom) ? Infinity : Math.max(0, FREE_HOST_LIMIT - get(hostsAtom).size),
);

/**
 * The only restriction of the free tier. Call it inside the transaction that stores the hosts, so
 * that two concurrent saves cannot both take the last slot.
 */
export function canAddHosts(get: Getter, count: number): boolean {
  return count <= get(remainingHostSlotsAtom);
}
