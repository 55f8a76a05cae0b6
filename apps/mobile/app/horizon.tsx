import { useTranslation } from 'react-i18next';
import { PlaceRoute } from '@/components/places/PlaceRoute';
import { HorizonScreen } from '@/components/terrain/horizon/HorizonScreen';

export default function HorizonRoute() {
  const { t } = useTranslation('terrain');
  return (
    <PlaceRoute title={t('screen.horizon')}>
      {(place) => <HorizonScreen place={place} />}
    </PlaceRoute>
  );
}
