import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/i18n/i18n';
import type { Notifier } from '@/services/notifier';
import type { Permission } from '@/services/position';

const CHANNEL_ID = 'alerts';

// Without a handler, a notification that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Idempotent. It updates the channel's name and keeps the user's settings. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('alerts:title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function isAndroidChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermission(): Promise<Permission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return (await isAndroidChannelBlocked()) ? 'denied' : 'granted';
  // Android 13 and later report the status "denied" before the first prompt.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

function createTrigger(deliverAtMs: number | null): Notifications.NotificationTriggerInput {
  if (deliverAtMs === null) return { channelId: CHANNEL_ID };
  return {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: deliverAtMs,
    channelId: CHANNEL_ID,
  };
}

export const deviceNotifier: Notifier = {
  async schedule({ key, title, body, link, deliverAtMs }) {
    await createAndroidChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: key,
      content: { title, body, data: { link }, sound: true },
      trigger: createTrigger(deliverAtMs),
    });
  },

  async cancel(key) {
    await Notifications.cancelScheduledNotificationAsync(key);
    await Notifications.dismissNotificationAsync(key);
  },

  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  getPermission,

  async requestPermission() {
    // Created first, so that the system settings list the channel as soon as the user has answered.
    await createAndroidChannel();
    await Notifications.requestPermissionsAsync();
    return getPermission();
  },

  addTapListener(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const link = notification.request.content.data?.link;
      if (typeof link === 'string') listener(link);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
