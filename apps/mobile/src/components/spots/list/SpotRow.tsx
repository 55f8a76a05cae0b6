import { roughDistanceM } from '@fellglow/core/geo/geodesy';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Spot } from '@/db/schema/spots';
import { getSpotPlace } from '@/db/spots';
import { useFormat } from '@/hooks/useFormat';
import { useSetting } from '@/hooks/useSettings';
import { joinFacts } from '@/i18n/formatter';
import { links } from '@/utils/links';
import { ListRow } from './ListRow';
import { SpotIcon } from './SpotIcon';

interface SpotRowProps {
  spot: Spot;
  onOpenMenu(spot: Spot): void;
}

export const SpotRow = memo(function SpotRow({ spot, onOpenMenu }: SpotRowProps) {
  const { t } = useTranslation('spots');
  const format = useFormat();
  const origin = useSetting('lastPosition');
  const { type, elevationM, viewAzimuthDeg } = spot;
  const facts = joinFacts(
    type !== 'other' && t(`type.${type}`),
    elevationM !== null && format.height(elevationM),
    origin && t('list.away', { distance: format.distance(roughDistanceM(origin, spot) / 1000) }),
  );
  return (
    <ListRow
      icon={<SpotIcon type={type} viewAzimuthDeg={viewAzimuthDeg} />}
      name={spot.name}
      readout={viewAzimuthDeg === null ? null : format.bearing(viewAzimuthDeg)}
      facts={facts || format.position(spot, 2)}
      note={spot.note ?? (spot.subjectName && t('list.facing', { subject: spot.subjectName }))}
      onPress={() => router.navigate(links.spotDetail(getSpotPlace(spot)))}
      onOpenMenu={() => onOpenMenu(spot)}
    />
  );
});
