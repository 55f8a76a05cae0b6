import { averageBy, sumBy } from '../math/arrays';
import { clamp, roundTo } from '../math/scalar';
import { DETECTORS } from './detectors/registry';
import { CONDITION_IDS, type ConditionId, type Outcome } from './ids';
import type { Calibration } from './prediction';
import { fromLogOdds, toLogOdds } from './scoring/ramps';

const OUTCOME_VALUES: Record<Outcome, number> = { yes: 1, partly: 0.5, no: 0 };
/** Of the normal prior on the shift, in log-odds squared. It keeps a few judgements from deciding. */
const PRIOR_VARIANCE = 0.7 ** 2;
const MAX_SHIFT = 2;
const SHIFT_TOLERANCE = 1e-4;
const MAX_JUDGEMENT_COUNT = 50;

/** One event with its judgement. */
export interface JudgedEvent {
  condition: ConditionId;
  /** Before calibration: fitting on calibrated values would feed the correction back on itself. */
  pRaw: number;
  detectorVersion: number;
  windowStartMs: number;
  outcome: Outcome;
  judgedAtMs: number;
}

/** Moves a chance by `shift` in log-odds. The order of chances is kept, and 0 stays 0. */
export function shiftChance(chance: number, shift: number): number {
  return shift === 0 ? chance : fromLogOdds(toLogOdds(chance) + shift);
}

/** The latest judgements of `condition` by its current detector, on events that had begun. */
export function selectCalibrationEvents<Event extends JudgedEvent>(
  events: readonly Event[],
  condition: ConditionId,
): Event[] {
  return events
    .filter((event) => event.condition === condition)
    .filter(({ detectorVersion }) => detectorVersion === DETECTORS[condition].version)
    .filter(({ judgedAtMs, windowStartMs }) => judgedAtMs >= windowStartMs)
    .sort((a, b) => b.judgedAtMs - a.judgedAtMs)
    .slice(0, MAX_JUDGEMENT_COUNT);
}

/** The most probable shift: the root of the log posterior's slope, by bisection. */
function fitShift(events: JudgedEvent[]): number {
  const getSlope = (shift: number) =>
    sumBy(
      events,
      ({ outcome, pRaw }) => OUTCOME_VALUES[outcome] - shiftChance(clamp(pRaw, 0.02, 0.98), shift),
    ) -
    shift / PRIOR_VARIANCE;
  let low = -MAX_SHIFT;
  let high = MAX_SHIFT;
  while (high - low > SHIFT_TOLERANCE) {
    const middle = (low + high) / 2;
    if (getSlope(middle) > 0) low = middle;
    else high = middle;
  }
  return roundTo((low + high) / 2, 3);
}

/** One shift for each condition that has usable judgements. Pass each event once. */
export function fitCalibration(events: readonly JudgedEvent[]): Calibration {
  const calibration: Calibration = {};
  for (const condition of CONDITION_IDS) {
    const selected = selectCalibrationEvents(events, condition);
    if (selected.length > 0) calibration[condition] = fitShift(selected);
  }
  return calibration;
}

/** (yes + half of partly) ÷ judged, 0 to 1. Null when nothing is judged. */
export function computeHitRate(outcomes: readonly Outcome[]): number | null {
  return outcomes.length > 0 ? averageBy(outcomes, (outcome) => OUTCOME_VALUES[outcome]) : null;
}
