import type { LatLon } from '@fellglow/core/geo/place';
import type { Body } from '@fellglow/core/sky/bodies';
import { dayEvents, type DayEvents } from '@fellglow/core/sky/dayEvents';
import { addDays, localDateOf } from '@fellglow/core/time/zoned';
import { getNearestErrorS, measureMatches, type Measurement } from './measurement';

function listEventTimes({ sun, moon, civil, nautical, astronomical }: DayEvents) {
  return {
    sunrise: sun.risesMs,
    sunset: sun.setsMs,
    moonrise: moon.risesMs,
    moonset: moon.setsMs,
    civilDawn: civil.risesMs,
    civilDusk: civil.setsMs,
    nauticalDawn: nautical.risesMs,
    nauticalDusk: nautical.setsMs,
    astronomicalDawn: astronomical.risesMs,
    astronomicalDusk: astronomical.setsMs,
  };
}

type EventName = keyof ReturnType<typeof listEventTimes>;
type EventCase = LatLon & {
  utc: string;
  body: Body;
  event: 'rise' | 'set' | 'civilDawn' | 'civilDusk';
};
type PolarCase = LatLon & { body: Body; utcDate: string; state: 'alwaysUp' | 'alwaysDown' };
type LocalDayCase = LatLon & { zone: string; localDate: string } & Record<EventName, string[]>;

interface EventCases {
  events?: EventCase[];
  polarDays?: PolarCase[];
  localDays?: LocalDayCase[];
}

function getEventErrorS({ utc, lat, lon, body, event }: EventCase): number {
  const name = event === 'rise' || event === 'set' ? (`${body}${event}` as const) : event;
  const date = localDateOf(Date.parse(utc), 'UTC');
  const timesMs = [-1, 0, 1].flatMap(
    (dayOffset) =>
      listEventTimes(dayEvents({ lat, lon, zone: 'UTC' }, addDays(date, dayOffset)))[name],
  );
  return getNearestErrorS(timesMs, utc);
}

function matchesPolarState({ lat, lon, body, utcDate, state }: PolarCase): boolean {
  const { always } = dayEvents({ lat, lon, zone: 'UTC' }, utcDate)[body];
  return always === (state === 'alwaysUp' ? 'up' : 'down');
}

function pairLocalEvents(day: LocalDayCase) {
  return Object.entries(listEventTimes(dayEvents(day, day.localDate))).map(([name, actualMs]) => ({
    actualMs,
    expectedUtc: day[name as EventName],
  }));
}

export function measureEvents(cases: EventCases): Measurement[] {
  const { events = [], polarDays = [], localDays = [] } = cases;
  const pairs = localDays.flatMap(pairLocalEvents);
  const localErrors = pairs.flatMap(({ actualMs, expectedUtc }) =>
    expectedUtc.map((utc) => getNearestErrorS(actualMs, utc)),
  );
  return [
    { name: 'Rise, set and twilight', unit: ' s', limit: 60, errors: events.map(getEventErrorS) },
    measureMatches('Polar days with the wrong state', polarDays.map(matchesPolarState)),
    { name: 'Events of a local day', unit: ' s', limit: 60, errors: localErrors },
    measureMatches(
      'Local-day event lists of the wrong length',
      pairs.map(({ actualMs, expectedUtc }) => actualMs.length === expectedUtc.length),
    ),
  ];
}
