import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Row } from '@/components/ui/row';
import { settingsAtom } from '@/state/settings';
import type { TerminalColors } from '@/theme/theme';
import { getTheme, THEMES } from '@/theme/themes';

interface TerminalThemeRowProps {
  /** Null follows the app's setting. */
  themeId: string | null;
  onSelect: (themeId: string | null) => void;
}

export function TerminalThemeRow({ themeId, onSelect }: TerminalThemeRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const settings = useAtomValue(settingsAtom);
  const defaultTheme = getTheme(settings.terminalThemeId ?? settings.uiThemeId);

  return (
    <>
      <Row
        title="Terminal theme"
        value={themeId === null ? 'Default' : getTheme(themeId).name}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Terminal theme"
          value={themeId}
          options={[
            {
              value: null,
              title: 'Default',
              subtitle: 'As chosen in Settings',
              leading: <ThemeSwatch colors={defaultTheme.terminal} />,
            },
            ...THEMES.map((theme) => ({
              value: theme.id,
              title: theme.name,
              leading: <ThemeSwatch colors={theme.terminal} />,
            })),
          ]}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function ThemeSwatch({ colors }: { colors: TerminalColors }): ReactElement {
  const [, red, green, yellow, blue] = colors.ansi;
  return (
    <View
      className="h-7 w-14 flex-row items-center justify-center gap-1 rounded-key border border-border"
      style={{ backgroundColor: colors.background }}
    >
      {Object.entries({ red, green, yellow, blue }).map(([name, backgroundColor]) => (
        <View key={name} className="h-[7px] w-[7px] rounded-full" style={{ backgroundColor }} />
      ))}
    </View>
  );
}
