import type { Credit, SourceId, SourceReport } from '@fellglow/core/api/forecast';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { MapCredits } from '@/components/map/MapCredits';
import { Row, RowGroup } from '@/components/ui/Rows';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { joinFacts } from '@/i18n/formatter';
import { links } from '@/utils/links';
import { useLatestForecastSources } from './useForecastCacheInfo';

interface Provider extends Credit {
  sourceIds: SourceId[];
}

function groupByProvider(sources: SourceReport[]): Provider[] {
  const providers = new Map<string, Provider>();
  for (const { id, credits } of sources) {
    for (const credit of credits) {
      const sourceIds = providers.get(credit.name)?.sourceIds ?? [];
      providers.set(credit.name, { ...credit, sourceIds: [...sourceIds, id] });
    }
  }
  return [...providers.values()];
}

function ForecastCredits() {
  const { t } = useTranslation('settings');
  const { data: sources = [], isPending } = useLatestForecastSources();
  const providers = groupByProvider(sources);
  if (isPending) return null;
  if (providers.length === 0) {
    return (
      <RowGroup title={t('credits.forecast')}>
        <Row label={t('credits.noForecast')} detail={t('credits.noForecastDetail')} />
      </RowGroup>
    );
  }
  return (
    <RowGroup title={t('credits.forecast')} help={t('credits.forecastHelp')}>
      {providers.map(({ name, url, sourceIds }) => (
        <Row
          key={name}
          label={name}
          detail={joinFacts(...sourceIds.map((id) => t(`credits.uses.${id}`)))}
          onPress={url === null ? undefined : () => void Linking.openURL(url)}
        />
      ))}
    </RowGroup>
  );
}

export function CreditsScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<ScreenHeader title={t('credits.title')} />}>
      <ForecastCredits />
      <MapCredits title={t('credits.map')} />
      <RowGroup title={t('credits.software')}>
        <Row
          label={t('licences.title')}
          detail={t('licences.detail')}
          onPress={() => router.push(links.licences)}
        />
      </RowGroup>
    </Screen>
  );
}
