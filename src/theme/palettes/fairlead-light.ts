import type { Theme } from '../theme';

export const fairleadLight: Theme = {
  id: 'fairlead-light',
  name: 'Fairlead Light',
  colorScheme: 'light',
  credit: null,
  colors: {
    background: '#eef0f4',
    card: '#ffffff',
    inset: '#e2e5eb',
    raised: '#ffffff',
    border: '#dde1e8',
    foreground: '#14213a',
    muted: '#586275',
    primary: '#235dcc',
    onPrimary: '#ffffff',
    success: '#1a7337',
    warning: '#8a5900',
    destructive: '#b82c35',
  },
  terminal: {
    background: '#ffffff',
    foreground: '#14213a',
    cursor: '#2563d9',
    // prettier-ignore
    ansi: [
      '#14213a', '#c62f39', '#1b7538', '#8f5c00', '#2563d9', '#8a3fc7', '#0b7285', '#8d96a8',
      '#586275', '#d9434d', '#238a45', '#a56d05', '#3b76e8', '#9d55d9', '#12889e', '#b9c0cd',
    ],
  },
};
