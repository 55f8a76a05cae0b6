import { useTranslation } from 'react-i18next';
import { ArScreen } from '@/components/ar/ArScreen';
import { PlaceRoute } from '@/components/places/PlaceRoute';

export default function ArRoute() {
  const { t } = useTranslation('ar');
  return <PlaceRoute title={t('title')}>{(place) => <ArScreen place={place} />}</PlaceRoute>;
}
