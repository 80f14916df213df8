export interface SystemAppearance {
  /** Sets the colour scheme of the system's views in this app: keyboards, menus and pickers. */
  setColorScheme(colorScheme: 'dark' | 'light'): void;
}
