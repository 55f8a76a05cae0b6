import { expect, test } from './support/test';

/** Thursday 20:30, on the evening before the default scenario's inversion. */
const EVENING = '2027-10-22T02:30:00Z';
const TWO_DAYS_LATER = '2027-10-24T02:30:00Z';
/** On the floor of the San Luis Valley, 24 km from Blanca Peak. */
const VALLEY = { lat: 37.6729, lon: -105.7275 };
/** Below North Ridge, inside the inversion's cloud. */
const PASS = { name: 'La Veta Pass', lat: 37.6158, lon: -105.1875 };
const NORTH_RIDGE = { name: 'North Ridge', lat: 37.5921, lon: -105.1655 };
/** Outlook's status once every forecast is stored, with or without the terrain surveys. */
const FORECASTS_STORED = /^Refining with terrain|forecasts stored for use offline/;
/** Of the dev server's scripted weather. The app sees only the models' pressure levels. */
const TRUE_CLOUD_TOP_M = 3200;
/** For downloads and terrain surveys, which share the CPU with a software-rendered map. */
const SURVEY_TIMEOUT = { timeout: 120_000 };

test.describe.configure({ timeout: 360_000 });

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getRadio = (page, name) => page.getByRole('radio', { name, exact: true });
const openTab = (page, name) => page.getByRole('tab', { name }).tap();

async function completeOnboarding(page, app, switches) {
  await app.open('/', { seed: null, now: EVENING, position: VALLEY, ...switches });
  for (const name of ['Continue', 'Use my location', 'Start my free trial']) {
    await getButton(page, name).tap();
  }
}

/** Rows of ten pins, `stepDeg` apart, that start at `corner`. */
function createPinGrid(namePrefix, corner, pinCount, stepDeg) {
  return Array.from({ length: pinCount }, (_, index) => ({
    name: `${namePrefix} ${index + 1}`,
    lat: corner.lat + Math.floor(index / 10) * stepDeg,
    lon: corner.lon + (index % 10) * stepDeg,
  }));
}

async function importPins(page, pins) {
  const waypoints = pins.map(
    ({ name, lat, lon }) => `<wpt lat="${lat}" lon="${lon}"><name>${name}</name></wpt>`,
  );
  const buffer = Buffer.from(`<gpx>${waypoints.join('')}</gpx>`);
  await openTab(page, 'Spots');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Import spots').tap(),
  ]);
  await fileChooser.setFiles({ name: 'pins.gpx', mimeType: 'application/gpx+xml', buffer });
  await getButton(page, `Add ${pins.length} spots`).tap();
}

async function pickSearchResult(page, text, resultName) {
  await page.getByRole('searchbox', { name: 'Search the map' }).last().fill(text);
  await getButton(page.getByRole('region', { name: 'Search results' }), resultName)
    .first()
    .tap();
}

async function savePlanAndShowPlans(page) {
  await getButton(page, 'Save plan').tap();
  await getButton(page, 'Save').tap();
  await getButton(page, 'Show').tap();
}

async function showLightOn(page, date) {
  const dayCard = page.getByTestId('day-card');
  await expect(dayCard).toContainText('Over the skyline', SURVEY_TIMEOUT);
  await dayCard.getByLabel('Date').fill(date);
  return dayCard;
}

test('job 1: choose among 30 spots for tomorrow’s dawn', async ({ app, page }) => {
  await completeOnboarding(page, app, { position: { lat: PASS.lat, lon: PASS.lon } });
  await importPins(page, [...createPinGrid('Meadow', VALLEY, 28, 0.001), PASS, NORTH_RIDGE]);

  await expect(page.getByRole('heading', { name: 'Tomorrow’s dawn · Fri 22' })).toBeVisible();
  await expect(page.getByText(FORECASTS_STORED)).toBeVisible(SURVEY_TIMEOUT);
  await expect(getButton(page, /^Meadow \d+ Go Ground fog/).first()).toBeVisible();

  await getButton(page, 'Filter').tap();
  await page.getByRole('checkbox', { name: 'Cloud inversion' }).tap();
  await getButton(page, 'Done').tap();
  const bestSpot = getButton(page, /^North Ridge Go Cloud inversion.*above the cloud/);
  const valleySpot = getButton(page, /^La Veta Pass Sleep in.*In or under the cloud/);
  await expect(bestSpot).toBeVisible(SURVEY_TIMEOUT);
  await expect
    .poll(async () => (await valleySpot.boundingBox()).y - (await bestSpot.boundingBox()).y)
    .toBeGreaterThan(0);

  const [expectedBand] = (await bestSpot.innerText()).match(/\d+–\d+%/);
  await bestSpot.tap();
  await expect(page.getByTestId('band')).toContainText(expectedBand);
  await expect(page.getByText('You stand above it')).toBeVisible();
});

test('job 2: put the full moon on a summit at 600 mm and save the plan', async ({ app, page }) => {
  await completeOnboarding(page, app);
  await openTab(page, 'Conditions');
  await expect(page.getByText('Over the skyline')).toBeVisible(SURVEY_TIMEOUT);
  await getButton(page, 'Align').tap();
  await getButton(page, /^Subject Choose a subject/).tap();
  await pickSearchResult(page, 'blanca', 'Blanca Peak');
  await getRadio(page, 'Full moon').tap();
  await getButton(page, 'Find alignments').tap();

  await getButton(page, 'Show in the frame: Fri 4 Aug 2028, 20:22').tap();
  await page.getByRole('switch', { name: /^Stand 3\d\d\sm SW/ }).tap();
  await expect(
    page.getByRole('img', { name: /^The frame at 600\smm on Fri 4 Aug 2028 at 20:20/ }),
  ).toBeVisible();
  await expect(page.getByText('0.00°')).toBeVisible();

  await savePlanAndShowPlans(page);
  await expect(getButton(page, /^Moon on Blanca Peak 20:20 · Fri 4 Aug 2028/)).toContainText(
    '600 mm',
  );
});

test('job 3: find how high to climb above the fog', async ({ app, page }) => {
  await completeOnboarding(page, app);
  await openTab(page, 'Conditions');
  const climb = page.getByTestId('climb');
  await expect(climb).toContainText(
    /above the fog.*Cloud inversion · Tomorrow 07:/,
    SURVEY_TIMEOUT,
  );
  const [, heightText] = (await climb.innerText()).match(/Climb to ([\d,]+)/);
  const clearanceM = Number(heightText.replace(',', '')) - TRUE_CLOUD_TOP_M;
  expect(clearanceM).toBeGreaterThan(0);
  expect(clearanceM).toBeLessThanOrEqual(500);

  await getButton(page, /Change place$/).tap();
  await pickSearchResult(page, 'blanca', 'Blanca Peak');
  await getButton(page, /^Best chance Cloud inversion Tomorrow/)
    .first()
    .tap(SURVEY_TIMEOUT);
  await expect(page.getByRole('img', { name: /^You stand above it.*You, 4,374\sm/ })).toBeVisible();
});

test('job 4: plan aurora in Lofoten in December from another time zone', async ({ app, page }) => {
  await completeOnboarding(page, app, {
    scenario: 'aurora',
    now: '2027-12-20T14:00:00Z',
    position: 'denied',
  });
  await pickSearchResult(page, 'lofoten', 'Lofoten');
  await getButton(page, /^(Best chance )?Aurora /)
    .first()
    .tap(SURVEY_TIMEOUT);
  await savePlanAndShowPlans(page);
  await expect(
    getButton(page, /^Aurora · Lofoten 2[23]:\d\d · \w+ 2\d Dec 2027 · UTC\+1 /),
  ).toBeVisible();

  await openTab(page, 'Conditions');
  const newMoonCard = await showLightOn(page, '2027-12-27');
  await expect(newMoonCard).toContainText('Sunrise, sunsetDown all day');
  await expect(newMoonCard).toContainText(/Night of Mon 27 DecUTC\+1Dark, no moon17:\d\d–06:\d\d/);
});

test('job 4: plan the Milky Way at Tekapo in July from another time zone', async ({
  app,
  page,
}) => {
  // Friday evening on the phone is Saturday afternoon at Tekapo.
  await completeOnboarding(page, app, {
    scenario: 'milkyWay',
    now: '2027-07-03T02:00:00Z',
    position: 'denied',
  });
  await pickSearchResult(page, 'tekapo', 'Lake Tekapo');
  await getButton(page, /^(Best chance )?Milky Way /)
    .first()
    .tap(SURVEY_TIMEOUT);
  await expect(page.getByText(/Core [67]\d° high at/)).toBeVisible();
  await savePlanAndShowPlans(page);
  await expect(
    getButton(page, /^Milky Way · Lake Tekapo \d\d:\d\d · \w+ [3-6] Jul 2027 · UTC\+12 /),
  ).toBeVisible();

  await openTab(page, 'Conditions');
  const newMoonCard = await showLightOn(page, '2027-07-31');
  await expect(newMoonCard).toContainText(
    /Night of Sat 31 JulUTC\+12.*Milky Way core19:\d\d–0[45]:\d\d/,
  );
});

test('job 5: import 500 pins and go two days without signal', async ({ app, page }) => {
  await completeOnboarding(page, app);
  await importPins(page, [
    ...createPinGrid('Alp', { lat: 46, lon: 10 }, 450, 0.02),
    ...createPinGrid('Meadow', VALLEY, 50, 0.001),
  ]);
  await expect(page.getByText(FORECASTS_STORED)).toBeVisible(SURVEY_TIMEOUT);

  await app.setAirplaneMode(true);
  await app.set({ now: TWO_DAYS_LATER });
  await app.restart();
  await expect(page.getByRole('heading', { name: 'Tomorrow’s dawn · Sun 24' })).toBeVisible();
  await getButton(page, /^Meadow \d+ .* 0\d:\d\d · /)
    .first()
    .tap(SURVEY_TIMEOUT);
  const detail = page.getByTestId('condition-detail');
  await expect(detail.getByText(/^You’re offline.*as of Thu 21 Oct 20:3\d/)).toBeVisible();
  await expect(detail.getByTestId('band')).toContainText(/\d+–\d+%/);
  await getButton(page, 'Back').tap();

  await getRadio(page, 'Spots (500)').tap();
  await page.getByLabel('Search spots').fill('Alp 450');
  await getButton(page, 'Options for Alp 450').tap();
  await getButton(page, 'Conditions').tap();
  await expect(page.getByText('No forecast offline')).toBeVisible();
  await expect(page.getByTestId('day-card')).toContainText(/Sunrise, sunset07:(4[89]|50)/);

  await app.setAirplaneMode(false);
  await expect(getButton(page, 'Raw weather data')).toBeVisible();
});
