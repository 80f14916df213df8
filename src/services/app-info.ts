/** Facts about this build and this device. A release setting that was not given is null. */
export interface AppInfo {
  version: string;
  /** Such as `iOS 26.1`. */
  systemName: string;
  /** The device in a sentence, after "this": `iPad`, `iPhone`, `tablet` or `phone`. */
  deviceNoun: string;
  storeUrl: string | null;
  supportEmail: string | null;
}
