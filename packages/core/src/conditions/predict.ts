import { findMaxBy, findMinBy } from '../math/arrays';
import { DAY_MS, HOUR_MS } from '../time/durations';
import { addDays, localDateOf, type TimeSpan } from '../time/zoned';
import { runToEnd, type Steps } from '../work/steps';
import { DAY_PARTS } from './codes';
import { DETECTORS } from './detectors/registry';
import { buildPrediction, computeConfidence } from './engine/buildPrediction';
import { createContext, type Context } from './engine/context';
import { detectEvent } from './engine/detectEvent';
import { reportUnavailable } from './engine/exclusions';
import type { SolarDay } from './engine/solarDay';
import { CONDITION_IDS, type ConditionId } from './ids';
import {
  isBadge,
  isExclusion,
  PREDICTED_HOURS,
  type Absence,
  type BadgeSummary,
  type Calibration,
  type EventRef,
  type Exclusion,
  type PredictInputs,
  type Prediction,
  type Predictions,
  type Reach,
} from './prediction';

export function getPredictedPeriod(nowMs: number): TimeSpan {
  return { startMs: nowMs, endMs: nowMs + PREDICTED_HOURS * HOUR_MS };
}

export function compareByTime(a: Prediction, b: Prediction): number {
  return a.suggestedTime - b.suggestedTime;
}

function hasOverlap(a: TimeSpan, b: TimeSpan): boolean {
  return a.startMs <= b.endMs && b.startMs <= a.endMs;
}

/** From yesterday, whose night may still be running, to the day after the period's last. */
function listDays(context: Context, period: TimeSpan): SolarDay[] {
  const today = localDateOf(period.startMs, context.place.zone);
  const dayCount = Math.ceil((period.endMs - period.startMs) / DAY_MS) + 3;
  return Array.from({ length: dayCount }, (_, index) => context.getDay(addDays(today, index - 1)));
}

function listEvents(condition: ConditionId, days: SolarDay[], period: TimeSpan): EventRef[] {
  const { schedule } = DETECTORS[condition];
  return days.flatMap(({ date, span, halves, night }): EventRef[] => {
    if (schedule === 'twiceDaily') {
      const parts = DAY_PARTS.filter((part) => hasOverlap(halves[part], period));
      return parts.map((part) => ({ condition, date, part }));
    }
    const isInPeriod = hasOverlap(schedule === 'nightly' ? night : span, period);
    return isInPeriod ? [{ condition, date, part: null }] : [];
  });
}

function scoreEvent(context: Context, ref: EventRef, calibration: Calibration) {
  const detection = detectEvent(context, ref);
  if (isExclusion(detection)) return detection;
  const confidence = computeConfidence(context, detection, calibration[ref.condition] ?? 0);
  const detectorVersion = DETECTORS[ref.condition].version;
  return {
    confidence,
    toPrediction: () => buildPrediction(context, detection, confidence, { ref, detectorVersion }),
  };
}

function evaluateEvent(context: Context, ref: EventRef, calibration: Calibration) {
  const result = scoreEvent(context, ref, calibration);
  return isExclusion(result) ? result : result.toPrediction();
}

function describeUnlikely(predictions: Prediction[]): Absence {
  const best = findMaxBy(predictions, ({ pRaw }) => pRaw);
  const limitingFactor = findMinBy(best.factors, ({ score }) => score).code;
  return { condition: best.condition, reason: 'unlikely', limitingFactor, best };
}

/** A missing input outranks a gate: the condition is possible on the day that could not be scored. */
function selectExclusion(exclusions: Exclusion[], reach: Reach): Exclusion {
  const unavailable = exclusions.find(({ reason }) => reason === 'unavailable');
  const exclusion = unavailable ?? exclusions[0];
  if (exclusion && (exclusion.reason === 'impossible' || reach.state !== 'ended')) return exclusion;
  return reportUnavailable(reach.untilMs === null ? 'weather' : 'forecastRange');
}

function getReach(untilMs: number | null, period: TimeSpan): Reach {
  if (untilMs === null || untilMs <= period.startMs) return { state: 'ended', untilMs };
  return { state: untilMs < period.endMs ? 'partial' : 'full', untilMs };
}

/** `predict`, one event a step, for callers that must keep drawing frames. */
export function* predictInSteps(inputs: PredictInputs): Steps<Predictions> {
  const context = createContext(inputs);
  const period = getPredictedPeriod(inputs.nowMs);
  const reach = getReach(context.forecastEndMs, period);
  const days = listDays(context, period);
  const badges: Prediction[] = [];
  const absences: Absence[] = [];

  for (const [index, condition] of CONDITION_IDS.entries()) {
    const predictions: Prediction[] = [];
    const exclusions: Exclusion[] = [];
    for (const ref of listEvents(condition, days, period)) {
      const result = evaluateEvent(context, ref, inputs.calibration);
      if (isExclusion(result)) exclusions.push(result);
      else if (hasOverlap(result.window, period)) predictions.push(result);
      yield index / CONDITION_IDS.length;
    }
    if (predictions.some(isBadge)) badges.push(...predictions.filter(isBadge));
    else if (predictions.length > 0) absences.push(describeUnlikely(predictions));
    else absences.push({ condition, ...selectExclusion(exclusions, reach) });
  }

  return { badges: badges.sort(compareByTime), absences, reach };
}

/** The `badges` and `reach` of `predict`. For lists of places: it does not describe unlikely events. */
export function* predictBadgesInSteps(inputs: PredictInputs): Steps<BadgeSummary> {
  const period = getPredictedPeriod(inputs.nowMs);
  const context = { ...createContext(inputs), badgePeriod: period };
  const days = listDays(context, period);
  const refs = CONDITION_IDS.flatMap((condition) => listEvents(condition, days, period));
  const badges: Prediction[] = [];
  const scored = new Set<ConditionId>();
  const unavailable = new Set<ConditionId>();

  for (const [index, ref] of refs.entries()) {
    const result = scoreEvent(context, ref, inputs.calibration);
    if (!isExclusion(result)) {
      scored.add(ref.condition);
      if (isBadge(result.confidence)) badges.push(result.toPrediction());
    } else if (result.reason === 'unavailable') {
      unavailable.add(ref.condition);
    }
    yield index / refs.length;
  }

  return {
    badges: badges.filter(({ window }) => hasOverlap(window, period)).sort(compareByTime),
    reach: getReach(context.forecastEndMs, period),
    unavailableConditions: [...unavailable].filter((condition) => !scored.has(condition)),
  };
}

/** All 16 conditions at one place over the next 72 hours. */
export function predict(inputs: PredictInputs): Predictions {
  return runToEnd(predictInSteps(inputs));
}

/** The events of `condition` over the next 72 hours, however unlikely. */
export function predictCondition(inputs: PredictInputs, condition: ConditionId): Prediction[] {
  const context = createContext(inputs);
  const period = getPredictedPeriod(inputs.nowMs);
  return listEvents(condition, listDays(context, period), period).flatMap((ref) => {
    const result = evaluateEvent(context, ref, inputs.calibration);
    return !isExclusion(result) && hasOverlap(result.window, period) ? result : [];
  });
}

/** One event, also when it is unlikely or has passed. Tell the results apart with `isExclusion`. */
export function predictEvent(
  inputs: Omit<PredictInputs, 'nowMs'>,
  ref: EventRef,
): Prediction | Exclusion {
  return evaluateEvent(createContext(inputs), ref, inputs.calibration);
}
