import type { Observer, SkyTarget } from '../../sky/bodies';
import { spansAboveSkyline } from '../../sky/crossings';
import { unitVectorOf } from '../../sky/direction';
import { LIGHT_FLOOR_DEG } from '../../sky/light';
import { createTrack, type Track } from '../../sky/track';
import type { HorizonProfile } from '../../terrain/surroundings';
import { HOUR_MS, MINUTE_MS } from '../../time/durations';
import { clockMsOf, type TimeSpan } from '../../time/zoned';
import { SKY_TARGETS, type LabelAnchor, type Scene } from './scene';
import { createLineShape, createPointShape, sampleRange, type SkyShape } from './shapes';
import { findSkyEvents, type SkyEvent } from './skyEvents';
import { LEVEL_HORIZON } from './terrainLayer';

const PATH_STEP_MS = 10 * MINUTE_MS;
const SEGMENTS_PER_CHUNK = 9;
/** The smallest daylight saving shift (Lord Howe Island). */
const CLOCK_SCAN_STEP_MS = 30 * MINUTE_MS;
const HOUR_LAYOUT = { sides: ['right', 'left', 'above'], gapPx: 9 } as const;
const EVENT_LAYOUT = { sides: ['left', 'right'], gapPx: 11, shiftPx: 9 } as const;

export type HourLabel = LabelAnchor & { target: SkyTarget; timeMs: number };
export type EventLabel = LabelAnchor & SkyEvent;

export interface PathLayer extends Pick<Scene, 'shapes'> {
  labels: (EventLabel | HourLabel)[];
}

function createTrackShape(track: Track, spans: TimeSpan[]): SkyShape {
  const polylines = spans.map(({ startMs, endMs }) =>
    sampleRange(startMs, endMs, PATH_STEP_MS).map((timeMs) => unitVectorOf(track.at(timeMs))),
  );
  return createLineShape(polylines, SEGMENTS_PER_CHUNK);
}

/** The parts of `day` outside the sorted `spans`. */
function invertSpans(spans: TimeSpan[], day: TimeSpan): TimeSpan[] {
  return [day.startMs, ...spans.map(({ endMs }) => endMs)]
    .map((startMs, index) => ({ startMs, endMs: spans[index]?.startMs ?? day.endMs }))
    .filter(({ startMs, endMs }) => endMs > startMs);
}

function listFullHoursMs(day: TimeSpan, zone: string): number[] {
  return sampleRange(day.startMs, day.endMs - CLOCK_SCAN_STEP_MS, CLOCK_SCAN_STEP_MS).filter(
    (timeMs) => clockMsOf(timeMs, zone) % HOUR_MS === 0,
  );
}

/** One day's paths, split at the skyline, with their clock times and twilight markers. */
export function createPathLayer(
  observer: Observer & { zone: string },
  day: TimeSpan,
  skylineDeg: HorizonProfile | null,
): PathLayer {
  const labels: PathLayer['labels'] = findSkyEvents(observer, day, skylineDeg).map((event) => ({
    ...event,
    ...EVENT_LAYOUT,
    id: `${event.threshold}-${event.timeMs}`,
    vector: unitVectorOf(createTrack(event.target, observer).at(event.timeMs)),
  }));
  const shapes: Scene['shapes'] = { events: createPointShape(labels.map(({ vector }) => vector)) };

  const fullHoursMs = listFullHoursMs(day, observer.zone);
  const sun = createTrack('sun', observer);
  const darkHoursMs = fullHoursMs.filter(
    (timeMs) => sun.at(timeMs).airlessDeg < LIGHT_FLOOR_DEG.nautical,
  );

  for (const target of SKY_TARGETS) {
    const track = createTrack(target, observer);
    const visibleSpans = spansAboveSkyline(track, skylineDeg ?? LEVEL_HORIZON, day, 'centre');
    const hourLabels = (target === 'galacticCentre' ? darkHoursMs : fullHoursMs)
      .filter((timeMs) =>
        visibleSpans.some((span) => timeMs >= span.startMs && timeMs < span.endMs),
      )
      .map((timeMs) => ({
        ...HOUR_LAYOUT,
        id: `${target}-${timeMs}`,
        vector: unitVectorOf(track.at(timeMs)),
        target,
        timeMs,
      }));

    shapes[`${target}Path`] = createTrackShape(track, visibleSpans);
    shapes[`${target}Hours`] = createPointShape(hourLabels.map(({ vector }) => vector));
    if (target !== 'galacticCentre') {
      shapes[`${target}HiddenPath`] = createTrackShape(track, invertSpans(visibleSpans, day));
    }
    labels.push(...hourLabels);
  }
  return { shapes, labels };
}
