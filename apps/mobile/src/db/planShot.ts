import { createEndpoint, type Endpoint, type Shot } from '@fellglow/core/alignment/shot';
import { placeOfPlan } from './plans';
import type { PlanDraft } from './schema/plans';

export function createPlanDraft(
  shot: Shot,
  details: Pick<PlanDraft, 'name' | 'note' | 'orbit'>,
): PlanDraft {
  const { photographer, subject, aim } = shot;
  return {
    ...details,
    ...shot.camera,
    photographerLat: photographer.lat,
    photographerLon: photographer.lon,
    photographerName: photographer.name,
    photographerGroundM: photographer.elevationM,
    photographerHeightM: photographer.heightM,
    subjectLat: subject?.lat ?? null,
    subjectLon: subject?.lon ?? null,
    subjectName: subject?.name ?? null,
    subjectGroundM: subject?.elevationM ?? null,
    subjectHeightM: subject?.heightM ?? null,
    dateTime: shot.timeMs,
    zone: photographer.zone,
    cameraAzimuth: aim.azimuthDeg,
    cameraElevation: aim.elevationDeg,
    body: shot.body,
  };
}

function getPlanSubject(plan: PlanDraft): Endpoint | null {
  if (plan.subjectLat === null || plan.subjectLon === null) return null;
  return {
    name: plan.subjectName,
    lat: plan.subjectLat,
    lon: plan.subjectLon,
    elevationM: plan.subjectGroundM,
    heightM: plan.subjectHeightM ?? 0,
    zone: plan.zone,
  };
}

export function getPlanShot(plan: PlanDraft): Shot {
  const { focalMm, sensor, orientation } = plan;
  return {
    photographer: createEndpoint(placeOfPlan(plan), plan.photographerHeightM),
    subject: getPlanSubject(plan),
    timeMs: plan.dateTime,
    body: plan.body,
    camera: { focalMm, sensor, orientation },
    aim: { azimuthDeg: plan.cameraAzimuth, elevationDeg: plan.cameraElevation },
  };
}
