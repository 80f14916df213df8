import type { Theme } from '../theme';

export const catppuccinMocha: Theme = {
  id: 'catppuccin-mocha',
  name: 'Catppuccin Mocha',
  colorScheme: 'dark',
  credit: 'Catppuccin, MIT',
  colors: {
    background: '#1e1e2e',
    card: '#2b2c3e',
    inset: '#181825',
    raised: '#45475a',
    border: '#393b4e',
    foreground: '#cdd6f4',
    muted: '#a6adc8',
    primary: '#cba6f7',
    onPrimary: '#11111b',
    success: '#a6e3a1',
    warning: '#f9e2af',
    destructive: '#f38ba8',
  },
  terminal: {
    background: '#181825',
    foreground: '#cdd6f4',
    cursor: '#f5e0dc',
    // prettier-ignore
    ansi: [
      '#45475a', '#f38ba8', '#a6e3a1', '#f9e2af', '#89b4fa', '#f5c2e7', '#94e2d5', '#bac2de',
      '#585b70', '#f38ba8', '#a6e3a1', '#f9e2af', '#89b4fa', '#f5c2e7', '#94e2d5', '#a6adc8',
    ],
  },
};
