import { eventRefKey, type Prediction } from '@fellglow/core/conditions/prediction';
import type { Place } from '@fellglow/core/geo/place';
import { risesAndSets } from '@fellglow/core/sky/dayEvents';
import { createTrack } from '@fellglow/core/sky/track';
import { localDaySpan, type LocalDate } from '@fellglow/core/time/zoned';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, SectionHeader } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useNowMs } from '@/hooks/useNow';
import { joinFacts } from '@/i18n/formatter';
import { BadgeRow } from './BadgeRow';

function DayHeading({ place, date }: { place: Place; date: LocalDate }) {
  const { t } = useTranslation('conditions');
  const format = useFormat(place.zone);
  const nowMs = useNowMs();
  const sunriseMs = useMemo(
    () => risesAndSets(createTrack('sun', place), localDaySpan(date, place.zone)).risesMs.at(0),
    [place, date],
  );

  const dayLabel = format.day(date, nowMs, 'longWeekdayDay');
  const isRelativeLabel = dayLabel !== format.date(date, 'longWeekdayDay');
  const sunrise = sunriseMs !== undefined && (
    <View
      accessible
      role="img"
      aria-label={t('sunriseAt', { time: format.time(sunriseMs) })}
      className="flex-row items-center gap-1"
    >
      <Icon glyph={Sunrise} size={14} />
      <Text variant="meta" weight="medium" tone="quiet" mono>
        {format.time(sunriseMs)}
      </Text>
    </View>
  );
  return (
    <SectionHeader
      title={joinFacts(dayLabel, isRelativeLabel && format.date(date, 'weekdayDay'))}
      aside={sunrise}
    />
  );
}

interface BadgesByDayProps {
  place: Place;
  /** Sorted by suggested time. */
  badges: Prediction[];
}

export function BadgesByDay({ place, badges }: BadgesByDayProps) {
  const dates = [...new Set(badges.map(({ date }) => date))].sort();
  return dates.map((date) => (
    <View key={date} className="gap-1.5">
      <DayHeading place={place} date={date} />
      <Card className="py-1">
        {badges
          .filter((badge) => badge.date === date)
          .map((badge) => (
            <BadgeRow key={eventRefKey(badge)} place={place} prediction={badge} />
          ))}
      </Card>
    </View>
  ));
}
