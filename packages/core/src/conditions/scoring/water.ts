import type { Sea } from '../../api/forecast';
import { roughDistanceM } from '../../geo/geodesy';
import type { NearbyWater } from '../../terrain/surroundings';
import type { Context } from '../engine/context';
import { reportImpossible, reportUnavailable } from '../engine/exclusions';
import type { Exclusion } from '../prediction';
import { rampUp } from './ramps';
import type { RecentTemperature } from './recentTemperature';
import { assumeFactor, markMinor, type ScoredFactor } from './score';

const MAX_SEA_CELL_DISTANCE_M = 25_000;

export function requireWater({ waterside }: Context): NearbyWater | Exclusion {
  if (!waterside) return reportUnavailable('waterMap');
  return waterside.water ?? reportImpossible('noWater');
}

/** The marine forecast, unless its cell is too far away to describe this shore. */
export function findNearbySea({ forecast: { sea }, place }: Context): Sea | null {
  return sea && roughDistanceM(place, sea) <= MAX_SEA_CELL_DISTANCE_M ? sea : null;
}

/** Whether a lake is free of ice. */
export function scoreOpenWater(recent: RecentTemperature | null): ScoredFactor {
  if (!recent) return assumeFactor('openWater', 0.9, markMinor('recentWeather'));
  return {
    code: 'openWater',
    value: recent.meanC,
    score: rampUp(recent.meanC, -3, 1),
    missing: recent.isShortMean ? markMinor('recentWeather') : undefined,
  };
}
