import { readFile } from 'node:fs/promises';
import { expect, test } from './support/test';

const AFTERGLOW_PATH = '/condition/afterglow?date=2027-10-21';
const AFTER_DUSK = '2027-10-22T03:00:00Z';
const LONG_PRESS = { delay: 900 };

function getPngSize(bytes) {
  const header = Buffer.from(bytes);
  return { width: header.readUInt32BE(16), height: header.readUInt32BE(20) };
}

/** Waits until the forecast and the terrain have both reached the prediction. */
async function waitForDetail(page) {
  await expect(page.getByTestId('evidence')).toBeVisible();
  const detail = page.getByTestId('condition-detail');
  await expect(detail.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

async function judgeEvent(page, outcomeLabel) {
  const tile = page.getByRole('radio', { name: outcomeLabel });
  await tile.click();
  await expect(tile).toBeChecked();
}

test('check 4: a long press on a badge opens the share sheet with a card image', async ({
  app,
  page,
}) => {
  const sharedFiles = [];
  await page.exposeFunction('recordSharedFile', (file) => sharedFiles.push(file));
  await page.addInitScript(`
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file] }) => {
      const header = [...new Uint8Array(await file.slice(0, 24).arrayBuffer())];
      await recordSharedFile({ type: file.type, header });
    };
  `);
  await app.open('/conditions');
  await expect(page.getByText('Over the skyline')).toBeVisible();
  await page.getByTestId('badge').first().click(LONG_PRESS);

  await expect(page.getByRole('img', { name: /^Card for/ })).toBeVisible();
  await expect.poll(() => sharedFiles.length).toBe(1);
  expect(sharedFiles[0].type).toBe('image/png');
  expect(getPngSize(sharedFiles[0].header)).toEqual({ width: 1080, height: 1350 });
});

test('the share button saves the card in a browser without a share sheet', async ({
  app,
  page,
}) => {
  await page.addInitScript('navigator.canShare = undefined');
  await app.open(AFTERGLOW_PATH);
  await waitForDetail(page);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share card' }).click();

  const image = await readFile(await (await download).path());
  expect(getPngSize(image)).toEqual({ width: 1080, height: 1350 });
});

test('check 5: marking "yes" lists the entry in History and updates the hit rate', async ({
  app,
  page,
}) => {
  await app.open(AFTERGLOW_PATH);
  await waitForDetail(page);
  await judgeEvent(page, 'Yes');
  await page.getByRole('button', { name: 'History' }).click();

  await expect(page.getByTestId('judged-event')).toHaveText(/Afterglow.*Yes.*North Ridge/);
  await expect(page.getByTestId('hit-rate')).toHaveText('Afterglow100%of 1');
});

test('a refresh never changes a judged prediction', async ({ app, page }) => {
  await app.open(AFTERGLOW_PATH, { scenario: 'afterglow' });
  await waitForDetail(page);
  const frozenParts = page.getByTestId(/^(band|evidence|factor)$/);
  const expectedTexts = await frozenParts.allTextContents();
  await judgeEvent(page, 'Yes');

  await app.set({ scenario: 'greyWeek', now: '2027-10-21T23:30:00Z' });
  await app.goto('/conditions');
  await expect(page.getByRole('heading', { name: 'Sleep in' })).toBeVisible();
  await app.navigate(AFTERGLOW_PATH);
  await expect(page.getByText(/Kept as you judged it · as of 15:4\d/)).toBeVisible();
  await expect(frozenParts).toHaveText(expectedTexts);
});

test('a judgement from "To judge" calibrates the next event', async ({ app, page }) => {
  await app.open(AFTERGLOW_PATH, { scenario: 'afterglow' });
  await waitForDetail(page);
  await page.getByRole('button', { name: 'History' }).click();
  await expect(page.getByTestId('unjudged-event')).toContainText('Upcoming');

  await app.set({ now: AFTER_DUSK });
  await app.restart();
  await page.getByRole('radio', { name: 'No' }).click();
  await expect(page.getByTestId('hit-rate')).toHaveText('Afterglow0%of 1');
  await app.navigate('/condition/afterglow?date=2027-10-22');

  const notice = await page.getByText(/The models give/).innerText();
  const [rawPct, calibratedPct] = notice.match(/\d+/g).map(Number);
  expect(calibratedPct).toBeLessThan(rawPct);
});

test('a judgement can be edited', async ({ app, page }) => {
  await app.open('/history', { seed: { history: 'sample' } });
  const latestEntry = page.getByRole('button', { name: /^Afterglow \w+ North Ridge · Wed 20/ });
  await latestEntry.click();
  await judgeEvent(page, 'Partly');
  await page.getByRole('textbox', { name: 'Note' }).fill('Pink <b>only</b> & brief');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(latestEntry).toHaveText(/Partly.*Pink <b>only<\/b> & brief/);
});

test('deleting a judgement can be undone', async ({ app, page }) => {
  await app.open('/history', { seed: { history: 'sample' } });
  const judgedCount = page.getByTestId('total-judged');
  await page.getByTestId('judged-event').first().click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(judgedCount).toHaveText('17Judged');

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(judgedCount).toHaveText('18Judged');
});

test('the raw table has 25 hours on the day that summer time ends', async ({ app, page }) => {
  await app.open('/weather?lat=48.21&lon=16.37&name=Vienna', { now: '2027-10-30T08:00:00Z' });
  await page.getByRole('radio', { name: /^Sun/ }).click();

  await expect(page.getByTestId('weather-hour')).toHaveCount(25);
  await expect(page.getByRole('listitem', { name: /^02:00/ })).toHaveCount(2);
});
