import { atom, type Atom } from 'jotai';
import { createDefaultSettings, settingsSchema, type Settings } from '@/domain/settings';
import type { AppContext } from './app-context';
import { defineSingleRecord } from './storage/collection';
import { runTransaction } from './storage/transaction';
import { hasUnreadableRecords } from './storage/unreadable-records';

export const settingsRecord = defineSingleRecord({ name: 'settings', schema: settingsSchema });

const defaultSettingsAtom = atom(createDefaultSettings('dark'));

export const settingsAtom: Atom<Settings> = atom(
  (get) => get(settingsRecord.valueAtom) ?? get(defaultSettingsAtom),
);

export function updateSettings(context: AppContext, changes: Partial<Settings>): Promise<void> {
  return runTransaction(context, ({ get, setValue }) => {
    setValue(settingsRecord, { ...get(settingsAtom), ...changes });
  });
}

/** Stores the defaults on the first launch, so that a later system theme does not change them. */
export async function initializeSettings(
  context: AppContext,
  colorScheme: 'dark' | 'light',
): Promise<void> {
  const { store } = context;
  store.set(defaultSettingsAtom, createDefaultSettings(colorScheme));
  const isUnreadable = hasUnreadableRecords(store.get, settingsRecord.collection);
  if (store.get(settingsRecord.valueAtom) === null && !isUnreadable) {
    // A full disk must not prevent the launch. The defaults apply without being stored.
    await updateSettings(context, {}).catch(() => undefined);
  }
}
