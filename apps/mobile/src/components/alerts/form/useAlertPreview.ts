import { findMatches } from '@fellglow/core/alerts/rules';
import type { ConditionId } from '@fellglow/core/conditions/ids';
import { compareByTime } from '@fellglow/core/conditions/predict';
import { isWithinRadius } from '@fellglow/core/geo/radius';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncedEvents } from '@/alerts/useAlerts';
import type { AlertDraft } from '@/db/schema/alerts';
import type { Spot } from '@/db/schema/spots';
import { getSpotPlace } from '@/db/spots';
import { useNowMs } from '@/hooks/useNow';
import { useOrigin } from '@/hooks/useOrigin';
import { useStableArray } from '@/hooks/useStableArray';
import { getCoverage } from '@/outlook/coverage';
import { useSpotBadges, type SpotBadgesState } from '@/outlook/useSpotBadges';
import type { ListedEvent } from '../AlertEventList';

export interface AlertPreview {
  /** By time. An event whose key has already fired has a note. */
  events: ListedEvent[];
  badges: SpotBadgesState;
  conditions: ConditionId[];
  /** Whether the draft is complete and has been evaluated on a forecast. */
  isEvaluated: boolean;
  summary: string;
}

/** The events that `draft` matches in the current forecasts. */
export function useAlertPreview(draft: Omit<AlertDraft, 'name'>, allSpots: Spot[]): AlertPreview {
  const { t } = useTranslation(['alerts', 'outlook']);
  const origin = useOrigin();
  const nowMs = useNowMs();
  const firedKeys = new Set(useAnnouncedEvents().data?.map(({ key }) => key));
  const spotIds = useStableArray(draft.spotIds);
  const spots = useMemo(() => {
    const selectedIds = new Set(spotIds);
    return allSpots.filter(
      (spot) => selectedIds.has(spot.id) && isWithinRadius(spot, origin, draft.radiusKm),
    );
  }, [allSpots, spotIds, origin, draft.radiusKm]);
  const badges = useSpotBadges(spots);

  function listSpotEvents(spot: Spot, index: number): ListedEvent[] {
    const spotBadges = badges.results[index]?.forecast?.badges ?? [];
    const matches = findMatches([{ ...draft, enabled: true }], spot.id, spotBadges, nowMs);
    const place = getSpotPlace(spot);
    return [...matches].map(([key, prediction]) => ({
      key,
      place,
      prediction,
      note: firedKeys.has(key) ? 'already' : null,
    }));
  }

  /** Null once there is a result. */
  function getUnevaluatedReason(eventCount: number): string | null {
    if (spotIds.length === 0 || draft.conditions.length === 0) return t('preview.incomplete');
    if (spots.length === 0) return t('noSpotsInRange');
    if (badges.progress) return t('preview.loading');
    const { state } = getCoverage(badges.results, draft.conditions);
    if (state === 'none') return t('outlook:verdict.unknown');
    return state === 'partial' && eventCount === 0 ? t('preview.partial') : null;
  }

  const events = spots
    .flatMap(listSpotEvents)
    .sort((a, b) => compareByTime(a.prediction, b.prediction));
  const unevaluatedReason = getUnevaluatedReason(events.length);
  return {
    events,
    badges,
    conditions: draft.conditions,
    isEvaluated: unevaluatedReason === null,
    summary: unevaluatedReason ?? t('preview.count', { count: events.length }),
  };
}
