import type { Permission } from './position';

export interface NotificationEvent {
  /** Scheduling a key again replaces its notification. */
  key: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  link: string;
  /** Null delivers immediately. */
  deliverAtMs: number | null;
}

/** On-device notifications. */
export interface Notifier {
  schedule(event: NotificationEvent): Promise<void>;
  /** Removes the notification, whether scheduled or delivered. An unknown `key` is ignored. */
  cancel(key: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** `undetermined` means that `requestPermission` can still show the system's prompt. */
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Reports each tap once, including one that launched the app. Returns the function that removes it. */
  addTapListener(listener: (link: string) => void): () => void;
}
