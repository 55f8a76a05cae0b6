import type { Prediction } from '@fellglow/core/conditions/prediction';
import { getDepartureTimeMs } from '@fellglow/core/outlook/departure';
import type { Settings } from '@/db/schema/settings';
import type { Spot } from '@/db/schema/spots';
import { getSpotPlace } from '@/db/spots';
import { createPredictionTexts } from '@/forecast/predictionTexts';
import { createFormatter, joinFacts, type Formatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import type { NotificationEvent } from '@/services/notifier';
import { links } from '@/utils/links';

const DIGEST_LINE_COUNT = 3;

type NotificationContent = Pick<NotificationEvent, 'title' | 'body' | 'link'>;
type Locale = Pick<Settings, 'language' | 'units'>;

interface SpotEvent {
  spot: Spot;
  prediction: Prediction;
}

/** Never "Tomorrow": a notification may be read on a later day. */
function formatEventTime(format: Formatter, timeMs: number): string {
  const time = `${format.date(timeMs, 'weekdayDay')}, ${format.time(timeMs)}`;
  const zoneNote = format.zoneNote(timeMs);
  return zoneNote ? `${time} ${zoneNote}` : time;
}

function createEventContent(
  { spot, prediction }: SpotEvent,
  locale: Locale,
  deliveryTimeMs: number,
): NotificationContent {
  const t = i18n.getFixedT(locale.language, ['alerts', 'outlook']);
  const format = createFormatter({ ...locale, zone: spot.zone });
  const texts = createPredictionTexts({ ...locale, zone: spot.zone });
  const { condition, date, part, suggestedTime, confLow, confHigh, warnings } = prediction;
  const departureMs =
    spot.travelMinutes === null ? null : getDepartureTimeMs(prediction, spot.travelMinutes);
  const facts = joinFacts(
    formatEventTime(format, suggestedTime),
    format.band(confLow, confHigh),
    departureMs !== null &&
      departureMs > deliveryTimeMs &&
      `${t('outlook:leaveBy')} ${format.time(departureMs)}`,
    texts.getSafetyLabel(warnings),
  );
  return {
    title: joinFacts(texts.getName(condition), spot.name),
    body: `${facts}\n${texts.getSummary(prediction)}`,
    link: links.conditionDetail(getSpotPlace(spot), condition, date, part ?? undefined),
  };
}

function createDigestContent(events: SpotEvent[], locale: Locale): NotificationContent {
  const t = i18n.getFixedT(locale.language, ['alerts', 'common']);
  const lines = events
    .slice(0, DIGEST_LINE_COUNT)
    .map(({ spot, prediction }) =>
      joinFacts(
        t(`common:conditionName.${prediction.condition}`),
        spot.name,
        formatEventTime(createFormatter({ ...locale, zone: spot.zone }), prediction.suggestedTime),
      ),
    );
  return {
    title: t('digest.title', { total: events.length }),
    body: [...lines, t('digest.more', { total: events.length - lines.length })].join('\n'),
    link: links.alerts,
  };
}

/** One event links to its Condition Detail. Several become a digest that links to Alerts. */
export function createNotificationContent(
  events: SpotEvent[],
  locale: Locale,
  deliveryTimeMs: number,
): NotificationContent {
  return events.length === 1
    ? createEventContent(events[0], locale, deliveryTimeMs)
    : createDigestContent(events, locale);
}
