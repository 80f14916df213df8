export interface Clock {
  /** The time since the device started, including sleep. The user cannot set it. */
  getUptimeMs(): number;
}
