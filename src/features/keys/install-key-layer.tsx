import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { keyInstallationPrompts } from '@/sessions/feature-prompts';
import { sortedKeysAtom } from '@/state/keys';
import { InstallKeySheet } from './install-key-sheet';

/** Answers `requestKeyInstallation`. */
export function InstallKeyLayer(): ReactElement | null {
  const prompt = useAtomValue(keyInstallationPrompts.currentAtom);
  const [firstKey, ...otherKeys] = useAtomValue(sortedKeysAtom);
  if (!prompt) {
    return null;
  }
  const soleKey = otherKeys.length === 0 ? firstKey : undefined;
  return (
    <InstallKeySheet
      key={prompt.id}
      initialHost={prompt.request.host}
      initialKeyId={prompt.request.keyId ?? soleKey?.id ?? null}
      onClose={() => prompt.respond(null)}
    />
  );
}
