export interface AppInfo {
  version: string;
  /** Make and model, which the back-office shows in a user's list of phones. */
  deviceName: string;
  /** Empty when the build names no server. */
  defaultServerUrl: string;
  /** False in release builds. */
  isPlainHttpAllowed: boolean;
}
