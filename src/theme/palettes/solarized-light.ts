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
    muted: '#50656c',
    primary: '#1766a0',
    onPrimary: '#ffffff',
    success: '#596800',
    warning: '#7d5e00',
    destructive: '#bd2421',
  },
  terminal: {
    background: '#fdf6e3',
    foreground: '#586e75',
    cursor: '#268bd2',
    // prettier-ignore
    ansi: [
      '#073642', '#dc322f', '#859900', '#b58900', '#268bd2', '#d33682', '#2aa198', '#eee8d5',
      '#002b36', '#cb4b16', '#586e75', '#657b83', '#839496', '#6c71c4', '#93a1a1', '#fdf6e3',
    ],
  },
};
