import { rankPredictions } from '@fellglow/core/conditions/ranking';
import type { Place } from '@fellglow/core/geo/place';
import type { LocalDate } from '@fellglow/core/time/zoned';
import { View } from 'react-native';
import { useConditions } from '@/hooks/useConditions';
import { useSpot } from '@/hooks/useSpots';
import { BestCondition } from './detail/BestCondition';
import { NextConditions } from './detail/NextConditions';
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
  const conditions = useConditions(place);
  const rankedBadges = rankPredictions(conditions.predictions?.badges ?? []);
  const bestBadge = rankedBadges.at(0);
  const scene = bestBadge?.condition ?? 'overcast';
  return (
    <View testID="spot-detail" className="gap-3">
      <SpotHeader place={place} spot={spot} poi={poi} scene={scene} onClose={onClose}>
        <BestCondition place={place} prediction={bestBadge} conditions={conditions} />
      </SpotHeader>
      <SpotReadouts place={place} date={date} />
      <ToolLinks place={place} />
      <NextConditions place={place} rankedBadges={rankedBadges.slice(1)} conditions={conditions} />
      <SpotFacts place={place} spot={spot} />
      <SpotActions place={place} spot={spot} />
    </View>
  );
}
