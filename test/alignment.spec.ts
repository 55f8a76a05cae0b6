import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expect, test } from './support/test';

const TYROL_FORM = '/alignment?lat=47.1&lon=11.2&name=Tyrol';
const NEW_YEAR = '2027-01-01T12:00:00Z';

async function searchRanges(page: Page, [azMin, azMax]: string[], [elMin, elMax]: string[]) {
  await page.getByLabel('Azimuth from').fill(azMin);
  await page.getByLabel('Azimuth to', { exact: true }).fill(azMax);
  await page.getByLabel('Elevation from').fill(elMin);
  await page.getByLabel('Elevation to', { exact: true }).fill(elMax);
  await page.getByRole('button', { name: 'Find alignments' }).click();
}

test('check 7: moon alignments appear without network and open in the Diorama', async ({
  app,
  page,
}) => {
  await app.open(TYROL_FORM, { now: NEW_YEAR });
  await app.setAirplaneMode(true);

  await page.getByRole('radio', { name: 'Moon', exact: true }).click();
  await page.getByRole('radio', { name: '1 year' }).click();
  await searchRanges(page, ['120', '125'], ['2', '6']);
  await expect(page.getByRole('heading', { name: '40 matches' })).toBeVisible();

  await page.getByRole('button', { name: /^Sort/ }).click();
  await page.getByRole('radio', { name: 'By date' }).click();
  await page.getByRole('button', { name: /^Sat 2 Jan 2027 \D+ 03:38/ }).click();

  await expect(page.getByRole('heading', { name: 'Diorama' })).toBeVisible();
  await expect(page.getByTestId('shared-time')).toHaveText(/^03:38:/);
  await expect(page.getByText('Match 1 of 40')).toBeVisible();
  await expect(page.getByText('Tyrol · Flat horizon')).toBeVisible();
  const moonInRanges = /Moon at azimuth 12[0-4]\.\d°, elevation [2-5]\.\d°/;
  await expect(page.getByRole('img', { name: moonInRanges })).toBeVisible();

  await page.getByRole('button', { name: 'Next match' }).click();
  await expect(page.getByText('Match 2 of 40')).toBeVisible();
});

test('an invalid range shows its error and keeps the input', async ({ app, page }) => {
  await app.open(TYROL_FORM, { now: NEW_YEAR });
  await searchRanges(page, ['120,5', '400'], ['2', '6']);

  await expect(page.getByText('Enter a number from 0° to 360°.')).toBeVisible();
  await expect(page.getByLabel('Azimuth from')).toHaveValue('120,5');
});

test('a search without results offers to include its nearest miss', async ({ app, page }) => {
  await app.open(TYROL_FORM, { now: NEW_YEAR });
  await page.getByRole('radio', { name: 'Sun', exact: true }).click();
  await searchRanges(page, ['50', '52'], ['1', '2']);

  await expect(page.getByText(/too far right\. Widen the azimuth range/)).toBeVisible();
  await page.getByRole('button', { name: 'Loosen and search again' }).click();
  await expect(page.getByRole('img', { name: /^The frame .* 2\d Jun 2027/ })).toBeVisible();
});

test('a result is saved as a plan', async ({ app, page }) => {
  await app.open('/alignment', { seed: { spots: 'sample' } });
  await page.getByRole('button', { name: 'Find alignments' }).click();
  await page.getByRole('button', { name: 'Save plan' }).click();
  await page.getByLabel('Name').fill('Moonset on Blanca');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Show', exact: true }).click();

  await expect(page.getByText('Moonset on Blanca')).toBeVisible();
});

test('all results are exported as a calendar file', async ({ app, page }) => {
  // Refraction depends on the height, which would otherwise depend on whether terrain has loaded.
  await app.open(`${TYROL_FORM}&elevation=0`, { now: NEW_YEAR });
  await searchRanges(page, ['120', '125'], ['2', '6']);
  await page.getByRole('button', { name: 'Add to calendar' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'All 40 matches' }).click();

  const calendar = await readFile(await (await download).path(), 'utf8');
  expect(calendar.match(/BEGIN:VEVENT/g)).toHaveLength(40);
  expect(calendar).toContain('DTSTART:20270102T0231');
});

test("a point picked on a standing line becomes the photographer's place", async ({
  app,
  page,
}) => {
  await app.open('/alignment', { seed: { spots: 'sample' }, now: '2027-09-23T08:00:00Z' });
  await page.getByRole('radio', { name: 'Where do I stand?' }).click();
  await page.getByRole('radio', { name: 'Sun', exact: true }).click();
  await page.getByRole('button', { name: 'Find places to stand' }).click();
  await expect(page.getByRole('radio', { name: /^Thu 23 Sep · Sunrise/ })).toBeChecked();

  // The map is centred on the 30 km line. The click is retried until the line has been drawn.
  const distance = page.getByRole('slider', { name: 'Distance from the subject' });
  await expect(distance).not.toHaveAttribute('aria-valuetext', /^1[45]/);
  await expect(async () => {
    await page.getByRole('group', { name: /^Map of the standing lines/ }).click();
    await expect(distance).toHaveAttribute('aria-valuetext', /^1[45]/, { timeout: 1000 });
  }).toPass();
  await page.getByRole('button', { name: 'Stand here' }).click();

  await expect(page.getByRole('img', { name: /line of sight\. 1[45]/ })).toBeVisible();
  await page.getByRole('button', { name: 'Find alignments' }).click();
  await expect(page.getByRole('img', { name: /^The frame .* Thu 23 Sep 2027/ })).toBeVisible();
});
