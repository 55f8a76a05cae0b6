import type { Predictions } from '@fellglow/core/conditions/prediction';
import { rankPredictions } from '@fellglow/core/conditions/ranking';
import type { Place } from '@fellglow/core/geo/place';
import type { Relief } from '@fellglow/core/terrain/surroundings';
import { AbsenceList } from './AbsenceList';
import { BadgesByDay } from './BadgesByDay';
import { LeadCard } from './LeadCard';
import { NoBadgesCard } from './NoBadgesCard';
import { Timeline } from './Timeline';

interface PredictionListProps {
  place: Place;
  predictions: Predictions;
  relief: Relief | null;
}

export function PredictionList({ place, predictions, relief }: PredictionListProps) {
  const rankedBadges = rankPredictions(predictions.badges);
  const bestBadge = rankedBadges.at(0);
  return (
    <>
      {bestBadge ? (
        <LeadCard place={place} prediction={bestBadge} relief={relief} />
      ) : (
        <NoBadgesCard relief={relief} />
      )}
      <Timeline place={place} rankedBadges={rankedBadges} />
      <BadgesByDay
        place={place}
        badges={predictions.badges.filter((badge) => badge !== bestBadge)}
      />
      <AbsenceList place={place} absences={predictions.absences} />
    </>
  );
}
