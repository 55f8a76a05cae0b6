import { getTopPoint, type Endpoints } from '@fellglow/core/alignment/shot';
import type { Ground } from '@fellglow/core/diorama/ground';
import type { Landmark } from '@fellglow/core/diorama/picture';
import { courseBetween, destination, roughDistanceM } from '@fellglow/core/geo/geodesy';
import type { VisiblePeak } from '@fellglow/core/terrain/panorama/visiblePeaks';
import { heightAt } from '@fellglow/core/terrain/terrain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { DioramaLocation } from './useDioramaLocation';

/** A peak this near the subject is the subject. */
const SAME_PEAK_RADIUS_M = 400;

function listPeakLandmarks(peaks: VisiblePeak[], { subject }: Endpoints, ground: Ground) {
  return peaks.flatMap(({ id, name, azimuthDeg, distanceM, elevationM }): Landmark[] => {
    const position = destination(ground.eye, azimuthDeg, distanceM);
    if (subject && roughDistanceM(subject, position) < SAME_PEAK_RADIUS_M) return [];
    const altitudeM = heightAt(ground.terrain, position) ?? elevationM;
    return [{ id, kind: 'peak', name, azimuthDeg, distanceM, altitudeM }];
  });
}

export function useLandmarks(
  { endpoints, panorama }: DioramaLocation,
  ground?: Ground,
): Landmark[] {
  const { t } = useTranslation(['diorama', 'terrain']);
  return useMemo(() => {
    if (!ground) return [];
    const { photographer, subject } = endpoints;
    const eyeM = ground.eye.altitudeM;
    const landmarks: Landmark[] = [
      {
        id: 'photographer',
        kind: 'photographer',
        name: photographer.name ?? t('viewpoint'),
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
        name: subject.name ?? t('terrain:target.subject'),
        ...courseBetween(photographer, subject),
        altitudeM: top?.altitudeM ?? eyeM,
      });
    }
    return [...landmarks, ...listPeakLandmarks(panorama?.peaks ?? [], endpoints, ground)];
  }, [endpoints, panorama, ground, t]);
}
