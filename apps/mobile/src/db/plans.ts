import type { Place } from '@fellglow/core/geo/place';
import { asc, eq } from 'drizzle-orm';
import type { Queryable } from './database';
import { plans, type Plan, type PlanDraft } from './schema/plans';

/** In the order in which they are to be shot. */
export function listPlans(db: Queryable): Promise<Plan[]> {
  return db.select().from(plans).orderBy(asc(plans.dateTime)).all();
}

export async function findPlan(db: Queryable, id: string): Promise<Plan | null> {
  return (await db.select().from(plans).where(eq(plans.id, id)).get()) ?? null;
}

export function insertPlan(db: Queryable, plan: Plan): Promise<Plan> {
  return db.insert(plans).values(plan).returning().get();
}

export type PlanChanges = Pick<Plan, 'id'> & Partial<PlanDraft>;

export async function updatePlan(db: Queryable, { id, ...changes }: PlanChanges): Promise<void> {
  await db.update(plans).set(changes).where(eq(plans.id, id));
}

export async function deletePlan(db: Queryable, id: string): Promise<void> {
  await db.delete(plans).where(eq(plans.id, id));
}

/** Where the plan's photographer stands, facing as the camera does. */
export function placeOfPlan(plan: PlanDraft): Place {
  const { subjectLat, subjectLon } = plan;
  const hasSubject = subjectLat !== null && subjectLon !== null;
  return {
    name: plan.photographerName,
    lat: plan.photographerLat,
    lon: plan.photographerLon,
    elevationM: plan.photographerGroundM,
    zone: plan.zone,
    viewAzimuthDeg: plan.cameraAzimuth,
    subject: hasSubject
      ? { lat: subjectLat, lon: subjectLon, heightM: plan.subjectHeightM }
      : undefined,
  };
}
