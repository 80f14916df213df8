import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { TerminalThemeSheet } from '@/components/terminal-theme-sheet';
import { Row } from '@/components/ui/row';
import { settingsAtom } from '@/state/settings';
import { getTheme } from '@/theme/themes';

interface TerminalThemeRowProps {
  /** Null follows the app's setting. */
  themeId: string | null;
  onSelect: (themeId: string | null) => void;
}

export function TerminalThemeRow({ themeId, onSelect }: TerminalThemeRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const settings = useAtomValue(settingsAtom);

  return (
    <>
      <Row
        title="Terminal theme"
        value={themeId === null ? 'Default' : getTheme(themeId).name}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TerminalThemeSheet
          themeId={themeId}
          inheritedTitle="Default"
          inheritedThemeId={settings.terminalThemeId ?? settings.uiThemeId}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
