import type { LatLon, Place } from '@fellglow/core/geo/place';
import { router } from 'expo-router';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Navigation from 'lucide-react-native/icons/navigation';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useExportGpx } from '@/components/transfer/useExportGpx';
import { Row, RowGroup } from '@/components/ui/Rows';
import type { Spot } from '@/db/schema/spots';
import { useDeleteSpot } from '@/hooks/useSpotMutations';
import { showToast } from '@/store/toast';
import { links } from '@/utils/links';

/** The URL that opens the system's maps app. Undefined in a browser, which has none. */
function getMapsUrl({ lat, lon }: LatLon): string | undefined {
  const position = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  return Platform.select({
    ios: `maps://?daddr=${position}`,
    android: `geo:${position}?q=${position}`,
  });
}

export function SpotActions({ place, spot }: { place: Place; spot: Spot | null }) {
  const { t } = useTranslation('spots');
  const deleteSpot = useDeleteSpot();
  const exportGpx = useExportGpx();
  const mapsUrl = getMapsUrl(place);
  const showMapsError = () => showToast({ kind: 'error', message: t('action.noMapsApp') });

  return (
    <RowGroup>
      <Row
        glyph={Table}
        label={t('action.rawWeather')}
        onPress={() => router.push(links.rawWeather(place))}
      />
      {mapsUrl && (
        <Row
          glyph={Navigation}
          label={t('action.directions')}
          onPress={() => Linking.openURL(mapsUrl).catch(showMapsError)}
        />
      )}
      {spot && (
        <Row
          glyph={BellPlus}
          label={t('action.addAlert')}
          onPress={() => router.push(links.alertEdit({ spot: spot.id }))}
        />
      )}
      {spot && (
        <Row
          glyph={Share}
          label={t('action.share')}
          onPress={() => exportGpx.mutate({ baseName: spot.name, spots: [spot] })}
        />
      )}
      {spot && (
        <Row
          glyph={Trash}
          tone="red"
          label={t('action.delete')}
          disabled={deleteSpot.isPending}
          onPress={() => deleteSpot.mutate(spot)}
        />
      )}
    </RowGroup>
  );
}
