import { sightBetween, type PointInAir } from '../../alignment/sight';
import type { Building, Peak } from '../../api/features';
import { courseBetween } from '../../geo/geodesy';
import type { LatLon, Subject } from '../../geo/place';
import type { Observer } from '../../sky/bodies';
import type { Direction } from '../../sky/direction';
import { portion } from '../../work/portion';
import type { Steps } from '../../work/steps';
import { HORIZON_REACH_M } from '../blocks';
import { profileAt } from '../profile';
import { eyeAt, HORIZON_RAY_COUNT, traceHorizon, type Skyline, type Standpoint } from '../skyline';
import { heightAt, type Terrain } from '../terrain';
import { mergeRooflines, traceRooflines, type Roofline } from './rooflines';
import { findVisiblePeaks, type VisiblePeak } from './visiblePeaks';

const SKYLINE_OPTIONS = {
  bandEdgesM: [700, 1700, 3200, 5500, 10_000, 18_000, 32_000, HORIZON_REACH_M],
  areBandsCumulative: true,
};

/** The bare terrain as seen from one place. */
export interface TerrainView extends Skyline {
  terrain: Terrain;
  eye: PointInAir;
  observer: Observer;
}

/** All that stands around a place, as seen from it. */
export interface Panorama {
  /** `elevationM` is the ground height, and null if that is unknown. */
  observer: Observer;
  /** False means that the skyline is a level line at 0°, for lack of data. */
  hasTerrain: boolean;
  /** Terrain and buildings together. Read it with `profileAt`. */
  horizonDeg: Float32Array;
  /** The terrain's skyline out to each of several distances, nearest first. */
  bandsDeg: Float32Array[];
  rooflines: Roofline[];
  peaks: VisiblePeak[];
  /** At elevation 0 if the ground under the subject is unknown. */
  subject: Direction | null;
}

export interface PanoramaFeatures {
  buildings: Building[];
  peaks?: Peak[];
  subject?: Subject;
}

function getLevelDirection(from: LatLon, to: LatLon): Direction {
  return { azimuthDeg: courseBetween(from, to).azimuthDeg, elevationDeg: 0 };
}

function getSubjectDirection({ terrain, eye }: TerrainView, subject: Subject): Direction {
  const groundM = heightAt(terrain, subject);
  if (groundM === null) return getLevelDirection(eye, subject);
  return sightBetween(eye, { ...subject, altitudeM: groundM + (subject.heightM ?? 0) });
}

/** Null if the ground at `place` is unknown. */
export function* traceTerrainView(terrain: Terrain, place: Standpoint): Steps<TerrainView | null> {
  const eye = eyeAt(terrain, place);
  if (!eye) return null;
  const elevationM = place.elevationM ?? heightAt(terrain, place);
  const observer = { lat: place.lat, lon: place.lon, elevationM };
  return { ...(yield* traceHorizon(terrain, eye, SKYLINE_OPTIONS)), terrain, eye, observer };
}

/** Separate from `traceTerrainView` because map features arrive later than heights. */
export function* buildPanorama(view: TerrainView, features: PanoramaFeatures): Steps<Panorama> {
  const { terrain, eye, observer, bandsDeg } = view;
  const { buildings, peaks = [], subject } = features;
  const rooflines = yield* portion(traceRooflines(terrain, eye, buildings), 0, 0.5);
  const horizonDeg = mergeRooflines(view.horizonDeg, rooflines);
  const peaksOverTerrain = yield* portion(
    findVisiblePeaks(terrain, eye, horizonDeg, peaks),
    0.5,
    1,
  );
  const isBehindBuilding = ({ azimuthDeg }: Direction) =>
    profileAt(horizonDeg, azimuthDeg) > profileAt(view.horizonDeg, azimuthDeg);
  return {
    observer,
    hasTerrain: true,
    horizonDeg,
    bandsDeg,
    rooflines,
    peaks: peaksOverTerrain.filter((peak) => !isBehindBuilding(peak)),
    subject: subject ? getSubjectDirection(view, subject) : null,
  };
}

export function createLevelPanorama(place: Standpoint, subject?: Subject): Panorama {
  const horizonDeg = new Float32Array(HORIZON_RAY_COUNT);
  return {
    observer: { lat: place.lat, lon: place.lon, elevationM: place.elevationM ?? null },
    hasTerrain: false,
    horizonDeg,
    bandsDeg: [horizonDeg],
    rooflines: [],
    peaks: [],
    subject: subject ? getLevelDirection(place, subject) : null,
  };
}
