import { MODEL_IDS } from '../../api/forecast';
import { wrapAzimuthDeg } from '../../math/angles';
import { findMinBy } from '../../math/arrays';
import { hashText } from '../../math/random';
import { roundTo } from '../../math/scalar';
import { HOUR_MS } from '../../time/durations';
import { shiftChance } from '../calibration';
import { FACTOR_QUANTITIES, type FactorCode, type WarningCode } from '../codes';
import type { EventRef, Factor, MissingInput, ModelAnswer, Prediction } from '../prediction';
import { markMajor, markMinor, type Score, type ScoredFactor } from '../scoring/score';
import { computeAgreement, computeBand } from './band';
import type { Context } from './context';
import type { Detection } from './detector';
import type { ModelScore } from './modelScores';
import { roundToMinute } from './scanTimes';
import { isThunderPossible } from './thunder';

/** A factor that scores at least this much is not reported as limiting. */
const MIN_UNLIMITING_SCORE = 0.95;
/** Between models about equally near the central estimate, the one with more inputs is shown. */
const DISTANCE_PER_MISSING_INPUT = 0.03;

const toPercent = (share: number) => Math.round(100 * share);

function findLimitingFactor({ factors }: Score): FactorCode | null {
  const { code, score } = findMinBy(factors, (factor) => factor.score);
  return score < MIN_UNLIMITING_SCORE ? code : null;
}

function listMissingInputs({ factors }: Score): MissingInput[] {
  return factors.flatMap(({ missing }) => missing ?? []);
}

/** An input counts as missing when no model that answered has it. */
function collectMissingInputs({ scores, missing = [] }: Detection): MissingInput[] {
  const [first, ...others] = scores.map(({ score }) => listMissingInputs(score));
  const missingInAll = first.filter(({ input }) =>
    others.every((list) => list.some((other) => other.input === input)),
  );
  const byInput = new Map([...missingInAll, ...missing].map((entry) => [entry.input, entry]));
  if (scores.length < MODEL_IDS.length) {
    byInput.set('otherModels', (scores.length === 1 ? markMajor : markMinor)('otherModels'));
  }
  return [...byInput.values()];
}

function listModelAnswers({ models }: Context, scores: ModelScore[]): ModelAnswer[] {
  return models.map((model) => {
    const score = scores.find((entry) => entry.model === model)?.score;
    return {
      model: model.id,
      chance: score ? toPercent(score.chance) : null,
      limitingFactor: score ? findLimitingFactor(score) : null,
    };
  });
}

function toFactor({ code, value, score }: ScoredFactor): Factor {
  return {
    code,
    value: value === null ? null : roundTo(value, 2),
    quantity: FACTOR_QUANTITIES[code],
    score: roundTo(score, 3),
  };
}

function hashInputs({ timeMs, scores }: Detection, detectorVersion: number): string {
  const values = scores.map(({ model, score }) => [
    model.id,
    roundTo(score.chance, 4),
    score.factors.map(({ value }) => value && roundTo(value, 2)),
  ]);
  return hashText([detectorVersion, timeMs, values].join()).toString(16);
}

export type Confidence = Pick<
  Prediction,
  'confLow' | 'central' | 'confHigh' | 'pRaw' | 'isCalibrated' | 'missing'
>;

/** `shift` is the condition's calibration, in log-odds. */
export function computeConfidence(
  context: Context,
  detection: Detection,
  shift: number,
): Confidence {
  const missing = collectMissingInputs(detection);
  const band = computeBand(
    detection.scores.flatMap(({ score }) => score.members ?? { chance: score.chance, weight: 1 }),
    (detection.timeMs - context.forecast.fetchedAtMs) / HOUR_MS,
    missing,
  );
  const raw = [band.low, band.central, band.high];
  const calibrated = raw.map((chance) => toPercent(shiftChance(chance, shift)));
  const [confLow, central, confHigh] = calibrated.map((percent) => Math.min(99, percent));
  const isCalibrated = calibrated.some((percent, index) => percent !== toPercent(raw[index]));
  return { missing, pRaw: band.central, confLow, central, confHigh, isCalibrated };
}

export function buildPrediction(
  context: Context,
  detection: Detection,
  confidence: Confidence,
  { ref, detectorVersion }: { ref: EventRef; detectorVersion: number },
): Prediction {
  const { timeMs, window, scores, direction, warnings = [], notes = [] } = detection;
  const { missing, pRaw, confLow, central, confHigh, isCalibrated } = confidence;
  const representative = findMinBy(
    scores,
    ({ score }) =>
      Math.abs(score.chance - pRaw) + DISTANCE_PER_MISSING_INPUT * listMissingInputs(score).length,
  );
  const agreement = computeAgreement(scores.map(({ score }) => score.chance));
  const thunderWarnings: WarningCode[] = isThunderPossible(context, window) ? ['thunder'] : [];

  return {
    condition: ref.condition,
    date: ref.date,
    part: ref.part,
    suggestedTime: roundToMinute(timeMs),
    window: { startMs: roundToMinute(window.startMs), endMs: roundToMinute(window.endMs) },
    direction: {
      ...direction,
      azimuthDeg: wrapAzimuthDeg(roundTo(direction.azimuthDeg, 0)),
      elevationDeg: roundTo(direction.elevationDeg, 0),
    },
    confLow,
    central,
    confHigh,
    pRaw: roundTo(pRaw, 6),
    isCalibrated,
    detectorVersion,
    inputsHash: hashInputs(detection, detectorVersion),
    factors: representative.score.factors.map(toFactor),
    factorsModel: representative.model.id,
    limitingFactor: findLimitingFactor(representative.score),
    models: listModelAnswers(context, scores),
    agreement: agreement === null ? null : toPercent(agreement),
    missing,
    warnings: [...thunderWarnings, ...warnings],
    notes,
  };
}
