import type { Theme } from '../theme';

export const tokyoNight: Theme = {
  id: 'tokyo-night',
  name: 'Tokyo Night',
  colorScheme: 'dark',
  credit: 'Enkia, MIT',
  colors: {
    background: '#1a1b26',
    card: '#24283b',
    inset: '#16161e',
    raised: '#343a55',
    border: '#2f344d',
    foreground: '#c0caf5',
    muted: '#939cc4',
    primary: '#7aa2f7',
    onPrimary: '#14151f',
    success: '#9ece6a',
    warning: '#e0af68',
    destructive: '#f7768e',
  },
  terminal: {
    background: '#16161e',
    foreground: '#c0caf5',
    cursor: '#7aa2f7',
    // prettier-ignore
    ansi: [
      '#15161e', '#f7768e', '#9ece6a', '#e0af68', '#7aa2f7', '#bb9af7', '#7dcfff', '#a9b1d6',
      '#414868', '#f7768e', '#9ece6a', '#e0af68', '#7aa2f7', '#bb9af7', '#7dcfff', '#c0caf5',
    ],
  },
};
