import type { Place } from '@fellglow/core/geo/place';
import type { Relief } from '@fellglow/core/terrain/surroundings';
import { addDays } from '@fellglow/core/time/zoned';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, SectionHeader } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { PREDICTION_STEP_MS } from '@/forecast/predictionCache';
import { useFormat } from '@/hooks/useFormat';
import { useNowMs } from '@/hooks/useNow';
import { joinFacts } from '@/i18n/formatter';
import { computeDayLight, getUpcomingHalfDay, getUpcomingLightDate } from './dayLight';
import { DayTable } from './DayTable';
import { SunPathChart } from './SunPathChart';

/** One day's twilights, sun and moon. Needs no forecast, so it also shows offline. */
export function DayCard({ place, relief }: { place: Place; relief: Relief | null }) {
  const { t } = useTranslation(['conditions', 'terrain']);
  const format = useFormat(place.zone);
  const nowMs = useNowMs(PREDICTION_STEP_MS);
  const [dayOffset, setDayOffset] = useState(0);

  const firstDate = useMemo(() => getUpcomingLightDate(place, nowMs), [place, nowMs]);
  const date = addDays(firstDate, dayOffset);
  const light = useMemo(() => computeDayLight(place, relief, date), [place, relief, date]);

  return (
    <Card testID="day-card" className="px-3.5 pb-2.5">
      <View className="-mr-3 flex-row items-center">
        <SectionHeader
          title={joinFacts(t('day.title'), format.day(date, nowMs, 'weekdayDayMonth'))}
          className="flex-1"
        />
        <IconButton
          kind="plain"
          glyph={ChevronLeft}
          label={t('terrain:date.previous')}
          onPress={() => setDayOffset(dayOffset - 1)}
        />
        <IconButton
          kind="plain"
          glyph={ChevronRight}
          label={t('terrain:date.next')}
          onPress={() => setDayOffset(dayOffset + 1)}
        />
      </View>
      <SunPathChart place={place} relief={relief} halfDay={getUpcomingHalfDay(light, nowMs)} />
      <DayTable light={light} zone={place.zone} />
    </Card>
  );
}
