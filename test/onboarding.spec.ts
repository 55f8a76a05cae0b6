import { expect, test } from './support/test';

test.use({ locale: 'de-DE' });

test('onboarding leads to the Map with location refused', async ({ app, page }) => {
  await app.open('/', { seed: null, position: 'denied' });
  await expect(page.getByRole('radio', { name: 'Deutsch' })).toBeChecked();
  await page.getByRole('radio', { name: 'English' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByRole('alert')).toContainText('Location is off');
  await page.getByRole('button', { name: 'Start my free trial' }).click();

  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
  await app.navigate('/settings');
  await expect(page.getByText('14 days of your trial are left.')).toBeVisible();
});
