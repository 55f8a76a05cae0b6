import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { getButton, getRadio } from './support/locators';
import { expect, test } from './support/test';

/** On the plain west of the Blanca massif, which hides the sunrise. */
const SPOT_QUERY = 'lat=37.6729&lon=-105.7275';
const SEED = { spots: 'sample' };
const LUXOR = '/diorama?lat=25.6872&lon=32.6396&name=Luxor';
const CANVAS_ONLY_STYLE =
  '* { visibility: hidden !important } canvas { visibility: visible !important }';

const getLink = (path: string, time: string) => `${path}?${SPOT_QUERY}&time=${Date.parse(time)}`;
const getScene = (page: Page) => page.getByRole('img', { name: /^3D / });

async function waitForFrames(page: Page, frameCount: number) {
  await page.evaluate(async (count) => {
    for (let frame = 0; frame < count; frame++) await new Promise(requestAnimationFrame);
  }, frameCount);
}

async function waitUntilDrawn(page: Page) {
  await expect(getScene(page).locator('canvas')).toBeVisible({ timeout: 90_000 });
  await expect(getScene(page)).not.toHaveAttribute('aria-busy', 'true', { timeout: 90_000 });
  await waitForFrames(page, 2);
}

/** The canvas's RGB bytes, without the labels and controls over it. */
async function readPixels(page: Page) {
  await waitUntilDrawn(page);
  const clip = await getScene(page).boundingBox();
  const screenshot = await page.screenshot({ clip, style: CANVAS_ONLY_STYLE });
  return sharp(screenshot).removeAlpha().raw().toBuffer();
}

/** Only the sun's disc is this close to white at dawn. */
async function countSunPixels(page: Page) {
  return (await readPixels(page)).filter((value, index) => index % 3 === 1 && value > 240).length;
}

async function dragScene(page: Page, dx: number, dy: number) {
  await page.mouse.move(200, 300);
  await page.mouse.down();
  await page.mouse.move(200 + dx, 300 + dy, { steps: 2 });
  await page.mouse.up();
}

for (const mode of ['orbit', 'lens']) {
  test(`a plan saved from the ${mode} view restores its picture after a restart`, async ({
    app,
    page,
  }) => {
    test.slow();
    await app.open(getLink('/diorama', '2028-03-05T17:10:07-07:00'), { seed: SEED });
    if (mode === 'lens') await getButton(page, 'Look through the lens').click();
    const initialPixels = await readPixels(page);
    await dragScene(page, -60, 20);
    await getButton(page, 'Move and zoom buttons').click();
    await getButton(page, 'Zoom in').click();
    const savedPixels = await readPixels(page);
    const savedSummary = await getScene(page).getAttribute('aria-label');
    expect(savedPixels.equals(initialPixels)).toBe(false);

    await getButton(page, 'Save plan').click();
    await page.getByLabel('Name').fill('Evening on Blanca');
    await getButton(page, 'Save').click();
    await expect(page.getByText('Plan saved')).toBeVisible();
    await app.goto('/spots?segment=plans');
    await page.getByRole('button', { name: /^Evening on Blanca/ }).click();

    await expect(getScene(page)).toHaveAttribute('aria-label', savedSummary);
    expect((await readPixels(page)).equals(savedPixels)).toBe(true);
  });
}

test('Luxor has a total eclipse on 2 August 2027, with a live percentage', async ({
  app,
  page,
}) => {
  await app.open(LUXOR, { now: '2027-01-01T12:00:00Z' });
  await getRadio(page, 'Eclipse').click();
  await getButton(page, 'Choose an eclipse').click();
  await expect(page.getByText('25 Nov 2030')).toBeAttached();
  await page
    .getByRole('button', { name: /^2 Aug 2027 · Total solar eclipse · 100%.*6\smin 2\d\ss/ })
    .click();

  await expect(page.getByTestId('shared-time')).toHaveText(/^13:05:/);
  await expect(page.getByRole('img', { name: '100% of the sun covered' })).toBeVisible();
  await expect(page.getByText('Protect eyes and sensor with a solar filter.')).toBeVisible();

  await getButton(page, 'Previous contact').click();
  await page.getByRole('slider', { name: 'Time during the eclipse' }).press('ArrowLeft');
  await expect(page.getByRole('img', { name: '99% of the sun covered' })).toBeVisible();
});

test('offline, a saved spot’s three terrain screens agree on first light', async ({
  app,
  page,
}) => {
  test.slow();
  await app.open(`/map/place?${SPOT_QUERY}`, {
    seed: { spots: [{ name: 'Lakes', lat: 37.6729, lon: -105.7275 }] },
  });
  await expect(page.getByText('Ready offline', { exact: true })).toBeAttached({ timeout: 90_000 });
  await app.setAirplaneMode(true);

  await app.goto(getLink('/shadows', '2027-11-11T06:00-07:00'));
  await expect(page.getByTestId('first-light')).toHaveText(/07:\d\d/);
  const firstLight = await page.getByTestId('first-light').innerText();
  await getButton(page, 'Horizon Chart').click();
  await expect(page.getByTestId('sun-clears')).toHaveText(firstLight);

  await app.navigate(getLink('/diorama', `2027-11-11T${firstLight}-07:00`));
  await getButton(page, 'Look through the lens').click();
  await getRadio(page, 'Follow the sun').click();
  await page.getByRole('slider', { name: 'Focal length' }).press('PageUp');
  await getRadio(page, '15 s').click();
  await getButton(page, '15 s earlier').click();
  await expect(page.getByText('Hatched buildings have a guessed height.')).toBeVisible();
  await expect(page.getByTestId('sunlight-status')).toContainText('In shade.');
  expect(await countSunPixels(page)).toBe(0);

  await getButton(page, '15 s later').click({ clickCount: 6 });
  await expect(page.getByTestId('sunlight-status')).toContainText('In sun.');
  expect(await countSunPixels(page)).toBeGreaterThan(0);
});

test('the scene is drawn only when it changes', async ({ app, page }) => {
  await page.addInitScript(`
    globalThis.frameCount = 0;
    const { clear } = WebGL2RenderingContext.prototype;
    WebGL2RenderingContext.prototype.clear = function (mask) {
      frameCount++;
      clear.call(this, mask);
    };
  `);
  const getFrameCount = () => page.evaluate<number>('frameCount');
  await app.open(getLink('/diorama', '2028-03-05T12:00-07:00'), { seed: SEED });
  await waitUntilDrawn(page);
  await expect(page.getByText('Little Bear Peak')).toBeAttached();
  await waitForFrames(page, 10);
  const idleFrameCount = await getFrameCount();

  await getRadio(page, '1 s').click();
  await waitForFrames(page, 60);
  expect(await getFrameCount()).toBe(idleFrameCount);

  await getButton(page, '1 s later').click();
  await expect.poll(getFrameCount).toBeGreaterThan(idleFrameCount);
});
