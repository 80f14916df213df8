import { atom } from 'jotai';
import {
  hostsAtom,
  knownHostCollection,
  knownHostsAtom,
  rdpCertPinCollection,
  rdpCertPinsAtom,
} from '@/state/collections';
import { unreadableRecordsAtom } from '@/state/storage/unreadable-records';
import { createTrustedHostEntries } from './trusted-host-entries';

export const TRUST_COLLECTION_NAMES = [knownHostCollection.name, rdpCertPinCollection.name];

export const trustedHostEntriesAtom = atom((get) =>
  createTrustedHostEntries(
    [...get(knownHostsAtom).values()],
    [...get(rdpCertPinsAtom).values()],
    get(hostsAtom),
  ),
);

export const unreadableTrustCountAtom = atom(
  (get) =>
    get(unreadableRecordsAtom).filter(({ collectionName }) =>
      TRUST_COLLECTION_NAMES.includes(collectionName),
    ).length,
);
