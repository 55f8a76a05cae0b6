import { isRecommended } from '@fellglow/core/outlook/rating';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { PaintedSky } from '@/components/art/PaintedSky';
import { Icon } from '@/components/ui/Icon';
import { Bone } from '@/components/ui/Loading';
import { Text } from '@/components/ui/Text';
import type { Spot } from '@/db/schema/spots';
import { usePredictionTexts } from '@/hooks/usePredictionTexts';
import { useOutlookFilter } from '@/store/outlookFilter';
import { openSpotConditions } from '../openSpotConditions';
import { EventRow } from './EventRow';
import { LeadSpotCard } from './LeadSpotCard';
import { NoteList } from './NoteList';
import type { RankedSpotProps } from './rankedSpot';
import { RowFrame, THUMBNAIL_SIZE } from './RowFrame';
import { useRatingTexts } from './useRatingTexts';

function LoadingRow({ spot }: { spot: Spot }) {
  return (
    <RowFrame name={spot.name} aria-busy onPress={() => openSpotConditions(spot)}>
      <Bone className="mt-1 h-3 w-4/5" />
      <Bone className="mt-1 h-3 w-2/5" />
    </RowFrame>
  );
}

/** A spot that has no badge in the period, or no forecast for it. */
function NoEventRow({ spot, relief, rating, verdictStyle, cloudClearanceM }: RankedSpotProps) {
  const { t } = useTranslation('outlook');
  const isFiltered = useOutlookFilter(({ conditions }) => conditions.length > 0);
  const notes = useRatingTexts(spot).listNotes(rating.viewFit, cloudClearanceM);
  const { getName } = usePredictionTexts();
  const hasForecast = rating.verdict !== 'unknown';

  function getReason(): string {
    const names = rating.unavailableConditions.map(getName).join(', ');
    if (isFiltered && names) return t(hasForecast ? 'partlyUnavailable' : 'unavailable', { names });
    if (!hasForecast) return t('noForecast');
    return t(isFiltered ? 'noneSelectedLikely' : 'nothingLikely');
  }

  const reason = getReason();
  const thumbnail = hasForecast ? (
    <PaintedSky
      scene="overcast"
      relief={relief}
      azimuthDeg={spot.viewAzimuthDeg}
      seed={spot.name}
      {...THUMBNAIL_SIZE}
    />
  ) : (
    <Icon glyph={verdictStyle.glyph} size={24} strokeWidth={1.5} />
  );

  return (
    <RowFrame
      name={spot.name}
      verdictStyle={verdictStyle}
      thumbnail={thumbnail}
      onPress={() => openSpotConditions(spot)}
    >
      <Text variant="meta" tone="quiet">
        {reason}
      </Text>
      <NoteList notes={notes} />
    </RowFrame>
  );
}

interface RankingItemProps extends RankedSpotProps {
  isFirst: boolean;
  isLoading: boolean;
}

export const RankingItem = memo(function RankingItem({
  isFirst,
  isLoading,
  ...props
}: RankingItemProps) {
  const { verdict, prediction } = props.rating;
  if (isLoading) return <LoadingRow spot={props.spot} />;
  if (!prediction) return <NoEventRow {...props} />;
  if (isFirst && isRecommended(verdict)) return <LeadSpotCard {...props} prediction={prediction} />;
  return <EventRow {...props} prediction={prediction} />;
});
