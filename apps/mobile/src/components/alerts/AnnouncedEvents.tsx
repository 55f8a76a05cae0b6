import { compareByTime } from '@fellglow/core/conditions/predict';
import { MINUTE_MS } from '@fellglow/core/time/durations';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncedEvents } from '@/alerts/useAlerts';
import { SectionHeader } from '@/components/ui/Card';
import type { AlertEvent } from '@/db/schema/alertEvents';
import type { Spot } from '@/db/schema/spots';
import { useFormat } from '@/hooks/useFormat';
import { useNowMs } from '@/hooks/useNow';
import { AlertEventList, type ListedEvent } from './AlertEventList';

/** `useNowMs` rounds down and updates late, so an event that has just fired can be ahead of it. */
const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

function getNote({ status, firedAt }: AlertEvent, nowMs: number): ListedEvent['note'] {
  if (status === 'withdrawn') return 'withdrawn';
  return firedAt !== null && firedAt > nowMs + CLOCK_TOLERANCE_MS ? 'deferred' : null;
}

/** The events that notifications named and that have not ended, with their latest prediction. */
export function AnnouncedEvents({ spots }: { spots: Spot[] }) {
  const { t } = useTranslation('alerts');
  const format = useFormat();
  const nowMs = useNowMs();
  const spotIds = new Set(spots.map(({ id }) => id));
  const events = (useAnnouncedEvents().data ?? [])
    .filter(({ spotId, windowEnd }) => spotIds.has(spotId) && windowEnd >= nowMs)
    .map((event) => ({ ...event.snapshot, key: event.key, note: getNote(event, nowMs) }))
    .sort((a, b) => compareByTime(a.prediction, b.prediction));
  if (events.length === 0) return null;
  return (
    <View className="gap-2">
      <SectionHeader title={t('announced.title')} aside={format.number(events.length)} />
      <AlertEventList events={events} />
    </View>
  );
}
