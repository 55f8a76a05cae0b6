import { findMinBy, sumBy } from '../../math/arrays';
import { memoize } from '../../work/memoize';
import type { Detector } from '../engine/detector';
import { reportImpossible, reportUnavailable } from '../engine/exclusions';
import { findBestScore } from '../engine/modelScores';
import { listScanTimes, scanTimes } from '../engine/scanTimes';
import type { SolarDay } from '../engine/solarDay';
import type { AuroraEvidence } from '../evidence/evidence';
import {
  describeAuroraSky,
  findKp,
  FULL_REACH_GAP_DEG,
  getHoursFromSubstorms,
  isOvalInReach,
  MAX_REACH_GAP_DEG,
  scoreAuroraDarkness,
  type AuroraSite,
  type AuroraSky,
} from '../night/auroraSky';
import { getNightMoon } from '../night/moonlight';
import { listNightTimes } from '../night/nightTimes';
import { findKpForEdge, LOWEST_OVAL_EDGE_DEG } from '../night/oval';
import { isExclusion, type Direction } from '../prediction';
import { rampDown } from '../scoring/ramps';
import type { Score, ScoredFactor, ScoreResult } from '../scoring/score';

const MAX_CHANCE = 0.9;
const EVEN_CHANCE_GAP_DEG = (FULL_REACH_GAP_DEG + MAX_REACH_GAP_DEG) / 2;

function scoreAurora(
  sky: AuroraSky | null,
  totalPct: number | null,
): ScoreResult<Score & { direction: Direction }> {
  if (!sky) return reportUnavailable('kp');
  if (totalPct === null) return reportUnavailable('cloudLayers');
  const clearSky: ScoredFactor = {
    code: 'clearSky',
    value: totalPct,
    score: rampDown(totalPct, 20, 90),
  };
  const members = sky.members.map(({ chance, weight }) => ({
    chance: MAX_CHANCE * clearSky.score * chance,
    weight,
  }));
  const [ovalReach, ...otherFactors] = sky.factors;
  return {
    chance: sumBy(members, ({ chance, weight }) => chance * weight),
    factors: [ovalReach, clearSky, ...otherFactors],
    members,
    direction: sky.direction,
  };
}

function buildKpEvidence({ context, location }: AuroraSite, day: SolarDay): AuroraEvidence {
  const absLatDeg = Math.abs(location.latDeg);
  const samples = listNightTimes(context, day).map((timeMs) => {
    const magneticHours = location.getLocalHours(timeMs);
    return {
      timeMs,
      darkness: scoreAuroraDarkness(context.getSun(timeMs)),
      kpForecast: findKp(context.forecast, timeMs),
      kpNeeded: findKpForEdge(absLatDeg + EVEN_CHANCE_GAP_DEG, magneticHours),
      kpOverhead: findKpForEdge(absLatDeg, magneticHours),
    };
  });
  return { kind: 'aurora', magneticLatDeg: location.latDeg, samples };
}

/** Aurora that a camera records clearly: overhead inside the oval, toward the pole outside it. */
export const aurora: Detector = {
  version: 1,
  schedule: 'nightly',
  detect(context, day) {
    const location = context.getMagneticLocation();
    if (!location || Math.abs(location.latDeg) <= LOWEST_OVAL_EDGE_DEG - MAX_REACH_GAP_DEG) {
      return reportImpossible('tooFarFromOval');
    }
    const isDark = (timeMs: number) => scoreAuroraDarkness(context.getSun(timeMs)) > 0;
    const darkTimesMs = listScanTimes(day.night).filter(isDark);
    if (darkTimesMs.length === 0) return reportImpossible('noDarkness');

    const site = { context, location, moon: getNightMoon(context, day) };
    const getSky = memoize((timeMs: number) => describeAuroraSky(site, timeMs));
    const scan = scanTimes(context, {
      span: day.night,
      isPossible: isDark,
      gate: 'noDarkness',
      preferredMs: [
        findMinBy(darkTimesMs, (timeMs) => getHoursFromSubstorms(location.getLocalHours(timeMs))),
      ],
      scoreModel: (model, timeMs) => scoreAurora(getSky(timeMs), model.getWeather(timeMs).totalPct),
      precondition: (timesMs) => timesMs.some((timeMs) => isOvalInReach(site, timeMs)),
    });
    if (isExclusion(scan)) return scan;
    return {
      ...scan,
      direction: findBestScore(scan.scores).direction,
      buildEvidence: () => buildKpEvidence(site, day),
    };
  },
};
