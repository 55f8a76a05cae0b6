import { MODEL_IDS } from '@fellglow/core/api/forecast';
import { predictEvent } from '@fellglow/core/conditions/predict';
import { UNKNOWN_SURROUNDINGS } from '@fellglow/core/terrain/surroundings';
import { DAY_MS } from '@fellglow/core/time/durations';
import { createSnapshot } from '@/history/snapshot';
import { createColumn, createEmptyForecast } from '../../../packages/core/test/syntheticForecast';
import { testRuntime } from './testRuntime';

export const NOON_MS = Date.parse('2027-10-21T12:00:00+02:00');
export const NIGHT_MS = Date.parse('2027-10-21T22:00:00+02:00');
export const LAKE = {
  spotId: 'spot-1',
  name: 'Lake',
  lat: 48,
  lon: 11.3,
  elevationM: 580,
  zone: 'Europe/Berlin',
};

/** The afterglow of `date` at `place`, under a given cover of cirrus. */
export function createAfterglowSnapshot({
  cloudHighPct = 55,
  place = LAKE,
  date = '2027-10-21',
} = {}) {
  const span = { startMs: NOON_MS - 2 * DAY_MS, endMs: NOON_MS + 12 * DAY_MS };
  const surface = { cloudLowPct: 0, cloudMidPct: 0, cloudHighPct, precipitationMm: 0 };
  const models = MODEL_IDS.map((model) => createColumn(model, span, { groundM: 580, surface }));
  const inputs = {
    place,
    forecast: { ...createEmptyForecast(place, NOON_MS), models },
    surroundings: UNKNOWN_SURROUNDINGS,
    calibration: {},
  };
  return createSnapshot(inputs, predictEvent(inputs, { condition: 'afterglow', date, part: null }));
}

/** A runtime at `nowMs`, with a `setNow` function that moves its clock. */
export async function createHistoryRuntime(nowMs, db) {
  const runtime = await testRuntime({ clock: { nowMs: () => nowMs } }, db);
  return { ...runtime, setNow: (timeMs) => (nowMs = timeMs) };
}
