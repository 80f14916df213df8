import { atom } from 'jotai';
import { findKnownHost, findRdpCertPin, type TrustScope } from '@/domain/trust';
import type { SshHostKey } from '@/services/ssh-client';
import type { AppContext } from './app-context';
import {
  knownHostCollection,
  knownHostsAtom,
  rdpCertPinCollection,
  rdpCertPinsAtom,
} from './collections';
import { createId } from './ids';
import { runTransaction } from './storage/transaction';
import { hasUnreadableRecords } from './storage/unreadable-records';

export const hasUnreadableKnownHostsAtom = atom((get) =>
  hasUnreadableRecords(get, knownHostCollection),
);

export const hasUnreadableRdpCertPinsAtom = atom((get) =>
  hasUnreadableRecords(get, rdpCertPinCollection),
);

/** Stores `hostKey` as the only trusted key of `scope`. */
export function saveKnownHost(
  context: AppContext,
  scope: TrustScope,
  { keyType, fingerprintSha256 }: SshHostKey,
): Promise<void> {
  return runTransaction(context, ({ get, putRecord }) => {
    putRecord(knownHostCollection, {
      id: findKnownHost(get(knownHostsAtom), scope)?.id ?? createId(context),
      hostPattern: scope.hostPort,
      jumpChain: scope.jumpChain,
      keyType,
      fingerprintSha256,
      addedAt: new Date().toISOString(),
    });
  });
}

/** Stores `fingerprintSha256` as the only pin of `scope`. */
export function saveRdpCertPin(
  context: AppContext,
  scope: TrustScope,
  fingerprintSha256: string,
): Promise<void> {
  return runTransaction(context, ({ get, putRecord }) => {
    putRecord(rdpCertPinCollection, {
      ...scope,
      id: findRdpCertPin(get(rdpCertPinsAtom), scope)?.id ?? createId(context),
      fingerprintSha256,
      addedAt: new Date().toISOString(),
    });
  });
}

export function removeKnownHost(context: AppContext, id: string): Promise<void> {
  return runTransaction(context, ({ removeRecord }) => removeRecord(knownHostCollection, id));
}

export function removeRdpCertPin(context: AppContext, id: string): Promise<void> {
  return runTransaction(context, ({ removeRecord }) => removeRecord(rdpCertPinCollection, id));
}
