import type { Surface } from '../../api/forecast';
import { HOUR_MS } from '../../time/durations';
import type { TimeSpan } from '../../time/zoned';
import { getNearestValue, listTimes } from '../../weather/series';
import type { Context } from './context';

const MIN_THUNDER_WEATHER_CODE = 95;
const MIN_CAPE_J_PER_KG = 800;
const MIN_SHOWERS_MM = 1;
/** The walk to the spot and back is as exposed as the shoot. */
const MARGIN_MS = HOUR_MS;

function isThunderHour(surface: Surface, timeMs: number): boolean {
  if ((getNearestValue(surface.weatherCode, timeMs) ?? 0) >= MIN_THUNDER_WEATHER_CODE) return true;
  return (
    (getNearestValue(surface.capeJPerKg, timeMs) ?? 0) >= MIN_CAPE_J_PER_KG &&
    (getNearestValue(surface.showersMm, timeMs) ?? 0) >= MIN_SHOWERS_MM
  );
}

/** One model is enough for a warning. */
export function isThunderPossible({ models }: Context, window: TimeSpan): boolean {
  const timesMs = listTimes(window.startMs - MARGIN_MS, window.endMs + MARGIN_MS);
  return models.some(({ surface }) => timesMs.some((timeMs) => isThunderHour(surface, timeMs)));
}
