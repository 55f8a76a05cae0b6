import type { Place } from '@fellglow/core/geo/place';

/** In Colorado's Sangre de Cristo range, where the dev server has real terrain. */
export const DEMO_PLACE: Place = {
  name: 'North Ridge',
  lat: 37.5921,
  lon: -105.1655,
  elevationM: null,
  zone: 'America/Denver',
};
