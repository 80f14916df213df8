/** The short time for which the system lets the app keep running in the background. */
export interface BackgroundTime {
  /** Requests the time. Does nothing while a task is already running. */
  beginTask(): void;
  /** Returns the remaining time to the system. Does nothing when no task is running. */
  endTask(): void;
  /** `listener` runs when the system ends the task. Returns the function that removes it. */
  addExpiryListener(listener: () => void): () => void;
}
