import { PATH_LENGTH_KM, PATH_STEP_KM, type SunPath } from '@fellglow/core/api/forecast';
import { destination } from '@fellglow/core/geo/geodesy';
import type { LatLon } from '@fellglow/core/geo/place';
import { wrapAzimuthDeg } from '@fellglow/core/math/angles';
import { roundTo } from '@fellglow/core/math/scalar';
import { elevationCrossings } from '@fellglow/core/sky/crossings';
import { findMinimumTimeMs } from '@fellglow/core/sky/extremes';
import { createTrack } from '@fellglow/core/sky/track';
import { HOUR_MS } from '@fellglow/core/time/durations';
import type { SourceReader } from '../cache/sourceReader';
import { combineResults, type SourceResult } from '../cache/sourceResult';
import type { RayCell, RayCellDataset } from '../sources/openMeteo/rayCells';

/** The sun's geometric elevation when twilight colour peaks. */
const TWILIGHT_ELEVATION_DEG = -2;

const SAMPLE_DISTANCES_KM = Array.from(
  { length: PATH_LENGTH_KM / PATH_STEP_KM + 1 },
  (_, index) => index * PATH_STEP_KM,
);

/** On the middle day of the forecast. In polar day or night, both are the closest approach. */
export function getTwilightAzimuths(position: LatLon, nowMs: number) {
  const sun = createTrack('sun', position);
  // Longer than 24 h, because consecutive dawns can be more than 24 h apart.
  const middleDay = { startMs: nowMs + 23 * HOUR_MS, endMs: nowMs + 49 * HOUR_MS };
  const { risesMs, setsMs } = elevationCrossings(sun, TWILIGHT_ELEVATION_DEG, middleDay);
  const getOffsetDeg = (timeMs: number) =>
    Math.abs(sun.at(timeMs).airlessDeg - TWILIGHT_ELEVATION_DEG);

  function getAzimuthDeg(crossingsMs: number[]): number {
    const timeMs = crossingsMs[0] ?? findMinimumTimeMs(getOffsetDeg, middleDay);
    return wrapAzimuthDeg(roundTo(sun.at(timeMs).azimuthDeg, 1));
  }
  return { dawnDeg: getAzimuthDeg(risesMs), duskDeg: getAzimuthDeg(setsMs) };
}

/** Null if any cell is unavailable: a gap could hide the cloud bank that blocks the light. */
function toSunPath(azimuthDeg: number, cells: SourceResult<RayCell>[]): SunPath | null {
  const samples = cells.flatMap(({ value }, index) =>
    value ? { distanceKm: SAMPLE_DISTANCES_KM[index], ...value } : [],
  );
  return samples.length === cells.length ? { azimuthDeg, samples } : null;
}

export async function readSunPaths(
  reader: SourceReader,
  dataset: RayCellDataset,
  position: LatLon,
): Promise<SourceResult<{ dawnPath: SunPath | null; duskPath: SunPath | null }>> {
  const { dawnDeg, duskDeg } = getTwilightAzimuths(position, reader.nowMs);
  const samplePositions = [dawnDeg, duskDeg].flatMap((azimuthDeg) =>
    SAMPLE_DISTANCES_KM.map((distanceKm) => destination(position, azimuthDeg, distanceKm * 1000)),
  );
  const cells = await reader.readValues(dataset, samplePositions);
  const dawnPath = toSunPath(dawnDeg, cells.slice(0, SAMPLE_DISTANCES_KM.length));
  const duskPath = toSunPath(duskDeg, cells.slice(SAMPLE_DISTANCES_KM.length));
  const failure = cells.find((cell) => cell.state === 'unavailable');
  if (failure && !dawnPath && !duskPath) return failure;
  return combineResults(cells, { dawnPath, duskPath });
}
