/** `inactive` occurs on iOS only: in the app switcher and under system prompts. */
export type LifecycleStatus = 'active' | 'inactive' | 'background';

export type Unsubscribe = () => void;

export interface Lifecycle {
  getStatus(): LifecycleStatus;
  subscribeToStatus(listener: (status: LifecycleStatus) => void): Unsubscribe;
  /** Reports the URL that launched the app, if any, and every later one. */
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
  hideSplashScreen(): void;
  /** Restarts the JavaScript runtime. */
  reloadApp(): Promise<void>;
}
