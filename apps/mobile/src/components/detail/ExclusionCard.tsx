import type { Exclusion } from '@fellglow/core/conditions/prediction';
import type { Place } from '@fellglow/core/geo/place';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { links } from '@/utils/links';

interface ExclusionCardProps {
  place: Place;
  exclusion: Exclusion;
  onRetry(): void;
}

export function ExclusionCard({ place, exclusion, onRetry }: ExclusionCardProps) {
  const { t } = useTranslation(['detail', 'forecast', 'conditions', 'common']);
  const openRawWeather = {
    label: t('conditions:rawWeather'),
    onPress: () => router.push(links.rawWeather(place)),
  };
  if (exclusion.reason === 'impossible') {
    return (
      <EmptyCard
        glyph={MapPinOff}
        accent="earth"
        title={t('impossible.title')}
        text={t('impossible.text', { reason: t(`forecast:gate.${exclusion.gate}`) })}
        actions={[
          { label: t('impossible.action'), onPress: () => router.dismissTo(links.map) },
          openRawWeather,
        ]}
      />
    );
  }
  return (
    <EmptyCard
      glyph={CloudOff}
      accent="amber"
      title={t('missing.title', { inputs: t(`forecast:input.${exclusion.input}`) })}
      text={t('missing.noPrediction')}
      actions={[{ label: t('common:retry'), onPress: onRetry }, openRawWeather]}
    />
  );
}
