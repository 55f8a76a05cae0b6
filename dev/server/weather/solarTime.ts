import type { LatLon } from '@fellglow/core/geo/place';
import { DEG_PER_RAD, RAD_PER_DEG } from '@fellglow/core/math/angles';
import { clamp } from '@fellglow/core/math/scalar';
import { DAY_MS } from '@fellglow/core/time/durations';

const JUNE_SOLSTICE_MS = Date.UTC(2027, 5, 21, 14);
const YEAR_MS = 365.2422 * DAY_MS;
const AXIAL_TILT_RAD = 23.44 * RAD_PER_DEG;

/** 1 at the June solstice and -1 in December. */
export function getSeasonFactor(timeMs: number): number {
  return Math.cos(((timeMs - JUNE_SOLSTICE_MS) / YEAR_MS) * 2 * Math.PI);
}

/**
 * Local time stretched so that the sun rises at 6 and sets at 18, which lets one script suit every
 * date and latitude. A mean sun is close enough for hourly weather.
 */
export function getSolarTime({ lat, lon }: LatLon, timeMs: number) {
  const localDays = timeMs / DAY_MS + lon / 360;
  const day = Math.floor(localDays);
  const afterNoonH = (localDays - day) * 24 - 12;
  const declinationRad = AXIAL_TILT_RAD * getSeasonFactor(timeMs);
  const offset = Math.sin(lat * RAD_PER_DEG) * Math.sin(declinationRad);
  const swing = Math.cos(lat * RAD_PER_DEG) * Math.cos(declinationRad);

  const halfDayH = clamp((Math.acos(clamp(-offset / swing, -1, 1)) * 12) / Math.PI, 2, 10.5);
  const fromNoonH = Math.abs(afterNoonH);
  const stretchedH =
    fromNoonH < halfDayH
      ? (6 * fromNoonH) / halfDayH
      : 6 + (6 * (fromNoonH - halfDayH)) / (12 - halfDayH);
  return {
    day,
    hour: 12 + Math.sign(afterNoonH) * stretchedH,
    sunElevationDeg:
      Math.asin(offset + swing * Math.cos((afterNoonH * Math.PI) / 12)) * DEG_PER_RAD,
  };
}
