import type { Level } from '../api/forecast';
import { mix } from '../math/scalar';
import { getNearestValue } from './series';
import { mixWinds, type Wind } from './wind';

/** The air at one height above sea level. */
export interface ProfileLevel {
  heightM: number;
  pressureHpa: number;
  temperatureC: number;
  humidityPct: number;
  cloudPct: number | null;
  wind: Wind | null;
}

/** Lowest level first. Empty when the model has no upper air at that time. */
export type Profile = ProfileLevel[];

/** The nearest hour's profile. Levels under `groundM` are extrapolated by the model and dropped. */
export function readProfile(levels: Level[], timeMs: number, groundM: number): Profile {
  const profile: Profile = [];
  let minHeightM = groundM;
  for (const level of levels) {
    const heightM = getNearestValue(level.heightM, timeMs);
    if (heightM === null || heightM <= minHeightM) continue;
    const temperatureC = getNearestValue(level.temperatureC, timeMs);
    const humidityPct = getNearestValue(level.humidityPct, timeMs);
    if (temperatureC === null || humidityPct === null) continue;
    const speedMps = getNearestValue(level.windMps, timeMs);
    const fromDeg = getNearestValue(level.windFromDeg, timeMs);
    profile.push({
      heightM,
      pressureHpa: level.pressureHpa,
      temperatureC,
      humidityPct,
      cloudPct: getNearestValue(level.cloudPct, timeMs),
      wind: speedMps === null || fromDeg === null ? null : { speedMps, fromDeg },
    });
    minHeightM = heightM;
  }
  return profile;
}

/** Null above the highest level. Below the lowest level, that level is returned. */
export function interpolateProfile(profile: Profile, heightM: number): ProfileLevel | null {
  const index = profile.findIndex((level) => level.heightM >= heightM);
  if (index <= 0) return profile[index] ?? null;
  const lower = profile[index - 1];
  const upper = profile[index];
  const share = (heightM - lower.heightM) / (upper.heightM - lower.heightM);
  return {
    heightM,
    pressureHpa: lower.pressureHpa * (upper.pressureHpa / lower.pressureHpa) ** share,
    temperatureC: mix(lower.temperatureC, upper.temperatureC, share),
    humidityPct: mix(lower.humidityPct, upper.humidityPct, share),
    cloudPct:
      lower.cloudPct === null || upper.cloudPct === null
        ? null
        : mix(lower.cloudPct, upper.cloudPct, share),
    wind: lower.wind && upper.wind && mixWinds(lower.wind, upper.wind, share),
  };
}

/** The largest cloud cover on the levels from `fromM` to `toM`. Null if none of them has a value. */
export function findMaxCloudPct(profile: Profile, fromM: number, toM: number): number | null {
  let maxPct: number | null = null;
  for (const { heightM, cloudPct } of profile) {
    if (heightM > toM) break;
    if (heightM >= fromM && cloudPct !== null) maxPct = Math.max(maxPct ?? 0, cloudPct);
  }
  return maxPct;
}
