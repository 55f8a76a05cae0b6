import { getPeriodKey, type Period } from '@fellglow/core/outlook/periods';
import { findBestVerdict, isRecommended, type Verdict } from '@fellglow/core/outlook/rating';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts } from '@/i18n/formatter';
import type { Outlook } from '@/outlook/useOutlook';
import { usePeriodTitle } from '../usePeriodTitle';
import { getVerdictStyle } from '../verdictStyles';

interface PeriodTileProps {
  period: Period;
  zone: string;
  verdict: Verdict;
  isSelected: boolean;
  onSelect(periodKey: string): void;
}

const PeriodTile = memo(function PeriodTile({
  period,
  zone,
  verdict,
  isSelected,
  onSelect,
}: PeriodTileProps) {
  const { t } = useTranslation('outlook');
  const format = useFormat(zone);
  const formatTitle = usePeriodTitle(zone);
  const { labelKey, glyph, accent } = getVerdictStyle(verdict, period.kind);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={joinFacts(formatTitle(period), t(labelKey))}
      onPress={() => onSelect(getPeriodKey(period))}
      className={`min-w-[62px] items-center justify-center rounded-xl border px-2.5 py-1 ${
        isSelected ? 'border-green-text bg-green-tint' : 'border-outline bg-card'
      }`}
    >
      <View className="flex-row items-center gap-1">
        <Text variant="caption" tone={isSelected ? 'green' : 'quiet'}>
          {format.date(period.date, 'weekday')}
        </Text>
        {isRecommended(verdict) && <Icon glyph={glyph} size={11} tone={accent} strokeWidth={3} />}
      </View>
      <Text variant="label" tone={isSelected ? 'green' : 'ink'}>
        {t(`period.${period.kind}`)}
      </Text>
    </Touchable>
  );
});

interface PeriodStripProps {
  outlook: Outlook;
  selectedIndex: number;
  onSelect(periodKey: string): void;
}

/** The coming periods, each marked with the best verdict of any spot. */
export function PeriodStrip({ outlook, selectedIndex, onSelect }: PeriodStripProps) {
  const { t } = useTranslation('outlook');
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="flex-1">
      <View role="radiogroup" aria-label={t('periods')} className="flex-row gap-1.5 pl-4">
        {outlook.periods.map((period, index) => (
          <PeriodTile
            key={getPeriodKey(period)}
            period={period}
            zone={outlook.zone}
            verdict={findBestVerdict(outlook.ratedSpots, index)}
            isSelected={index === selectedIndex}
            onSelect={onSelect}
          />
        ))}
      </View>
    </ScrollView>
  );
}
