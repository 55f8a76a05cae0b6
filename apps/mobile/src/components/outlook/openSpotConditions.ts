import { router } from 'expo-router';
import type { Spot } from '@/db/schema/spots';
import { getSpotPlace } from '@/db/spots';
import { links } from '@/utils/links';

export function openSpotConditions(spot: Spot): void {
  router.navigate(links.conditions(getSpotPlace(spot)));
}
