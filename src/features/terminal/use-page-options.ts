import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { FONT_SIZE_RANGE } from '@/domain/settings';
import type { PageOptions } from '@/domain/terminal-messages';
import { settingsAtom } from '@/state/settings';
import { useTerminalColors } from './use-terminal-colors';

export function usePageOptions(sessionId: string): PageOptions {
  const colors = useTerminalColors(sessionId);
  const { terminalFontSize, scrollbackLines, optionAsMeta } = useAtomValue(settingsAtom);
  return useMemo(
    () => ({
      colors: { ...colors, ansi: [...colors.ansi] },
      fontSize: terminalFontSize,
      fontSizeRange: FONT_SIZE_RANGE,
      scrollbackLines,
      optionAsMeta,
    }),
    [colors, terminalFontSize, scrollbackLines, optionAsMeta],
  );
}
