import type { Theme } from '../theme';

export const midnight: Theme = {
  id: 'midnight',
  name: 'Midnight',
  colorScheme: 'dark',
  credit: null,
  colors: {
    background: '#000000',
    card: '#15161a',
    inset: '#0a0a0c',
    raised: '#2a2c33',
    border: '#26282e',
    foreground: '#f2f3f5',
    muted: '#9a9ea8',
    primary: '#6ea8ff',
    onPrimary: '#060a12',
    success: '#5fd68a',
    warning: '#f0c674',
    destructive: '#ff7a85',
  },
  terminal: {
    background: '#000000',
    foreground: '#e8eaed',
    cursor: '#6ea8ff',
    // prettier-ignore
    ansi: [
      '#1c1e23', '#ff6b78', '#5fd68a', '#f0c674', '#6ea8ff', '#cf94ff', '#5ad4e0', '#d5d8de',
      '#747a86', '#ff929b', '#88e6aa', '#f8d994', '#97c1ff', '#dfb5ff', '#8ae4ed', '#ffffff',
    ],
  },
};
