import type { Forecast } from '@fellglow/core/api/forecast';
import { localDateOf, type LocalDate } from '@fellglow/core/time/zoned';
import { findLastValueMs, listTimes } from '@fellglow/core/weather/series';

export interface ForecastDay {
  date: LocalDate;
  /** The day's hours that the forecast covers: 23 or 25 of them when the clocks change. */
  timesMs: number[];
}

/** The local days of the merged forecast, from the day of `nowMs` on. */
export function listForecastDays(
  { merged }: Pick<Forecast, 'merged'>,
  zone: string,
  nowMs: number,
): ForecastDay[] {
  const { windsAloft, ...surface } = merged;
  const spans = [...Object.values(surface), ...windsAloft.map(({ windMps }) => windMps)].flatMap(
    (series) => {
      const endMs = findLastValueMs(series);
      return series && endMs !== null ? { startMs: series.startMs, endMs } : [];
    },
  );
  const timesMs = listTimes(
    Math.min(...spans.map(({ startMs }) => startMs)),
    Math.max(...spans.map(({ endMs }) => endMs)),
  );

  const days: ForecastDay[] = [];
  for (const timeMs of timesMs) {
    const date = localDateOf(timeMs, zone);
    if (days.at(-1)?.date !== date) days.push({ date, timesMs: [] });
    days[days.length - 1].timesMs.push(timeMs);
  }
  return days.filter(({ date }) => date >= localDateOf(nowMs, zone));
}
