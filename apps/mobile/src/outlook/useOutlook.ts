import type { ConditionId } from '@fellglow/core/conditions/ids';
import type { Prediction } from '@fellglow/core/conditions/prediction';
import { positionKey } from '@fellglow/core/geo/place';
import { listPeriods, type Period } from '@fellglow/core/outlook/periods';
import {
  rateSpot,
  UNKNOWN_RATING,
  type Rating,
  type RatingOptions,
} from '@fellglow/core/outlook/rating';
import type { Relief } from '@fellglow/core/terrain/surroundings';
import { memoize } from '@fellglow/core/work/memoize';
import { useMemo } from 'react';
import type { Spot } from '@/db/schema/spots';
import { getSpotPlace } from '@/db/spots';
import { PREDICTION_STEP_MS } from '@/forecast/predictionCache';
import { applyFrozenBadges } from '@/history/frozenBadges';
import { useFrozenPredictions } from '@/history/useHistory';
import { useNowMs } from '@/hooks/useNow';
import type { SpotBadges } from './spotBadgesQuery';

export interface RatedSpot {
  spot: Spot;
  relief: Relief | null;
  isLoading: boolean;
  /** One for each of `Outlook.periods`. */
  ratings: Rating[];
}

export interface Outlook {
  /** At the first spot. Other spots are matched to them by their own date and sun. */
  periods: Period[];
  zone: string;
  ratedSpots: RatedSpot[];
}

/** A judged event is rated by its frozen band, which is the one that its detail shows. */
function createRatedSpot(
  spot: Spot,
  result: SpotBadges | undefined,
  frozenPredictions: Prediction[] | undefined,
  options: RatingOptions,
): RatedSpot {
  const ratings = result?.forecast
    ? rateSpot(
        {
          ...applyFrozenBadges(result.forecast, frozenPredictions),
          place: getSpotPlace(spot),
          travelMinutes: spot.travelMinutes,
        },
        options,
      )
    : options.periods.map(() => UNKNOWN_RATING);
  return { spot, relief: result?.surroundings.relief ?? null, isLoading: !result, ratings };
}

/** `spots` must not be empty. A spot is rated again only when its entry in `results` changes. */
export function useOutlook(
  spots: Spot[],
  results: (SpotBadges | undefined)[],
  conditions: ConditionId[],
): Outlook {
  const nowMs = useNowMs(PREDICTION_STEP_MS);
  const frozenByPosition = useFrozenPredictions();
  const [firstSpot] = spots;
  const periods = useMemo(() => listPeriods(getSpotPlace(firstSpot), nowMs), [firstSpot, nowMs]);
  const getSpotRater = useMemo(
    () =>
      memoize((spot: Spot) =>
        memoize((result: SpotBadges | undefined) =>
          createRatedSpot(spot, result, frozenByPosition?.[positionKey(spot)], {
            periods,
            conditions,
            nowMs,
          }),
        ),
      ),
    [frozenByPosition, periods, conditions, nowMs],
  );
  // Not deferred: after an interrupted render of longer data, FlashList passes undefined items.
  return useMemo(() => {
    const ratedSpots = spots.map((spot, index) => getSpotRater(spot)(results[index]));
    return { periods, zone: firstSpot.zone, ratedSpots };
  }, [spots, firstSpot, results, periods, getSpotRater]);
}
