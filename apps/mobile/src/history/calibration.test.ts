import { expect, test, vi } from 'vitest';
import {
  createAfterglowSnapshot,
  createHistoryRuntime,
  NIGHT_MS,
  NOON_MS,
} from '../../test/historyFixtures';
import { loadCalibration } from './calibration';
import { judgeSnapshot } from './mutations';

vi.mock('expo-crypto', () => import('node:crypto'));

const snapshot = createAfterglowSnapshot();

test('a "no" after the event lowers later chances', async () => {
  const runtime = await createHistoryRuntime(NIGHT_MS);
  await judgeSnapshot(runtime, { snapshot, outcome: 'no' });
  expect((await loadCalibration(runtime)).afterglow).toBeLessThan(0);
});

test('a judgement made before the event does not calibrate', async () => {
  const runtime = await createHistoryRuntime(NOON_MS);
  await judgeSnapshot(runtime, { snapshot, outcome: 'no' });
  runtime.setNow(NIGHT_MS);
  expect(await loadCalibration(runtime)).toEqual({});
});

test('an early judgement calibrates once it is confirmed after the event', async () => {
  const runtime = await createHistoryRuntime(NOON_MS);
  await judgeSnapshot(runtime, { snapshot, outcome: 'yes' });
  runtime.setNow(NIGHT_MS);
  await judgeSnapshot(runtime, { snapshot, outcome: 'yes' });
  expect((await loadCalibration(runtime)).afterglow).toBeGreaterThan(0);
});
