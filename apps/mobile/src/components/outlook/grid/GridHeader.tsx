import type { Period } from '@fellglow/core/outlook/periods';
import { VERDICTS } from '@fellglow/core/outlook/rating';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { PERIOD_GLYPHS, VERDICT_STYLES } from '../verdictStyles';
import { PeriodColumns, VerdictMark } from './GridCell';

export function GridLegend() {
  const { t } = useTranslation('outlook');
  return (
    <View
      aria-hidden
      className="flex-row flex-wrap items-center justify-center gap-x-4 gap-y-1 px-4 pb-3 pt-1"
    >
      {VERDICTS.map((verdict) => (
        <View key={verdict} className="flex-row items-center gap-1.5">
          <VerdictMark verdict={verdict} condition="colourfulDawn" />
          <Text variant="meta" tone="quiet">
            {t(VERDICT_STYLES[verdict].labelKey)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The days, and an icon for each period. Its inset equals a row's margin, border and padding. */
export function GridHeader({ periods, zone }: { periods: Period[]; zone: string }) {
  const format = useFormat(zone);
  const dates = [...new Set(periods.map(({ date }) => date))];
  return (
    <View aria-hidden className="gap-0.5 px-[23px] pb-1.5">
      <View className="flex-row">
        {dates.map((date) => {
          const columnCount = periods.filter((period) => period.date === date).length;
          return (
            <View
              key={date}
              className="px-px"
              style={{ width: `${(100 * columnCount) / periods.length}%` }}
            >
              <Text
                variant="caption"
                weight="semibold"
                numberOfLines={1}
                adjustsFontSizeToFit
                className="text-center"
              >
                {format.date(date, columnCount > 1 ? 'weekdayDay' : 'weekday')}
              </Text>
              <View className="mx-0.5 mt-0.5 h-px bg-inactive" />
            </View>
          );
        })}
      </View>
      <PeriodColumns
        periods={periods}
        renderCell={({ kind }) => <Icon glyph={PERIOD_GLYPHS[kind]} size={15} />}
      />
    </View>
  );
}
