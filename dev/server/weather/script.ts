import { mix } from '@fellglow/core/math/scalar';
import { DAY_MS } from '@fellglow/core/time/durations';
import { applySmoothstep } from '../noise';

/** An unremarkable fine day: the large-scale state from which each column of air is worked out. */
const DEFAULT_AIR_MASS = {
  lowPct: 8,
  midPct: 4,
  highPct: 6,
  /** Cloud in north-south bands, one of them over the scenario's place, with clear sky between. */
  bandMidPct: 0,
  bandHighPct: 0,
  /** A bank of low cloud some 300 km west of each band. */
  farBankPct: 0,
  /** 1 when the valleys are filled with cloud, to `deckDepthM` above the region's floor. */
  deck: 0,
  deckDepthM: 900,
  /** Against the season's mean. */
  warmthK: 0,
  /** The dew-point spread at the coldest hour. */
  dawnSpreadK: 6,
  windMps: 4,
  /** At 4,000 m. */
  windAloftMps: 5,
  windFromDeg: 255,
  /** 1 with a stable, moist layer above the crests. */
  wave: 0,
  precipitationMm: 0,
  showerShare: 0,
  aerosolOpticalDepth: 0.09,
  swellM: 1,
};
export type AirMass = typeof DEFAULT_AIR_MASS;

/** Hours are those of `getSolarTime`, counted on from the script's first midnight. */
export type Spell = [fromHour: number, toHour: number, change: Partial<AirMass>];

/** Weather that repeats every `days`, so that any three days hold all of it. */
export interface Script {
  days: number;
  always?: Partial<AirMass>;
  spells?: Spell[];
  /** Replaces the season's mean temperature, taken at sea level. */
  seaLevelMeanC?: number;
  kp?: number;
  /** Adds drifting cloud systems to the rest of the world. */
  drifts?: boolean;
}

const FADE_HOURS = 2;
/** Every script starts on this day, the one on which the browser tests are set. */
const FIRST_DAY = Date.UTC(2027, 9, 21) / DAY_MS;

export function computeAirMass({ days, always, spells = [] }: Script, day: number, hour: number) {
  const air: AirMass = { ...DEFAULT_AIR_MASS, ...always };
  const periodH = days * 24;
  for (const [fromHour, toHour, change] of spells) {
    const periods = ((day - FIRST_DAY) * 24 + hour - (fromHour + toHour) / 2) / periodH;
    const outsideH = Math.abs(periods - Math.round(periods)) * periodH - (toHour - fromHour) / 2;
    const share = applySmoothstep(outsideH, FADE_HOURS, 0);
    if (share === 0) continue;
    for (const [name, value] of Object.entries(change) as [keyof AirMass, number][]) {
      air[name] = mix(air[name], value, share);
    }
  }
  return air;
}
