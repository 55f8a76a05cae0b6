import type { Prediction } from '@fellglow/core/conditions/prediction';
import type { Place } from '@fellglow/core/geo/place';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBadgeProps } from '@/components/conditions/useBadgeProps';
import { WarningLine } from '@/components/conditions/WarningLine';
import { BandBar } from '@/components/shared/BandBar';
import { Icon } from '@/components/ui/Icon';
import { Bone, Skeleton } from '@/components/ui/Loading';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { LiveConditions } from '@/hooks/useConditions';
import { useFormat } from '@/hooks/useFormat';
import { useNowMs } from '@/hooks/useNow';
import { usePredictionTexts } from '@/hooks/usePredictionTexts';
import { links } from '@/utils/links';

const ROW_CLASS = 'min-h-11 flex-row items-center gap-2 py-1.5 pl-3.5 pr-2.5';

function PredictionRow({ place, prediction }: { place: Place; prediction: Prediction }) {
  const format = useFormat(place.zone);
  const texts = usePredictionTexts(place.zone);
  const nowMs = useNowMs();
  const badgeProps = useBadgeProps(place, prediction);
  const { condition, suggestedTime, confLow, confHigh, warnings } = prediction;
  return (
    <Touchable {...badgeProps} className={ROW_CLASS}>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text weight="semibold">{texts.getName(condition)}</Text>
          <Text variant="meta" tone="quiet">
            {`${texts.getDayLabel(prediction, nowMs)} `}
            <Text variant="label" mono>
              {format.time(suggestedTime)}
            </Text>
          </Text>
        </View>
        <WarningLine warnings={warnings} />
      </View>
      <BandBar confLow={confLow} confHigh={confHigh} className="w-14" />
      <Text variant="label" mono>
        {format.band(confLow, confHigh)}
      </Text>
      <Icon glyph={ChevronRight} />
    </Touchable>
  );
}

interface BestConditionProps {
  place: Place;
  prediction?: Prediction;
  conditions: LiveConditions;
}

export function BestCondition({ place, prediction, conditions }: BestConditionProps) {
  const { t } = useTranslation(['spots', 'forecast']);
  if (prediction) return <PredictionRow place={place} prediction={prediction} />;
  if (conditions.isLoading) {
    return (
      <Skeleton className={`${ROW_CLASS} justify-between`}>
        <Bone className="h-3.5 w-2/5" />
        <Bone className="h-3.5 w-1/3" />
      </Skeleton>
    );
  }

  function getStatus(): string {
    if (!conditions.predictions) return t('forecast:missing.offline.title');
    const hasEnded = conditions.predictions.reach.state === 'ended';
    return hasEnded ? t('forecast:missing.ended.title') : t('detail.nothingExpected');
  }

  return (
    <Touchable
      label={getStatus()}
      onPress={() => router.navigate(links.conditions(place))}
      className={ROW_CLASS}
    >
      <Text tone="quiet" className="flex-1">
        {getStatus()}
      </Text>
      <Icon glyph={ChevronRight} />
    </Touchable>
  );
}
