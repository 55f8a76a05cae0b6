import { createSearchSky } from '@fellglow/core/alignment/passes';
import type { Observer, SkyTarget } from '@fellglow/core/sky/bodies';
import { separationDeg } from '@fellglow/core/sky/direction';
import { moonPhaseAt } from '@fellglow/core/sky/moonPhase';
import { createSearchEphemeris } from '@fellglow/core/sky/sources';
import { createPreciseTrack, createTrack, type Track } from '@fellglow/core/sky/track';
import type { Measurement } from './measurement';

interface PositionCase {
  utc: string;
  lat: number;
  lon: number;
  heightM: number;
  body: SkyTarget;
  azimuth: number;
  elevation: number;
  refracted: boolean;
}

interface MoonCase {
  utc: string;
  geocentricDistanceKm: number;
  fraction: number;
}

/** The reference data applies sea-level refraction at every height. */
export function getObserver(site: { lat: number; lon: number; heightM?: number }): Observer {
  return { lat: site.lat, lon: site.lon, elevationM: site.heightM, airDensity: 1 };
}

function getErrorDeg(track: Track, expected: PositionCase): number {
  const { azimuthDeg, elevationDeg, airlessDeg } = track.at(Date.parse(expected.utc));
  return separationDeg(
    { azimuthDeg, elevationDeg: expected.refracted ? elevationDeg : airlessDeg },
    { azimuthDeg: expected.azimuth, elevationDeg: expected.elevation },
  );
}

export function measurePositions(cases: PositionCase[]): Measurement[] {
  const getBodyErrors = (createBodyTrack: typeof createPreciseTrack) =>
    cases.flatMap((expected) =>
      expected.body === 'galacticCentre'
        ? []
        : getErrorDeg(createBodyTrack(expected.body, getObserver(expected)), expected),
    );
  const searchErrors = getBodyErrors((body, observer) => createSearchSky(body, observer).track);
  const galacticErrors = cases
    .filter(({ body }) => body === 'galacticCentre')
    .map((expected) => getErrorDeg(createTrack(expected.body, getObserver(expected)), expected));
  return [
    { name: 'Position, alignment search', limit: 0.005, errors: searchErrors },
    { name: 'Position, precise tracks', limit: 0.005, errors: getBodyErrors(createPreciseTrack) },
    { name: 'Position, suncalc tracks', limit: 0.02, errors: getBodyErrors(createTrack) },
    { name: 'Position, galactic centre', limit: 0.005, errors: galacticErrors },
  ].map((measurement) => ({ ...measurement, unit: '°' }));
}

export function measureMoon(cases: MoonCase[]): Measurement[] {
  const ephemeris = createSearchEphemeris('moon');
  const distanceErrors = cases.map(({ utc, geocentricDistanceKm }) => {
    const { x, y, z } = ephemeris.vectorAt(Date.parse(utc));
    return Math.abs(Math.hypot(x, y, z) - geocentricDistanceKm);
  });
  const fractionErrors = cases.map(({ utc, fraction }) =>
    Math.abs(moonPhaseAt(Date.parse(utc)).litFraction - fraction),
  );
  return [
    { name: 'Moon distance', unit: ' km', limit: 60, errors: distanceErrors },
    { name: 'Moon lit fraction', unit: '', limit: 0.0005, errors: fractionErrors },
  ];
}
