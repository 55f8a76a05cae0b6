import sharp from 'sharp';
import { getButton } from './support/locators';
import { expect, test } from './support/test';

/** On the plain west of the Blanca massif, whose shadow covers it after sunrise. */
const SPOT = {
  id: 'lakes',
  name: 'San Luis Lakes',
  lat: 37.6729,
  lon: -105.7275,
  viewAzimuthDeg: 116,
};
const SEED = { spots: [SPOT] };
const SPOT_QUERY = `lat=${SPOT.lat}&lon=${SPOT.lon}&spot=${SPOT.id}`;
/** Map ground just north of the spot, clear of pins and controls. */
const MAP_PATCH = { x: 170, y: 230, width: 40, height: 40 };

const getLink = (path, clockTime) =>
  `${path}?${SPOT_QUERY}&time=${Date.parse(`2027-10-22T${clockTime}-06:00`)}`;

async function readMapLight(page) {
  const { channels } = await sharp(await page.screenshot({ clip: MAP_PATCH })).stats();
  const warmth = channels[0].mean - channels[2].mean;
  // The bare base map has a warmth of about 30.
  if (warmth > 60) return 'sunlit';
  return warmth < -10 ? 'shaded' : 'none';
}

test('the Shadow Map shows caching progress, then a distant range’s shadow', async ({
  app,
  page,
}) => {
  let releaseTiles;
  const tilesReleased = new Promise((resolve) => (releaseTiles = resolve));
  await page.route('**/with/**/terrain/**', (route) => tilesReleased.then(() => route.continue()));
  await app.open(getLink('/shadows', '07:25'), { seed: SEED });

  const progress = page.getByRole('progressbar', { name: 'Caching data' });
  await expect(progress).toBeVisible();
  releaseTiles();
  await expect(progress).toBeHidden();
  await expect(page.getByTestId('sunlight-status')).toContainText('In shade.');
  await expect.poll(() => readMapLight(page)).toBe('shaded');
});

test('the time slider moves in 5-minute steps and the shadows follow', async ({ app, page }) => {
  await app.open(getLink('/shadows', '07:25'), { seed: SEED });
  const slider = page.getByRole('slider', { name: 'Time of day' });
  await slider.press('ArrowRight');
  await expect(page.getByTestId('shared-time')).toHaveText('07:30');
  await slider.press('PageUp');
  await expect(page.getByTestId('sunlight-status')).toContainText('In sun.');
  await expect.poll(() => readMapLight(page)).toBe('sunlit');
});

test('a tapped point’s sun times, place and time carry over to the Horizon Chart', async ({
  app,
  page,
}) => {
  await app.open(getLink('/shadows', '07:25'), { seed: SEED });
  await expect.poll(() => readMapLight(page)).toBe('shaded');
  const firstLight = page.getByTestId('first-light');
  await expect(firstLight).toHaveText(/07:4\d/);

  // About 5 km nearer to the range, which therefore hides the sun for longer.
  await page.mouse.click(320, 440);
  await expect(firstLight).toHaveText(/07:5\d/);
  const expectedTime = await firstLight.innerText();
  await getButton(page, '5 min later').click();
  await getButton(page, 'Stand here').click();
  await expect(page).not.toHaveURL(/spot=/);
  await getButton(page, 'Horizon Chart').click();

  await expect(page.getByTestId('sun-clears')).toHaveText(expectedTime);
  await expect(page.getByTestId('shared-time')).toHaveText('07:30');
});

test('turning the ring pans the strip, and the strip zooms', async ({ app, page }) => {
  await app.open(getLink('/horizon', '07:25'), { seed: SEED });
  const strip = page.getByRole('img', { name: 'The view toward' });
  await expect(strip).toHaveAccessibleName(/116°.*60° wide.*Blanca Peak/);

  const ring = await page.getByRole('img', { name: 'The skyline all around' }).boundingBox();
  const centre = { x: ring.x + ring.width / 2, y: ring.y + ring.height / 2 };
  await page.mouse.move(centre.x, centre.y - 120);
  await page.mouse.down();
  await page.mouse.move(centre.x + 120, centre.y, { steps: 20 });
  await page.mouse.up();
  await expect(page.getByTestId('strip-bearing')).toHaveText(/^[23]\d°\sNE$/);

  await getButton(page, 'Zoom in').click();
  await expect(strip).toHaveAccessibleName(/38° wide.*Crestone Peak/);
});

test('without terrain the horizon is labelled flat until a connection returns', async ({
  app,
  page,
}) => {
  await app.open('/settings', { seed: SEED });
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await app.setAirplaneMode(true);
  await app.goto(getLink('/horizon', '07:25'));
  await expect(page.getByText('Times are for a flat horizon.')).toBeVisible();
  await expect(page.getByTestId('sun-clears')).toHaveText(/07:1\d/);

  await app.setAirplaneMode(false);
  await expect(page.getByTestId('sun-clears')).toHaveText(/07:4\d/);
  await expect(page.getByText('Times are for a flat horizon.')).toBeHidden();
});

test('without building data the horizon uses terrain only and says so', async ({ app, page }) => {
  await page.route('**/with/**/features/**', (route) => route.abort());
  await app.open(getLink('/horizon', '07:25'), { seed: SEED });
  await expect(page.getByText('Building data is unavailable. Terrain only.')).toBeVisible();
  await expect(page.getByTestId('sun-clears')).toHaveText(/07:4\d/);
});

test('a saved spot’s terrain screens open offline after a restart', async ({ app, page }) => {
  await app.open(`/map/place?${SPOT_QUERY}`, { seed: SEED });
  // The downloads and the survey share the CPU with a software-rendered map.
  await expect(page.getByText('Ready offline', { exact: true })).toBeAttached({ timeout: 90_000 });
  await app.setAirplaneMode(true);

  await app.goto(getLink('/shadows', '07:25'));
  await expect.poll(() => readMapLight(page)).toBe('shaded');
  await getButton(page, 'Horizon Chart').click();
  await expect(page.getByRole('img', { name: /The view toward.*Blanca Peak/ })).toBeVisible();
  await expect(page.getByText('Dashed buildings have a guessed height.')).toBeVisible();
});
