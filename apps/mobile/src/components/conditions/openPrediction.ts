import type { EventRef } from '@fellglow/core/conditions/prediction';
import type { Place } from '@fellglow/core/geo/place';
import { router } from 'expo-router';
import { links } from '@/utils/links';

export function openPrediction(place: Place, { condition, date, part }: EventRef): void {
  router.push(links.conditionDetail(place, condition, date, part ?? undefined));
}
