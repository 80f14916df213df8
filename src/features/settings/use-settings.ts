import { useAtomValue } from 'jotai';
import { useToast } from '@/components/ui/toast';
import type { Settings } from '@/domain/settings';
import { useAppContext } from '@/state/app-context';
import { settingsAtom, updateSettings } from '@/state/settings';

/** Returns the settings, and a function that stores changes and reports a failed write. */
export function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
  const context = useAppContext();
  const toast = useToast();
  const saveChanges = (changes: Partial<Settings>): void => {
    updateSettings(context, changes).catch(() =>
      toast.showError('Couldn’t save this setting. Free some space on this device and try again.'),
    );
  };
  return [useAtomValue(settingsAtom), saveChanges];
}
