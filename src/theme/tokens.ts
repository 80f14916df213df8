export const MOTION_DURATION_MS = 220;

export const FLOATING_SHADOW = '0 8px 28px rgba(0, 0, 0, 0.22)';

/** Backgrounds for icon tiles. They are the same in every theme, and white glyphs reach 3:1. */
export const TILE_COLORS = {
  blue: '#2f76d6',
  purple: '#7457e0',
  green: '#1f9254',
  teal: '#0f8b86',
  amber: '#b97a09',
  red: '#d2424a',
  slate: '#55627a',
} as const;
