import type { ConditionId, Outcome } from '@fellglow/core/conditions/ids';
import type { Prediction } from '@fellglow/core/conditions/prediction';
import { placeAt } from '@fellglow/core/geo/zone';
import { HOUR_MS } from '@fellglow/core/time/durations';
import { addDays, instantOf, localDateOf, type LocalDate } from '@fellglow/core/time/zoned';
import { judgeSnapshot } from '@/history/mutations';
import type { Runtime } from '@/runtime/runtime';
import { SAMPLE_SPOTS } from '../shared/sampleSpots';

const SAMPLE_SERIES: { condition: ConditionId; hour: number; outcomes: Outcome[] }[] = [
  { condition: 'afterglow', hour: 18.5, outcomes: ['yes', 'yes', 'partly', 'no', 'yes', 'yes'] },
  { condition: 'groundFog', hour: 7.5, outcomes: ['no', 'yes', 'no', 'partly'] },
  { condition: 'cloudInversion', hour: 7.25, outcomes: ['partly', 'yes', 'no', 'yes', 'yes'] },
  { condition: 'milkyWay', hour: 21, outcomes: ['yes', 'yes', 'partly'] },
];
const DAYS_BETWEEN_EVENTS = 3;

/** Has no factors, and a detector version that keeps it out of the calibration. */
function createPrediction(
  condition: ConditionId,
  date: LocalDate,
  suggestedTime: number,
  central: number,
): Prediction {
  return {
    condition,
    date,
    part: null,
    suggestedTime,
    window: { startMs: suggestedTime - HOUR_MS / 4, endMs: suggestedTime + HOUR_MS / 4 },
    direction: { azimuthDeg: 240, elevationDeg: 0, target: 'savedView', name: null },
    confLow: central - 11,
    central,
    confHigh: central + 9,
    pRaw: central / 100,
    isCalibrated: false,
    detectorVersion: 0,
    inputsHash: 'sample',
    factors: [],
    factorsModel: 'icon',
    limitingFactor: null,
    models: [{ model: 'icon', chance: central, limitingFactor: null }],
    agreement: null,
    missing: [],
    warnings: [],
    notes: [],
  };
}

export async function seedHistory(runtime: Runtime): Promise<void> {
  for (const [seriesIndex, { condition, hour, outcomes }] of SAMPLE_SERIES.entries()) {
    const { lat, lon, name } = SAMPLE_SPOTS[seriesIndex];
    const place = placeAt({ lat, lon }, { name });
    const today = localDateOf(runtime.services.clock.nowMs(), place.zone);
    for (const [outcomeIndex, outcome] of outcomes.entries()) {
      const eventIndex = outcomeIndex * SAMPLE_SERIES.length + seriesIndex;
      const date = addDays(today, -1 - eventIndex * DAYS_BETWEEN_EVENTS);
      const timeMs = instantOf(date, hour * HOUR_MS, place.zone);
      const prediction = createPrediction(condition, date, timeMs, 75 - ((eventIndex * 13) % 35));
      const snapshot = { place, prediction, evidence: null, forecastFetchedAt: timeMs - HOUR_MS };
      await judgeSnapshot(runtime, { snapshot, outcome });
    }
  }
}
