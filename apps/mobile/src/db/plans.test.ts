import { expect, test } from 'vitest';
import { memoryDatabase } from '../../test/memoryDatabase';
import { findPlan, insertPlan, listPlans, updatePlan } from './plans';
import { createPlanDraft, getPlanShot } from './planShot';

const SHOT = {
  photographer: { name: null, lat: 0, lon: 0, elevationM: null, heightM: 1.7, zone: 'UTC' },
  subject: null,
  timeMs: Date.UTC(2028, 7, 5),
  body: 'sun',
  camera: { focalMm: 400, sensor: 'apsC', orientation: 'portrait' },
  aim: { azimuthDeg: 0, elevationDeg: -0.5 },
};
const PLAN = {
  ...createPlanDraft(SHOT, { name: 'Sunrise', note: null, orbit: null }),
  id: 'a',
  createdAt: 0,
};

test('a stored plan restores its shot', async () => {
  const { db } = await memoryDatabase();
  await insertPlan(db, PLAN);
  expect(getPlanShot(await findPlan(db, PLAN.id))).toEqual(SHOT);
});

test('lists plans by shooting time', async () => {
  const { db } = await memoryDatabase();
  await insertPlan(db, PLAN);
  await insertPlan(db, { ...PLAN, id: 'b', dateTime: PLAN.dateTime - 1, createdAt: 1 });
  expect((await listPlans(db)).map(({ id }) => id)).toEqual(['b', 'a']);
});

test('an update changes only the given fields', async () => {
  const { db } = await memoryDatabase();
  await insertPlan(db, PLAN);
  await updatePlan(db, { id: PLAN.id, note: 'Bring the extender' });
  expect(await findPlan(db, PLAN.id)).toEqual({ ...PLAN, note: 'Bring the extender' });
});
