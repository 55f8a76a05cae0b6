import { azimuthGapDeg, RAD_PER_DEG } from '../../math/angles';
import type { Ridge } from '../../terrain/surroundings';
import { interpolateProfile, type Profile, type ProfileLevel } from '../../weather/profile';
import { getBuoyancySquared, getPotentialTemperatureK } from '../../weather/thermo';
import type { Wind } from '../../weather/wind';
import { rampDown, rampUp, softenScore } from './ramps';
import { assumeFactor, markMinor, type ScoredFactor } from './score';

/** Heights above the crest. */
const LOWER_LAYER_TOP_M = 2000;
const CLOUD_LAYER_TOP_M = 4000;
const UPPER_LAYER_TOP_M = 5000;
const MIN_LEVEL_COUNT = 2;

type WindLevel = ProfileLevel & { wind: Wind };

interface Layer {
  /** The rise in potential temperature. */
  warmingK: number;
  /** The Brunt–Väisälä frequency in s⁻¹; 0 where the air is not stable. */
  buoyancy: number;
  crossWindMps: number;
}

function hasWind(level: ProfileLevel | null): level is WindLevel {
  return Boolean(level?.wind);
}

/** The ridge's normal on the side that the wind comes from. An isolated peak faces every wind. */
function getUpwindNormalDeg({ normalDeg }: Ridge, { fromDeg }: Wind): number {
  if (normalDeg === null) return fromDeg;
  return azimuthGapDeg(normalDeg, fromDeg) <= 90 ? normalDeg : normalDeg + 180;
}

function getCrossWindMps({ speedMps, fromDeg }: Wind, normalDeg: number): number {
  return speedMps * Math.cos((fromDeg - normalDeg) * RAD_PER_DEG);
}

function describeLayer(bottom: WindLevel, top: WindLevel, normalDeg: number): Layer {
  const bottomK = getPotentialTemperatureK(bottom.temperatureC, bottom.pressureHpa);
  const topK = getPotentialTemperatureK(top.temperatureC, top.pressureHpa);
  const buoyancySquared = getBuoyancySquared(bottomK, topK, top.heightM - bottom.heightM);
  return {
    warmingK: topK - bottomK,
    buoyancy: buoyancySquared > 0 ? Math.sqrt(buoyancySquared) : 0,
    crossWindMps:
      (getCrossWindMps(bottom.wind, normalDeg) + getCrossWindMps(top.wind, normalDeg)) / 2,
  };
}

/** The Scorer parameter (buoyancy over wind) of the lower layer, divided by that of the upper. */
function getScorerRatio(lower: Layer, upper: Layer): number {
  if (lower.crossWindMps <= 0 || upper.crossWindMps <= 0) return 0;
  if (upper.buoyancy === 0) return 2;
  return (lower.buoyancy * upper.crossWindMps) / (lower.crossWindMps * upper.buoyancy);
}

/** Waves are trapped, and form a train of clouds, where the Scorer parameter falls with height. */
function scoreTrapping(lower: Layer, upper: Layer | null): ScoredFactor {
  if (!upper) return assumeFactor('trappedWaves', 0.8, markMinor('upperAir'));
  const value = getScorerRatio(lower, upper);
  return { code: 'trappedWaves', value, score: softenScore(rampUp(value, 1, 2), 0.4) };
}

/** The factors of a wave cloud over `ridge`. Null when too few levels lie above its crest. */
export function scoreMountainWave(profile: Profile, ridge: Ridge): ScoredFactor[] | null {
  const { crestM } = ridge;
  const levelsAbove = profile.filter(({ heightM }) => heightM > crestM);
  const crest = interpolateProfile(profile, crestM);
  const middle = interpolateProfile(profile, crestM + LOWER_LAYER_TOP_M);
  const top = interpolateProfile(profile, crestM + UPPER_LAYER_TOP_M);
  if (levelsAbove.length < MIN_LEVEL_COUNT || !hasWind(crest) || !hasWind(middle)) return null;

  const { fromDeg } = crest.wind;
  const normalDeg = getUpwindNormalDeg(ridge, crest.wind);
  const crossWindMps = getCrossWindMps(crest.wind, normalDeg);
  const angleDeg = azimuthGapDeg(normalDeg, fromDeg);
  const lower = describeLayer(crest, middle, normalDeg);
  const upper = hasWind(top) ? describeLayer(middle, top, normalDeg) : null;

  const cloudLevels = [
    crest,
    middle,
    ...levelsAbove.filter(({ heightM }) => heightM <= crestM + CLOUD_LAYER_TOP_M),
  ];
  const humidityPct = Math.max(...cloudLevels.map((level) => level.humidityPct));
  // Saturated air forms a sheet of cloud in place of separate lenses.
  const humidityScore =
    rampUp(humidityPct, 40, 70) * softenScore(rampDown(humidityPct, 90, 100), 0.7);
  const turningDeg = Math.max(
    ...cloudLevels.map(({ wind }) => (wind ? azimuthGapDeg(wind.fromDeg, fromDeg) : 0)),
  );

  return [
    { code: 'crossWind', value: crossWindMps, score: rampUp(crossWindMps, 7, 13) },
    { code: 'windAngle', value: angleDeg, score: rampDown(angleDeg, 30, 60) },
    { code: 'moistAloft', value: humidityPct, score: humidityScore },
    { code: 'stableAir', value: lower.warmingK, score: rampUp(lower.buoyancy, 0.006, 0.011) },
    scoreTrapping(lower, upper),
    {
      code: 'steadyWind',
      value: turningDeg,
      score: softenScore(rampDown(turningDeg, 20, 60), 0.5),
    },
  ];
}
