/** Hides what the lock screen cannot draw over. */
export interface ScreenPrivacy {
  /** While enabled, the app switcher shows a cover instead of the app's content. */
  setCoverEnabled(isEnabled: boolean): void;
  /** Closes the system's pickers, share sheets and menus that are open above the app. */
  dismissSystemViews(): void;
}
