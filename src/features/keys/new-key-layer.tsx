import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { newKeyPrompts } from '@/sessions/feature-prompts';
import { GenerateKeySheet } from './generate-key-sheet';
import { ImportKeySheet } from './import-key-sheet';

/** Answers `requestNewKey`. */
export function NewKeyLayer(): ReactElement | null {
  const prompt = useAtomValue(newKeyPrompts.currentAtom);
  if (!prompt) {
    return null;
  }
  return prompt.request === 'generate' ? (
    <GenerateKeySheet key={prompt.id} onDone={prompt.respond} />
  ) : (
    <ImportKeySheet key={prompt.id} onDone={prompt.respond} />
  );
}
