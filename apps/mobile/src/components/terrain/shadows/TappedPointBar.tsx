import { courseBetween } from '@fellglow/core/geo/geodesy';
import type { LatLon, Place } from '@fellglow/core/geo/place';
import { placeAt } from '@fellglow/core/geo/zone';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useChangeRoutePlace } from '@/hooks/usePlace';
import { joinFacts } from '@/i18n/formatter';

interface TappedPointBarProps {
  place: Place;
  point: LatLon;
  groundM: number | null;
  onClose(): void;
}

export function TappedPointBar({ place, point, groundM, onClose }: TappedPointBarProps) {
  const { t } = useTranslation('shadows');
  const format = useFormat();
  const changePlace = useChangeRoutePlace();
  const { azimuthDeg, distanceM } = courseBetween(place, point);

  function moveToPoint() {
    changePlace(placeAt(point));
    onClose();
  }

  return (
    <Card contours="none" className="flex-row items-center pl-3.5">
      <Icon glyph={MapPin} tone="green" />
      <View className="flex-1 py-1 pl-2.5">
        <Text variant="label" numberOfLines={1}>
          {t('point.title')}
        </Text>
        <Text variant="caption" tone="quiet" numberOfLines={1}>
          {joinFacts(
            `${format.distance(distanceM / 1000)} ${format.compassPoint(azimuthDeg)}`,
            groundM !== null && format.height(groundM),
          )}
        </Text>
      </View>
      <Button kind="link" label={t('point.standHere')} onPress={moveToPoint} />
      <IconButton kind="plain" glyph={X} label={t('point.clear')} onPress={onClose} />
    </Card>
  );
}
