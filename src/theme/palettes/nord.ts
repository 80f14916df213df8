import type { Theme } from '../theme';

export const nord: Theme = {
  id: 'nord',
  name: 'Nord',
  colorScheme: 'dark',
  credit: 'Sven Greb, MIT',
  colors: {
    background: '#2e3440',
    card: '#3b4252',
    inset: '#272c36',
    raised: '#4c566a',
    border: '#464f62',
    foreground: '#eceff4',
    muted: '#b9c1d1',
    primary: '#96c8d6',
    onPrimary: '#222730',
    success: '#b0c79c',
    warning: '#ebcb8b',
    destructive: '#eeb0b6',
  },
  terminal: {
    background: '#272c36',
    foreground: '#d8dee9',
    cursor: '#88c0d0',
    // prettier-ignore
    ansi: [
      '#3b4252', '#bf616a', '#a3be8c', '#ebcb8b', '#81a1c1', '#b48ead', '#88c0d0', '#e5e9f0',
      '#4c566a', '#bf616a', '#a3be8c', '#ebcb8b', '#81a1c1', '#b48ead', '#8fbcbb', '#eceff4',
    ],
  },
};
