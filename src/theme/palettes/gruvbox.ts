import type { Theme } from '../theme';

export const gruvbox: Theme = {
  id: 'gruvbox',
  name: 'Gruvbox',
  colorScheme: 'dark',
  credit: 'Pavel Pertsev, MIT',
  colors: {
    background: '#282828',
    card: '#363230',
    inset: '#1d2021',
    raised: '#504945',
    border: '#45403c',
    foreground: '#ebdbb2',
    muted: '#bdae93',
    primary: '#fabd2f',
    onPrimary: '#1d2021',
    success: '#b8bb26',
    warning: '#fe9a45',
    destructive: '#ff8576',
  },
  terminal: {
    background: '#1d2021',
    foreground: '#ebdbb2',
    cursor: '#fabd2f',
    // prettier-ignore
    ansi: [
      '#282828', '#cc241d', '#98971a', '#d79921', '#458588', '#b16286', '#689d6a', '#a89984',
      '#928374', '#fb4934', '#b8bb26', '#fabd2f', '#83a598', '#d3869b', '#8ec07c', '#ebdbb2',
    ],
  },
};
