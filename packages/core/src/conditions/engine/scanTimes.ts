import { averageBy, findMaxBy, findMinBy } from '../../math/arrays';
import { HOUR_MS, MINUTE_MS } from '../../time/durations';
import type { TimeSpan } from '../../time/zoned';
import { listTimes } from '../../weather/series';
import type { GateCode } from '../codes';
import { isExclusion, type Exclusion } from '../prediction';
import type { Score } from '../scoring/score';
import type { Context } from './context';
import { reportImpossible } from './exclusions';
import { scoreModels, type ModelScore, type ScoreModel } from './modelScores';
import type { ModelWeather } from './modelWeather';
import type { SolarDay } from './solarDay';

export const SCAN_STEP_MS = 10 * MINUTE_MS;
/** Times whose chance is at least this share of the peak count as equally good. */
const NEAR_PEAK_SHARE = 0.95;
const WINDOW_SHARE = 0.6;
/** Models disagree on timing, so each may use its best score this far from the suggested time. */
const TIMING_TOLERANCE_MS = HOUR_MS;
/** A chance from which the rest of a day is worth suggesting although its peak has passed. */
const MIN_REMAINING_CHANCE = 0.2;

/** A cheap test that is false only if every model's chance is 0 at each of the sorted `timesMs`. */
export type Precondition = (timesMs: number[]) => boolean;

export interface ScanOptions<Result extends Score> {
  span: TimeSpan;
  /** Whether the geometry of sun, stars and terrain allows the event at a time. */
  isPossible(timeMs: number): boolean;
  /** Reported when no time is possible. */
  gate: GateCode;
  /** At least one, best first. Among equally good times, the one nearest to any is suggested. */
  preferredMs: number[];
  scoreModel: ScoreModel<Result>;
  minWindowMs?: number;
  /** Shortens the scan if `context.badgePeriod` is set. */
  precondition?: Precondition;
}

export interface Scan<Result extends Score> {
  timeMs: number;
  window: TimeSpan;
  scores: ModelScore<Result>[];
}

interface Sample<Result extends Score = Score> {
  timeMs: number;
  scores: ModelScore<Result>[];
  meanChance: number;
}

export function roundToMinute(timeMs: number): number {
  return Math.round(timeMs / MINUTE_MS) * MINUTE_MS;
}

export function listScanTimes({ startMs, endMs }: TimeSpan): number[] {
  return listTimes(startMs, endMs, SCAN_STEP_MS);
}

/** For an event whose chance is 0 between any two consecutive full hours that both fail `isMet`. */
export function createHourlyPrecondition(
  { models }: Context,
  isMet: (model: ModelWeather, hourMs: number) => boolean,
): Precondition {
  return (timesMs) => {
    const firstHourMs = Math.floor(timesMs[0] / HOUR_MS) * HOUR_MS;
    const lastHourMs = Math.ceil(timesMs[timesMs.length - 1] / HOUR_MS) * HOUR_MS;
    const hoursMs = listTimes(firstHourMs, lastHourMs);
    return models.some((model) => hoursMs.some((hourMs) => isMet(model, hourMs)));
  };
}

/** False only if a scan of `timesMs` cannot give a badge within `badgePeriod`. */
function needsFullScan(
  { badgePeriod }: Context,
  timesMs: number[],
  minWindowMs: number,
  precondition?: Precondition,
): boolean {
  if (!badgePeriod || timesMs.length === 0) return true;
  if (timesMs[timesMs.length - 1] + minWindowMs < badgePeriod.startMs) return false;
  if (timesMs[0] - minWindowMs > badgePeriod.endMs) return false;
  return precondition?.(timesMs) ?? true;
}

function findPeakChance(samples: Sample[]): number {
  return Math.max(0, ...samples.map(({ meanChance }) => meanChance));
}

/** A calm evening must not be lost to a calmer morning that was over before the forecast came. */
function dropPastSamples<Item extends Sample>(samples: Item[], fetchedAtMs: number): Item[] {
  const remaining = samples.filter(({ timeMs }) => timeMs >= fetchedAtMs);
  const minChance = Math.min(MIN_REMAINING_CHANCE, findPeakChance(samples));
  return remaining.length > 0 && findPeakChance(remaining) >= minChance ? remaining : samples;
}

function selectSample<Item extends Sample>(samples: Item[], preferredMs: number[]): Item {
  const minChance = NEAR_PEAK_SHARE * findPeakChance(samples);
  const nearPeak = samples.filter(({ meanChance }) => meanChance >= minChance);
  const pairs = preferredMs.flatMap((timeMs) => nearPeak.map((sample) => ({ sample, timeMs })));
  return findMinBy(pairs, ({ sample, timeMs }) => Math.abs(sample.timeMs - timeMs)).sample;
}

/** The unbroken run of samples around `selected` that keep `WINDOW_SHARE` of its chance. */
function findWindow(samples: Sample[], selected: Sample, minWindowMs: number): TimeSpan {
  function findEdgeMs(step: 1 | -1): number {
    for (let index = samples.indexOf(selected); ; index += step) {
      const { timeMs } = samples[index];
      const next = samples[index + step];
      const isAdjacent = next && Math.abs(next.timeMs - timeMs) <= SCAN_STEP_MS;
      if (!isAdjacent || next.meanChance < WINDOW_SHARE * selected.meanChance) return timeMs;
    }
  }
  const startMs = findEdgeMs(-1);
  const endMs = findEdgeMs(1);
  const paddingMs = Math.max(0, minWindowMs - (endMs - startMs)) / 2;
  return { startMs: startMs - paddingMs, endMs: endMs + paddingMs };
}

function selectScores<Result extends Score>(samples: Sample<Result>[], selected: Sample<Result>) {
  const nearbyScores = samples
    .filter(({ timeMs }) => Math.abs(timeMs - selected.timeMs) <= TIMING_TOLERANCE_MS)
    .flatMap(({ scores }) => scores);
  return selected.scores.map((atTime) => {
    const ownScores = nearbyScores.filter(({ model }) => model === atTime.model);
    const best = findMaxBy(ownScores, ({ score }) => score.chance);
    return atTime.score.chance >= NEAR_PEAK_SHARE * best.score.chance ? atTime : best;
  });
}

/** Scores every model each ten minutes and at the preferred times, and selects the best time. */
export function scanTimes<Result extends Score>(
  context: Context,
  options: ScanOptions<Result>,
): Scan<Result> | Exclusion {
  const { span, isPossible, gate, scoreModel, precondition, minWindowMs = SCAN_STEP_MS } = options;
  const preferredMs = options.preferredMs.map(roundToMinute);
  const timesMs = [...listScanTimes(span), ...preferredMs]
    .filter((timeMs) => timeMs >= span.startMs && timeMs <= span.endMs && isPossible(timeMs))
    .sort((a, b) => a - b);

  // One sample still distinguishes an event without a badge from one that lacks an input.
  const maxSampleCount = needsFullScan(context, timesMs, minWindowMs, precondition) ? Infinity : 1;
  const samples: Sample<Result>[] = [];
  let exclusion: Exclusion | undefined;
  for (let index = 0; index < timesMs.length && samples.length < maxSampleCount; index++) {
    const timeMs = timesMs[index];
    const scores = scoreModels(context, timeMs, scoreModel);
    if (isExclusion(scores)) exclusion ??= scores;
    else
      samples.push({ timeMs, scores, meanChance: averageBy(scores, ({ score }) => score.chance) });
  }
  if (samples.length === 0) return exclusion ?? reportImpossible(gate);

  const selected = selectSample(
    dropPastSamples(samples, context.forecast.fetchedAtMs),
    preferredMs,
  );
  return {
    timeMs: selected.timeMs,
    window: findWindow(samples, selected, minWindowMs),
    scores: selectScores(samples, selected),
  };
}

/** Scans the part of `day` in which the sun's geometric elevation is at least `minSunDeg`. */
export function scanDaylight<Result extends Score>(
  context: Context,
  day: SolarDay,
  options: Pick<ScanOptions<Result>, 'preferredMs' | 'scoreModel' | 'precondition'> & {
    minSunDeg: number;
  },
): Scan<Result> | Exclusion {
  return scanTimes(context, {
    ...options,
    span: day.span,
    isPossible: (timeMs) => context.getSun(timeMs).airlessDeg >= options.minSunDeg,
    gate: 'noDaylight',
  });
}
