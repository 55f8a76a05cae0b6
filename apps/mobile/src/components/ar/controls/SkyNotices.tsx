import { roughDistanceM } from '@fellglow/core/geo/geodesy';
import type { LatLon, Place } from '@fellglow/core/geo/place';
import { placeAt } from '@fellglow/core/geo/zone';
import Compass from 'lucide-react-native/icons/compass';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import Move from 'lucide-react-native/icons/move';
import X from 'lucide-react-native/icons/x';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/hooks/useFormat';
import { useChangeRoutePlace } from '@/hooks/usePlace';
import { usePlaceName } from '@/hooks/usePlaceName';

/** Beyond this distance the spot's skyline and subject no longer match the camera's image. */
const MAX_ON_SITE_DISTANCE_M = 250;

function DismissibleNotice(props: ComponentProps<typeof Notice>) {
  const { t } = useTranslation('ar');
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;
  return (
    <View className="flex-row items-center gap-1.5 pb-2">
      <View className="flex-1">
        <Notice {...props} />
      </View>
      <IconButton
        kind="art"
        glyph={X}
        label={t('notice.dismiss')}
        onPress={() => setIsDismissed(true)}
      />
    </View>
  );
}

function DistanceNotice({ place, phonePosition }: { place: Place; phonePosition: LatLon }) {
  const { t } = useTranslation('ar');
  const format = useFormat();
  const name = usePlaceName(place);
  const changePlace = useChangeRoutePlace();
  const distanceM = roughDistanceM(place, phonePosition);
  if (distanceM <= MAX_ON_SITE_DISTANCE_M) return null;
  return (
    <DismissibleNotice
      accent="blue"
      glyph={MapPin}
      text={t('notice.elsewhere', { name, distance: format.distance(distanceM / 1000) })}
      action={{ label: t('notice.useHere'), onPress: () => changePlace(placeAt(phonePosition)) }}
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
        <DismissibleNotice
          glyph={Compass}
          title={t('notice.compassTitle')}
          text={t('notice.compass')}
          action={{ label: t('notice.align'), onPress: onCalibrate }}
        />
      )}
      {isSensorMissing && <DismissibleNotice glyph={Move} text={t('notice.noSensor')} />}
      {isSkylineMissing && <DismissibleNotice glyph={Mountain} text={t('notice.noSkyline')} />}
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
