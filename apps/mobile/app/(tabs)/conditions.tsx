import { useTranslation } from 'react-i18next';
import { PlaceRoute } from '@/components/places/PlaceRoute';
import { ScreenHeader } from '@/components/ui/Screen';

export default function Conditions() {
  const { t } = useTranslation();
  return (
    <PlaceRoute inTabs title={t('tabs.conditions')}>
      {(place) => <ScreenHeader inTabs title={place.name ?? t('tabs.conditions')} />}
    </PlaceRoute>
  );
}
