import { selectSpotRules } from '@fellglow/core/alerts/rules';
import { inArray } from 'drizzle-orm';
import { listAlerts } from '@/db/alerts';
import type { Alert } from '@/db/schema/alerts';
import { spots, type Spot } from '@/db/schema/spots';
import type { Runtime } from '@/runtime/runtime';
import { getOrigin } from './origin';

export interface WatchedSpot {
  spot: Spot;
  /** The enabled alerts that cover the spot from the current origin. Never empty. */
  alerts: Alert[];
}

export async function listWatchedSpots({ db, settings }: Runtime): Promise<WatchedSpot[]> {
  const allAlerts = await listAlerts(db);
  const origin = getOrigin(settings.getState());
  const spotIds = new Set(allAlerts.flatMap((alert) => alert.spotIds));
  const listedSpots = await db
    .select()
    .from(spots)
    .where(inArray(spots.id, [...spotIds]));
  return listedSpots
    .map((spot) => ({ spot, alerts: selectSpotRules(allAlerts, spot, origin) }))
    .filter(({ alerts }) => alerts.length > 0);
}
