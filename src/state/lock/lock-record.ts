import { atom } from 'jotai';
import { lockSchema } from '@/domain/lock';
import { defineSingleRecord } from '../storage/collection';
import { hasUnreadableRecords } from '../storage/unreadable-records';

/** In the keychain, so that a reset of the key-value store cannot turn the lock off. */
export const lockRecord = defineSingleRecord({
  name: 'lock',
  schema: lockSchema,
  storeName: 'keychain',
});

export const lockAtom = lockRecord.valueAtom;

/** An unreadable record counts as a lock whose passcode is unknown. */
export const isLockEnabledAtom = atom(
  (get) => get(lockAtom) !== null || hasUnreadableRecords(get, lockRecord.collection),
);

/** False at launch, so an app with the lock on starts locked. */
export const isUserVerifiedAtom = atom(false);

export const isLockedAtom = atom((get) => get(isLockEnabledAtom) && !get(isUserVerifiedAtom));
