/** `inactive` occurs on iOS only: in the app switcher and under system prompts. */
export type LifecycleStatus = 'active' | 'inactive' | 'background';

export type Unsubscribe = () => void;

export interface Lifecycle {
  getStatus(): LifecycleStatus;
  subscribeToStatus(listener: (status: LifecycleStatus) => void): Unsubscribe;
  /** Reports each URL that opens the app after its first screen has mounted. */
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
  hideSplashScreen(): void;
  /** Restarts the JavaScript runtime. */
  reloadApp(): Promise<void>;
}
