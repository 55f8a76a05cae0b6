import type { FactTexts } from '@fellglow/core/ai/facts/factTexts';
import type { Place } from '@fellglow/core/geo/place';
import { createPredictionShot } from '@/components/detail/predictionShot';
import { createPredictionTexts } from '@/forecast/predictionTexts';
import { createFormatter, type FormatterOptions } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import { formatQuantity } from '@/i18n/quantityFormats';

export type Locale = Omit<FormatterOptions, 'zone'>;

export function createFactTexts(locale: Locale, place: Place, nowMs: number): FactTexts {
  const options = { ...locale, zone: place.zone };
  const format = createFormatter(options);
  const texts = createPredictionTexts(options);
  const t = i18n.getFixedT(locale.language, ['forecast', 'detail']);
  return {
    formatQuantity: (quantity, value) => formatQuantity(format, quantity, value),
    formatBand: format.band,
    formatCompassPoint: format.compassWord,
    formatTime: format.time,
    formatDay: (timeMs) => format.day(timeMs, nowMs),
    formatDate: (timeMs) => format.date(timeMs, 'full'),
    formatDuration: format.duration,
    getConditionName: texts.getName,
    getTip: (condition) => t(`detail:tip.${condition}`),
    getDayLabel: (prediction) => texts.getDayLabel(prediction, nowMs),
    getSummary: texts.getSummary,
    getFocalLength: (prediction) =>
      format.focalLength(createPredictionShot(place, prediction).camera.focalMm),
    getAbsenceReason: texts.getAbsenceReason,
    getFactorName: (code) => t(`factor.${code}`),
    getLimitText: (code) => t(`limit.${code}`),
    getInputName: (code) => t(`input.${code}`),
    getTargetText: (code) => t(`detail:target.${code}`),
    getNoteText: (code) => t(`detail:note.${code}`),
    getWarningName: (code) => t(`warningName.${code}`),
    getWarningAdvice: (code) => t(`detail:warning.${code}`),
  };
}
