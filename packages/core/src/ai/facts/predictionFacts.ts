import { WARNING_CODES } from '../../conditions/codes';
import type { ModelWeather } from '../../conditions/engine/modelWeather';
import type { Absence, Prediction } from '../../conditions/prediction';
import { rankPredictions } from '../../conditions/ranking';
import { formatMarker } from '../citation';
import {
  formatLine,
  formatMeasurement,
  formatSection,
  formatSpan,
  type FactFields,
} from './factLines';
import type { FactTexts } from './factTexts';
import { getWeatherFields } from './weatherFacts';

const MAX_FACTOR_COUNT = 3;

/** The best event of each condition, then the repeats, so that a cut list keeps every condition. */
export function orderForContext(badges: Prediction[]): Prediction[] {
  const ranked = rankPredictions(badges);
  const isBestOfCondition = (prediction: Prediction) =>
    ranked.find(({ condition }) => condition === prediction.condition) === prediction;
  return [
    ...ranked.filter(isBestOfCondition),
    ...ranked.filter((prediction) => !isBestOfCondition(prediction)),
  ];
}

export function getDetailFields(
  prediction: Prediction,
  models: ModelWeather[],
  texts: FactTexts,
): FactFields {
  const { direction, factors, limitingFactor, agreement, missing, notes } = prediction;
  const { air, wind } = getWeatherFields(models, prediction.suggestedTime, texts);
  return {
    window: formatSpan(prediction.window, texts),
    face: texts.formatCompassPoint(direction.azimuthDeg),
    view: texts.getTargetText(direction.target),
    why: texts.getSummary(prediction),
    factors: factors
      .slice(0, MAX_FACTOR_COUNT)
      .map(
        ({ code, quantity, value }) =>
          `${texts.getFactorName(code)} ${formatMeasurement(quantity, value, texts)}`,
      )
      .join('; '),
    doubt: limitingFactor && texts.getLimitText(limitingFactor),
    'models agree': agreement !== null && texts.formatQuantity('percent', agreement),
    'missing data': missing.map(({ input }) => texts.getInputName(input)).join(', '),
    air,
    wind,
    lens: texts.getFocalLength(prediction),
    tip: texts.getTip(prediction.condition),
    note: notes.map(texts.getNoteText).join(' '),
  };
}

export function formatPredictionLine(
  prediction: Prediction,
  index: number,
  detailFields: FactFields | undefined,
  texts: FactTexts,
): string {
  return formatLine(`${formatMarker(index)} ${texts.getConditionName(prediction.condition)}`, {
    day: texts.getDayLabel(prediction),
    best: texts.formatTime(prediction.suggestedTime),
    chance: texts.formatBand(prediction.confLow, prediction.confHigh),
    warning: prediction.warnings.map(texts.getWarningName).join(', '),
    ...detailFields,
  });
}

export function formatWarningSection(badges: Prediction[], texts: FactTexts): string[] {
  const lines = WARNING_CODES.filter((code) =>
    badges.some(({ warnings }) => warnings.includes(code)),
  ).map((code) => formatLine(texts.getWarningName(code), { advice: texts.getWarningAdvice(code) }));
  return formatSection('Warnings', lines);
}

export function formatAbsenceSection(absences: Absence[], texts: FactTexts): string[] {
  const lines = absences.map((absence) =>
    formatLine(texts.getConditionName(absence.condition), { why: texts.getAbsenceReason(absence) }),
  );
  return formatSection('Absent conditions', lines);
}
