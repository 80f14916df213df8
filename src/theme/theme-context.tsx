import { vars } from 'nativewind';
import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { parseHexColor } from './color';
import { fairleadDark } from './palettes/fairlead-dark';
import type { Theme } from './theme';

const ThemeContext = createContext<Theme>(fairleadDark);

export function useTheme(): Theme {
  return use(ThemeContext);
}

interface ThemeProviderProps {
  theme: Theme;
  children: ReactNode;
}

/** Fills its parent, and supplies `theme` to `useTheme` and to the Tailwind colour classes. */
export function ThemeProvider({ theme, children }: ThemeProviderProps): ReactElement {
  const variables = useMemo(() => {
    const entries = Object.entries<string>({ ...theme.colors }).map(([role, color]) => [
      `--${role}`,
      parseHexColor(color).join(' '),
    ]);
    return vars(Object.fromEntries(entries));
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <View className="flex-1 overflow-hidden bg-background" style={variables}>
        {children}
      </View>
    </ThemeContext>
  );
}
