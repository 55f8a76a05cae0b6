import { expect, test, vi } from 'vitest';

const EVENT = {
  key: 'afterglow/lake/2027-10-22',
  title: 'Title',
  body: 'Body',
  link: '/alerts',
  deliverAtMs: null,
};
const IMPORTANCE = { NONE: 2, HIGH: 6 };

async function loadAndroidNotifier(overrides) {
  const library = {
    AndroidImportance: IMPORTANCE,
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: vi.fn(),
    setNotificationChannelAsync: vi.fn(),
    getNotificationChannelAsync: async () => ({ importance: IMPORTANCE.HIGH }),
    scheduleNotificationAsync: vi.fn(),
    cancelScheduledNotificationAsync: vi.fn(),
    dismissNotificationAsync: vi.fn(),
    requestPermissionsAsync: vi.fn(),
    getPermissionsAsync: async () => ({ status: 'granted', granted: true, canAskAgain: true }),
    addNotificationResponseReceivedListener: () => ({ remove: vi.fn() }),
    ...overrides,
  };
  vi.resetModules();
  vi.doMock('expo-notifications', () => library);
  vi.doMock('react-native', () => ({ Platform: { OS: 'android' } }));
  return { library, notifier: (await import('./deviceNotifier')).deviceNotifier };
}

test('the channel is created before the permission is requested', async () => {
  const { library, notifier } = await loadAndroidNotifier();
  await notifier.requestPermission();
  expect(library.setNotificationChannelAsync).toHaveBeenCalledBefore(
    library.requestPermissionsAsync,
  );
});

test.each([
  ['an immediate', null, { channelId: 'alerts' }],
  ['a deferred', 5000, { type: 'date', date: 5000, channelId: 'alerts' }],
])(
  '%s notification uses the channel, with the key as its identifier',
  async (_, deliverAtMs, trigger) => {
    const { library, notifier } = await loadAndroidNotifier();
    await notifier.schedule({ ...EVENT, deliverAtMs });
    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith(
      expect.objectContaining({ identifier: EVENT.key, trigger }),
    );
  },
);

test('cancel removes both a scheduled and a delivered notification', async () => {
  const { library, notifier } = await loadAndroidNotifier();
  await notifier.cancel(EVENT.key);
  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith(EVENT.key);
  expect(library.dismissNotificationAsync).toHaveBeenCalledWith(EVENT.key);
});

test.each([
  ['before the first prompt', { granted: false, canAskAgain: true }, 'undetermined'],
  ['after a final refusal', { granted: false, canAskAgain: false }, 'denied'],
  ['with notifications disabled in the settings', { granted: true, canAskAgain: true }, 'denied'],
])('getPermission %s', async (_, response, expected) => {
  const { notifier } = await loadAndroidNotifier({
    getPermissionsAsync: async () => ({ status: 'denied', ...response }),
  });
  expect(await notifier.getPermission()).toBe(expected);
});

test('a blocked channel counts as denied', async () => {
  const { notifier } = await loadAndroidNotifier({
    getNotificationChannelAsync: async () => ({ importance: IMPORTANCE.NONE }),
  });
  expect(await notifier.getPermission()).toBe('denied');
});

test('the tap that launched the app is reported once', async () => {
  let lastResponse = { notification: { request: { content: { data: { link: EVENT.link } } } } };
  const { notifier } = await loadAndroidNotifier({
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
  });
  const listener = vi.fn();
  notifier.addTapListener(listener);
  notifier.addTapListener(listener);
  expect(listener.mock.calls).toEqual([[EVENT.link]]);
});
