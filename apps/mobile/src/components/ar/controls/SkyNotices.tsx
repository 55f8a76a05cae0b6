import { roughDistanceM } from '@fellglow/core/geo/geodesy';
import type { LatLon, Place } from '@fellglow/core/geo/place';
import { placeAt } from '@fellglow/core/geo/zone';
import Compass from 'lucide-react-native/icons/compass';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import Move from 'lucide-react-native/icons/move';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useChangeRoutePlace } from '@/hooks/usePlace';
import { usePlaceName } from '@/hooks/usePlaceName';
import { SkyNotice } from './SkyNotice';

/** Beyond this distance the spot's skyline and subject no longer match the camera's image. */
const MAX_ON_SITE_DISTANCE_M = 250;

function DistanceNotice({ place, phonePosition }: { place: Place; phonePosition: LatLon }) {
  const { t } = useTranslation('ar');
  const format = useFormat();
  const name = usePlaceName(place);
  const changePlace = useChangeRoutePlace();
  const distanceM = roughDistanceM(place, phonePosition);
  if (distanceM <= MAX_ON_SITE_DISTANCE_M) return null;
  return (
    <SkyNotice
      accent="blue"
      glyph={MapPin}
      text={t('notice.elsewhere', { name, distance: format.distance(distanceM / 1000) })}
      action={{
        glyph: LocateFixed,
        label: t('notice.useHere'),
        onPress: () => changePlace(placeAt(phonePosition)),
      }}
    />
  );
}

interface SkyNoticesProps {
  place: Place;
  phonePosition: LatLon | null;
  isSkylineMissing: boolean;
  isSensorMissing: boolean;
  needsCalibration: boolean;
  onCalibrate(): void;
}

export function SkyNotices({
  place,
  phonePosition,
  isSkylineMissing,
  isSensorMissing,
  needsCalibration,
  onCalibrate,
}: SkyNoticesProps) {
  const { t } = useTranslation('ar');
  return (
    <>
      {needsCalibration && (
        <SkyNotice
          glyph={Compass}

          text={t('notice.compass')}
          action={{ glyph: Move, label: t('notice.align'), onPress: onCalibrate }}
        />
      )}
      {isSensorMissing && <SkyNotice glyph={Move} text={t('notice.noSensor')} />}
      {isSkylineMissing && <SkyNotice glyph={Mountain} text={t('notice.noSkyline')} />}
      {phonePosition && (
        <DistanceNotice
          key={`${place.lat},${place.lon}`}
          place={place}
          phonePosition={phonePosition}
        />
      )}
    </>
  );
}
