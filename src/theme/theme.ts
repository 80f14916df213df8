export interface ThemeColors {
  background: string;
  card: string;
  /** Wells that sit below `background`: segmented tracks and code blocks. */
  inset: string;
  /** Controls that sit above `card`: key caps and the selected segment. */
  raised: string;
  border: string;
  foreground: string;
  muted: string;
  primary: string;
  onPrimary: string;
  success: string;
  warning: string;
  destructive: string;
}

type EightColors = readonly [string, string, string, string, string, string, string, string];

export interface TerminalColors {
  background: string;
  foreground: string;
  cursor: string;
  /** Black, red, green, yellow, blue, magenta, cyan and white, then their bright forms. */
  ansi: readonly [...EightColors, ...EightColors];
}

/** Every colour is `#rrggbb`. */
export interface Theme {
  id: string;
  name: string;
  colorScheme: 'dark' | 'light';
  /** The author and licence of a published palette, or null for Fairlead's own. */
  credit: string | null;
  colors: ThemeColors;
  terminal: TerminalColors;
}
