import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expect, test } from './support/test';

const NORTH_RIDGE = { name: 'North Ridge', lat: 37.5921, lon: -105.1655 };
const GPX = `<gpx>
  <wpt lat="47.5576" lon="10.7498"><name>Castle</name></wpt>
  <wpt lat="58.886" lon="-3.431"><name>Sea &amp; Stack</name></wpt>
  <wpt lat="-33.8567" lon="151.2153"><name>Harbour</name></wpt>
  <wpt lat="" lon=""><name>Lost</name></wpt>
</gpx>`;

async function pickImportFile(page: Page, name: string, content: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import spots' }).click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

test('an import reports its counts and sends no request to the server', async ({ page, app }) => {
  const serverUrls: string[] = [];
  page.on('request', (request) => {
    if (/\/with\/.*\/(forecast|terrain|features)/.test(request.url()))
      serverUrls.push(request.url());
  });
  await app.open('/spots?segment=spots');
  await pickImportFile(page, 'pins.gpx', GPX);
  await page.getByRole('radio', { name: 'Skipped: 1' }).click();
  await expect(page.getByText('No position')).toBeVisible();

  await page.getByRole('button', { name: 'Add 3 spots' }).click();
  await expect(page.getByText('3 added, 0 already there, 1 skipped')).toBeVisible();
  await expect(page.getByTestId('list-row')).toContainText(['Castle', 'Sea & Stack', 'Harbour']);
  expect(serverUrls).toEqual([]);
});

test('with an expired trial, an exported file imports as already there', async ({ page, app }) => {
  await app.open('/settings', { seed: { spots: 'sample' }, entitlement: 'expired' });
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export spots as GPX' }).click();
  const exportedGpx = await readFile(await (await download).path(), 'utf8');

  await pickImportFile(page, 'export.gpx', exportedGpx);
  await expect(page.getByRole('radio', { name: 'New: 0' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Already there: 7' })).toBeVisible();
});

test('a restart during an import leaves all of its spots or none', async ({ page, app }) => {
  const rows = Array.from({ length: 10_000 }, (_, index) => `Pin ${index},${40 + index / 1000},10`);
  await app.open('/spots?segment=spots', { seed: { spots: [NORTH_RIDGE] } });
  await pickImportFile(page, 'pins.csv', ['name,lat,lon', ...rows].join('\n'));
  await page.getByRole('button', { name: 'Add 10,000 spots' }).click();
  await page.waitForFunction(() => {
    const isFinished = document.querySelector('[data-testid="toast"]') !== null;
    const progressBar = document.querySelector('[aria-label="Saving the spots"]');
    return isFinished || Number(progressBar?.ariaValueNow) >= 40;
  });

  await app.restart();
  await expect(page.getByRole('radio', { name: /^Spots \((1|10,001)\)$/ })).toBeVisible();
});
