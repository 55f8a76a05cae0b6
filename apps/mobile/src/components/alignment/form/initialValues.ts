import {
  DEFAULT_AZIMUTH_TOLERANCE_DEG,
  DEFAULT_ELEVATION_TOLERANCE_DEG,
} from '@fellglow/core/alignment/placement';
import type { DateRange } from '@fellglow/core/alignment/query';
import type { AlignmentSearch } from '@fellglow/core/alignment/shot';
import {
  createAzimuthRange,
  findWindows,
  getBoxWidthDeg,
  type SkyBox,
} from '@fellglow/core/alignment/skyBox';
import { courseBetween } from '@fellglow/core/geo/geodesy';
import { DEFAULT_EYE_HEIGHT_M, type Place } from '@fellglow/core/geo/place';
import { placeAt } from '@fellglow/core/geo/zone';
import { createTrack } from '@fellglow/core/sky/track';
import { DAY_MS } from '@fellglow/core/time/durations';
import { addDays, type LocalDate } from '@fellglow/core/time/zoned';
import { runToEnd } from '@fellglow/core/work/steps';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { Formatter } from '@/i18n/formatter';
import type { AlignmentFormValues } from './values';

const EAST_DEG = 90;
const VIEW_TOLERANCE_DEG = 5;
const LOW_SKY = { elMin: 0, elMax: 12 };
/** The moon covers its whole range of declination in this time. */
const LUNAR_MONTH_MS = 28 * DAY_MS;

/** `monthCount` calendar months, starting on `dateFrom`. */
export function createMonthRange(dateFrom: LocalDate, monthCount: number): DateRange {
  const start = parseISO(dateFrom);
  const dayCount = differenceInCalendarDays(addMonths(start, monthCount), start);
  return { dateFrom, dateTo: addDays(dateFrom, dayCount - 1) };
}

function createViewBox(azimuthDeg: number): SkyBox {
  return { ...createAzimuthRange(azimuthDeg, VIEW_TOLERANCE_DEG), ...LOW_SKY };
}

function isOnMoonPath(place: Place, azimuthDeg: number, date: LocalDate): boolean {
  const span = { startMs: Date.parse(date), endMs: Date.parse(date) + LUNAR_MONTH_MS };
  const windows = runToEnd(
    findWindows(createTrack('moon', place), createViewBox(azimuthDeg), span),
  );
  return windows.length > 0;
}

function formatBox({ azMin, azMax, elMin, elMax }: SkyBox, { typed }: Formatter) {
  return { azMin: typed(azMin), azMax: typed(azMax), elMin: typed(elMin), elMax: typed(elMax) };
}

/** Aims at the place's subject, its viewing direction or east: the first that a low moon reaches. */
export function createDefaultValues(
  place: Place,
  subjectName: string | null,
  today: LocalDate,
  format: Formatter,
): AlignmentFormValues {
  const subject = place.subject ? placeAt(place.subject, { name: subjectName }) : null;
  const { viewAzimuthDeg = EAST_DEG } = place;
  const azimuthDeg = isOnMoonPath(place, viewAzimuthDeg, today) ? viewAzimuthDeg : EAST_DEG;
  return {
    mode: 'alignments',
    photographer: place,
    photographerGround: '',
    photographerHeight: formatTypedHeight(DEFAULT_EYE_HEIGHT_M, format),
    subject,
    subjectGround: '',
    subjectHeight: formatTypedHeight(place.subject?.heightM ?? 0, format),
    followsSubject:
      subject !== null && isOnMoonPath(place, courseBetween(place, subject).azimuthDeg, today),
    placement: 'onTop',
    azimuthTolerance: format.typed(DEFAULT_AZIMUTH_TOLERANCE_DEG),
    elevationTolerance: format.typed(DEFAULT_ELEVATION_TOLERANCE_DEG),
    ...formatBox(createViewBox(azimuthDeg), format),
    maxDistanceM: 30_000,
    body: 'moon',
    ...createMonthRange(today, 12),
    phaseMinPct: 0,
    phaseMaxPct: 100,
    trend: 'any',
    light: 'any',
    reviewFields: [],
  };
}

export function formatTypedHeight(heightM: number, format: Formatter): string {
  return format.typed(format.units.height.fromMetric(heightM), 1);
}

/** The values that produce `search` again. */
export function createSearchValues(
  search: AlignmentSearch,
  format: Formatter,
): AlignmentFormValues {
  const { photographer, subject, placement, query } = search;
  const { body, dateFrom, dateTo, trend, light } = query;
  return {
    ...createDefaultValues(photographer, null, dateFrom, format),
    ...formatBox(query, format),
    ...{ subject, body, dateTo, trend, light },
    photographerHeight: formatTypedHeight(photographer.heightM, format),
    subjectHeight: formatTypedHeight(subject?.heightM ?? 0, format),
    phaseMinPct: Math.round(query.phaseMin * 100),
    phaseMaxPct: Math.round(query.phaseMax * 100),
    ...(placement && {
      followsSubject: true,
      placement,
      azimuthTolerance: format.typed(getBoxWidthDeg(query) / 2),
      elevationTolerance: format.typed((query.elMax - query.elMin) / 2),
    }),
  };
}
