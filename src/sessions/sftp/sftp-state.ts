import { atom } from 'jotai';
import type { AppContext } from '@/state/app-context';
import type { ChannelPool } from './channel-pool';
import type { TransferQueue } from './transfer-queue';

export interface SftpState {
  /** Null unless the session is open. */
  pool: ChannelPool | null;
  queue: TransferQueue;
}

// A derived atom without dependencies is computed once per store.
const statesAtom = atom(() => new Map<string, SftpState>());

export function getSftpStates({ store }: AppContext): Map<string, SftpState> {
  return store.get(statesAtom);
}
