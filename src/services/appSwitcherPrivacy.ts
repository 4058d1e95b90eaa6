export interface AppSwitcherPrivacy {
  /** Android only: iOS has no such setting, so the app draws a cover while it is inactive. */
  setPreviewHidden(isHidden: boolean): Promise<void>;
}
