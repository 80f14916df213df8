import type { Theme } from '../theme';

export const catppuccinLatte: Theme = {
  id: 'catppuccin-latte',
  name: 'Catppuccin Latte',
  colorScheme: 'light',
  credit: 'Catppuccin, MIT',
  colors: {
    background: '#e6e9ef',
    card: '#f8f9fb',
    inset: '#dce0e8',
    raised: '#ffffff',
    border: '#d3d7e0',
    foreground: '#3f425a',
    muted: '#5a5d74',
    primary: '#7a2ce0',
    onPrimary: '#ffffff',
    success: '#296d1a',
    warning: '#895408',
    destructive: '#bb0d32',
  },
  terminal: {
    background: '#eff1f5',
    foreground: '#4c4f69',
    cursor: '#8839ef',
    // prettier-ignore
    ansi: [
      '#5c5f77', '#d20f39', '#40a02b', '#b06d0c', '#1e66f5', '#ea76cb', '#179299', '#acb0be',
      '#6c6f85', '#d20f39', '#40a02b', '#b06d0c', '#1e66f5', '#ea76cb', '#179299', '#bcc0cc',
    ],
  },
};
