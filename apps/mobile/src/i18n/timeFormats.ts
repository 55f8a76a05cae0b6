import type { Language } from '@fellglow/core/api/ai';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@fellglow/core/time/durations';
import {
  clockMsOf,
  daysBetween,
  localDateOf,
  zoneOffsetMs,
  type LocalDate,
} from '@fellglow/core/time/zoned';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { parseISO } from 'date-fns/parseISO';
import type { common } from './en/common';
import { i18n } from './i18n';
import { NO_BREAK_SPACE } from './numberFormats';

const DATE_LOCALES = { en: enGB, de, fr, es, it };
const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

type DateStyle = keyof typeof common.datePattern;

const twoDigits = (value: number) => String(Math.floor(value)).padStart(2, '0');

function describeOffset(offsetMs: number): string {
  if (offsetMs === 0) return 'UTC';
  const minutes = Math.abs(offsetMs) / MINUTE_MS;
  const hours = `UTC${offsetMs < 0 ? '−' : '+'}${Math.floor(minutes / 60)}`;
  return minutes % 60 === 0 ? hours : `${hours}:${twoDigits(minutes % 60)}`;
}

/** "45 s", "9 min" or "9 h 27": the symbols are the same in all five languages. */
function duration(spanMs: number): string {
  const seconds = Math.round(spanMs / SECOND_MS);
  const minutes = Math.round(spanMs / MINUTE_MS);
  if (seconds > 0 && seconds < 60) return `${seconds}${NO_BREAK_SPACE}s`;
  if (minutes < 60) return `${minutes}${NO_BREAK_SPACE}min`;
  const hours = `${Math.floor(minutes / 60)}${NO_BREAK_SPACE}h`;
  return minutes % 60 === 0 ? hours : hours + NO_BREAK_SPACE + twoDigits(minutes % 60);
}

export function timeFormats(language: Language, zone: string) {
  const t = i18n.getFixedT(language, 'common');
  const locale = DATE_LOCALES[language];
  const toDate = (when: LocalDate | number) =>
    typeof when === 'number' ? localDateOf(when, zone) : when;

  function time(timeMs: number) {
    const clockMs = clockMsOf(timeMs, zone);
    return `${twoDigits(clockMs / HOUR_MS)}:${twoDigits((clockMs % HOUR_MS) / MINUTE_MS)}`;
  }

  const date = (when: LocalDate | number, style: DateStyle = 'weekdayDayMonth') =>
    format(parseISO(toDate(when)), t(`datePattern.${style}`), { locale });

  return {
    zone,
    time,
    timeWithSeconds: (timeMs: number) =>
      `${time(timeMs)}:${twoDigits((timeMs % MINUTE_MS) / SECOND_MS)}`,
    timeRange: (startMs: number, endMs: number) => `${time(startMs)}–${time(endMs)}`,
    date,
    /** "Today", "Tomorrow" or "Yesterday"; any other day as a date. */
    day(when: LocalDate | number, nowMs: number, style: DateStyle = 'weekdayDay'): string {
      const near = NEAR_DAYS[daysBetween(toDate(nowMs), toDate(when)) + 1];
      return near ? t(near) : date(when, style);
    },
    duration,
    ago: (timeMs: number, nowMs: number): string =>
      nowMs - timeMs < MINUTE_MS
        ? t('justNow')
        : formatDistanceStrict(timeMs, nowMs, { locale, addSuffix: true }),
    /** "UTC−6" when the place's clocks differ from the phone's, otherwise null. */
    zoneNote(timeMs: number): string | null {
      const offsetMs = zoneOffsetMs(timeMs, zone);
      const phoneOffsetMs = -new Date(timeMs).getTimezoneOffset() * MINUTE_MS;
      return offsetMs === phoneOffsetMs ? null : describeOffset(offsetMs);
    },
  };
}
