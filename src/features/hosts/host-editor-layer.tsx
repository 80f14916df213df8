import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { hostEditorPrompts } from '@/sessions/feature-prompts';
import { HostEditor } from './editor/host-editor';

/** Answers `requestHostEditor`. */
export function HostEditorLayer(): ReactElement | null {
  const prompt = useAtomValue(hostEditorPrompts.currentAtom);
  return (
    prompt && <HostEditor key={prompt.id} request={prompt.request} onAnswer={prompt.respond} />
  );
}
