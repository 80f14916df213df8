/** Hides what the lock screen cannot draw over. */
export interface ScreenPrivacy {
  /** While enabled, the app switcher shows a cover instead of the app's content. */
  setCoverEnabled(isEnabled: boolean): void;
  /** Closes the system's pickers, share sheets and menus that are open above the app. */
  dismissSystemViews(): void;
  /**
   * Android pauses timers while a picker covers the app. While the cover is enabled, `listener` is
   * called every few seconds in their place. Returns the function that removes it.
   */
  addBackgroundTickListener(listener: () => void): () => void;
}
