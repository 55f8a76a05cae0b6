import { positionKey, type Place } from '@fellglow/core/geo/place';
import { router } from 'expo-router';
import Table2 from 'lucide-react-native/icons/table-2';
import { useTranslation } from 'react-i18next';
import { PlaceRoute } from '@/components/places/PlaceRoute';
import { ToolLinks } from '@/components/spots/detail/ToolLinks';
import { Button } from '@/components/ui/Button';
import { Card, SectionHeader } from '@/components/ui/Card';
import { Bone, RowBones, Skeleton } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { useConditions } from '@/hooks/useConditions';
import { links } from '@/utils/links';
import { DayCard } from './day/DayCard';
import { ForecastStatus } from './ForecastStatus';
import { PlaceHeader } from './PlaceHeader';
import { PredictionList } from './PredictionList';
import { SourceCredits } from './SourceCredits';
import { useSelectLinkedPlace } from './useSelectLinkedPlace';

function PlaceConditions({ place }: { place: Place }) {
  const { t } = useTranslation('conditions');
  const conditions = useConditions(place);
  const { forecast, inputs, predictions, surroundings } = conditions;
  useSelectLinkedPlace(place);

  return (
    <Screen
      inTabs
      header={<PlaceHeader place={place} conditions={conditions} />}
      isRefreshing={conditions.isRefreshing && !conditions.isLoading}
      onRefresh={conditions.refresh}
    >
      {conditions.isLoading && (
        <Skeleton>
          <Bone className="h-[246px]" />
          <Bone className="h-[90px]" />
          <RowBones count={3} />
        </Skeleton>
      )}
      <ForecastStatus conditions={conditions} zone={place.zone} />
      {inputs && predictions && predictions.reach.state !== 'ended' && (
        <PredictionList inputs={inputs} predictions={predictions} />
      )}
      <DayCard place={place} relief={surroundings.relief} />
      <Card className="gap-3 p-3.5">
        <SectionHeader title={t('tools')} />
        <ToolLinks place={place} />
      </Card>
      {forecast && (
        <>
          <Button
            kind="outlined"
            glyph={Table2}
            label={t('rawWeather')}
            onPress={() => router.push(links.rawWeather(place))}
          />
          <SourceCredits forecast={forecast} />
        </>
      )}
    </Screen>
  );
}

export function ConditionsScreen() {
  const { t } = useTranslation();
  return (
    <PlaceRoute title={t('tabs.conditions')} inTabs>
      {(place) => <PlaceConditions key={positionKey(place)} place={place} />}
    </PlaceRoute>
  );
}
