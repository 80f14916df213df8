import { useState } from 'react';
import type { FileSide } from '@/domain/file-entry';
import type { ListingOptions } from '@/domain/file-listing';
import { useAppContext } from '@/state/app-context';
import { settingsAtom, updateSettings } from '@/state/settings';

const SETTING_NAMES = { local: 'localListingOptions', remote: 'remoteListingOptions' } as const;

/** One pane's options. They start as those that were last chosen on that side. */
export function useListingOptions(
  side: FileSide,
): [ListingOptions, (changes: Partial<ListingOptions>) => void] {
  const context = useAppContext();
  const settingName = SETTING_NAMES[side];
  const [options, setOptions] = useState(() => context.store.get(settingsAtom)[settingName]);

  function updateOptions(changes: Partial<ListingOptions>): void {
    const nextOptions = { ...options, ...changes };
    setOptions(nextOptions);
    // Sorting must work on a full disk, so a failed write only leaves the old options stored.
    updateSettings(context, { [settingName]: nextOptions }).catch(() => undefined);
  }

  return [options, updateOptions];
}
