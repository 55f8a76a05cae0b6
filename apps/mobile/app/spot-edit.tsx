import { useTranslation } from 'react-i18next';
import { PlaceRoute } from '@/components/places/PlaceRoute';
import { SpotEditScreen } from '@/components/spots/edit/SpotEditScreen';

export default function SpotEditRoute() {
  const { t } = useTranslation('spots');
  return (
    <PlaceRoute title={t('edit.title')}>{(place) => <SpotEditScreen place={place} />}</PlaceRoute>
  );
}
