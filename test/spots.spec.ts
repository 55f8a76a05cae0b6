import type { Page } from '@playwright/test';
import { getButton, getTextbox } from './support/locators';
import { expect, test } from './support/test';

const NORTH_RIDGE = { name: 'North Ridge', lat: 37.5921, lon: -105.1655 };

const getRows = (page: Page) => page.getByTestId('list-row');

async function selectMenuItem(page: Page, rowName: string, itemLabel: string) {
  await getButton(page, `Options for ${rowName}`).click();
  await getButton(page, itemLabel).click();
}

test('check 1: a saved map point appears in Spots and persists after a restart', async ({
  page,
  app,
}) => {
  await app.open('/spots?segment=spots');
  await expect(page.getByRole('heading', { name: 'No spots yet' })).toBeVisible();

  await getButton(page, 'Find one on the map').click();
  await getButton(page, 'Open the map’s centre').click();
  await getButton(page, 'Save spot').click();
  await getTextbox(page, 'Name').fill('North Ridge');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit spot')).toBeVisible();

  await page.getByRole('tab', { name: 'Spots' }).click();
  await page.getByRole('radio', { name: 'Spots (1)' }).click();
  await expect(getRows(page)).toContainText(['North Ridge']);
  await app.restart();
  await expect(getRows(page)).toContainText(['North Ridge']);
});

test('check 2: Spot Detail shows a viewing direction set to 95°', async ({ page, app }) => {
  await app.open('/spots?segment=spots', { seed: { spots: [NORTH_RIDGE] } });
  await getRows(page).click();
  await getButton(page, 'Edit spot').click();
  await getTextbox(page, 'Viewing direction').fill('95');
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('spot-detail').getByText('95° E')).toBeVisible();
});

test('dragging the compass dial sets the viewing direction', async ({ page, app }) => {
  await app.open('/spot-edit?lat=37.5921&lon=-105.1655');
  const dial = page.getByRole('img', { name: /Compass dial/ });
  const { width } = (await dial.boundingBox())!;
  const ringInset = 22;

  await dial.hover({ position: { x: width / 2, y: ringInset } });
  await page.mouse.down();
  await dial.hover({ position: { x: width / 4, y: width / 4 } });
  await dial.hover({ position: { x: ringInset, y: width / 2 } });
  await page.mouse.up();
  await expect(getTextbox(page, 'Viewing direction')).toHaveValue('270');
});

test('undo restores a deleted spot', async ({ page, app }) => {
  await app.open('/spots?segment=spots', { seed: { spots: [NORTH_RIDGE] } });
  await selectMenuItem(page, 'North Ridge', 'Delete spot');
  await expect(page.getByRole('heading', { name: 'No spots yet' })).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getRows(page)).toContainText(['North Ridge']);
});

test('a renamed plan is listed under its new name', async ({ page, app }) => {
  await app.open('/spots?segment=plans', { seed: { plans: 'sample' } });
  await selectMenuItem(page, 'Moon on Blanca Peak', 'Rename or edit');
  await getTextbox(page, 'Name').fill('September moon');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('button', { name: /^September moon 06:58/ })).toBeVisible();
});

test('a list of 5,000 spots renders only the rows in view', async ({ page, app }) => {
  const spots = Array.from({ length: 5000 }, (_, index) => ({
    name: `Viewpoint ${index + 1}`,
    lat: 40 + index / 1000,
    lon: 10,
  }));
  await app.open('/spots?segment=spots', { seed: { spots } });
  await expect(getButton(page, 'Options for Viewpoint 1')).toBeVisible();
  expect(await getRows(page).count()).toBeLessThan(40);
});
