import { readdirSync } from 'node:fs';
import { DAY_MS } from '@fellglow/core/time/durations';
import { DEFAULT_NOW } from './support/app';
import { expect, test } from './support/test';

const EXPIRED_TRIAL = { trialStartMs: Date.parse(DEFAULT_NOW) - 15 * DAY_MS };

/** The URL path of each route file, without layouts and special files such as `+not-found`. */
function listRoutePaths() {
  return readdirSync('apps/mobile/app', { recursive: true, encoding: 'utf8' })
    .map((file) => `/${file.replaceAll('\\', '/')}`)
    .filter((file) => file.endsWith('.tsx') && !/\/[_+]/.test(file))
    .map((file) => file.replace(/\/\(\w+\)/g, '').replace(/(\/index)?\.tsx$/, '') || '/')
    .map((path) => path.replace(/\[.+?\]/g, 'afterglow'));
}

const getPaywallHeading = (page) => page.getByRole('heading', { name: 'A year of good light' });

test('check 11: the Map shows the Paywall 15 days after the trial started', async ({
  app,
  page,
}) => {
  await app.open('/map', EXPIRED_TRIAL);
  await expect(getPaywallHeading(page)).toBeVisible();
  await expect(page.getByText('Your 14-day trial has ended.')).toBeVisible();
  await expect(page.getByText('$39.99')).toBeVisible();
  await expect(page.getByRole('tablist')).toHaveCount(0);
});

test('an expired trial gates each route except Settings', async ({ app, page }) => {
  const featurePaths = listRoutePaths().filter((path) => !/^\/(settings|paywall)/.test(path));
  expect(featurePaths).toEqual(expect.arrayContaining(['/', '/map', '/conditions']));
  await app.open('/settings', EXPIRED_TRIAL);

  for (const path of featurePaths) {
    await test.step(path, async () => {
      await app.navigate(path);
      await expect(getPaywallHeading(page)).toBeVisible();
      await page.evaluate(() => fellglowDev.router.dismissAll());
      await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
      await expect(getPaywallHeading(page)).toBeHidden();
    });
  }
});

test('the Paywall stays until a purchase succeeds, then opens the linked screen', async ({
  app,
  page,
}) => {
  const subscribeButton = page.getByRole('button', { name: 'Subscribe' });
  await app.open('/conditions', { ...EXPIRED_TRIAL, store: 'unreachable' });
  await expect(page.getByRole('status')).toContainText('The store can’t be reached');

  await app.set({ store: 'cancels' });
  await subscribeButton.click();
  await expect(page.getByRole('status')).toContainText('Purchase cancelled');
  await page.getByRole('button', { name: 'Restore purchase' }).click();
  await expect(page.getByRole('status')).toContainText('No subscription found');

  await app.set({ store: 'fails' });
  await subscribeButton.click();
  await expect(page.getByRole('status')).toContainText('That didn’t go through');

  await app.set({ store: 'sells' });
  await subscribeButton.click();
  await expect(page.getByRole('tab', { name: 'Conditions', selected: true })).toBeVisible();
});
