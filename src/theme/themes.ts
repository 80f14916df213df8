import { catppuccinLatte } from './palettes/catppuccin-latte';
import { catppuccinMocha } from './palettes/catppuccin-mocha';
import { dracula } from './palettes/dracula';
import { everforest } from './palettes/everforest';
import { fairleadDark } from './palettes/fairlead-dark';
import { fairleadLight } from './palettes/fairlead-light';
import { gruvbox } from './palettes/gruvbox';
import { midnight } from './palettes/midnight';
import { nord } from './palettes/nord';
import { rosePineDawn } from './palettes/rose-pine-dawn';
import { solarizedDark } from './palettes/solarized-dark';
import { solarizedLight } from './palettes/solarized-light';
import { tokyoNight } from './palettes/tokyo-night';
import type { Theme } from './theme';

export const THEMES: readonly Theme[] = [
  fairleadDark,
  midnight,
  nord,
  dracula,
  tokyoNight,
  catppuccinMocha,
  gruvbox,
  everforest,
  solarizedDark,
  fairleadLight,
  catppuccinLatte,
  solarizedLight,
  rosePineDawn,
];

/** Returns Fairlead Dark for an id that this version does not know. */
export function getTheme(themeId: string): Theme {
  return THEMES.find((theme) => theme.id === themeId) ?? fairleadDark;
}
