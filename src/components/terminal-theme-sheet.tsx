import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getTheme, THEMES } from '@/theme/themes';
import { OptionSheet } from './ui/option-sheet';

interface TerminalThemeSheetProps {
  themeId: string | null;
  /** The title of the null option, and the theme that it stands for. */
  inheritedTitle: string;
  inheritedThemeId: string;
  onSelect: (themeId: string | null) => void;
  onClose: () => void;
}

export function TerminalThemeSheet({
  themeId,
  inheritedTitle,
  inheritedThemeId,
  onSelect,
  onClose,
}: TerminalThemeSheetProps): ReactElement {
  const options = [{ id: null, name: inheritedTitle }, ...THEMES].map(({ id, name }) => ({
    value: id,
    title: name,
    leading: <ThemeSwatch themeId={id ?? inheritedThemeId} />,
  }));
  return (
    <OptionSheet
      title="Terminal theme"
      options={options}
      value={themeId}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}

function ThemeSwatch({ themeId }: { themeId: string }): ReactElement {
  const { background, ansi } = getTheme(themeId).terminal;
  return (
    <View
      className="h-7 flex-row items-center gap-1 rounded-lg border border-border px-2"
      style={{ backgroundColor: background }}
    >
      {ansi.slice(1, 5).map((backgroundColor, index) => (
        <View key={index} className="h-2 w-2 rounded-full" style={{ backgroundColor }} />
      ))}
    </View>
  );
}
