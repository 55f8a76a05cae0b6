import { CONDITION_IDS, type ConditionId } from '@fellglow/core/conditions/ids';
import type { Place } from '@fellglow/core/geo/place';
import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ClimbNotice } from '@/components/conditions/ClimbNotice';
import { ForecastStatus } from '@/components/conditions/ForecastStatus';
import { SourceCredits } from '@/components/conditions/SourceCredits';
import { PlaceRoute } from '@/components/places/PlaceRoute';
import { NotFoundScreen } from '@/components/shell/RouteTrouble';
import { IconButton } from '@/components/ui/IconButton';
import { Bone, Skeleton } from '@/components/ui/Loading';
import { useConditions } from '@/hooks/useConditions';
import { useNowMs } from '@/hooks/useNow';
import { usePlaceName } from '@/hooks/usePlaceName';
import { usePredictionTexts } from '@/hooks/usePredictionTexts';
import { joinFacts } from '@/i18n/formatter';
import { showShareCard } from '@/store/shareCard';
import { AdviceCard } from './AdviceCard';
import { DetailLayout } from './DetailLayout';
import { parseEventRef } from './eventSelection';
import { ExclusionCard } from './ExclusionCard';
import { JudgementControl } from './JudgementControl';
import { PlanningActions } from './PlanningActions';
import { PredictionDetail } from './PredictionDetail';
import { useEventDetail } from './useEventDetail';

function PlaceConditionDetail({ place, condition }: { place: Place; condition: ConditionId }) {
  const { t } = useTranslation('detail');
  const texts = usePredictionTexts(place.zone);
  const placeName = usePlaceName(place);
  const nowMs = useNowMs();
  const { date, part } = useLocalSearchParams();
  const linkedRef = useMemo(
    () => parseEventRef(condition, { date, part }),
    [condition, date, part],
  );
  const conditions = useConditions(place);
  const detail = useEventDetail({ place, condition, linkedRef }, conditions);

  const event = 'snapshot' in detail ? detail : undefined;
  const prediction = event?.snapshot.prediction;
  const isDue = prediction !== undefined && prediction.suggestedTime <= nowMs;
  const { relief } = conditions.surroundings;

  return (
    <DetailLayout
      condition={condition}
      prediction={prediction}
      relief={relief}
      subtitle={joinFacts(placeName, prediction && texts.getDateLabel(prediction))}
      isRefreshing={conditions.isRefreshing && detail.status === 'live'}
      onRefresh={conditions.refresh}
      action={
        event && (
          <IconButton
            kind="art"
            glyph={Share}
            label={t('share.title')}
            onPress={() => showShareCard(event.snapshot)}
          />
        )
      }
      footer={
        event &&
        (isDue ? (
          <JudgementControl event={event} />
        ) : (
          <PlanningActions place={place} prediction={event.snapshot.prediction} relief={relief} />
        ))
      }
    >
      {(detail.status === 'live' || detail.status === 'noForecast') && (
        <ForecastStatus conditions={conditions} zone={place.zone} />
      )}
      {detail.status === 'loading' && (
        <Skeleton className="gap-3">
          <Bone className="h-[54px]" />
          <Bone className="h-[280px]" />
        </Skeleton>
      )}
      {detail.status === 'excluded' && condition === 'cloudInversion' && conditions.inputs && (
        <ClimbNotice inputs={conditions.inputs} />
      )}
      {detail.status === 'excluded' && (
        <ExclusionCard place={place} exclusion={detail.exclusion} onRetry={conditions.refresh} />
      )}
      {event && <PredictionDetail place={place} event={event} showsJudgementControl={!isDue} />}
      <AdviceCard condition={condition} prediction={prediction} />
      <SourceCredits forecast={conditions.forecast} />
    </DetailLayout>
  );
}

export function ConditionDetailScreen() {
  const params = useLocalSearchParams();
  const texts = usePredictionTexts();
  const condition = CONDITION_IDS.find((id) => id === params.condition);
  if (!condition) return <NotFoundScreen />;
  return (
    <PlaceRoute title={texts.getName(condition)}>
      {(place) => <PlaceConditionDetail place={place} condition={condition} />}
    </PlaceRoute>
  );
}
