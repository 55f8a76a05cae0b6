import type { FactorCode, WarningCode } from '@fellglow/core/conditions/codes';
import type { ConditionId } from '@fellglow/core/conditions/ids';
import {
  isBadge,
  type Absence,
  type EventRef,
  type Prediction,
} from '@fellglow/core/conditions/prediction';
import { findMinBy } from '@fellglow/core/math/arrays';
import { localDateOf } from '@fellglow/core/time/zoned';
import { createFormatter, joinFacts, type FormatterOptions } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import { formatQuantity, formatRoundedHeight } from '@/i18n/quantityFormats';

/** A smaller dew-point spread would be rounded to zero. */
const MIN_QUOTED_SPREAD_K = 0.05;

/** Below this score, the limiting factor replaces the condition's favourable description. */
const MIN_FAVOURABLE_SCORE = 0.5;

const NIGHT_CONDITIONS: ConditionId[] = ['milkyWay', 'aurora'];

/** The factor whose value each `forecast:summary` sentence quotes. */
const SUMMARY_FACTORS: Record<ConditionId, FactorCode> = {
  colourfulDawn: 'lightPath',
  afterglow: 'lightPath',
  goldenLight: 'sunHeight',
  alpenglow: 'lightPath',
  cloudInversion: 'aboveCloud',
  groundFog: 'saturation',
  steamFog: 'warmWater',
  reflectingWater: 'calm',
  hoarfrost: 'frostGrowth',
  freshSnow: 'newSnow',
  lenticularClouds: 'crossWind',
  brockenSpectre: 'sunHeight',
  rainbow: 'sunHeight',
  bigSurf: 'breakers',
  milkyWay: 'coreHeight',
  aurora: 'ovalReach',
};

function findUnfavourableFactor({ factors, limitingFactor }: Prediction): FactorCode | undefined {
  return factors.find(({ code, score }) => code === limitingFactor && score < MIN_FAVOURABLE_SCORE)
    ?.code;
}

/** Turns predictions into the user's words. Needs no React, so notifications can use it too. */
export function createPredictionTexts(options: FormatterOptions) {
  const format = createFormatter(options);
  const t = i18n.getFixedT(options.language, ['forecast', 'common']);
  const isToday = (timeMs: number, nowMs: number) =>
    localDateOf(timeMs, options.zone) === localDateOf(nowMs, options.zone);

  const getName = (condition: ConditionId): string => t(`common:conditionName.${condition}`);

  /** A lower-case phrase for a list row. */
  function getReason(prediction: Prediction): string {
    const unfavourable = findUnfavourableFactor(prediction);
    return unfavourable ? t(`limit.${unfavourable}`) : t(`reason.${prediction.condition}`);
  }

  /** One full sentence. */
  function getSummary(prediction: Prediction): string {
    const { condition, factors } = prediction;
    if (!isBadge(prediction)) {
      const { code } = findMinBy(factors, ({ score }) => score);
      return `${t('absence.unlikely', { reason: t(`limit.${code}`) })}.`;
    }
    const reason = getReason(prediction);
    if (findUnfavourableFactor(prediction)) return t('summaryLimited', { reason });

    const factor = factors.find(({ code }) => code === SUMMARY_FACTORS[condition]);
    if (!factor || factor.value === null) return `${reason[0].toUpperCase()}${reason.slice(1)}.`;
    if (condition === 'groundFog' && factor.value < MIN_QUOTED_SPREAD_K)
      return t('summarySaturated');
    const value =
      factor.quantity === 'height'
        ? formatRoundedHeight(format, factor.value, 10)
        : formatQuantity(format, factor.quantity, factor.value);
    return t(`summary.${condition}`, { value });
  }

  function getAbsenceReason(absence: Absence): string {
    switch (absence.reason) {
      case 'unlikely':
        return t('absence.unlikely', { reason: t(`limit.${absence.limitingFactor}`) });
      case 'impossible':
        return t('absence.impossible', { reason: t(`gate.${absence.gate}`) });
      case 'unavailable':
        return t('absence.unavailable', { reason: t(`input.${absence.input}`) });
    }
  }

  /** "Tonight", "Tomorrow" or "Sat 23". */
  function getDayLabel({ condition, date, suggestedTime }: Prediction, nowMs: number): string {
    const isTonight =
      NIGHT_CONDITIONS.includes(condition) && date === localDateOf(nowMs, options.zone);
    return isTonight ? t('tonight') : format.day(suggestedTime, nowMs);
  }

  /** "Thu 21 Oct", or "Night of Thu 21 Oct" for an event that is dated by its evening. */
  function getDateLabel({ condition, date }: EventRef, style?: 'full'): string {
    const label = format.date(date, style);
    return NIGHT_CONDITIONS.includes(condition) ? t('nightOf', { date: label }) : label;
  }

  /** The whole badge in one line, for screen readers. */
  function getBadgeLabel(prediction: Prediction, nowMs: number): string {
    return joinFacts(
      getName(prediction.condition),
      `${getDayLabel(prediction, nowMs)} ${format.time(prediction.suggestedTime)}`,
      format.band(prediction.confLow, prediction.confHigh),
      ...prediction.warnings.map((warning) => t(`warningName.${warning}`)),
    );
  }

  /** Null without a safety warning. Lens dew is only an inconvenience, so it is not one. */
  function getSafetyLabel(warnings: WarningCode[]): string | null {
    const safetyWarnings = warnings.filter((warning) => warning !== 'lensDew');
    return joinFacts(...safetyWarnings.map((warning) => t(`warningName.${warning}`))) || null;
  }

  /** "as of 15:20", with the date if the forecast was fetched on another day. */
  function getAsOfLabel(fetchedAtMs: number, nowMs: number): string {
    const time = format.time(fetchedAtMs);
    return t('asOf', {
      time: isToday(fetchedAtMs, nowMs) ? time : `${format.date(fetchedAtMs)} ${time}`,
    });
  }

  return {
    getName,
    getReason,
    getSummary,
    getAbsenceReason,
    getDayLabel,
    getDateLabel,
    getBadgeLabel,
    getSafetyLabel,
    getAsOfLabel,
  };
}

export type PredictionTexts = ReturnType<typeof createPredictionTexts>;
