import { eventRefKey, isBadge, type Prediction } from '@fellglow/core/conditions/prediction';

/** Shows each judged badge as it was judged. Its warnings stay current, for safety. */
export function applyFrozenBadges<Result extends { badges: Prediction[] }>(
  predictions: Result,
  frozen: Prediction[] = [],
): Result {
  if (frozen.length === 0) return predictions;
  const frozenByKey = new Map(frozen.filter(isBadge).map((badge) => [eventRefKey(badge), badge]));
  const badges = predictions.badges.map((badge) => {
    const frozenBadge = frozenByKey.get(eventRefKey(badge));
    return frozenBadge ? { ...frozenBadge, warnings: badge.warnings } : badge;
  });
  return { ...predictions, badges: badges.sort((a, b) => a.suggestedTime - b.suggestedTime) };
}
