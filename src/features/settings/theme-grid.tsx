import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { THEMES } from '@/theme/themes';
import { ThemeCard } from './theme-card';

const MIN_COLUMN_WIDTH = 150;

interface ThemeGridProps {
  themeId: string;
  onSelect: (themeId: string) => void;
}

export function ThemeGrid({ themeId, onSelect }: ThemeGridProps): ReactElement {
  const [width, setWidth] = useState(0);
  const columnCount = Math.max(2, Math.floor(width / MIN_COLUMN_WIDTH));

  return (
    <View
      role="radiogroup"
      aria-label="Interface theme"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      className="-m-[5px] flex-row flex-wrap"
    >
      {THEMES.map((theme) => (
        <View
          key={theme.id}
          className="p-[5px]"
          style={{ width: `${Math.floor(10_000 / columnCount) / 100}%` }}
        >
          <ThemeCard
            theme={theme}
            isChecked={theme.id === themeId}
            onPress={() => onSelect(theme.id)}
          />
        </View>
      ))}
    </View>
  );
}
