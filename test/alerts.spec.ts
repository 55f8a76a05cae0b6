import { getButton } from './support/locators';
import { expect, test } from './support/test';

const NORTH_RIDGE = { id: 'north-ridge', name: 'North Ridge', lat: 37.5921, lon: -105.1655 };
const NEW_ALERT_PATH = '/alerts/edit?spot=north-ridge&condition=cloudInversion';

// Wide enough for the dev panel, which shows the notifier's log, to be beside the app.
test.use({ viewport: { width: 920, height: 844 } });

const getNotifications = (page) => page.getByTestId('notification-record');

/** The default scenario has one inversion at North Ridge, on the next morning. */
async function createInversionAlert(page, app, switches) {
  await app.open('/alerts', { seed: { spots: [NORTH_RIDGE] }, showsPanel: true, ...switches });
  await expect(getButton(page, 'Add an alert')).toBeVisible();
  await app.navigate(NEW_ALERT_PATH);
  await expect(page.getByText('1 match in the next 72 hours')).toBeVisible({ timeout: 60_000 });
  await getButton(page, 'Save').click();
  await expect(page.getByText('Last checked just now')).toBeVisible();
}

async function runBackgroundRefresh(page, expectedRunCount) {
  await getButton(page, 'Run background refresh').click();
  await expect(page.getByText(`Background runs: ${expectedRunCount}`)).toBeVisible();
}

test('check 10: two background refreshes for the same event produce one notification', async ({
  page,
  app,
}) => {
  // Denied at first, so that the foreground refresh after saving delivers nothing.
  await createInversionAlert(page, app, { notifications: 'denied' });
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await expect(getNotifications(page)).toHaveCount(0);

  await app.set({ notifications: 'granted' });
  await runBackgroundRefresh(page, 1);
  await expect(getNotifications(page)).toHaveCount(1);

  const forecastRequest = page.waitForRequest(/\/forecast$/);
  await app.set({ now: '2027-10-21T23:40:00Z' });
  await runBackgroundRefresh(page, 2);
  await forecastRequest;
  await expect(getNotifications(page)).toHaveText([/^Cloud inversion · North Ridge/]);
});

test('a tap on a notification opens its Condition Detail from a cold start', async ({
  page,
  app,
}) => {
  await createInversionAlert(page, app, { notifications: 'undetermined' });
  await getButton(page, 'Tap at next start').click();
  await app.goto('/');
  await expect(page.getByRole('heading', { name: 'Cloud inversion', exact: true })).toBeVisible();
  await expect(page).toHaveURL(/\/condition\/cloudInversion\?.*date=2027-10-22/);
});

test('two days later Alerts shows its last check, and Check now fires no past event', async ({
  page,
  app,
}) => {
  await createInversionAlert(page, app, { notifications: 'denied' });
  await page.route('**/forecast', (route) => route.abort());
  await app.set({ now: '2027-10-23T22:00:00Z', notifications: 'granted', scenario: 'greyWeek' });
  await app.restart();
  await expect(page.getByText('Last checked 2 days ago')).toBeVisible();
  await expect(page.getByText('1 spot couldn’t be checked')).toBeVisible();

  await page.unroute('**/forecast');
  await getButton(page, 'Check now').click();
  await expect(page.getByText('Last checked just now')).toBeVisible();
  await expect(getNotifications(page)).toHaveCount(0);
});

test('an alert keeps its edits through switching off, deletion and undo', async ({ page, app }) => {
  await createInversionAlert(page, app);
  await getButton(page, 'Edit Cloud inversion').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Sea of cloud');
  await page.getByRole('slider', { name: 'Minimum confidence' }).press('ArrowLeft');
  await getButton(page, 'Save').click();
  await page.getByRole('switch', { name: 'Sea of cloud' }).click();
  await expect(page.getByText('All alerts are off')).toBeVisible();

  await getButton(page, 'Edit Sea of cloud').click();
  await getButton(page, 'Delete alert').click();
  await expect(page.getByRole('heading', { name: 'Let Fellglow watch the sky' })).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(page.getByTestId('alert-card')).toContainText('North Ridge · from 55%');
  await expect(page.getByRole('switch', { name: 'Sea of cloud' })).not.toBeChecked();
});
