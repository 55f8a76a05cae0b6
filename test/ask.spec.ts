import { readFile } from 'node:fs/promises';
import { getButton } from './support/locators';
import { expect, test } from './support/test';

const QUESTION = 'Is tomorrow worth getting up for?';
const VALID_KEY = 'sample-key-for-development';
const WITH_CONSENT = { seed: { settings: { aiConsent: true, aiConsentRecipient: 'builtin' } } };

const getDraft = (page) => page.getByRole('textbox', { name: 'Your question' });

/** Counts the requests to the server's `/ai` and to the own-key stand-ins. Call before `app.open`. */
function recordAiRequests(page) {
  const bodies = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/ai')) bodies.push(request.postDataJSON());
  });
  const getCount = async () =>
    bodies.length + (await page.evaluate(() => globalThis.fellglowDev.ownKeyRequests.length));
  return { bodies, getCount };
}

async function sendQuestion(page, text = QUESTION) {
  await getDraft(page).fill(text);
  await getButton(page, 'Send').click();
}

async function submitKey(page, key) {
  await page.getByRole('radio', { name: 'OpenAI' }).click();
  await page.getByLabel('OpenAI API key').fill(key);
  await getButton(page, 'Check and save').click();
}

async function sendSentence(page, sentence) {
  await page.getByRole('textbox', { name: 'Find with AI' }).fill(sentence);
  await getButton(page, 'Fill in the form').click();
}

test('check 8: without consent the sheet appears, and declining sends nothing', async ({
  app,
  page,
}) => {
  const requests = recordAiRequests(page);
  await app.open('/ask');
  await sendQuestion(page);
  await expect(page.getByRole('heading', { name: 'Share with the built-in AI?' })).toBeVisible();
  await getButton(page, 'Not now').click();
  await expect(getDraft(page)).toHaveValue(QUESTION);
  expect(await requests.getCount()).toBe(0);

  await getButton(page, 'Send').click();
  await getButton(page.getByRole('dialog'), 'What is sent').click();
  const previewedFacts = await page.getByTestId('ai-facts').innerText();
  await getButton(page, 'Allow and send').click();
  await expect(page.getByTestId('answer')).toContainText('Cloud inversion');
  expect(requests.bodies).toMatchObject([
    { question: QUESTION, context: { facts: previewedFacts } },
  ]);
});

test('check 9: an invalid key is rejected, and the provider stays built-in', async ({
  app,
  page,
}) => {
  const requests = recordAiRequests(page);
  await app.open('/settings', WITH_CONSENT);
  await submitKey(page, 'invalid-key');
  await expect(page.getByRole('heading', { name: 'Share with OpenAI?' })).toBeVisible();
  expect(await requests.getCount()).toBe(0);

  await getButton(page, 'Allow and send').click();
  await expect(page.getByText('Key rejected')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Built-in AI' })).toBeChecked();
  expect(await requests.getCount()).toBe(1);
});

test('withdrawing consent stops all requests and keeps the history', async ({ app, page }) => {
  const requests = recordAiRequests(page);
  await app.open('/ask', WITH_CONSENT);
  await sendQuestion(page);
  await expect(page.getByTestId('answer')).toBeVisible();

  await app.navigate('/settings');
  await getButton(page, /^Withdraw AI consent · /).click();
  await expect(page.getByText('AI sharing is off')).toBeVisible();
  await app.goto('/ask');
  await sendQuestion(page, 'Which lens?');
  await getButton(page, 'Not now').click();

  await expect(page.getByTestId('answer')).toHaveCount(1);
  expect(await requests.getCount()).toBe(1);
});

test('a failed question can be retried, and the chat cleared', async ({ app, page }) => {
  await app.open('/ask', WITH_CONSENT);
  await page.route('**/ai', (route) => route.abort(), { times: 1 });
  await sendQuestion(page, 'When is the <b>best</b> light?');
  await expect(page.getByText('Couldn’t reach the AI.')).toBeVisible();
  await getButton(page, 'Try again').click();
  await expect(page.getByTestId('answer')).toBeVisible();
  await expect(page.getByText('When is the <b>best</b> light?')).toHaveCount(1);

  await getButton(page, 'Clear chat').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'Ask about the light' })).toBeVisible();
});

test('an own key answers, and is in no backup, web storage or log', async ({ app, page }) => {
  const requests = recordAiRequests(page);
  const logLines = [];
  page.on('console', (message) => logLines.push(message.text()));
  await app.open('/ask');
  await getButton(page, 'AI provider · Built-in AI').click();
  await submitKey(page, VALID_KEY);
  await getButton(page, 'Allow and send').click();
  await expect(page.getByRole('radio', { name: 'OpenAI' })).toBeChecked();
  await page.keyboard.press('Escape');
  await sendQuestion(page);
  await expect(page.getByTestId('answer')).toContainText('OpenAI, from the forecast');
  expect(requests.bodies).toEqual([]);

  await app.navigate('/settings');
  const download = page.waitForEvent('download');
  await getButton(page, /^Save a backup · /).click();
  const backupText = await readFile(await (await download).path(), 'utf8');
  const storageText = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  expect(backupText).toContain(QUESTION);
  expect([backupText, storageText, ...logLines].join()).not.toContain(VALID_KEY);
});

test('Find with AI fills in the form for review and starts no search', async ({ app, page }) => {
  const requests = recordAiRequests(page);
  await app.open('/alignment', { seed: { spots: 'sample' } });
  await sendSentence(page, 'A pizza, please');
  await expect(getButton(page, 'Allow and send')).toBeVisible();
  expect(await requests.getCount()).toBe(0);
  await getButton(page, 'Allow and send').click();
  await expect(page.getByText('the form is unchanged')).toBeVisible();
  await expect(page.getByText('Changed', { exact: true })).toHaveCount(0);

  await sendSentence(page, 'full moon just above the castle next spring');
  await expect(page.getByText('Form filled in.')).toBeVisible();
  await expect(page.getByText('95–100% lit')).toBeVisible();
  await expect(page.getByText('Changed', { exact: true })).toHaveCount(2);
  await expect(page).toHaveURL(/\/alignment$/);
});
