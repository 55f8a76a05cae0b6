import type { Prediction } from '@fellglow/core/conditions/prediction';
import type { Rating } from '@fellglow/core/outlook/rating';
import type { Relief } from '@fellglow/core/terrain/surroundings';
import { useBadgeProps } from '@/components/conditions/useBadgeProps';
import type { Spot } from '@/db/schema/spots';
import { getSpotPlace } from '@/db/spots';
import type { VerdictStyle } from '../verdictStyles';
import { useRatingTexts } from './useRatingTexts';

/** One spot in the selected period. */
export interface RankedSpotProps {
  spot: Spot;
  relief: Relief | null;
  rating: Rating;
  verdictStyle: VerdictStyle;
  cloudClearanceM: number | null;
}

export interface RankedEventProps extends RankedSpotProps {
  prediction: Prediction;
}

/** What the lead card and an event's row share. */
export function useRankedEvent({ spot, prediction, rating, cloudClearanceM }: RankedEventProps) {
  const { getDeparture, listNotes } = useRatingTexts(spot);
  const touchableProps = useBadgeProps(getSpotPlace(spot), prediction);
  const departure = getDeparture(prediction, rating.verdict);
  const notes = listNotes(rating.viewFit, cloudClearanceM);
  return { departure, notes, touchableProps };
}
