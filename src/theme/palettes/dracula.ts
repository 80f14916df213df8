import type { Theme } from '../theme';

export const dracula: Theme = {
  id: 'dracula',
  name: 'Dracula',
  colorScheme: 'dark',
  credit: 'Zeno Rocha, MIT',
  colors: {
    background: '#282a36',
    card: '#343746',
    inset: '#21222c',
    raised: '#44475a',
    border: '#424558',
    foreground: '#f8f8f2',
    muted: '#a9b0d0',
    primary: '#c49ffa',
    onPrimary: '#1d1e27',
    success: '#50fa7b',
    warning: '#f1fa8c',
    destructive: '#ff9090',
  },
  terminal: {
    background: '#21222c',
    foreground: '#f8f8f2',
    cursor: '#bd93f9',
    // prettier-ignore
    ansi: [
      '#21222c', '#ff5555', '#50fa7b', '#f1fa8c', '#bd93f9', '#ff79c6', '#8be9fd', '#f8f8f2',
      '#6272a4', '#ff6e6e', '#69ff94', '#ffffa5', '#d6acff', '#ff92df', '#a4ffff', '#ffffff',
    ],
  },
};
