import type { Prediction } from '@fellglow/core/conditions/prediction';
import type { Place } from '@fellglow/core/geo/place';
import { View } from 'react-native';
import { ConditionIcon } from '@/components/art/ConditionIcon';
import { BandBar } from '@/components/shared/BandBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useNowMs } from '@/hooks/useNow';
import { usePredictionTexts } from '@/hooks/usePredictionTexts';
import { useBadgeProps } from './useBadgeProps';
import { WarningLine } from './WarningLine';

interface BadgeRowProps {
  place: Place;
  prediction: Prediction;
  /** For a list that has no day headings. */
  showsDay?: boolean;
}

/** One prediction in a list. A press opens its detail. */
export function BadgeRow({ place, prediction, showsDay }: BadgeRowProps) {
  const format = useFormat(place.zone);
  const texts = usePredictionTexts(place.zone);
  const nowMs = useNowMs();
  const badgeProps = useBadgeProps(place, prediction);
  const { condition, suggestedTime, confLow, confHigh } = prediction;
  const dayLabel = texts.getDayLabel(prediction, nowMs);
  return (
    <Touchable
      testID="badge"
      {...badgeProps}
      accessibilityHint={showsDay ? undefined : dayLabel}
      className="flex-row items-center gap-3 px-3 py-1.5"
    >
      <ConditionIcon condition={condition} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="rowTitle" className="shrink">
            {texts.getName(condition)}
          </Text>
          <Text variant="label" mono>
            {format.band(confLow, confHigh)}
          </Text>
        </View>
        <View className="flex-row justify-between gap-2">
          <Text variant="meta" tone="quiet" className="shrink">
            {showsDay && `${dayLabel} `}
            <Text variant="label" mono>
              {format.time(suggestedTime)}
            </Text>
            {` · ${texts.getReason(prediction)}`}
          </Text>
          <BandBar confLow={confLow} confHigh={confHigh} className="mt-0.5 w-[30%]" />
        </View>
        <WarningLine warnings={prediction.warnings} />
      </View>
    </Touchable>
  );
}
