import type { Prediction } from '../src/conditions/prediction';
import { MINUTE_MS } from '../src/time/durations';
import { DATE, getTimeMs } from './conditionScenario';

/** An afterglow in the west at 18:30 on `DATE`, with a window of 15 minutes either side. */
export function createPrediction(overrides: Partial<Prediction> = {}): Prediction {
  const { suggestedTime = getTimeMs(18.5), central = 70 } = overrides;
  return {
    condition: 'afterglow',
    date: DATE,
    part: null,
    suggestedTime,
    window: { startMs: suggestedTime - 15 * MINUTE_MS, endMs: suggestedTime + 15 * MINUTE_MS },
    direction: { azimuthDeg: 270, elevationDeg: 0, target: 'sun', name: null },
    confLow: central - 10,
    central,
    confHigh: central + 10,
    pRaw: central / 100,
    isCalibrated: false,
    detectorVersion: 1,
    inputsHash: '0',
    factors: [],
    factorsModel: 'ecmwf',
    limitingFactor: null,
    models: [],
    agreement: null,
    missing: [],
    warnings: [],
    notes: [],
    ...overrides,
  };
}
