import type { Camera } from '../camera/lens';
import type { Place } from '../geo/place';
import type { Body } from '../sky/bodies';
import type { Direction } from '../sky/direction';
import type { Placement } from './placement';
import type { AlignmentQuery, Site } from './query';
import { sightBetween, type PointInAir, type Sight } from './sight';

/** One end of a sight line. `elevationM` is its ground above sea level, null if unknown. */
export interface Endpoint extends Pick<Place, 'name' | 'lat' | 'lon' | 'elevationM' | 'zone'> {
  /** Of the lens, or of the subject's top, above that ground. */
  heightM: number;
}

export interface Endpoints {
  photographer: Endpoint;
  subject: Endpoint | null;
}

export interface AlignmentSearch extends Endpoints {
  query: AlignmentQuery;
  /** Null unless both ranges of `query` are centred on the subject. */
  placement: Placement | null;
}

/** Everything needed to restore one photograph's set-up. */
export interface Shot extends Endpoints {
  timeMs: number;
  body: Body | null;
  camera: Camera;
  /** The direction of the frame's centre. */
  aim: Direction;
}

export function createEndpoint(place: Place, heightM: number): Endpoint {
  const { name, lat, lon, elevationM, zone } = place;
  return { name, lat, lon, elevationM, zone, heightM };
}

/** The lens or the subject's top. Null if the ground height is unknown. */
export function getTopPoint({ lat, lon, elevationM, heightM }: Endpoint): PointInAir | null {
  return elevationM === null ? null : { lat, lon, altitudeM: elevationM + heightM };
}

export function getSite(endpoint: Endpoint): Site {
  const { lat, lon, zone } = endpoint;
  return { lat, lon, zone, elevationM: getTopPoint(endpoint)?.altitudeM ?? null };
}

/** From the lens to the subject's top. Null without a subject or with an unknown ground height. */
export function getSubjectSight({ photographer, subject }: Endpoints): Sight | null {
  const eye = getTopPoint(photographer);
  const top = subject && getTopPoint(subject);
  return eye && top && sightBetween(eye, top);
}
