import type { Body, Observer } from '../../sky/bodies';
import {
  crossingsOf,
  elevationCrossings,
  spansAboveSkyline,
  type Crossings,
} from '../../sky/crossings';
import { risesAndSets } from '../../sky/dayEvents';
import { LIGHT_FLOOR_DEG } from '../../sky/light';
import { createTrack } from '../../sky/track';
import type { HorizonProfile } from '../../terrain/surroundings';
import { MINUTE_MS } from '../../time/durations';
import type { TimeSpan } from '../../time/zoned';

/** A skyline crossing this close to sunrise or sunset gets no marker of its own. */
const MIN_SKYLINE_DELAY_MS = 5 * MINUTE_MS;

/** Named after the light whose lower limit it is, or after the line that the body crosses. */
export type Threshold =
  'sunHorizon' | 'moonHorizon' | 'skyline' | (typeof TWILIGHT_THRESHOLDS)[number];

const TWILIGHT_THRESHOLDS = ['blue', 'nautical', 'astronomical', 'day', 'golden'] as const;

export interface SkyEvent {
  target: Body;
  threshold: Threshold;
  motion: 'rising' | 'setting';
  timeMs: number;
}

function listEvents(
  target: Body,
  threshold: Threshold,
  { risesMs, setsMs }: Omit<Crossings, 'always'>,
): SkyEvent[] {
  return [
    ...risesMs.map((timeMs) => ({ target, threshold, motion: 'rising' as const, timeMs })),
    ...setsMs.map((timeMs) => ({ target, threshold, motion: 'setting' as const, timeMs })),
  ];
}

/** The rises, sets and twilight limits within `day`, in descending importance. */
export function findSkyEvents(
  observer: Observer,
  day: TimeSpan,
  skylineDeg: HorizonProfile | null,
): SkyEvent[] {
  const sun = createTrack('sun', observer);
  const horizonEvents = listEvents('sun', 'sunHorizon', risesAndSets(sun, day));

  const { risesMs, setsMs } = crossingsOf(
    skylineDeg ? spansAboveSkyline(sun, skylineDeg, day) : [],
    day,
  );
  const skylineEvents = listEvents('sun', 'skyline', {
    risesMs: risesMs.slice(0, 1),
    setsMs: setsMs.slice(-1),
  }).filter((event) =>
    horizonEvents.every(({ timeMs }) => Math.abs(event.timeMs - timeMs) >= MIN_SKYLINE_DELAY_MS),
  );

  return [
    ...horizonEvents,
    ...skylineEvents,
    ...listEvents('moon', 'moonHorizon', risesAndSets(createTrack('moon', observer), day)),
    ...TWILIGHT_THRESHOLDS.flatMap((light) =>
      listEvents('sun', light, elevationCrossings(sun, LIGHT_FLOOR_DEG[light], day)),
    ),
  ];
}
