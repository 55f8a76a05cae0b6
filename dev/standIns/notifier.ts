import { deviceNotifier } from '@fellglow/mobile/adapters/deviceNotifier';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { NotificationEvent, Notifier } from '@/services/notifier';
import { useSwitches } from './switches';
import { switchStorage } from './switchStorage';

const MAX_RECORD_COUNT = 50;

export interface NotificationRecord extends NotificationEvent {
  isCancelled: boolean;
}

interface NotifierLog {
  /** One record for each `schedule` call, newest first, so that a duplicate is visible. */
  records: NotificationRecord[];
  /** The link of a simulated tap that launches the app at its next start. */
  launchLink: string | null;
}

export const useNotifierLog = create<NotifierLog>()(
  persist((): NotifierLog => ({ records: [], launchLink: null }), {
    name: 'fellglow-dev-notifier',
    storage: createJSONStorage(() => switchStorage),
  }),
);

const tapListeners = new Set<(link: string) => void>();

export function simulateTap(link: string): void {
  tapListeners.forEach((listener) => listener(link));
}

function markCancelled(isAffected: (record: NotificationRecord) => boolean): void {
  useNotifierLog.setState(({ records }) => ({
    records: records.map((record) =>
      isAffected(record) ? { ...record, isCancelled: true } : record,
    ),
  }));
}

/** Records each call, and also notifies on the device if the device's real permission allows it. */
export const notifier: Notifier = {
  async schedule(event) {
    if ((await deviceNotifier.getPermission()) === 'granted') {
      const { clockOffsetMs } = useSwitches.getState();
      const deliverAtMs = event.deliverAtMs === null ? null : event.deliverAtMs - clockOffsetMs;
      await deviceNotifier.schedule({ ...event, deliverAtMs });
    }
    useNotifierLog.setState(({ records }) => ({
      records: [{ ...event, isCancelled: false }, ...records].slice(0, MAX_RECORD_COUNT),
    }));
  },

  async cancel(key) {
    await deviceNotifier.cancel(key);
    markCancelled((record) => record.key === key);
  },

  async cancelAll() {
    await deviceNotifier.cancelAll();
    markCancelled(() => true);
  },

  async getPermission() {
    const { notifications } = useSwitches.getState();
    return notifications === 'device' ? deviceNotifier.getPermission() : notifications;
  },

  async requestPermission() {
    const { notifications } = useSwitches.getState();
    if (notifications === 'device') return deviceNotifier.requestPermission();
    if (notifications === 'undetermined') useSwitches.setState({ notifications: 'granted' });
    return notifier.getPermission();
  },

  addTapListener(listener) {
    const { launchLink } = useNotifierLog.getState();
    if (launchLink !== null) {
      useNotifierLog.setState({ launchLink: null });
      listener(launchLink);
    }
    tapListeners.add(listener);
    const removeDeviceListener = deviceNotifier.addTapListener(listener);
    return () => {
      tapListeners.delete(listener);
      removeDeviceListener();
    };
  },
};
