/** `inactive` is iOS only: the app switcher, or a system sheet such as Face ID, is in front. */
export type AppPhase = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getPhase(): AppPhase;
  /** Returns the function that removes `listener`. */
  addPhaseListener(listener: (phase: AppPhase) => void): () => void;
}
