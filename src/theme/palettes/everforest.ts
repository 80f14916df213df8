import type { Theme } from '../theme';

export const everforest: Theme = {
  id: 'everforest',
  name: 'Everforest',
  colorScheme: 'dark',
  credit: 'sainnhe, MIT',
  colors: {
    background: '#2d353b',
    card: '#343f44',
    inset: '#232a2e',
    raised: '#475258',
    border: '#414c52',
    foreground: '#d3c6aa',
    muted: '#b1bbb4',
    primary: '#a9c283',
    onPrimary: '#232a2e',
    success: '#8dc59b',
    warning: '#dbbc7f',
    destructive: '#f2a4a5',
  },
  terminal: {
    background: '#232a2e',
    foreground: '#d3c6aa',
    cursor: '#a7c080',
    // prettier-ignore
    ansi: [
      '#475258', '#e67e80', '#a7c080', '#dbbc7f', '#7fbbb3', '#d699b6', '#83c092', '#d3c6aa',
      '#859289', '#e67e80', '#a7c080', '#dbbc7f', '#7fbbb3', '#d699b6', '#83c092', '#d3c6aa',
    ],
  },
};
