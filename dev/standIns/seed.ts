import { zoneAt } from '@fellglow/core/geo/zone';
import { randomUUID } from 'expo-crypto';
import { insertPlan } from '@/db/plans';
import { spots } from '@/db/schema/spots';
import type { Runtime } from '@/runtime/runtime';
import { DEMO_PLACE } from '../shared/demoRegion';
import { SAMPLE_PLANS } from '../shared/samplePlans';
import { SAMPLE_SPOTS } from '../shared/sampleSpots';
import { seedHistory } from './seedHistory';
import { useSwitches, type Seed } from './switches';

export async function seedSpots({ db, services }: Runtime, wanted: Seed['spots'] = []) {
  const rows = (wanted === 'sample' ? SAMPLE_SPOTS : wanted).map((spot, index) => ({
    id: randomUUID(),
    type: 'other' as const,
    zone: zoneAt(spot),
    createdAt: services.clock.nowMs() - index,
    ...spot,
  }));
  for (let first = 0; first < rows.length; first += 500) {
    await db.insert(spots).values(rows.slice(first, first + 500));
  }
}

export async function seedPlans({ db, services }: Runtime, drafts: Seed['plans'] = []) {
  for (const draft of drafts === 'sample' ? SAMPLE_PLANS : drafts) {
    await insertPlan(db, { ...draft, id: randomUUID(), createdAt: services.clock.nowMs() });
  }
}

export async function applySeed(runtime: Runtime): Promise<void> {
  const { seed, trialStartMs } = useSwitches.getState();
  if (!seed) return;
  const nowMs = runtime.services.clock.nowMs();
  await seedSpots(runtime, seed.spots);
  await seedPlans(runtime, seed.plans);
  if (seed.history) await seedHistory(runtime);
  await runtime.settings.update({
    onboardedAt: nowMs,
    selectedPlace: DEMO_PLACE,
    ...seed.settings,
  });
  useSwitches.setState({ seed: null, trialStartMs: trialStartMs ?? nowMs });
}
