/** The app's one periodic task. The system decides when it runs. */
export interface BackgroundTask {
  /** Must be called while the bundle loads, because a background launch may mount no screen. */
  define(run: () => Promise<unknown>): void;
  setEnabled(isEnabled: boolean): Promise<void>;
  /** False if the task cannot run while the app is closed. */
  isAvailable(): Promise<boolean>;
}
