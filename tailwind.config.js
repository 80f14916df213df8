const path = require('node:path');

const colorRoles = [
  'background',
  'card',
  'inset',
  'raised',
  'border',
  'foreground',
  'muted',
  'primary',
  'onPrimary',
  'success',
  'warning',
  'destructive',
];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['src/**/*.{ts,tsx}', 'dev/**/*.tsx'].map((glob) => path.join(__dirname, glob)),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is its own font file, so font-medium and font-bold select a family.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      colors: Object.fromEntries(
        colorRoles.map((role) => [role, `rgb(var(--${role}) / <alpha-value>)`]),
      ),
      fontFamily: {
        normal: 'Inter_400Regular',
        medium: 'Inter_500Medium',
        semibold: 'Inter_600SemiBold',
        bold: 'Inter_700Bold',
        mono: 'JetBrainsMono_400Regular',
      },
      borderRadius: { key: '9px', tile: '11px', button: '14px', card: '16px', sheet: '26px' },
    },
  },
};
