import { getDiscElevationDeg, PLACEMENTS } from '@fellglow/core/alignment/placement';
import { LIGHT_FILTERS, MOON_TRENDS } from '@fellglow/core/alignment/query';
import { createEndpoint, getSubjectSight, type Endpoints } from '@fellglow/core/alignment/shot';
import {
  createAzimuthRange,
  createElevationRange,
  type SkyBox,
} from '@fellglow/core/alignment/skyBox';
import { courseBetween } from '@fellglow/core/geo/geodesy';
import type { Place } from '@fellglow/core/geo/place';
import { BODIES } from '@fellglow/core/sky/bodies';
import { z } from 'zod';
import type { Formatter } from '@/i18n/formatter';
import { readTypedLength, readTypedNumber } from '@/i18n/typedNumber';

export const FORM_MODES = ['alignments', 'standing'] as const;
export const RANGE_FIELDS = ['azMin', 'azMax', 'elMin', 'elMax'] as const;

/** Typed numbers are kept as text: angles in degrees, heights in the user's unit. */
export const valuesSchema = z.object({
  mode: z.enum(FORM_MODES),
  photographer: z.custom<Place>(),
  /** Empty means `photographer.elevationM`. */
  photographerGround: z.string(),
  photographerHeight: z.string(),
  subject: z.custom<Place>().nullable(),
  /** Empty means `subject.elevationM`. */
  subjectGround: z.string(),
  subjectHeight: z.string(),
  /** While true, the ranges are derived from the subject and the typed ranges are ignored. */
  followsSubject: z.boolean(),
  placement: z.enum(PLACEMENTS),
  azimuthTolerance: z.string(),
  elevationTolerance: z.string(),
  azMin: z.string(),
  azMax: z.string(),
  elMin: z.string(),
  elMax: z.string(),
  maxDistanceM: z.number(),
  body: z.enum(BODIES),
  dateFrom: z.iso.date(),
  dateTo: z.iso.date(),
  phaseMinPct: z.number().min(0).max(100),
  phaseMaxPct: z.number().min(0).max(100),
  trend: z.enum(MOON_TRENDS),
  light: z.enum(LIGHT_FILTERS),
  /** The names of the fields that are marked as changed for the user to review. */
  reviewFields: z.array(z.string()),
});

export type AlignmentFormValues = z.infer<typeof valuesSchema>;
export type FieldName = keyof AlignmentFormValues;
export type EndpointRole = keyof Endpoints;

const GROUND_RULE = { unit: 'metres', min: -500, max: 9000, isOptional: true } as const;
const HEIGHT_RULE = { unit: 'metres', min: 0, max: 9000, isOptional: true } as const;
const TOLERANCE_RULE = { unit: 'degrees', min: 0.01, max: 45, isOptional: false } as const;
const AZIMUTH_RULE = { unit: 'degrees', min: 0, max: 360, isOptional: false } as const;
const ELEVATION_RULE = { unit: 'degrees', min: -90, max: 90, isOptional: false } as const;

export const NUMBER_RULES = {
  photographerGround: GROUND_RULE,
  photographerHeight: HEIGHT_RULE,
  subjectGround: GROUND_RULE,
  subjectHeight: HEIGHT_RULE,
  azimuthTolerance: TOLERANCE_RULE,
  elevationTolerance: TOLERANCE_RULE,
  azMin: AZIMUTH_RULE,
  azMax: AZIMUTH_RULE,
  elMin: ELEVATION_RULE,
  elMax: ELEVATION_RULE,
};

export type NumberFieldName = keyof typeof NUMBER_RULES;

/** In metres or degrees. Null if the text is empty, not a number or out of range. */
export function readNumber(
  values: AlignmentFormValues,
  name: NumberFieldName,
  format: Formatter,
): number | null {
  const { unit, min, max } = NUMBER_RULES[name];
  const value =
    unit === 'metres'
      ? format.units.height.toMetric(readTypedLength(values[name]) ?? NaN)
      : (readTypedNumber(values[name]) ?? NaN);
  return value >= min && value <= max ? value : null;
}

export function readEndpoints(values: AlignmentFormValues, format: Formatter): Endpoints {
  const readEndpoint = (role: EndpointRole, place: Place) => ({
    ...createEndpoint(place, readNumber(values, `${role}Height`, format) ?? 0),
    elevationM: readNumber(values, `${role}Ground`, format) ?? place.elevationM,
  });
  return {
    photographer: readEndpoint('photographer', values.photographer),
    subject: values.subject && readEndpoint('subject', values.subject),
  };
}

/** The limits that follow from the subject. Elevation is omitted while a ground height is unknown. */
export function deriveRanges(values: AlignmentFormValues, format: Formatter): Partial<SkyBox> {
  if (!values.followsSubject || !values.subject) return {};
  const { azimuthDeg } = courseBetween(values.photographer, values.subject);
  const azimuths = createAzimuthRange(
    azimuthDeg,
    readNumber(values, 'azimuthTolerance', format) ?? 0,
  );
  const sight = getSubjectSight(readEndpoints(values, format));
  if (!sight) return azimuths;
  const discDeg = getDiscElevationDeg(sight.elevationDeg, values.placement);
  const toleranceDeg = readNumber(values, 'elevationTolerance', format) ?? 0;
  return { ...azimuths, ...createElevationRange(discDeg, toleranceDeg) };
}

/** The derived limits, and the typed ones for the rest. An invalid limit reads as 0. */
export function readBox(values: AlignmentFormValues, format: Formatter): SkyBox {
  const [azMin, azMax, elMin, elMax] = RANGE_FIELDS.map(
    (name) => readNumber(values, name, format) ?? 0,
  );
  return { azMin, azMax, elMin, elMax, ...deriveRanges(values, format) };
}

/** The text that the four range inputs display. */
export function getRangeTexts(values: AlignmentFormValues, format: Formatter) {
  const derived = deriveRanges(values, format);
  const [azMin, azMax, elMin, elMax] = RANGE_FIELDS.map((name) =>
    derived[name] === undefined ? values[name] : format.typed(derived[name]),
  );
  return { azMin, azMax, elMin, elMax };
}

/** Applies `changes` and marks each field whose value differs. Pass the result to the form's `reset`. */
export function mergeForReview(
  values: AlignmentFormValues,
  changes: Partial<AlignmentFormValues>,
): AlignmentFormValues {
  const merged = { ...values, ...changes };
  const reviewFields = valuesSchema.keyof().options.filter((name) => merged[name] !== values[name]);
  return { ...merged, reviewFields };
}
