import type { LatLon } from '@fellglow/core/geo/place';

export interface WeatherModel {
  errorSeed: number;
  /** The width over which it averages the ground. */
  cellDeg: number;
  hasLevel(pressureHpa: number): boolean;
  /** The most that it reports at a place, or null where it has no visibility. */
  visibilityCapM(position: LatLon): number | null;
}

const ECMWF_LEVELS_HPA = [1000, 925, 850, 700, 600, 500, 400, 300, 250, 200];
const ICON_LEVELS_HPA = [...ECMWF_LEVELS_HPA, 975, 950, 900, 800];

const isInEurope = ({ lat, lon }: LatLon) => lat > 29.5 && lat < 70.5 && lon > -23.5 && lon < 62.5;
const isInUnitedStates = ({ lat, lon }: LatLon) => lat > 24 && lat < 50 && lon > -126 && lon < -66;

/** Each lacks the levels and fields that the real one lacks. */
export const WEATHER_MODELS: Record<string, WeatherModel> = {
  best_match: { errorSeed: 0, cellDeg: 0.04, hasLevel: () => true, visibilityCapM: () => Infinity },
  ecmwf_ifs025: {
    errorSeed: 1,
    cellDeg: 0.16,
    hasLevel: (pressureHpa) => ECMWF_LEVELS_HPA.includes(pressureHpa),
    visibilityCapM: () => null,
  },
  gfs_seamless: {
    errorSeed: 2,
    cellDeg: 0.04,
    hasLevel: () => true,
    visibilityCapM: (position) => (isInUnitedStates(position) ? Infinity : 24_140),
  },
  icon_seamless: {
    errorSeed: 3,
    cellDeg: 0.09,
    hasLevel: (pressureHpa) => ICON_LEVELS_HPA.includes(pressureHpa),
    visibilityCapM: (position) => (isInEurope(position) ? Infinity : null),
  },
};
