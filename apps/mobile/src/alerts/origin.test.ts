import { expect, test } from 'vitest';
import { clearDatabase } from '@/userData/userData';
import { testRuntime } from '../../test/testRuntime';
import { readPosition } from './origin';

const POSITION = { lat: 47.12345, lon: 11.23456 };

function createPositionRuntime(current) {
  return testRuntime({
    position: { permission: async () => 'granted', current },
    clock: { nowMs: () => 5 },
  });
}

test('a fix is stored as the last position', async () => {
  const runtime = await createPositionRuntime(async () => POSITION);
  await readPosition(runtime);
  expect(runtime.settings.getState().lastPosition).toEqual({ ...POSITION, seenAtMs: 5 });
});

test('a fix that arrives after the database was cleared is not stored', async () => {
  const runtime = await createPositionRuntime(() => clearDatabase(runtime).then(() => POSITION));
  await readPosition(runtime);
  expect(runtime.settings.getState().lastPosition).toBeNull();
});
