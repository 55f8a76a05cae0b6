import type { ConditionId } from '@fellglow/core/conditions/ids';
import type { Place } from '@fellglow/core/geo/place';
import type { LocalDate } from '@fellglow/core/time/zoned';
import type { PoiParams } from '@/components/spots/poiParams';
import { paramsOfPlace } from './placeParams';

type Params = Record<string, string | number | undefined>;

export function linkTo(path: string, params: Params = {}): string {
  const query = Object.entries(params).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return query.length > 0 ? `${path}?${query.join('&')}` : path;
}

function linkAt(path: string, place?: Place, params?: Params): string {
  return linkTo(path, { ...(place && paramsOfPlace(place)), ...params });
}

/** How the areas of the app reach one another. Without a place, a screen takes the selected one. */
export const links = {
  map: '/map',
  spotDetail: (place: Place, poi?: PoiParams) =>
    linkAt('/map/place', place, { osmId: poi?.osmId, type: poi?.type }),
  /** Edits the place's spot, or makes a new spot there. */
  spotEdit: (place: Place, poi?: PoiParams) =>
    linkAt('/spot-edit', place, { osmId: poi?.osmId, type: poi?.type }),
  spots: (segment?: 'outlook' | 'spots' | 'plans') => linkTo('/spots', { segment }),
  conditions: (place?: Place) => linkAt('/conditions', place),
  /** Without a date, the condition's best event. `part` tells a morning from an evening one. */
  conditionDetail: (place: Place, condition: ConditionId, date?: LocalDate, part?: string) =>
    linkAt(`/condition/${condition}`, place, { date, part }),
  rawWeather: (place?: Place, timeMs?: number) => linkAt('/weather', place, { time: timeMs }),
  history: '/history',
  alignment: (place?: Place) => linkAt('/alignment', place),
  shadows: (place?: Place, timeMs?: number) => linkAt('/shadows', place, { time: timeMs }),
  horizon: (place?: Place, timeMs?: number) => linkAt('/horizon', place, { time: timeMs }),
  diorama: (place?: Place, timeMs?: number, view?: Params) =>
    linkAt('/diorama', place, { time: timeMs, ...view }),
  plan: (planId: string) => linkTo('/diorama', { plan: planId }),
  planEdit: (planId: string) => linkTo('/plan-edit', { id: planId }),
  ar: (place?: Place, timeMs?: number) => linkAt('/ar', place, { time: timeMs }),
  alerts: '/alerts',
  alertEdit: (params?: { id?: string; spot?: string; condition?: ConditionId }) =>
    linkTo('/alerts/edit', params),
  ask: '/ask',
  settings: '/settings',
  privacy: '/settings/privacy',
  credits: '/settings/credits',
  licences: '/settings/licences',
  paywall: '/paywall',
};
