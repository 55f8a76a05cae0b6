import { readFile } from 'node:fs/promises';
import { DAY_MS } from '@fellglow/core/time/durations';
import { DEFAULT_NOW } from './support/app';
import { expect, test } from './support/test';

async function saveBackup(page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save a backup' }).click();
  return readFile(await (await download).path());
}

async function chooseBackup(page, buttonName, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

async function deleteEverything(page) {
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
}

async function confirmRestore(page) {
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await expect(page.getByRole('alert')).toHaveText('Your backup is restored.');
}

test('backup, delete everything and restore give equal data and no new trial', async ({
  app,
  page,
}) => {
  await app.open('/settings', {
    seed: { spots: 'sample', settings: { units: 'imperial' } },
    trialStartMs: Date.parse(DEFAULT_NOW) - 15 * DAY_MS,
  });
  const backup = await saveBackup(page);
  const { settings, tables } = JSON.parse(backup);
  expect(tables.Spot).not.toEqual([]);

  await deleteEverything(page);
  await page.getByTestId('paywall').getByRole('button', { name: 'Settings' }).click();
  expect(JSON.parse(await saveBackup(page)).tables.Spot).toEqual([]);

  await chooseBackup(page, 'Restore a backup', backup);
  await confirmRestore(page);
  expect(JSON.parse(await saveBackup(page))).toMatchObject({ settings, tables });
  await expect(page.getByRole('radio', { name: 'Imperial' })).toBeChecked();
  await expect(page.getByTestId('settings')).toContainText('Your 14-day trial has ended.');
});

test('a truncated backup changes nothing and names the cause', async ({ app, page }) => {
  await app.open('/settings', { seed: { spots: 'sample' } });
  const backup = await saveBackup(page);

  await chooseBackup(page, 'Restore a backup', backup.subarray(0, -200));
  await expect(page.getByRole('heading', { name: 'The backup is cut off' })).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();

  expect(JSON.parse(await saveBackup(page)).tables).toEqual(JSON.parse(backup).tables);
});
