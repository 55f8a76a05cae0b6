import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Row, RowGroup } from '@/components/ui/Rows';
import { joinFacts } from '@/i18n/formatter';
import { MAP_CREDITS } from '@/map/credits';

/** One row for each source of the map and of place search, with its licence. */
export function MapCredits({ title }: { title?: string }) {
  const { t } = useTranslation('map');
  return (
    <RowGroup title={title}>
      {MAP_CREDITS.map(({ id, name, licence, url }) => (
        <Row
          key={id}
          label={name}
          onPress={() => void Linking.openURL(url)}
          detail={joinFacts(
            t(`credits.uses.${id}`),
            licence === 'publicDomain' ? t('credits.publicDomain') : licence,
          )}
        />
      ))}
    </RowGroup>
  );
}
