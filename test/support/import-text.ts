import type { AppContext } from '@/state/app-context';
import { importBackup, type ImportChoices, type ImportResult } from '@/state/backup';
import { readImport } from '@/state/read-import';

/** Imports `text` through the clipboard. By default it selects every host. */
export async function importText(
  context: AppContext,
  text: string,
  choices: Partial<ImportChoices> = {},
): Promise<ImportResult> {
  await context.services.clipboard.writeText(text);
  const result = await readImport(context, 'clipboard');
  if (result.status !== 'read') {
    throw new Error(`readImport returned ${JSON.stringify(result)}`);
  }
  const { contents } = result.file;
  return importBackup(context, contents, {
    hostIds: new Set(contents.hosts.map(({ id }) => id)),
    keyIdsByName: new Map(),
    appliesAppearance: true,
    ...choices,
  });
}
