import type { PredictInputs, Predictions } from '@fellglow/core/conditions/prediction';
import { rankPredictions } from '@fellglow/core/conditions/ranking';
import { AbsenceList } from './AbsenceList';
import { BadgesByDay } from './BadgesByDay';
import { ClimbNotice } from './ClimbNotice';
import { LeadCard } from './LeadCard';
import { NoBadgesCard } from './NoBadgesCard';
import { Timeline } from './Timeline';

interface PredictionListProps {
  inputs: PredictInputs;
  predictions: Predictions;
}

export function PredictionList({ inputs, predictions }: PredictionListProps) {
  const { place } = inputs;
  const { relief } = inputs.surroundings;
  const rankedBadges = rankPredictions(predictions.badges);
  const bestBadge = rankedBadges.at(0);
  return (
    <>
      {bestBadge ? (
        <LeadCard place={place} prediction={bestBadge} relief={relief} />
      ) : (
        <NoBadgesCard relief={relief} />
      )}
      <ClimbNotice inputs={inputs} />
      <Timeline place={place} rankedBadges={rankedBadges} />
      <BadgesByDay
        place={place}
        badges={predictions.badges.filter((badge) => badge !== bestBadge)}
      />
      <AbsenceList place={place} absences={predictions.absences} />
    </>
  );
}
