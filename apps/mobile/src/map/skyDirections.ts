import { destination } from '@fellglow/core/geo/geodesy';
import type { LatLon, Place } from '@fellglow/core/geo/place';
import { RAD_PER_DEG } from '@fellglow/core/math/angles';
import { risesAndSets } from '@fellglow/core/sky/dayEvents';
import { createTrack } from '@fellglow/core/sky/track';
import { localDaySpan, type LocalDate } from '@fellglow/core/time/zoned';

const RAY_SEGMENT_COUNT = 24;
const MAX_LABEL_DISTANCE_PT = 98;
/** The column of map buttons at the right edge, with its margins. */
const CONTROLS_WIDTH_PT = 64;
const LABEL_SIZE_PT = { width: 76, height: 26 };

export interface SkyDirection {
  body: 'sun' | 'moon';
  event: 'rise' | 'set';
  timeMs: number;
  azimuthDeg: number;
}

/** Every rise and set of `date` on a sea-level horizon. A day can have none, or two of one kind. */
export function listSkyDirections(
  { lat, lon, zone }: Pick<Place, 'lat' | 'lon' | 'zone'>,
  date: LocalDate,
): SkyDirection[] {
  return (['sun', 'moon'] as const).flatMap((body) => {
    const track = createTrack(body, { lat, lon });
    const { risesMs, setsMs } = risesAndSets(track, localDaySpan(date, zone));
    const createDirection = (event: SkyDirection['event'], timeMs: number) => ({
      body,
      event,
      timeMs,
      azimuthDeg: track.at(timeMs).azimuthDeg,
    });
    return [
      ...risesMs.map((timeMs) => createDirection('rise', timeMs)),
      ...setsMs.map((timeMs) => createDirection('set', timeMs)),
    ];
  });
}

/** A geodesic from `origin`. Its vertices are densest at the start, where the map is zoomed in. */
export function traceRay(origin: LatLon, azimuthDeg: number, lengthM: number): LatLon[] {
  return Array.from({ length: RAY_SEGMENT_COUNT + 1 }, (_, index) =>
    destination(origin, azimuthDeg, lengthM * (index / RAY_SEGMENT_COUNT) ** 2),
  );
}

/** The labels' distance from a centred place, at which the map's buttons do not cover them. */
export function getLabelDistancePt(mapWidthPt: number): number {
  return Math.min(
    MAX_LABEL_DISTANCE_PT,
    (mapWidthPt - LABEL_SIZE_PT.width) / 2 - CONTROLS_WIDTH_PT,
  );
}

/** For each label, the downward shift in points that separates it from an overlapping neighbour. */
export function getLabelShiftsPt(screenAnglesDeg: readonly number[], distancePt: number): number[] {
  const labels = screenAnglesDeg.map((angleDeg) => ({
    x: distancePt * Math.sin(angleDeg * RAD_PER_DEG),
    y: -distancePt * Math.cos(angleDeg * RAD_PER_DEG),
    shiftPt: 0,
  }));
  const topToBottom = [...labels].sort((a, b) => a.y - b.y);
  topToBottom.forEach((upper, index) => {
    for (const lower of topToBottom.slice(index + 1)) {
      const overlapPt = LABEL_SIZE_PT.height - (lower.y + lower.shiftPt - upper.y - upper.shiftPt);
      if (overlapPt <= 0 || Math.abs(lower.x - upper.x) >= LABEL_SIZE_PT.width) continue;
      upper.shiftPt -= overlapPt / 2;
      lower.shiftPt += overlapPt / 2;
    }
  });
  return labels.map(({ shiftPt }) => shiftPt);
}
