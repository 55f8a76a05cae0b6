import { compareByRank, type Rankable } from '../conditions/ranking';
import { HOUR_MS } from '../time/durations';
import { getDeliveryTimeMs, type QuietHours } from './quietHours';

/** More events than this in one delivery become one digest. */
export const MAX_SEPARATE_NOTIFICATION_COUNT = 4;
const MAX_FORECAST_AGE_MS = 12 * HOUR_MS;

export interface PendingEvent {
  key: string;
  prediction: Rankable;
  forecastFetchedAt: number;
}

export interface DeliveryOptions {
  nowMs: number;
  quietHours: QuietHours | null;
  /** The phone's IANA zone, which `quietHours` are in. */
  zone: string;
  /** The end of the current entitlement. Null if it is unknown. */
  accessExpiresAtMs: number | null;
}

export interface PlannedNotification<Event> {
  key: string;
  /** Null delivers immediately. */
  deliverAtMs: number | null;
  /** Best first. More than one is a digest. */
  events: Event[];
}

/** Groups `events` into notifications. It omits events that are past at the time of delivery. */
export function planNotifications<Event extends PendingEvent>(
  events: Event[],
  { nowMs, quietHours, zone, accessExpiresAtMs }: DeliveryOptions,
): PlannedNotification<Event>[] {
  const deliveryTimeMs = getDeliveryTimeMs(nowMs, quietHours, zone);
  const deliverAtMs = deliveryTimeMs > nowMs ? deliveryTimeMs : null;
  if (deliverAtMs !== null && deliverAtMs >= (accessExpiresAtMs ?? Infinity)) return [];

  const dueEvents = events
    .filter(({ prediction }) => prediction.suggestedTime > deliveryTimeMs)
    .filter(({ forecastFetchedAt }) => nowMs - forecastFetchedAt <= MAX_FORECAST_AGE_MS)
    .sort((a, b) => compareByRank(a.prediction, b.prediction));
  if (dueEvents.length > MAX_SEPARATE_NOTIFICATION_COUNT) {
    return [{ key: `digest/${dueEvents[0].key}`, deliverAtMs, events: dueEvents }];
  }
  return dueEvents.map((event) => ({ key: event.key, deliverAtMs, events: [event] }));
}
