import type { Page } from '@playwright/test';
import { MAP_COLOURS } from '../apps/mobile/src/theme/mapColours';
import { countMapPixels, measureEdgeDensity } from './support/mapPixels';
import { expect, test } from './support/test';

/** The map is rendered in software here. */
const RENDER_TIMEOUT_MS = 90_000;

function getNearbyList(page: Page) {
  return page.getByRole('region', { name: 'Spots and photo points' });
}

function getNearbyRow(page: Page, name: string) {
  return getNearbyList(page).getByRole('button', { name, exact: true });
}

async function openSearchResult(page: Page, text: string, resultName: string) {
  await page.getByRole('searchbox', { name: 'Search the map' }).fill(text);
  const results = page.getByRole('region', { name: 'Search results' });
  await results.getByRole('button', { name: resultName, exact: true }).click();
}

async function waitForMapColour(page: Page, colour: string, minPixelCount: number) {
  await expect
    .poll(() => countMapPixels(page, colour), { timeout: RENDER_TIMEOUT_MS })
    .toBeGreaterThan(minPixelCount);
}

test('filters photo points by type and distance', async ({ page, app }) => {
  await app.open('/map');
  await expect(getNearbyRow(page, 'Old La Veta Pass')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Waterfalls' }).click();
  await page.getByRole('radio', { name: '50 km' }).click();
  await expect(getNearbyList(page).getByText('4 photo points')).toBeVisible();
  await expect(getNearbyRow(page, 'Zapata Falls')).toContainText('34 km W');
  await expect(getNearbyRow(page, 'Old La Veta Pass')).toBeHidden();

  await page.getByRole('radio', { name: '10 km' }).click();
  await expect(getNearbyList(page).getByText('1 photo point')).toBeVisible();
  await expect(getNearbyRow(page, 'Zapata Falls')).toBeHidden();
});

test('draws the map and finds "munchen" with the server down', async ({ page, context, app }) => {
  await context.route('**/with/**', (route) => route.abort('connectionrefused'));
  const reine = { name: 'Reine', lat: 67.93, lon: 13.09, elevationM: null, zone: 'Europe/Oslo' };
  await app.open('/map', { seed: { settings: { selectedPlace: reine } } });
  await waitForMapColour(page, MAP_COLOURS.light.water, 10_000);

  await openSearchResult(page, 'munchen', 'Munich');
  await expect(page.getByRole('heading', { name: 'Munich' })).toBeVisible();
});

test('reads the gazetteer only when the search is used', async ({ page, app }) => {
  const gazetteerUrls: string[] = [];
  page.on('request', (request) => {
    if (/towns\b.*\.bin/.test(request.url())) gazetteerUrls.push(request.url());
  });
  await app.open('/map');
  await expect(getNearbyRow(page, 'Old La Veta Pass')).toBeVisible();
  expect(gazetteerUrls).toEqual([]);

  await page.getByRole('searchbox').focus();
  await expect.poll(() => gazetteerUrls.length).toBe(1);
});

test('a long press opens Conditions at a place named after a landmark', async ({ page, app }) => {
  await app.open('/map/place?lat=37.53&lon=-105.8');
  await waitForMapColour(page, MAP_COLOURS.light.point, 100);

  await page.mouse.click(100, 330, { delay: 1500 });
  await expect(page.getByRole('tab', { name: 'Conditions', selected: true })).toBeVisible();
  await expect(
    page
      .getByText(/(Near|of) Alamosa/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
});

test('draws stored terrain and lists stored photo points after an offline restart', async ({
  page,
  app,
}) => {
  const mountainArea = { x: 215, y: 140, width: 40, height: 80 };
  const storedPoint = getNearbyRow(page, 'Zapata Overlook');
  await app.open('/map', { seed: { settings: { selectedPlace: null } }, position: 'denied' });
  await openSearchResult(page, '37,6193 -105,5531', '37.6193°N 105.5531°W');
  await expect(page.getByText('First light')).toBeVisible({ timeout: RENDER_TIMEOUT_MS });
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(storedPoint).toBeVisible({ timeout: RENDER_TIMEOUT_MS });

  await app.setAirplaneMode(true);
  await app.restart();
  await expect(storedPoint).toBeVisible({ timeout: RENDER_TIMEOUT_MS });
  await expect
    .poll(() => measureEdgeDensity(page, mountainArea), { timeout: RENDER_TIMEOUT_MS })
    .toBeGreaterThan(0.2);
});

test('clusters 5,000 spots and renders only the visible rows', async ({ page, app }) => {
  const spots = Array.from({ length: 5000 }, (_, index) => ({
    name: `Spot ${index}`,
    lat: 37.5 + (index % 100) * 0.002,
    lon: -105.3 + Math.floor(index / 100) * 0.005,
  }));
  await app.open('/map', { seed: { spots } });
  await expect(getNearbyList(page).getByText('5,000 spots')).toBeVisible();
  await waitForMapColour(page, MAP_COLOURS.light.spot, 3000);
  expect(await getNearbyList(page).getByRole('button').count()).toBeLessThan(80);

  await openSearchResult(page, 'spot 4321', 'Spot 4321');
  await expect(page.getByRole('heading', { name: 'Spot 4321' })).toBeVisible();
});
