import { lazy, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { FormSheet } from '@/components/ui/FormSheet';
import { Row, RowGroup } from '@/components/ui/Rows';
import { joinFacts } from '@/i18n/formatter';
import { MAP_CREDITS } from '@/map/credits';

const WaterLicenceText = lazy(() => import('./WaterLicenceText'));

/** One row for each source of the map and of place search, with its licence. */
export function MapCredits({ title }: { title?: string }) {
  const { t } = useTranslation('map');
  const [isLicenceOpen, setLicenceOpen] = useState(false);
  return (
    <>
      <RowGroup title={title}>
        {MAP_CREDITS.map(({ id, name, licence, url }) => (
          <Row
            key={id}
            label={name}
            detail={joinFacts(
              t(`credits.uses.${id}`),
              licence === 'publicDomain' ? t('credits.publicDomain') : licence,
            )}
            onPress={() => void Linking.openURL(url)}
          />
        ))}
        <Row label={t('credits.waterLicence')} onPress={() => setLicenceOpen(true)} />
      </RowGroup>
      {isLicenceOpen && (
        <FormSheet title={t('credits.waterLicence')} onClose={() => setLicenceOpen(false)}>
          <Suspense>
            <WaterLicenceText />
          </Suspense>
        </FormSheet>
      )}
    </>
  );
}
