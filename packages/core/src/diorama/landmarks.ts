import { getTopPoint, type Endpoints } from '../alignment/shot';
import type { Peak } from '../api/features';
import { courseBetween, roughDistanceM } from '../geo/geodesy';
import { traceLineOfSight } from '../terrain/sightLine';
import { heightAt } from '../terrain/terrain';
import type { Steps } from '../work/steps';
import type { PolarPoint, Surface } from './surface';

/** A peak this near the photographer or the subject already has their label. */
const SAME_PEAK_RADIUS_M = 400;
/** Grid cells spread a summit's height to its shoulders, which must not hide it. */
const SUMMIT_TOLERANCE_M = 15;

/** A labelled point of the scene. */
export interface Landmark extends PolarPoint {
  id: string;
  kind: 'photographer' | 'subject' | 'peak';
  name: string | null;
}

/** The subject is level with the lens if either ground height is unknown. */
export function listEndpointLandmarks(
  { ground }: Surface,
  { photographer, subject }: Endpoints,
): Landmark[] {
  const eyeM = ground.eye.altitudeM;
  const landmarks: Landmark[] = [
    {
      id: 'photographer',
      kind: 'photographer',
      name: photographer.name,
      azimuthDeg: 0,
      distanceM: 0,
      altitudeM: eyeM,
    },
  ];
  if (subject) {
    const top = photographer.elevationM === null ? null : getTopPoint(subject);
    landmarks.push({
      id: 'subject',
      kind: 'subject',
      name: subject.name,
      ...courseBetween(photographer, subject),
      altitudeM: top?.altitudeM ?? eyeM,
    });
  }
  return landmarks;
}

/** Highest first: the peaks within the model's reach, or those that the lens can see. */
export function* listPeakLandmarks(
  { ground, cut }: Surface,
  { photographer, subject }: Endpoints,
  peaks: Peak[],
): Steps<Landmark[]> {
  if (ground.isLevel) return [];
  const landmarks: Landmark[] = [];
  for (const [index, peak] of peaks.entries()) {
    yield index / peaks.length;
    const altitudeM = heightAt(ground.terrain, peak);
    const distanceM = roughDistanceM(photographer, peak);
    if (altitudeM === null || distanceM < SAME_PEAK_RADIUS_M) continue;
    if (subject && roughDistanceM(subject, peak) < SAME_PEAK_RADIUS_M) continue;
    const summit = { ...peak, altitudeM: altitudeM + SUMMIT_TOLERANCE_M };
    const isShown = cut
      ? distanceM < cut.distanceM + cut.radiusM
      : traceLineOfSight(ground.terrain, ground.eye, summit)?.isClear;
    if (!isShown) continue;
    const { id, name } = peak;
    landmarks.push({ id, kind: 'peak', name, ...courseBetween(photographer, peak), altitudeM });
  }
  return landmarks.sort((a, b) => b.altitudeM - a.altitudeM);
}
