import { CONDITION_IDS } from '@fellglow/core/conditions/ids';
import { common } from '../apps/mobile/src/i18n/en/common';
import { SCENARIOS } from '../dev/shared/scenarios';
import { expect, test } from './support/test';

test('check 3: each badge shows a time and a band with low ≤ high', async ({ app, page }) => {
  await app.open('/conditions');
  await expect(page.getByText('Over the skyline')).toBeVisible();
  const badges = page.getByTestId('badge');
  await expect(badges.nth(3)).toBeVisible();

  for (const text of await badges.allInnerTexts()) {
    expect(text).toMatch(/\d\d:\d\d/);
    const [, low, high] = text.match(/(\d+)–(\d+)%/).map(Number);
    expect(low).toBeLessThanOrEqual(high);
    expect(high).toBeGreaterThanOrEqual(20);
  }
});

test('check 6: airplane mode shows the cached forecast until the cache is cleared', async ({
  app,
  page,
}) => {
  await app.open('/conditions');
  await expect(page.getByTestId('badge').first()).toBeVisible();

  await app.setAirplaneMode(true);
  await app.set({ now: '2027-10-23T03:40:00Z' });
  await app.restart();
  await expect(page.getByText(/stored forecast, as of Thu 21 Oct 15:4\d/)).toBeVisible();
  await expect(page.getByTestId('badge').first()).toBeVisible();

  await app.navigate('/settings');
  await page.getByRole('button', { name: 'Clear forecast cache' }).click();
  await expect(page.getByText(/cleared/i)).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByText('No forecast offline')).toBeVisible();
  await expect(page.getByTestId('day-card')).toContainText('Sunrise, sunset07:16');
});

test('a refusing server leaves the stored forecast on screen', async ({ app, page }) => {
  await app.open('/conditions');
  await expect(page.getByTestId('badge').first()).toBeVisible();

  await app.set({ now: '2027-10-22T00:00:00Z', fault: '503' });
  await app.restart();
  await expect(page.getByText(/Couldn’t refresh.*as of 15:4\d/)).toBeVisible();
  await expect(page.getByTestId('badge').first()).toBeVisible();
});

test('a grey week gives a reason for each of the 16 conditions', async ({ app, page }) => {
  await app.open('/conditions', { scenario: 'greyWeek' });
  await expect(page.getByRole('heading', { name: 'Sleep in' })).toBeVisible();
  await page.getByRole('button', { name: 'Not expected' }).click();
  const explained = page
    .getByTestId('absence')
    .filter({ hasText: /(Unlikely|Not possible here): \w/ });
  await expect(explained).toHaveCount(16);
});

for (const scenario of CONDITION_IDS) {
  const conditionName = common.conditionName[scenario];
  test(`shows a badge for ${conditionName}`, async ({ app, page }) => {
    const { place, now } = SCENARIOS[scenario];
    await app.open(`/conditions?lat=${place.lat}&lon=${place.lon}`, { scenario, now });
    await expect(page.getByText('Over the skyline')).toBeVisible();
    await expect(
      page.getByTestId('badge').filter({ hasText: conditionName }).first(),
    ).toBeVisible();
  });
}
