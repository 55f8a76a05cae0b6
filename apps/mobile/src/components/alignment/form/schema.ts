import { countDays, MAX_SEARCH_DAYS, type PassQuery } from '@fellglow/core/alignment/query';
import { getSubjectSight, type AlignmentSearch } from '@fellglow/core/alignment/shot';
import { containsAzimuth, getBoxWidthDeg } from '@fellglow/core/alignment/skyBox';
import type { StandingSearch } from '@fellglow/core/alignment/standingPoint';
import { courseBetween } from '@fellglow/core/geo/geodesy';
import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { Formatter } from '@/i18n/formatter';
import {
  deriveRanges,
  NUMBER_RULES,
  RANGE_FIELDS,
  readBox,
  readEndpoints,
  readNumber,
  valuesSchema,
  type AlignmentFormValues,
  type FieldName,
  type NumberFieldName,
} from './values';

const MIN_SUBJECT_DISTANCE_M = 5;
const MAX_SUBJECT_DISTANCE_KM = 500;

export type AlignmentFormOutput =
  { mode: 'alignments'; search: AlignmentSearch } | { mode: 'standing'; search: StandingSearch };

interface Messages {
  t: TFunction<'alignment'>;
  format: Formatter;
}

type FieldErrors = Partial<Record<FieldName, string>>;

/** A field that the current mode does not show is not validated. */
function listActiveNumberFields(values: AlignmentFormValues, format: Formatter): NumberFieldName[] {
  const names: NumberFieldName[] = ['photographerHeight'];
  if (values.subject) names.push('subjectGround', 'subjectHeight');
  if (values.mode === 'standing') return names;
  if (values.subject && values.followsSubject) names.push('azimuthTolerance', 'elevationTolerance');
  const derived = deriveRanges(values, format);
  return [...names, 'photographerGround', ...RANGE_FIELDS.filter((name) => !(name in derived))];
}

function validateNumbers(values: AlignmentFormValues, { t, format }: Messages): FieldErrors {
  const errors: FieldErrors = {};
  for (const name of listActiveNumberFields(values, format)) {
    const { unit, min, max, isOptional } = NUMBER_RULES[name];
    if (readNumber(values, name, format) !== null) continue;
    if (isOptional && values[name].trim() === '') continue;
    const formatLimit = (limit: number) =>
      unit === 'metres' ? format.height(limit) : `${format.typed(limit)}°`;
    errors[name] = t('error.number', { min: formatLimit(min), max: formatLimit(max) });
  }
  return errors;
}

function validateRanges(values: AlignmentFormValues, { t, format }: Messages): FieldErrors {
  if (values.mode === 'standing') return {};
  const box = readBox(values, format);
  return {
    ...(getBoxWidthDeg(box) === 0 && { azMax: t('error.emptyAzimuth') }),
    ...(box.elMax <= box.elMin && { elMax: t('error.elevationOrder') }),
  };
}

function validateDates(values: AlignmentFormValues, { t }: Messages): FieldErrors {
  const dayCount = countDays(values);
  if (dayCount < 1) return { dateTo: t('error.dateOrder') };
  if (dayCount <= MAX_SEARCH_DAYS) return {};
  return { dateTo: t('error.tooManyDays', { max: MAX_SEARCH_DAYS, days: dayCount }) };
}

function validateSubject(values: AlignmentFormValues, { t, format }: Messages): FieldErrors {
  const { photographer, subject } = readEndpoints(values, format);
  if (values.mode === 'standing') {
    if (!subject) return { subject: t('error.noSubject') };
    return subject.elevationM === null ? { subjectGround: t('error.unknownGround') } : {};
  }
  if (!subject || !values.followsSubject) return {};
  const { distanceM } = courseBetween(photographer, subject);
  if (distanceM < MIN_SUBJECT_DISTANCE_M) return { subject: t('error.samePlace') };
  if (distanceM <= MAX_SUBJECT_DISTANCE_KM * 1000) return {};
  return { subject: t('error.tooFar', { max: format.distance(MAX_SUBJECT_DISTANCE_KM) }) };
}

function validateForm(values: AlignmentFormValues, messages: Messages): FieldErrors {
  const numberErrors = validateNumbers(values, messages);
  const hasValidNumbers = Object.keys(numberErrors).length === 0;
  return {
    ...validateSubject(values, messages),
    ...validateDates(values, messages),
    ...(hasValidNumbers ? validateRanges(values, messages) : numberErrors),
  };
}

function readPassQuery(values: AlignmentFormValues): PassQuery {
  const { body, dateFrom, dateTo, trend, light } = values;
  const phases = { phaseMin: values.phaseMinPct / 100, phaseMax: values.phaseMaxPct / 100 };
  return { body, dateFrom, dateTo, trend, light, ...phases };
}

/** The subject is dropped if a typed azimuth range points away from it. */
function readAlignmentSearch(values: AlignmentFormValues, format: Formatter): AlignmentSearch {
  const endpoints = readEndpoints(values, format);
  const { photographer, subject } = endpoints;
  const box = readBox(values, format);
  const isSubjectInRange =
    subject !== null && containsAzimuth(box, courseBetween(photographer, subject).azimuthDeg);
  return {
    photographer,
    subject: isSubjectInRange ? subject : null,
    query: { ...readPassQuery(values), ...box },
    placement: values.followsSubject && getSubjectSight(endpoints) ? values.placement : null,
  };
}

function readStandingSearch(values: AlignmentFormValues, format: Formatter): StandingSearch {
  const { photographer, subject } = readEndpoints(values, format);
  // Already rejected by `validateSubject`.
  if (!subject || subject.elevationM === null) return z.NEVER;
  return {
    subject: { ...subject, elevationM: subject.elevationM },
    eyeHeightM: photographer.heightM,
    maxDistanceM: values.maxDistanceM,
    placement: values.placement,
    query: readPassQuery(values),
  };
}

/** Validates the form's values, with translated messages, and converts them to a search. */
export function createAlignmentSchema(messages: Messages) {
  return valuesSchema
    .superRefine((values, context) => {
      for (const [name, message] of Object.entries(validateForm(values, messages))) {
        context.addIssue({ code: 'custom', path: [name], message });
      }
    })
    .transform((values): AlignmentFormOutput =>
      values.mode === 'standing'
        ? { mode: 'standing', search: readStandingSearch(values, messages.format) }
        : { mode: 'alignments', search: readAlignmentSearch(values, messages.format) },
    );
}
