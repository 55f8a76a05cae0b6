import { seededRandom } from '@fellglow/core/math/random';
import { SCREENS, SCREENS_SEED, showScreen } from '../support/screens';
import { test } from '../support/test';

const CPU_SLOWDOWN = 4;
const SPOT_COUNTS = [10, 100];
const GESTURE_STEP_COUNT = 8;
/** Outlook first surveys the terrain of every spot. */
const LOADING_TIMEOUT_MS = 400_000;
const IDLE_INTERVAL_MS = 500;
const MAX_IDLE_TASK_MS = 25;
const IDLE_TIMEOUT_MS = 30_000;
const SELECTED_PLACE = {
  name: 'Grimsel',
  lat: 46.56,
  lon: 8.34,
  elevationM: null,
  zone: 'Europe/Zurich',
};

/** Chromium writes one event per line. A long trace exceeds V8's maximum string length. */
function parseTaskEvents(trace) {
  const events = [];
  let lineStart = 0;
  for (let lineEnd = trace.indexOf('\n'); lineEnd >= 0; lineEnd = trace.indexOf('\n', lineStart)) {
    const line = trace.toString('utf8', lineStart, lineEnd);
    if (/"(RunTask|CrRendererMain)".*,$/.test(line)) events.push(JSON.parse(line.slice(0, -1)));
    lineStart = lineEnd + 1;
  }
  return events;
}

function createSpots(count) {
  const random = seededRandom('timing');
  return Array.from({ length: count }, (_, index) => ({
    name: `Spot ${index}`,
    lat: SELECTED_PLACE.lat + (random() - 0.5) / 4,
    lon: SELECTED_PLACE.lon + (random() - 0.5) / 4,
  }));
}

/** Returns a function that waits for an interval with no open request and almost no task. */
async function createIdleWaiter(page, session) {
  const openRequests = new Set();
  page.on('request', (request) => openRequests.add(request));
  page.on('requestfinished', (request) => openRequests.delete(request));
  page.on('requestfailed', (request) => openRequests.delete(request));
  await session.send('Performance.enable');

  async function getTotalTaskMs() {
    const { metrics } = await session.send('Performance.getMetrics');
    return metrics.find(({ name }) => name === 'TaskDuration').value * 1000;
  }

  return async function waitUntilIdle() {
    const deadlineMs = Date.now() + IDLE_TIMEOUT_MS;
    while (Date.now() < deadlineMs) {
      const previousTaskMs = await getTotalTaskMs();
      await page.waitForTimeout(IDLE_INTERVAL_MS);
      const taskMs = (await getTotalTaskMs()) - previousTaskMs;
      if (taskMs < MAX_IDLE_TASK_MS && openRequests.size === 0) return;
    }
    console.log(`Not idle after ${IDLE_TIMEOUT_MS} ms, with ${openRequests.size} open requests.`);
  };
}

/** Main-thread CPU time from `action` until idle, as "total (longest task)" in milliseconds. */
async function measureMainThread({ browser, page, waitUntilIdle }, action) {
  await browser.startTracing(page, { categories: ['disabled-by-default-devtools.timeline'] });
  await action();
  await waitUntilIdle();
  const traceEvents = parseTaskEvents(await browser.stopTracing());
  const mainThreadIds = traceEvents
    .filter(({ args }) => args?.name === 'CrRendererMain')
    .map(({ tid }) => tid);
  const durationsMs = traceEvents
    .filter(({ name, tid }) => name === 'RunTask' && mainThreadIds.includes(tid))
    .map(({ tdur = 0 }) => tdur / 1000);
  const totalMs = durationsMs.reduce((sum, durationMs) => sum + durationMs, 0);
  const longestMs = durationsMs.reduce((max, durationMs) => Math.max(max, durationMs), 0);
  return `${Math.round(totalMs)} (${Math.round(longestMs)})`;
}

async function scrollScreen(page) {
  await page.mouse.move(8, 600);
  for (let step = 0; step < GESTURE_STEP_COUNT; step++) await page.mouse.wheel(0, 120);
}

async function dragSlider(page, slider) {
  const { x, y, width, height } = await slider.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(130, y + height / 2, { steps: GESTURE_STEP_COUNT });
  await page.mouse.up();
}

test.use({ permissions: ['camera'] });

for (const spotCount of SPOT_COUNTS) {
  test(`time each screen with ${spotCount} spots`, async ({ app, page, browser, context }) => {
    const seed = {
      ...SCREENS_SEED,
      spots: createSpots(spotCount),
      settings: { selectedPlace: SELECTED_PLACE },
    };
    await app.open('/settings/privacy', { seed, position: SELECTED_PLACE });
    const session = await context.newCDPSession(page);
    const waitUntilIdle = await createIdleWaiter(page, session);
    const target = { browser, page, waitUntilIdle };
    await waitUntilIdle();
    await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN });

    for (const screen of SCREENS) {
      const opening = await measureMainThread(target, () =>
        showScreen(page, screen, LOADING_TIMEOUT_MS),
      );
      const slider = page.getByRole('slider', { name: 'Time of day' });
      const hasSlider = await slider.isVisible();
      const gesture = await measureMainThread(target, () =>
        hasSlider ? dragSlider(page, slider) : scrollScreen(page),
      );
      console.log(`${screen.name}: open ${opening}, ${hasSlider ? 'scrub' : 'scroll'} ${gesture}`);
    }
  });
}
