import type { Page } from '@playwright/test';
import { emulateOrientation } from './support/orientation';
import { expect, test } from './support/test';

const NORTH_RIDGE = { name: 'North Ridge', lat: 37.5921, lon: -105.1655 };
/** At North Ridge at the tests' default time, from WMM2025 and Astronomy Engine. */
const DECLINATION_DEG = 7.3;
const SUN = { azimuthDeg: 229.35, elevationDeg: 26.63 };
const SUN_TIME_MS = Date.parse('2027-10-21T21:40:00Z');
const FACING_SOUTH = { azimuthDeg: 180, elevationDeg: 10, rollDeg: 0 };

const toRadians = (angleDeg: number) => (angleDeg * Math.PI) / 180;
const toDegrees = (angleRad: number) => (angleRad * 180) / Math.PI;
const getReadout = (page: Page) => page.getByLabel('Azimuth and elevation');

/** The direction that the 26 mm camera image shows under a marker, for a camera aimed as given. */
async function measureMarker(
  page: Page,
  targetId: string,
  aimAzimuthDeg: number,
  aimElevationDeg: number,
) {
  const image = (await page.locator('video').boundingBox())!;
  const marker = (await page.getByTestId(`ar-marker-${targetId}`).boundingBox())!;
  const focalPx = (26 * Math.hypot(image.width, image.height)) / Math.hypot(36, 24);
  const rightPx = marker.x + marker.width / 2 - (image.x + image.width / 2);
  const topPx = image.y + image.height / 2 - (marker.y + marker.height / 2);
  const tiltRad = toRadians(aimElevationDeg);
  const aheadPx = focalPx * Math.cos(tiltRad) - topPx * Math.sin(tiltRad);
  const upPx = focalPx * Math.sin(tiltRad) + topPx * Math.cos(tiltRad);
  return {
    azimuthDeg: aimAzimuthDeg + toDegrees(Math.atan2(rightPx, aheadPx)),
    elevationDeg: toDegrees(Math.atan2(upPx, Math.hypot(rightPx, aheadPx))),
  };
}

async function dragSkyRight(page: Page, distancePx: number) {
  await page.mouse.move(120, 180);
  await page.mouse.down();
  await page.mouse.move(120 + distancePx, 180, { steps: 20 });
  await page.mouse.up();
}

test('check 2: the AR view marks a spot’s viewing direction of 95°', async ({ page, app }) => {
  const pointCamera = await emulateOrientation(page);
  const spot = { ...NORTH_RIDGE, id: 'north-ridge', viewAzimuthDeg: 95 };
  await app.open(`/ar?lat=${spot.lat}&lon=${spot.lon}&spot=${spot.id}`, {
    seed: { spots: [spot] },
  });
  await pointCamera(85 - DECLINATION_DEG, 10);
  await expect(getReadout(page)).toHaveValue('85° · 10.0° up');

  const callout = page.getByTestId('ar-callout-viewDirection');
  await expect(callout).toBeInViewport();
  await expect(callout).toHaveText(/Viewing direction\s*95°/);
  expect((await measureMarker(page, 'viewDirection', 85, 10)).azimuthDeg).toBeCloseTo(95, 0);
});

test('check 12: a denied camera shows the explainer with a link to Settings', async ({
  page,
  context,
  app,
}) => {
  await context.grantPermissions([]);
  await app.open('/ar');
  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  await page.getByRole('button', { name: 'Open Settings' }).click();
  await expect(page.getByText('permissions are under the icon beside the address')).toBeVisible();
});

test('the sun marker is within 0.5° of the sun’s true position', async ({ page, app }) => {
  const pointCamera = await emulateOrientation(page);
  await app.open(`/ar?time=${SUN_TIME_MS}`);

  for (const [azimuthDeg, elevationDeg] of [
    [240, 15],
    [215, 40],
  ]) {
    await pointCamera(azimuthDeg - DECLINATION_DEG, elevationDeg);
    await expect(getReadout(page)).toHaveValue(`${azimuthDeg}° · ${elevationDeg}.0° up`);
    const marker = await measureMarker(page, 'sun', azimuthDeg, elevationDeg);
    const errorDeg = Math.hypot(
      marker.azimuthDeg - SUN.azimuthDeg,
      marker.elevationDeg - SUN.elevationDeg,
    );
    expect(errorDeg).toBeLessThan(0.5);
  }
});

test('sensor readings cause no React renders', async ({ page, app }) => {
  const readingCount = 40;
  // React reports each commit to the hook that its developer tools install.
  await page.addInitScript(`
    globalThis.commitCount = 0;
    globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot: () => commitCount++,
    };`);
  const getCommitCount = () => page.evaluate<number>('commitCount');
  const pointCamera = await emulateOrientation(page);
  await app.open('/ar');
  await expect.poll(getCommitCount).toBeGreaterThan(0);

  let azimuthDeg = 0;
  async function countCommitsDuringPan() {
    const initialCount = await getCommitCount();
    for (let index = 0; index < readingCount; index++) {
      await pointCamera(++azimuthDeg - DECLINATION_DEG, 10);
    }
    await expect(getReadout(page)).toHaveValue(`${azimuthDeg % 360}° · 10.0° up`);
    return (await getCommitCount()) - initialCount;
  }
  // Polled, because loading the terrain and the clock's next minute also commit.
  await expect.poll(countCommitsDuringPan, { timeout: 120_000 }).toBe(0);
});

test('without a camera or a motion sensor, dragging looks around a painted sky', async ({
  page,
  context,
  app,
}) => {
  await context.grantPermissions([]);
  await app.open(`/ar?lat=${NORTH_RIDGE.lat}&lon=${NORTH_RIDGE.lon}`);
  await page.getByRole('button', { name: 'Use a painted sky' }).click();
  await expect(page.getByText('No motion sensor. Drag to look around.')).toBeVisible();
  await expect(getReadout(page)).toHaveValue('180° · 10.0° up');

  await dragSkyRight(page, 130);
  await expect(getReadout(page)).toHaveValue(/^16[56]° · 10.0° up/);
});

test('a drag corrects the compass until it is reset', async ({ page, context, app }) => {
  await context.grantPermissions(['camera']);
  await app.open('/ar', { orientation: FACING_SOUTH });
  await page.getByRole('button', { name: 'Calibrate' }).click();
  await dragSkyRight(page, 130);
  await expect(getReadout(page)).toHaveValue(/^16[56]°/);
  await page.getByRole('button', { name: 'Reset' }).click();
  await expect(getReadout(page)).toHaveValue(/^180°/);
});

test('a pinch correction of the field of view persists after a restart', async ({
  page,
  context,
  app,
}) => {
  await context.grantPermissions(['camera']);
  await app.open('/ar', { orientation: FACING_SOUTH });
  await page.getByRole('button', { name: 'Calibrate' }).click();
  await expect(page.getByText(/· 26\smm/)).toBeVisible();

  // The gesture activates after about 50 px, so the scale is 350 / 250.
  const session = await context.newCDPSession(page);
  const spreadFingers = (gapPx: number) =>
    [-1, 1].map((side, id) => ({ id, x: 195 + (side * gapPx) / 2, y: 180 }));
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: spreadFingers(200),
  });
  for (let gapPx = 205; gapPx <= 350; gapPx += 5) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: spreadFingers(gapPx),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await page.waitForFunction(
    () => globalThis.fellglowDev.runtime.settings.getState().cameraFocalMm !== null,
  );

  await app.restart();
  await page.getByRole('button', { name: 'Calibrate' }).click();
  await expect(page.getByText(/· 3[5-7]\smm/)).toBeVisible();
});

test('leaving the screen stops the camera', async ({ page, context, app }) => {
  await context.grantPermissions(['camera']);
  await app.open('/ar');
  const stream = await page.waitForFunction(
    () => document.querySelector('video')?.srcObject as MediaStream,
  );
  expect(await stream.evaluate(({ active }) => active)).toBe(true);
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false);
});

test('with location denied and no place chosen, AR asks for a place', async ({ page, app }) => {
  await app.open('/ar', { position: 'denied', seed: { settings: { selectedPlace: null } } });
  await expect(page.getByRole('button', { name: 'Choose a place' })).toBeVisible();
  await expect(getReadout(page)).toHaveCount(0);
});
