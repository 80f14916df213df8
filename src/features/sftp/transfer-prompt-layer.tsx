import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { conflictPrompts, overwritePrompts } from '@/sessions/sftp/transfer-prompts';
import { ConflictSheet } from './transfers/conflict-sheet';
import { OverwriteSheet } from './transfers/overwrite-sheet';

/** Shows the questions of every session's transfers, whichever screen is in front. */
export function TransferPromptLayer(): ReactElement {
  const conflict = useAtomValue(conflictPrompts.currentAtom);
  const overwrite = useAtomValue(overwritePrompts.currentAtom);
  return (
    <>
      {conflict && (
        <ConflictSheet key={conflict.id} request={conflict.request} respond={conflict.respond} />
      )}
      {overwrite && (
        <OverwriteSheet
          key={overwrite.id}
          request={overwrite.request}
          respond={overwrite.respond}
        />
      )}
    </>
  );
}
