import { useAtomValue } from 'jotai';
import { useMemo, useState } from 'react';
import type { Folder } from '@/domain/folder';
import type { Host } from '@/domain/host';
import { selectHostsWithinLimit } from '@/domain/import/host-selection';
import { createImportPlan, type ImportPlan } from '@/domain/import/import-plan';
import { useAppContext } from '@/state/app-context';
import { storedRecordsAtom, type ImportChoices } from '@/state/backup';
import { remainingHostSlotsAtom } from '@/state/host-limit';
import type { ImportFile } from '@/state/read-import';

export interface ImportPreview {
  plan: ImportPlan;
  /** The stored and the new records together, for resolving routes and folder paths. */
  hosts: ReadonlyMap<string, Host>;
  folders: ReadonlyMap<string, Folder>;
  remainingSlotCount: number;
  choices: ImportChoices;
  updateChoices: (changes: Partial<ImportChoices>) => void;
}

export function useImportPreview({ contents, uncertainHostIds }: ImportFile): ImportPreview {
  const { store } = useAppContext();
  const remainingSlotCount = useAtomValue(remainingHostSlotsAtom);
  // A snapshot, so that the list does not change to "Already here" while the sheet closes.
  const [stored] = useState(() => store.get(storedRecordsAtom));
  const records = useMemo(() => {
    const plan = createImportPlan(contents, stored);
    return {
      plan,
      hosts: new Map<string, Host>([...stored.hosts, ...plan.newHosts]),
      folders: new Map([...stored.folders, ...plan.newFolders]),
    };
  }, [contents, stored]);
  const [choices, setChoices] = useState<ImportChoices>(() => ({
    // An uncertain host could connect without its jump host, so only the user selects it.
    hostIds: selectHostsWithinLimit(
      new Map([...records.plan.newHosts].filter(([id]) => !uncertainHostIds.has(id))),
      remainingSlotCount,
    ),
    keyIdsByName: new Map(),
    appliesAppearance: true,
  }));

  return {
    ...records,
    remainingSlotCount,
    choices,
    updateChoices: (changes) => setChoices((current) => ({ ...current, ...changes })),
  };
}
