import { MAX_FACTS_CHARS } from '../../api/ai';
import type { Forecast } from '../../api/forecast';
import { createContext } from '../../conditions/engine/context';
import type { Prediction, Predictions } from '../../conditions/prediction';
import type { Place } from '../../geo/place';
import type { Surroundings } from '../../terrain/surroundings';
import { formatLine, formatMeasurement, formatRoundedPosition, formatSection } from './factLines';
import type { FactTexts } from './factTexts';
import {
  formatAbsenceSection,
  formatPredictionLine,
  formatWarningSection,
  getDetailFields,
  orderForContext,
} from './predictionFacts';
import { formatSkySection, formatSummitSection, type SkyDay } from './skyFacts';
import { formatWeatherSection } from './weatherFacts';

export const MAX_FACTS_TOKENS = 2500;
const MAX_DETAILED_COUNT = 8;
const MIN_DETAILED_COUNT = 3;
/** An exact height would narrow the rounded position down to one contour line. */
const HEIGHT_STEP_M = 50;

export interface ForecastFactsInputs {
  place: Place;
  nowMs: number;
  surroundings: Surroundings;
  days: SkyDay[];
  forecast: Forecast | null;
  predictions: Predictions | null;
}

export interface ForecastFacts {
  text: string;
  /** In the order of their markers. */
  listedPredictions: Prediction[];
}

/** A few per cent above the `o200k_base` count of these facts, in all five languages. */
function estimateTokenCount(text: string): number {
  return text.match(/[a-z]{1,5}|\d{1,3}| (?=\d)|[^ ]/gi)?.length ?? 0;
}

function fitsBudget(text: string): boolean {
  return text.length <= MAX_FACTS_CHARS && estimateTokenCount(text) < MAX_FACTS_TOKENS;
}

function formatForecastLine(
  { forecast, predictions, nowMs }: ForecastFactsInputs,
  texts: FactTexts,
) {
  if (!forecast || !predictions) return formatLine('Forecast', { state: 'unavailable' });
  const { state, untilMs } = predictions.reach;
  return formatLine('Forecast', {
    state: state === 'ended' && 'has run out',
    age: texts.formatDuration(Math.max(0, nowMs - forecast.fetchedAtMs)),
    'ends early':
      state === 'partial' &&
      untilMs !== null &&
      `${texts.formatDay(untilMs)} ${texts.formatTime(untilMs)}`,
  });
}

/** Holds neither the name of the place nor anything else that the user typed about it. */
function formatOverviewSection(inputs: ForecastFactsInputs, texts: FactTexts): string[] {
  const { place, surroundings, nowMs } = inputs;
  const heightM = place.elevationM ?? surroundings.relief?.groundM ?? null;
  const roundedHeightM =
    heightM === null ? null : Math.round(heightM / HEIGHT_STEP_M) * HEIGHT_STEP_M;
  return formatSection('Overview', [
    formatLine('Place', {
      'rounded position': formatRoundedPosition(place),
      'rounded height': formatMeasurement('height', roundedHeightM, texts),
    }),
    formatLine('Now', { date: texts.formatDate(nowMs), time: texts.formatTime(nowMs) }),
    formatForecastLine(inputs, texts),
  ]);
}

/** The app's findings for one place. Over the token budget, detail is dropped first, then events. */
export function buildForecastFacts(inputs: ForecastFactsInputs, texts: FactTexts): ForecastFacts {
  const { place, nowMs, surroundings, forecast, predictions } = inputs;
  const models = forecast ? createContext({ place, forecast, surroundings }).models : [];
  const badges = orderForContext(predictions?.badges ?? []);
  const untilMs = predictions?.reach.untilMs ?? null;

  const leadingLines = formatOverviewSection(inputs, texts);
  const trailingLines = [
    ...formatWarningSection(badges, texts),
    ...formatAbsenceSection(predictions?.absences ?? [], texts),
    ...formatSkySection(inputs.days, texts),
    ...(untilMs === null
      ? []
      : formatWeatherSection(models, { nowMs, untilMs, zone: place.zone }, texts)),
    ...formatSummitSection(surroundings.relief?.summits ?? [], texts),
  ];
  const listedPredictions = [...badges];
  const details = badges
    .slice(0, MAX_DETAILED_COUNT)
    .map((prediction) => getDetailFields(prediction, models, texts));

  function formatFacts(): string {
    const heading = `Predictions (the best ${listedPredictions.length} of ${badges.length}; lenses are full frame)`;
    const lines = listedPredictions.map((prediction, index) =>
      formatPredictionLine(prediction, index, details[index], texts),
    );
    return [...leadingLines, ...formatSection(heading, lines), ...trailingLines].join('\n');
  }

  while (listedPredictions.length > 0 && !fitsBudget(formatFacts())) {
    if (details.length > MIN_DETAILED_COUNT) details.pop();
    else listedPredictions.pop();
  }
  return { text: formatFacts(), listedPredictions };
}
