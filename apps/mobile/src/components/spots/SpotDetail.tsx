import type { Place } from '@fellglow/core/geo/place';
import type { LocalDate } from '@fellglow/core/time/zoned';
import { View } from 'react-native';
import { useSpot } from '@/hooks/useSpots';
import { SpotActions } from './detail/SpotActions';
import { SpotFacts } from './detail/SpotFacts';
import { SpotHeader } from './detail/SpotHeader';
import { SpotReadouts } from './detail/SpotReadouts';
import { ToolLinks } from './detail/ToolLinks';
import type { PoiParams } from './poiParams';

interface SpotDetailProps {
  place: Place;
  poi?: PoiParams;
  /** The day of the first and last light. Defaults to today at `place`. */
  date?: LocalDate;
  onClose(): void;
}

/** A saved spot or an unsaved place. The parent provides scrolling and the gutter. */
export function SpotDetail({ place, poi, date, onClose }: SpotDetailProps) {
  const { data: spot = null } = useSpot(place);
  return (
    <View testID="spot-detail" className="gap-3">
      <SpotHeader place={place} spot={spot} poi={poi} onClose={onClose} />
      <SpotReadouts place={place} date={date} />
      <ToolLinks place={place} />
      <SpotFacts place={place} spot={spot} />
      <SpotActions place={place} spot={spot} />
    </View>
  );
}
