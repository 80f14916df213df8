import type { Theme } from '../theme';

export const solarizedDark: Theme = {
  id: 'solarized-dark',
  name: 'Solarized Dark',
  colorScheme: 'dark',
  credit: 'Ethan Schoonover, MIT',
  colors: {
    background: '#002b36',
    card: '#073642',
    inset: '#00212b',
    raised: '#174b59',
    border: '#13444f',
    foreground: '#eee8d5',
    muted: '#9caaaa',
    primary: '#53afee',
    onPrimary: '#00212b',
    success: '#9fb522',
    warning: '#d3a520',
    destructive: '#ff7f7a',
  },
  terminal: {
    background: '#00212b',
    foreground: '#93a1a1',
    cursor: '#52aeee',
    // prettier-ignore
    ansi: [
      '#073642', '#dc322f', '#859900', '#b58900', '#268bd2', '#d33682', '#2aa198', '#eee8d5',
      '#586e75', '#cb4b16', '#586e75', '#657b83', '#839496', '#6c71c4', '#93a1a1', '#fdf6e3',
    ],
  },
};
