import type { PredictInputs } from '@fellglow/core/conditions/prediction';
import type { Place } from '@fellglow/core/geo/place';
import { risesAndSets } from '@fellglow/core/sky/dayEvents';
import { createTrack } from '@fellglow/core/sky/track';
import { localDaySpan, type LocalDate } from '@fellglow/core/time/zoned';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '@/components/ui/Choices';
import { useFormat } from '@/hooks/useFormat';
import { listForecastDays } from './forecastDays';
import { HourlyTable } from './HourlyTable';
import { TwilightPaths } from './TwilightPaths';

/** The first of `candidatesMs` that falls on `date`, or else that day's sunrise. */
function findFocusMs(place: Place, date: LocalDate, candidatesMs: number[]): number {
  const span = localDaySpan(date, place.zone);
  return (
    candidatesMs.find((timeMs) => timeMs >= span.startMs && timeMs < span.endMs) ??
    risesAndSets(createTrack('sun', place), span).risesMs.at(0) ??
    span.startMs
  );
}

interface ForecastDataProps {
  inputs: PredictInputs;
  /** The time that the link names. */
  linkedMs: number | null;
}

/** The hourly table and the ray paths of one day, with a control that picks the day. */
export function ForecastData({ inputs, linkedMs }: ForecastDataProps) {
  const { place, forecast, nowMs } = inputs;
  const { t } = useTranslation('weather');
  const format = useFormat(place.zone);
  const [pickedDate, setPickedDate] = useState<LocalDate | null>(null);
  const days = useMemo(
    () => listForecastDays(forecast, place.zone, nowMs),
    [forecast, place.zone, nowMs],
  );
  if (days.length === 0) return null;

  const targetMs = linkedMs ?? nowMs;
  const day =
    days.find(({ date }) => date === pickedDate) ??
    days.find(({ date }) => targetMs < localDaySpan(date, place.zone).endMs) ??
    days[0];
  return (
    <>
      <Segmented
        label={t('day')}
        choices={days.map(({ date }) => ({
          value: date,
          label: format.date(date, days.length > 4 ? 'weekday' : 'weekdayDay'),
        }))}
        value={day.date}
        onChange={setPickedDate}
      />
      <HourlyTable
        key={day.date}
        place={place}
        forecast={forecast}
        day={day}
        focusMs={findFocusMs(place, day.date, [targetMs, nowMs])}
      />
      <TwilightPaths inputs={inputs} day={day} />
    </>
  );
}
