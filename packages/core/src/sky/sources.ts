import * as Astronomy from 'astronomy-engine';
import { getMoonPosition, getPosition } from 'suncalc';
import { DEG_PER_RAD, RAD_PER_DEG } from '../math/angles';
import { DAY_MS, HOUR_MS } from '../time/durations';
import type { Body, SkyTarget } from './bodies';
import { interpolatedEphemeris, type Ephemeris, type Overhead, type Sampling } from './ephemeris';
import { unrefractDeg } from './refraction';

/** TT − UTC since 2017. The library's own forecast runs 8 s ahead, which moves an eclipse's path. */
export const DELTA_T_S = 69.2;
Astronomy.SetDeltaTFunction(() => DELTA_T_S);

/** Sagittarius A*: J2000 right ascension in hours, declination, and light years. */
Astronomy.DefineStar(Astronomy.Body.Star1, 266.41683 / 15, -29.00781, 26_000);

const ASTRONOMY_BODIES: Record<SkyTarget, Astronomy.Body> = {
  sun: Astronomy.Body.Sun,
  moon: Astronomy.Body.Moon,
  galacticCentre: Astronomy.Body.Star1,
};

function createAstronomyEphemeris(target: SkyTarget, sampling: Sampling): Ephemeris {
  function sampleOverhead(timeMs: number): Overhead {
    const time = Astronomy.MakeTime(new Date(timeMs));
    const j2000 = Astronomy.GeoVector(ASTRONOMY_BODIES[target], time, true);
    const ofDate = Astronomy.RotateVector(Astronomy.Rotation_EQJ_EQD(time), j2000);
    const { lat, lon, dist } = Astronomy.SphereFromVector(ofDate);
    return {
      declinationDeg: lat,
      lon: lon - 15 * Astronomy.SiderealTime(time),
      distanceKm: dist * Astronomy.KM_PER_AU,
    };
  }
  return interpolatedEphemeris(target, sampleOverhead, sampling);
}

const SUNCALC_EARTH_RADIUS_KM = 6378.14;

/** What suncalc does to a geocentric altitude, with no switch: parallax, then sea-level refraction. */
function applySuncalcCorrections(geocentricDeg: number, parallaxRad: number): number {
  const geocentric = geocentricDeg * RAD_PER_DEG;
  const airless = geocentric - Math.asin(parallaxRad * Math.cos(geocentric));
  const clamped = Math.max(0, airless);
  return (
    (airless + 0.0002967 / Math.tan(clamped + 0.00312536 / (clamped + 0.08901179))) * DEG_PER_RAD
  );
}

/** Seen from the north pole, altitude is declination and azimuth counts off longitude. */
function convertPolarPosition(
  { azimuth, altitude }: { azimuth: number; altitude: number },
  distanceKm: number,
  parallaxRad: number,
): Overhead {
  const declinationDeg = unrefractDeg(altitude, (deg) => applySuncalcCorrections(deg, parallaxRad));
  return { declinationDeg, lon: 180 - azimuth, distanceKm };
}

function sampleSuncalcSun(timeMs: number): Overhead {
  return convertPolarPosition(getPosition(new Date(timeMs), 90, 0), Astronomy.KM_PER_AU, 0);
}

function sampleSuncalcMoon(timeMs: number): Overhead {
  const moon = getMoonPosition(new Date(timeMs), 90, 0);
  return convertPolarPosition(moon, moon.distance, SUNCALC_EARTH_RADIUS_KM / moon.distance);
}

/** For paths, events and predictions. The sun is at its mean distance, so its size is within 2 %. */
export const EVERYDAY_EPHEMERIS: Record<SkyTarget, Ephemeris> = {
  sun: interpolatedEphemeris('sun', sampleSuncalcSun, { stepMs: DAY_MS, points: 2 }),
  moon: interpolatedEphemeris('moon', sampleSuncalcMoon, { stepMs: 6 * HOUR_MS, points: 2 }),
  galacticCentre: createAstronomyEphemeris('galacticCentre', { stepMs: 16 * DAY_MS, points: 2 }),
};

const SUN_SAMPLING = { stepMs: 4 * DAY_MS, points: 4 };
/** The moon's interpolation error is under 0.0001°, or 1 km at the edge of an eclipse's path. */
const FINE_SAMPLING = { sun: SUN_SAMPLING, moon: { stepMs: 8 * HOUR_MS, points: 4 } };
/** The moon's interpolation error is under 0.0008°, or 0.2 s of its motion, with a sixth of the samples. */
const SPARSE_SAMPLING = { sun: SUN_SAMPLING, moon: { stepMs: 2 * DAY_MS, points: 12 } };

/** For long lenses and eclipses, where suncalc falls short. Keep it for as long as a job lasts. */
export function createPreciseEphemeris(body: Body): Ephemeris {
  return createAstronomyEphemeris(body, FINE_SAMPLING[body]);
}

/** The precise ephemeris for sweeping through months, where the samples are most of the cost. */
export function createSearchEphemeris(body: Body): Ephemeris {
  return createAstronomyEphemeris(body, SPARSE_SAMPLING[body]);
}

export interface GlobalEclipse {
  greatestMs: number;
  kind: 'partial' | 'annular' | 'total';
}

/** The first solar eclipse anywhere on Earth whose new moon comes after a time. */
export function findNextGlobalEclipse(afterMs: number): GlobalEclipse {
  const { peak, kind } = Astronomy.SearchGlobalSolarEclipse(new Date(afterMs));
  // The library shares its kinds with lunar eclipses, which alone can be penumbral.
  return {
    greatestMs: peak.date.getTime(),
    kind: kind === Astronomy.EclipseKind.Penumbral ? 'partial' : kind,
  };
}
