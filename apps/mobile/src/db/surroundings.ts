import { positionKey } from '@fellglow/core/geo/place';
import type { Standpoint } from '@fellglow/core/terrain/skyline';
import { SURROUNDINGS_VERSION, type Surroundings } from '@fellglow/core/terrain/surroundings';
import { surroundingsSchema } from '@fellglow/core/terrain/surroundingsSchema';
import { desc, eq } from 'drizzle-orm';
import type { Queryable } from './database';
import { surroundings } from './schema/surroundings';

export interface Survey {
  summary: Surroundings;
  missingTiles: number;
}

export function surveyKey(place: Standpoint): string {
  return `${positionKey(place)},${place.elevationM ?? 'ground'}`;
}

/** A damaged row, or one from another version, counts as none. */
export async function readSurvey(db: Queryable, place: Standpoint): Promise<Survey | null> {
  try {
    const row = await db
      .select()
      .from(surroundings)
      .where(eq(surroundings.key, surveyKey(place)))
      .get();
    if (row?.version !== SURROUNDINGS_VERSION) return null;
    return {
      summary: surroundingsSchema.parse(JSON.parse(row.summary)),
      missingTiles: row.missingTiles,
    };
  } catch {
    return null;
  }
}

export async function writeSurvey(db: Queryable, place: Standpoint, survey: Survey, nowMs: number) {
  const row = {
    version: SURROUNDINGS_VERSION,
    missingTiles: survey.missingTiles,
    computedAt: nowMs,
    summary: JSON.stringify(survey.summary),
  };
  await db
    .insert(surroundings)
    .values({ key: surveyKey(place), ...row })
    .onConflictDoUpdate({ target: surroundings.key, set: row });
}

/** Newest first. */
export async function listSurveyKeys(db: Queryable): Promise<string[]> {
  const { key, computedAt } = surroundings;
  const rows = await db.select({ key }).from(surroundings).orderBy(desc(computedAt)).all();
  return rows.map((row) => row.key);
}

export async function deleteSurvey(db: Queryable, key: string) {
  await db.delete(surroundings).where(eq(surroundings.key, key));
}
