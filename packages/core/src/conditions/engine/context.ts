import type { Forecast } from '../../api/forecast';
import type { Place } from '../../geo/place';
import type { Direction } from '../../sky/direction';
import { createTrack, type SkyPosition, type Track } from '../../sky/track';
import { profileAt } from '../../terrain/profile';
import type { Surroundings } from '../../terrain/surroundings';
import type { LocalDate, TimeSpan } from '../../time/zoned';
import { averageKnownValues, findLastValueMs } from '../../weather/series';
import { memoize } from '../../work/memoize';
import { locateMagnetically, type MagneticLocation } from '../night/geomagnetic';
import type { PredictInputs } from '../prediction';
import { createModelWeathers, type ModelWeather } from './modelWeather';
import { createSolarDay, type SolarDay } from './solarDay';

/** All that the detectors know about one place and one forecast. Costly values are computed once. */
export interface Context extends Surroundings {
  place: Place;
  forecast: Forecast;
  /** The ground at the spot: as stated, else from the terrain, else from the models. */
  spotM: number;
  /** The forecast's last hour. Null when it holds no weather. */
  forecastEndMs: number | null;
  models: ModelWeather[];
  sunTrack: Track;
  /** If set, the caller keeps only this period's badges, so no other event needs exact scores. */
  badgePeriod?: TimeSpan;
  getSun(timeMs: number): SkyPosition;
  getDay(date: LocalDate): SolarDay;
  /** The skyline's apparent elevation; 0 where the terrain is unknown. */
  getSkylineDeg(azimuthDeg: number): number;
  isAboveSkyline(direction: Direction): boolean;
  /** Null near the geomagnetic equator. */
  getMagneticLocation(): MagneticLocation | null;
}

function findForecastEndMs({ models }: Forecast): number | null {
  const endsMs = models
    .flatMap(({ surface }) => Object.values(surface).map(findLastValueMs))
    .filter((endMs) => endMs !== null);
  return endsMs.length > 0 ? Math.max(...endsMs) : null;
}

export function createContext(inputs: Omit<PredictInputs, 'calibration' | 'nowMs'>): Context {
  const { place, forecast } = inputs;
  const { relief, waterside } = inputs.surroundings;
  const spotM =
    place.elevationM ??
    relief?.groundM ??
    averageKnownValues(forecast.models.map(({ surfaceM }) => surfaceM)) ??
    0;
  const floorM = Math.min(spotM, relief?.valleyFloorM ?? spotM);
  const sunTrack = createTrack('sun', { ...place, elevationM: spotM });
  const getSkylineDeg = (azimuthDeg: number) =>
    relief ? profileAt(relief.horizonDeg, azimuthDeg) : 0;

  return {
    place,
    forecast,
    relief,
    waterside,
    spotM,
    forecastEndMs: findForecastEndMs(forecast),
    models: createModelWeathers(forecast, { position: place, spotM, floorM }),
    sunTrack,
    getSun: memoize(sunTrack.at),
    getDay: memoize((date) => createSolarDay(sunTrack, place, relief?.horizonDeg, date)),
    getSkylineDeg,
    isAboveSkyline: ({ azimuthDeg, elevationDeg }) => elevationDeg > getSkylineDeg(azimuthDeg),
    getMagneticLocation: memoize<void, MagneticLocation | null>(() =>
      locateMagnetically(place, forecast.fetchedAtMs),
    ),
  };
}
