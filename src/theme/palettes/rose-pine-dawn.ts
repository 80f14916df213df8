import type { Theme } from '../theme';

export const rosePineDawn: Theme = {
  id: 'rose-pine-dawn',
  name: 'Rosé Pine Dawn',
  colorScheme: 'light',
  credit: 'Rosé Pine, MIT',
  colors: {
    background: '#f4ede8',
    card: '#fffaf3',
    inset: '#ebe2da',
    raised: '#ffffff',
    border: '#e4dcd6',
    foreground: '#464261',
    muted: '#64607c',
    primary: '#286983',
    onPrimary: '#ffffff',
    success: '#346d5c',
    warning: '#8a580f',
    destructive: '#9d455e',
  },
  terminal: {
    background: '#faf4ed',
    foreground: '#575279',
    cursor: '#286983',
    // prettier-ignore
    ansi: [
      '#f2e9e1', '#b4637a', '#286983', '#a86a10', '#56949f', '#907aa9', '#d7827e', '#575279',
      '#9893a5', '#b4637a', '#286983', '#a86a10', '#56949f', '#907aa9', '#d7827e', '#575279',
    ],
  },
};
