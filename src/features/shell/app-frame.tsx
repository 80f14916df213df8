import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useServices } from '@/state/app-context';
import type { Theme } from '@/theme/theme';
import { ThemeProvider } from '@/theme/theme-context';
import { ErrorBoundary } from './error-boundary';

interface AppFrameProps {
  theme: Theme;
  children: ReactNode;
}

/** Applies `theme` to the app's views, the system's, and the window that shows during a rotation. */
export function AppFrame({ theme, children }: AppFrameProps): ReactElement {
  const { systemAppearance } = useServices();
  useEffect(() => {
    systemAppearance.setColorScheme(theme.colorScheme);
    void setBackgroundColorAsync(theme.colors.background);
  }, [systemAppearance, theme]);

  return (
    <ThemeProvider theme={theme}>
      <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
      <ErrorBoundary>{children}</ErrorBoundary>
    </ThemeProvider>
  );
}
