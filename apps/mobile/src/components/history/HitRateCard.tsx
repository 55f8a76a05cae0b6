import { OUTCOMES, type Outcome } from '@fellglow/core/conditions/ids';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { ConditionIcon } from '@/components/art/ConditionIcon';
import { Card, SectionHeader } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ConditionHitRate, HitRate } from '@/history/hitRates';
import { useFormat } from '@/hooks/useFormat';
import { usePredictionTexts } from '@/hooks/usePredictionTexts';

/** With more judgements than this, each outcome is one segment as long as its share. */
const MAX_SEGMENT_COUNT = 16;
const UNIT_SEGMENT: ViewStyle = { width: 17, flexShrink: 1 };

function Segment({ outcome, style = UNIT_SEGMENT }: { outcome: Outcome; style?: ViewStyle }) {
  return (
    <View
      className={`h-2.5 overflow-hidden rounded border-[1.5px] ${
        outcome === 'no' ? 'border-quiet' : 'border-green-fill'
      } ${outcome === 'yes' ? 'bg-green-fill' : ''}`}
      style={style}
    >
      {outcome === 'partly' && <View className="h-full w-1/2 bg-green-fill" />}
    </View>
  );
}

function OutcomeBar({ hitRate: { judgedCount, outcomeCounts } }: { hitRate: HitRate }) {
  return (
    <View aria-hidden className="flex-row gap-0.5">
      {OUTCOMES.flatMap((outcome) => {
        const count = outcomeCounts[outcome];
        if (judgedCount > MAX_SEGMENT_COUNT && count > 0) {
          return <Segment key={outcome} outcome={outcome} style={{ flex: count }} />;
        }
        return Array.from({ length: count }, (_, index) => (
          <Segment key={`${outcome}${index}`} outcome={outcome} />
        ));
      })}
    </View>
  );
}

export function HitRateCard({ hitRates }: { hitRates: ConditionHitRate[] }) {
  const { t } = useTranslation('history');
  const format = useFormat();
  const texts = usePredictionTexts();
  return (
    <Card className="gap-3 px-3.5 py-3">
      <SectionHeader title={t('byCondition')} aside={t('partlyCountsHalf')} />
      {hitRates.map((hitRate) => (
        <View
          key={hitRate.condition}
          accessible
          testID="hit-rate"
          className="flex-row items-center gap-3"
        >
          <ConditionIcon condition={hitRate.condition} />
          <View className="flex-1 gap-1">
            <Text weight="semibold">{texts.getName(hitRate.condition)}</Text>
            <OutcomeBar hitRate={hitRate} />
          </View>
          <View className="items-end">
            <Text variant="headline" mono>
              {format.percent(hitRate.ratePct)}
            </Text>
            <Text variant="caption" tone="quiet">
              {t('ofTotal', { total: format.number(hitRate.judgedCount) })}
            </Text>
          </View>
        </View>
      ))}
      <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4">
        {OUTCOMES.map((outcome) => (
          <View key={outcome} className="flex-row items-center gap-1.5">
            <Segment outcome={outcome} />
            <Text variant="meta" tone="quiet">
              {t(`outcome.${outcome}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
