import { SCAN_STEP_MS } from '@fellglow/core/conditions/engine/scanTimes';
import { DAY_MS } from '@fellglow/core/time/durations';
import { createOpenRelief } from '../../../packages/core/test/syntheticForecast';
import { predictCase, type ObservedCase } from './observedCase';
import { parseFlag, parseNumber, readTable, type Row } from './tables';

const ASSUMED_SQM = 21.3;

function scoreReport(row: Row, index: number): ObservedCase {
  const timeMs = Math.floor(Date.parse(row.time_utc) / SCAN_STEP_MS) * SCAN_STEP_MS;
  const kp = parseNumber(row.kp);
  // A series with one value at the report's time makes the detector score that time alone.
  const clearSky = { cloudTotalPct: { startMs: timeMs, values: [0] } };
  return {
    id: String(index + 1),
    group: 'all',
    ...predictCase('aurora', {
      position: { lat: Number(row.lat), lon: Number(row.lon) },
      relief: createOpenRelief(0),
      // A night is dated by its evening.
      timeMs: timeMs - DAY_MS / 2,
      forecast: {
        models: [{ model: 'icon', groundM: 0, surfaceM: 0, surface: clearSky, levels: [] }],
        kp: kp === null ? [] : [{ startMs: timeMs, kp }],
        skyBrightness: { sqm: ASSUMED_SQM, isEstimate: false },
      },
    }),
    isEvent: parseFlag(row.seen),
    // NOAA's edge of the oval, with 5° of viewing margin.
    isRuleMet: Math.abs(Number(row.mag_lat)) >= 66.5 - 2.05 * (kp ?? 0) - 5,
  };
}

export function scoreAuroraReports(directory: string): ObservedCase[] {
  return readTable(directory, 'aurora').map(scoreReport);
}
