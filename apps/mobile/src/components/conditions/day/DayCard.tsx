import type { Place } from '@fellglow/core/geo/place';
import { findNightEvents } from '@fellglow/core/sky/nightEvents';
import type { Relief } from '@fellglow/core/terrain/surroundings';
import { addDays, type LocalDate } from '@fellglow/core/time/zoned';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, SectionHeader } from '@/components/ui/Card';
import { DatePicker } from '@/components/ui/DatePicker';
import { FIRST_DATE, LAST_DATE } from '@/components/ui/datePickerProps';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PREDICTION_STEP_MS } from '@/forecast/predictionCache';
import { useFormat } from '@/hooks/useFormat';
import { useNowMs } from '@/hooks/useNow';
import { joinFacts } from '@/i18n/formatter';
import { computeDayLight, getUpcomingHalfDay, getUpcomingLightDate } from './dayLight';
import { DayTable, NightTable } from './DayTable';
import { SunPathChart } from './SunPathChart';

/** Any day's light and the night after it. Needs no forecast, so it also shows offline. */
export function DayCard({ place, relief }: { place: Place; relief: Relief | null }) {
  const { t } = useTranslation(['conditions', 'terrain', 'forecast']);
  const format = useFormat(place.zone);
  const nowMs = useNowMs(PREDICTION_STEP_MS);
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);

  const firstDate = useMemo(() => getUpcomingLightDate(place, nowMs), [place, nowMs]);
  const date = selectedDate ?? firstDate;
  const light = useMemo(() => computeDayLight(place, relief, date), [place, relief, date]);
  const night = useMemo(
    () => findNightEvents(place, date, relief?.horizonDeg),
    [place, relief, date],
  );

  return (
    <Card testID="day-card" className="px-3.5 pb-2.5">
      <View className="-mr-3 flex-row items-center">
        <SectionHeader
          title={joinFacts(t('day.title'), format.day(date, nowMs, 'weekdayDayMonth'))}
          className="flex-1"
        />
        <DatePicker
          label={t('terrain:date.label')}
          value={date}
          onChange={setSelectedDate}
          className="items-center justify-center"
        >
          <Icon glyph={Calendar} size={18} tone="ink" />
        </DatePicker>
        <IconButton
          kind="plain"
          glyph={ChevronLeft}
          label={t('terrain:date.previous')}
          disabled={date <= FIRST_DATE}
          onPress={() => setSelectedDate(addDays(date, -1))}
        />
        <IconButton
          kind="plain"
          glyph={ChevronRight}
          label={t('terrain:date.next')}
          disabled={date >= LAST_DATE}
          onPress={() => setSelectedDate(addDays(date, 1))}
        />
      </View>
      <SunPathChart place={place} relief={relief} halfDay={getUpcomingHalfDay(light, nowMs)} />
      <DayTable light={light} zone={place.zone} />
      <SectionHeader
        title={t('forecast:nightOf', { date: format.date(date) })}
        aside={format.zoneNote(light.span.endMs)}
        className="mb-1 mt-1.5 border-t border-outline pt-2.5"
      />
      <NightTable night={night} zone={place.zone} />
    </Card>
  );
}
