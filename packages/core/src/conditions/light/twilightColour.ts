import { averageBy } from '../../math/arrays';
import type { DayPart } from '../codes';
import type { Context } from '../engine/context';
import type { Detection } from '../engine/detector';
import { faceSun } from '../engine/directions';
import { reportImpossible, reportUnavailable } from '../engine/exclusions';
import { findBestScore, scoreModels } from '../engine/modelScores';
import type { ModelWeather } from '../engine/modelWeather';
import type { SolarDay } from '../engine/solarDay';
import type { CloudLayer } from '../evidence/evidence';
import { buildRayPath, type LightScore } from '../evidence/rayPath';
import { isExclusion, type Exclusion } from '../prediction';
import { scoreCleanAir, scoreDry, scoreVisibility } from '../scoring/airFactors';
import { rampDown, rampUp, softenScore } from '../scoring/ramps';
import { multiplyFactors, type ScoredFactor, type ScoreResult } from '../scoring/score';
import { buildCrossSection, type CrossSection } from './crossSection';
import {
  getRayTiming,
  getTwilight,
  illuminateTarget,
  scoreLightPath,
  type Twilight,
} from './illumination';

const MAX_CHANCE = 0.85;
/** Low cloud sits in the haze and colours less than the layers above it. */
const LOW_CANVAS_MAX_SCORE = 0.6;
const SECOND_CANVAS_WEIGHT = 0.25;
/** The columns at 0, 25 and 50 km hold the mid and high cloud that fills the view. */
const VISIBLE_COLUMN_COUNT = 3;

/** A cloud layer that can take colour. */
interface Canvas {
  target: CloudLayer;
  heightKm: number;
  factors: ScoredFactor[];
}

function scoreUpperCover(coverPct: number): number {
  return rampUp(coverPct, 10, 40) * softenScore(rampDown(coverPct, 80, 100), 0.3);
}

/** Highest first. */
function listCanvases({ columns, covers }: CrossSection): Canvas[] {
  const groundKm = columns[0].terrainKm;
  const { low, mid } = covers[0];
  const visibleCovers = covers.slice(0, VISIBLE_COLUMN_COUNT);
  const midPct = averageBy(visibleCovers, (cover) => cover.mid);
  const highPct = averageBy(visibleCovers, (cover) => cover.high);
  const viewPastLow = rampDown(low, 30, 90);
  const lowScore = LOW_CANVAS_MAX_SCORE * rampUp(low, 10, 30) * rampDown(low, 60, 95);
  return [
    {
      target: 'high',
      heightKm: Math.max(9, groundKm + 6),
      factors: [
        {
          code: 'openView',
          value: Math.max(low, mid),
          score: viewPastLow * rampDown(mid, 40, 100),
        },
        { code: 'highCanvas', value: highPct, score: scoreUpperCover(highPct) },
      ],
    },
    {
      target: 'mid',
      heightKm: Math.max(4.5, groundKm + 3),
      factors: [
        { code: 'openView', value: low, score: viewPastLow },
        { code: 'midCanvas', value: midPct, score: scoreUpperCover(midPct) },
      ],
    },
    {
      target: 'low',
      heightKm: groundKm + 1.5,
      factors: [{ code: 'lowCanvas', value: low, score: lowScore }],
    },
  ];
}

function scoreColour(
  context: Context,
  model: ModelWeather,
  twilight: Twilight,
): ScoreResult<LightScore> {
  const { part, timeMs } = twilight;
  const section = buildCrossSection(context, model, part, timeMs);
  if (!section) return reportUnavailable('cloudLayers');

  const [best, second] = listCanvases(section)
    .map((canvas) => {
      const illumination = illuminateTarget(section, twilight, canvas);
      return {
        illumination,
        ...multiplyFactors(1, [scoreLightPath(illumination), ...canvas.factors]),
      };
    })
    .sort((a, b) => b.chance - a.chance || b.illumination.heightKm - a.illumination.heightKm);
  const colour = best.chance + SECOND_CANVAS_WEIGHT * second.chance * (1 - best.chance);

  const { visibilityKm, precipitationMm } = model.getWeather(timeMs);
  const air = multiplyFactors(MAX_CHANCE * colour, [
    scoreCleanAir(context.forecast, timeMs),
    scoreVisibility(visibilityKm, 1, 10),
    scoreDry(precipitationMm, 0.2, 2),
  ]);
  const factors = [...best.factors, ...air.factors];
  return { chance: air.chance, factors, illumination: best.illumination };
}

/** Cloud lit from below while the sun is under the horizon. Dawn and dusk mirror each other. */
export function detectTwilightColour(
  context: Context,
  day: SolarDay,
  part: DayPart,
): Detection | Exclusion {
  const twilight = getTwilight(context, day, part);
  if (!twilight) return reportImpossible('noTwilight');
  const scores = scoreModels(context, twilight.timeMs, (model) =>
    scoreColour(context, model, twilight),
  );
  if (isExclusion(scores)) return scores;

  const { timeMs, window } = getRayTiming(twilight, findBestScore(scores).illumination);
  return {
    timeMs,
    window,
    scores,
    direction: faceSun(context, timeMs),
    notes: ['arriveEarly'],
    buildEvidence: () => buildRayPath(context, twilight, timeMs, scores),
  };
}
