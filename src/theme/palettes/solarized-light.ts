import type { Theme } from '../theme';

export const solarizedLight: Theme = {
  id: 'solarized-light',
  name: 'Solarized Light',
  colorScheme: 'light',
  credit: 'Ethan Schoonover, MIT',
  colors: {
    background: '#eee8d5',
    card: '#fdf6e3',
    inset: '#e4ddc7',
    raised: '#fffbf0',
    border: '#ddd5bd',
    foreground: '#073642',
    muted: '#4d6268',
    primary: '#16639c',
    onPrimary: '#ffffff',
    success: '#586600',
    warning: '#785b00',
    destructive: '#b52320',
  },
  terminal: {
    background: '#fdf6e3',
    foreground: '#586e75',
    cursor: '#268bd2',
    // prettier-ignore
    ansi: [
      '#073642', '#dc322f', '#859900', '#9e7800', '#268bd2', '#d33682', '#2aa198', '#eee8d5',
      '#002b36', '#cb4b16', '#586e75', '#657b83', '#839496', '#6c71c4', '#93a1a1', '#fdf6e3',
    ],
  },
};
