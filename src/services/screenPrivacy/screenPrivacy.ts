export interface ScreenPrivacy {
  /** Hides the app's content in the recent-apps view. On Android it also blocks screenshots. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
