import { expect, test } from './support/test';

const runSql = (page, statement) =>
  page.evaluate((sql) => fellglowDev.runtime.db.run(sql), statement);

const updateSettings = (page, changes) =>
  page.evaluate((values) => fellglowDev.runtime.settings.update(values), changes);

test('a failed write tells the user and keeps the saved value', async ({ app, page }) => {
  await app.open('/settings', { seed: { settings: { units: 'imperial' } } });
  await runSql(page, 'pragma query_only = on');

  await page.getByRole('radio', { name: 'Metric' }).click();

  await expect(page.getByRole('alert')).toContainText('Couldn’t save that');
  await expect(page.getByRole('radio', { name: 'Imperial' })).toBeChecked();
});

test('a database from a newer release is refused', async ({ app, page }) => {
  await app.open('/settings');
  await runSql(page, 'pragma user_version = 999');

  await page.reload();

  await expect(
    page.getByRole('heading', { name: 'Your data needs a newer Fellglow' }),
  ).toBeVisible();
});

test('a screen that throws shows the error screen, and recovers on retry', async ({
  app,
  page,
}) => {
  await app.open('/settings');
  await updateSettings(page, { units: 'invalid' });
  await expect(page.getByRole('heading', { name: 'This screen ran into trouble' })).toBeVisible();

  await updateSettings(page, { units: 'metric' });
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a second tab says that the app is open elsewhere until the first closes', async ({
  app,
  page,
  context,
}) => {
  await app.open('/settings');
  const secondPage = await context.newPage();
  await secondPage.goto('/settings');
  await expect(
    secondPage.getByRole('heading', { name: 'Fellglow is open in another tab' }),
  ).toBeVisible();

  await page.close();
  await secondPage.getByRole('button', { name: 'Try again' }).click();

  await expect(secondPage.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
