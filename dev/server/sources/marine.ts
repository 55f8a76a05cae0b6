import { destination } from '@fellglow/core/geo/geodesy';
import type { LatLon } from '@fellglow/core/geo/place';
import { DEG_PER_RAD, RAD_PER_DEG, wrapAzimuthDeg } from '@fellglow/core/math/angles';
import { sampleLand } from '../land/landTile';
import { WATER_MAX_ZOOM } from '../land/waterBodies';
import { getClimateMeanC, computeSituation } from '../weather/situation';
import type { SourceContext } from './sourceContext';
import { getListParameter, createOpenMeteoReply, createSeries, type Variable } from './openMeteo';

const SOUNDING_AZIMUTHS_DEG = Array.from({ length: 12 }, (_, index) => index * 30);
const SOUNDING_DISTANCES_M = [3000, 9000, 18_000];
const SEA_SWING_K = 4;

/** The swell comes from where most of the sea lies. Null when there is no sea near. */
async function findSeawardAzimuthDeg(position: LatLon): Promise<number | null> {
  const seawardRad: number[] = [];
  for (const azimuthDeg of SOUNDING_AZIMUTHS_DEG) {
    for (const distanceM of SOUNDING_DISTANCES_M) {
      const { heightM } = await sampleLand(
        destination(position, azimuthDeg, distanceM),
        WATER_MAX_ZOOM,
      );
      if (heightM < 0) seawardRad.push(azimuthDeg * RAD_PER_DEG);
    }
  }
  if (seawardRad.length === 0) return null;
  const sumComponent = (part: (angleRad: number) => number) =>
    seawardRad.reduce((sum, each) => sum + part(each), 0);
  return wrapAzimuthDeg(Math.atan2(sumComponent(Math.sin), sumComponent(Math.cos)) * DEG_PER_RAD);
}

export function createMarineReply(
  { searchParams: query }: URL,
  { scenario, nowMs }: SourceContext,
) {
  return createOpenMeteoReply(query, nowMs, async (position, timesMs) => {
    const fromDeg = await findSeawardAzimuthDeg(position);
    const site = { ...position, scenario, groundM: 0, errorSeed: 0 };
    const getSwellM = (timeMs: number) => computeSituation(site, timeMs).swellM;
    const variables: Record<string, Variable<number>> = fromDeg === null
      ? {}
      : {
          wave_height: ['m', 2, getSwellM],
          wave_period: ['s', 2, (timeMs) => 5 + 2 * getSwellM(timeMs)],
          wave_direction: ['°', 0, () => fromDeg],
          sea_surface_temperature: [
            '°C',
            1,
            (timeMs) => 4 + 0.9 * getClimateMeanC(position.lat, timeMs, SEA_SWING_K),
          ],
        };
    return {
      elevationM: 0,
      series: getListParameter(query, 'hourly').map((name) =>
        createSeries(name, timesMs, variables[name]),
      ),
    };
  });
}
