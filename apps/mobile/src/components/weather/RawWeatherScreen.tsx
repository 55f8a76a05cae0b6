import type { Place } from '@fellglow/core/geo/place';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ForecastStatus } from '@/components/conditions/ForecastStatus';
import { SourceCredits } from '@/components/conditions/SourceCredits';
import { PlaceRoute } from '@/components/places/PlaceRoute';
import { Bone, Skeleton } from '@/components/ui/Loading';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { useConditions } from '@/hooks/useConditions';
import { useFormat } from '@/hooks/useFormat';
import { useNowMs } from '@/hooks/useNow';
import { usePlaceName } from '@/hooks/usePlaceName';
import { usePredictionTexts } from '@/hooks/usePredictionTexts';
import { joinFacts } from '@/i18n/formatter';
import { numberParam } from '@/utils/placeParams';
import { AirportReports } from './AirportReports';
import { ForecastData } from './ForecastData';
import { SourceStates } from './SourceStates';

function PlaceWeather({ place, title }: { place: Place; title: string }) {
  const format = useFormat(place.zone);
  const texts = usePredictionTexts(place.zone);
  const placeName = usePlaceName(place);
  const nowMs = useNowMs();
  const { time } = useLocalSearchParams();
  const conditions = useConditions(place);
  const { inputs, isLoading } = conditions;
  const subtitle = joinFacts(
    placeName,
    inputs && texts.getAsOfLabel(inputs.forecast.fetchedAtMs, nowMs),
    format.zoneNote(nowMs),
  );

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={subtitle} />}
      isRefreshing={conditions.isRefreshing && !isLoading}
      onRefresh={conditions.refresh}
    >
      {isLoading && (
        <Skeleton>
          <Bone className="h-11" />
          <Bone className="h-[480px]" />
        </Skeleton>
      )}
      <ForecastStatus conditions={conditions} zone={place.zone} />
      {inputs && (
        <>
          <ForecastData inputs={inputs} linkedMs={numberParam(time)} />
          <AirportReports place={place} forecast={inputs.forecast} />
          <SourceStates sources={inputs.forecast.sources} zone={place.zone} />
          <SourceCredits forecast={inputs.forecast} />
        </>
      )}
    </Screen>
  );
}

export function RawWeatherScreen() {
  const { t } = useTranslation('conditions');
  const title = t('rawWeather');
  return (
    <PlaceRoute title={title}>{(place) => <PlaceWeather place={place} title={title} />}</PlaceRoute>
  );
}
