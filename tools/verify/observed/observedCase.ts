import type { Forecast } from '@fellglow/core/api/forecast';
import type { ConditionId } from '@fellglow/core/conditions/ids';
import { predictEvent } from '@fellglow/core/conditions/predict';
import { isBadge, isExclusion } from '@fellglow/core/conditions/prediction';
import type { LatLon } from '@fellglow/core/geo/place';
import type { Relief } from '@fellglow/core/terrain/surroundings';
import { DAY_MS } from '@fellglow/core/time/durations';
import { localDateOf } from '@fellglow/core/time/zoned';
import { createEmptyForecast } from '../../../packages/core/test/syntheticForecast';

export interface CaseResult {
  /** 0 to 1. It is 0 when the detector rules the event out or lacks an input. */
  chance: number;
  hasBadge: boolean;
}

export interface ObservedCase extends CaseResult {
  id: string;
  /** The reference of the Brier skill score forecasts each group's own base rate. */
  group: string;
  /** Null for a case without a label. */
  isEvent: boolean | null;
  isRuleMet: boolean;
}

export interface CaseInputs {
  position: LatLon;
  relief: Relief;
  /** Any time on the event's solar day. The forecast counts as fetched 24 h before it. */
  timeMs: number;
  forecast: Partial<Forecast>;
}

/** The nautical zone of a longitude. The sign of an Etc/GMT zone is inverted. */
function getSolarZone(lon: number): string {
  const hoursWest = Math.round(-lon / 15);
  return `Etc/GMT${hoursWest < 0 ? '-' : '+'}${Math.abs(hoursWest)}`;
}

/** Runs the shipped detector on one case. */
export function predictCase(condition: ConditionId, inputs: CaseInputs): CaseResult {
  const { position, relief, timeMs, forecast } = inputs;
  const zone = getSolarZone(position.lon);
  const result = predictEvent(
    {
      place: { ...position, name: null, elevationM: relief.groundM, zone },
      forecast: { ...createEmptyForecast(position, timeMs - DAY_MS), ...forecast },
      surroundings: { relief, waterside: { water: null, coast: null } },
      calibration: {},
    },
    { condition, date: localDateOf(timeMs, zone), part: null },
  );
  if (isExclusion(result)) return { chance: 0, hasBadge: false };
  return { chance: result.pRaw, hasBadge: isBadge(result) };
}
