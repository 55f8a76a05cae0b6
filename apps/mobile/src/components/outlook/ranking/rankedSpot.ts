import type { Prediction } from '@fellglow/core/conditions/prediction';
import type { Rating } from '@fellglow/core/outlook/rating';
import type { Relief } from '@fellglow/core/terrain/surroundings';
import { useTranslation } from 'react-i18next';
import { useBadgeProps } from '@/components/conditions/useBadgeProps';
import type { Spot } from '@/db/schema/spots';
import { getSpotPlace } from '@/db/spots';
import { joinFacts } from '@/i18n/formatter';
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
export function useRankedEvent({
  spot,
  prediction,
  rating,
  verdictStyle,
  cloudClearanceM,
}: RankedEventProps) {
  const { t } = useTranslation('outlook');
  const { getDeparture, listNotes } = useRatingTexts(spot);
  const badgeProps = useBadgeProps(getSpotPlace(spot), prediction);
  const departure = getDeparture(prediction, rating.verdict);
  const notes = listNotes(rating.viewFit, cloudClearanceM);
  const label = joinFacts(
    spot.name,
    t(verdictStyle.labelKey),
    badgeProps.label,
    departure?.label,
    departure?.time,
    ...notes.map(({ text }) => text),
  );
  return { departure, notes, touchableProps: { ...badgeProps, label } };
}
