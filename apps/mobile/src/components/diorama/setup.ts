import {
  createEndpoint,
  type AlignmentSearch,
  type Endpoints,
  type Shot,
} from '@fellglow/core/alignment/shot';
import { createOrbit, type Orbit } from '@fellglow/core/diorama/orbit';
import type { DioramaView } from '@fellglow/core/diorama/view';
import { courseBetween, type Course } from '@fellglow/core/geo/geodesy';
import { DEFAULT_EYE_HEIGHT_M, type Place } from '@fellglow/core/geo/place';

const DEFAULT_FOCAL_MM = { subject: 70, landscape: 24 };
const DEFAULT_ELEVATION_DEG = 6;

/** What the screen opens with. */
export interface DioramaSetup {
  endpoints: Endpoints;
  view: DioramaView;
  /** Without one, the screen shows the time that the terrain screens share. */
  timeMs?: number;
  search: AlignmentSearch | null;
}

export function getSubjectCourse({ photographer, subject }: Endpoints): Course | null {
  return subject && courseBetween(photographer, subject);
}

/** Opens in the orbit view if there is an `orbit`, and otherwise through the lens. */
export function createShotSetup(shot: Shot, orbit: Orbit | null): DioramaSetup {
  const { photographer, subject, timeMs, camera, aim, body } = shot;
  return {
    endpoints: { photographer, subject },
    timeMs,
    search: null,
    view: {
      mode: orbit ? 'orbit' : 'lens',
      orbit: orbit ?? createOrbit(aim.azimuthDeg, getSubjectCourse(shot)),
      camera,
      aim,
      body,
    },
  };
}

export function createPlaceSetup(place: Place, subjectName: string | null): DioramaSetup {
  const { subject, zone } = place;
  const endpoints = {
    photographer: createEndpoint(place, DEFAULT_EYE_HEIGHT_M),
    subject: subject
      ? { ...subject, name: subjectName, zone, elevationM: null, heightM: subject.heightM ?? 0 }
      : null,
  };
  const course = getSubjectCourse(endpoints);
  const middayAzimuthDeg = place.lat < 0 ? 0 : 180;
  const azimuthDeg = place.viewAzimuthDeg ?? course?.azimuthDeg ?? middayAzimuthDeg;
  const focalMm = subject ? DEFAULT_FOCAL_MM.subject : DEFAULT_FOCAL_MM.landscape;
  return {
    endpoints,
    search: null,
    view: {
      mode: 'orbit',
      orbit: createOrbit(azimuthDeg, course),
      camera: { sensor: 'fullFrame', orientation: 'landscape', focalMm },
      aim: subject ? 'subject' : { azimuthDeg, elevationDeg: DEFAULT_ELEVATION_DEG },
      body: null,
    },
  };
}
