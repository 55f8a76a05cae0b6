import type { Forecast } from '@fellglow/core/api/forecast';
import type { Place } from '@fellglow/core/geo/place';
import { HOUR_MS } from '@fellglow/core/time/durations';
import { localDaySpan } from '@fellglow/core/time/zoned';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SkyGradient } from '@/components/shared/SkyGradient';
import { Card, SectionHeader } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { FieldLabels, LABEL_WIDTH } from './FieldLabels';
import type { ForecastDay } from './forecastDays';
import { COLUMN_WIDTH, HourColumn } from './HourColumn';
import { listFieldGroups } from './weatherFields';

const PAGE_WIDTH = 4 * COLUMN_WIDTH;

interface HourlyTableProps {
  place: Place;
  forecast: Forecast;
  day: ForecastDay;
  /** The table opens at the hour that contains it, and highlights that hour. */
  focusMs: number;
}

export const HourlyTable = memo(function HourlyTable(props: HourlyTableProps) {
  const { place, forecast, focusMs } = props;
  const { date, timesMs } = props.day;
  const { t } = useTranslation(['weather', 'detail']);
  const format = useFormat(place.zone);
  const reducedMotion = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const scrollX = useRef(0);

  const groups = listFieldGroups(forecast, timesMs, format, t);
  const focusIndex = Math.floor((focusMs - timesMs[0]) / HOUR_MS);
  const { startMs, endMs } = localDaySpan(date, place.zone);
  const dayLengthHours = (endMs - startMs) / HOUR_MS;
  const scrollBy = (offset: number) =>
    scrollRef.current?.scrollTo({ x: scrollX.current + offset, animated: !reducedMotion });
  const scrollToFocus = () =>
    scrollRef.current?.scrollTo({ x: Math.max(0, focusIndex - 1) * COLUMN_WIDTH, animated: false });

  const pager = (
    <View className="flex-row">
      <IconButton
        kind="plain"
        glyph={ChevronLeft}
        label={t('earlier')}
        onPress={() => scrollBy(-PAGE_WIDTH)}
      />
      <IconButton
        kind="plain"
        glyph={ChevronRight}
        label={t('later')}
        onPress={() => scrollBy(PAGE_WIDTH)}
      />
    </View>
  );
  return (
    <Card className="">
      <SectionHeader title={t('hourly')} aside={pager} className="pl-3.5" />
      <View>
        <FieldLabels groups={groups} />
        <ScrollView
          ref={scrollRef}
          horizontal
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => (scrollX.current = nativeEvent.contentOffset.x)}
          onContentSizeChange={scrollToFocus}
          className="absolute inset-y-0 right-0 border-l border-outline"
          style={{ left: LABEL_WIDTH }}
        >
          <View className="absolute inset-x-0 top-[22px] h-2.5 overflow-hidden rounded-full">
            <SkyGradient
              lat={place.lat}
              lon={place.lon}
              startMs={timesMs[0] - HOUR_MS / 2}
              endMs={timesMs[timesMs.length - 1] + HOUR_MS / 2}
            />
          </View>
          <View role="list" aria-label={t('hourly')} className="flex-row">
            {timesMs.map((timeMs, index) => (
              <HourColumn
                key={timeMs}
                time={format.time(timeMs)}
                hourIndex={index}
                isHighlighted={index === focusIndex}
                groups={groups}
              />
            ))}
          </View>
        </ScrollView>
      </View>
      <View className="gap-1 border-t border-outline px-3.5 py-2.5">
        {dayLengthHours !== 24 && (
          <Text variant="meta" weight="semibold" tone="amber">
            {t('clockChange', { hours: format.typed(dayLengthHours) })}
          </Text>
        )}
        <Text variant="caption" tone="quiet">
          {t('tableNote')}
        </Text>
      </View>
    </Card>
  );
});
