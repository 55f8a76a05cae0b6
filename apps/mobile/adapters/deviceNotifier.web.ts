import type { NotificationEvent, Notifier } from '@/services/notifier';
import type { Permission } from '@/services/position';

const tapListeners = new Set<(link: string) => void>();
/** For each key, the function that clears its timer or closes its notification. */
const disposers = new Map<string, () => void>();

function showNotification({ key, title, body, link }: NotificationEvent): void {
  const notification = new Notification(title, { body, tag: key });
  notification.onclick = () => {
    window.focus();
    notification.close();
    tapListeners.forEach((listener) => listener(link));
  };
  disposers.set(key, () => notification.close());
}

function removeNotification(key: string): void {
  disposers.get(key)?.();
  disposers.delete(key);
}

async function getPermission(): Promise<Permission> {
  // Safari on iOS has no Notification API in an ordinary tab.
  if (typeof Notification === 'undefined') return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** The browser's Notification API. It works while the page is open. */
export const deviceNotifier: Notifier = {
  async schedule(event) {
    removeNotification(event.key);
    if (event.deliverAtMs === null) return showNotification(event);
    const timer = setTimeout(() => showNotification(event), event.deliverAtMs - Date.now());
    disposers.set(event.key, () => clearTimeout(timer));
  },
  cancel: async (key) => removeNotification(key),
  cancelAll: async () => [...disposers.keys()].forEach(removeNotification),
  getPermission,
  async requestPermission() {
    await Notification.requestPermission();
    return getPermission();
  },
  addTapListener(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
