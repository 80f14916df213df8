import type { Theme } from '../theme';

export const fairleadDark: Theme = {
  id: 'fairlead-dark',
  name: 'Fairlead Dark',
  colorScheme: 'dark',
  credit: null,
  colors: {
    background: '#1a1e26',
    card: '#252a34',
    inset: '#14171e',
    raised: '#363c4a',
    border: '#313744',
    foreground: '#e4e7ed',
    muted: '#9ba3b2',
    primary: '#61afef',
    onPrimary: '#10151d',
    success: '#8fce7b',
    warning: '#e5c07b',
    destructive: '#f27983',
  },
  terminal: {
    background: '#14171e',
    foreground: '#d7dae0',
    cursor: '#61afef',
    // prettier-ignore
    ansi: [
      '#2c313c', '#f27983', '#8fce7b', '#e5c07b', '#61afef', '#c792ea', '#56c2cf', '#d7dae0',
      '#7b8496', '#ff959d', '#a9e096', '#f2d59a', '#8ac6f7', '#dab0f7', '#7fd8e2', '#ffffff',
    ],
  },
};
