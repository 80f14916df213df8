import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { importPrompts } from '@/sessions/feature-prompts';
import type { ImportFile } from '@/state/read-import';
import { ImportPreviewSheet } from './import-preview-sheet';
import { ImportSourceSheet } from './import-source-sheet';

/** Answers `requestImport`. */
export function ImportLayer(): ReactElement | null {
  const prompt = useAtomValue(importPrompts.currentAtom);
  return prompt && <ImportSheets key={prompt.id} onClose={() => prompt.respond(null)} />;
}

function ImportSheets({ onClose }: { onClose: () => void }): ReactElement {
  const [file, setFile] = useState<ImportFile | null>(null);
  return file ? (
    <ImportPreviewSheet file={file} onClose={onClose} />
  ) : (
    <ImportSourceSheet onRead={setFile} onClose={onClose} />
  );
}
