import type { Place } from '@fellglow/core/geo/place';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/ui/FormSheet';
import { Row, RowGroup } from '@/components/ui/Rows';
import { getSpotPlace } from '@/db/spots';
import { useLocate } from '@/hooks/useLocate';
import { useSpots } from '@/hooks/useSpots';

export interface PlacePickerProps {
  title: string;
  /** Where the map starts, and what distances are measured from. */
  near?: Place | null;
  /** The caller closes the picker. */
  onPick(place: Place): void;
  onClose(): void;
}

export function PlacePicker({ title, onPick, onClose }: PlacePickerProps) {
  const { t } = useTranslation();
  const { locate } = useLocate();
  const { data: spots = [] } = useSpots();
  return (
    <FormSheet title={title} onClose={onClose}>
      <RowGroup>
        <Row
          glyph={LocateFixed}
          label={t('position.mine')}
          onPress={() => locate().then((place) => place && onPick(place))}
        />
        {spots.map((spot) => (
          <Row
            key={spot.id}
            glyph={MapPin}
            label={spot.name}
            onPress={() => onPick(getSpotPlace(spot))}
          />
        ))}
      </RowGroup>
    </FormSheet>
  );
}
