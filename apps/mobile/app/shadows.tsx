import { useTranslation } from 'react-i18next';
import { PlaceRoute } from '@/components/places/PlaceRoute';
import { ShadowMapScreen } from '@/components/terrain/shadows/ShadowMapScreen';

export default function ShadowsRoute() {
  const { t } = useTranslation('terrain');
  return (
    <PlaceRoute title={t('screen.shadows')}>
      {(place) => <ShadowMapScreen place={place} />}
    </PlaceRoute>
  );
}
