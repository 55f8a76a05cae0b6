import { expect, test } from 'vitest';
import { createAlertFixture } from '../../test/alertFixtures';
import { listAlerts, updateAlert } from './alerts';
import { deleteSpots, restoreSpots } from './spots';

async function readSpotIds(db) {
  const [alert] = await listAlerts(db);
  return alert.spotIds.sort();
}

test('deleting a spot removes it from its alerts', async () => {
  const { db } = (await createAlertFixture({ spotCount: 2 })).runtime;
  await deleteSpots(db, ['spot-0']);
  expect(await readSpotIds(db)).toEqual(['spot-1']);
});

test('restoring a spot puts it back and keeps an edit made in between', async () => {
  const { db } = (await createAlertFixture({ spotCount: 3 })).runtime;
  const deletion = await deleteSpots(db, ['spot-0']);
  await updateAlert(db, 'alert', { spotIds: ['spot-2'] });
  await restoreSpots(db, deletion);
  expect(await readSpotIds(db)).toEqual(['spot-0', 'spot-2']);
});
