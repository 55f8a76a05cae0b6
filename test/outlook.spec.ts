import { expect, test } from './support/test';

/** Thursday 20:30, on the evening before the default scenario's inversion. */
const EVENING = '2027-10-22T02:30:00Z';
const NORTH_RIDGE = { name: 'North Ridge', lat: 37.5921, lon: -105.1655, travelMinutes: 95 };
const LA_VETA_PASS = { name: 'La Veta Pass', lat: 37.6158, lon: -105.1875 };

test('in an inversion, Outlook ranks the spot above the cloud first', async ({ page, app }) => {
  await app.open('/spots', { now: EVENING, seed: { spots: [LA_VETA_PASS, NORTH_RIDGE] } });
  await expect(page.getByRole('heading', { name: 'Tomorrow’s dawn · Fri 22' })).toBeVisible();
  const leadCard = page.getByRole('button', {
    name: /^North Ridge Go Cloud inversion.*Leave by.*m above the cloud/,
  });
  const valleyRow = page.getByRole('button', { name: /^La Veta Pass.*In or under the cloud/ });
  await expect(leadCard).toBeVisible({ timeout: 60_000 });
  await expect
    .poll(async () => (await valleyRow.boundingBox()).y - (await leadCard.boundingBox()).y)
    .toBeGreaterThan(0);
});

test('Outlook asks before it loads more than 50 spots', async ({ page, app }) => {
  const spots = Array.from({ length: 53 }, (_, index) => ({
    name: `Spot ${index}`,
    lat: 37 + index / 50,
    lon: -105,
  }));
  await page.route('**/forecast', (route) => route.abort());
  await app.open('/spots', { seed: { spots } });
  await page.getByRole('button', { name: 'Show all three days' }).click();
  await expect(page.getByText('50 spots have no forecast.')).toBeVisible({ timeout: 60_000 });
  await expect(page.getByRole('button', { name: 'Spot 0: No data' })).toBeVisible();

  await page.getByRole('button', { name: 'Check 3 more' }).click();
  await expect(page.getByText('53 spots have no forecast.')).toBeVisible();
});

test('Outlook keeps a judged event’s band after a refresh', async ({ page, app }) => {
  await app.open('/spots', { now: EVENING, seed: { spots: [NORTH_RIDGE] } });
  const leadCard = page.getByRole('button', { name: /^North Ridge Go Cloud inversion/ });
  await leadCard.click({ timeout: 60_000 });
  await page.getByRole('radio', { name: 'Yes' }).click();
  await expect(page.getByText(/^Kept as you judged it/)).toBeVisible();
  const [expectedBand] = (await page.getByTestId('band').innerText()).match(/\d+–\d+%/);

  await app.set({ scenario: 'cloudInversion', now: '2027-10-22T09:00:00Z' });
  await app.goto('/spots');
  await expect(page.getByText(/stored for use offline, until Mon 25/)).toBeVisible();
  await expect(leadCard).toContainText(expectedBand);
});
