import { text as readText } from 'node:stream/consumers';
import { inspect } from 'node:util';
import { listenOnLoopback } from '@fellglow/server/test/loopback';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createAiProviders } from './providers';

const KEY = 'secret-test-key';
const CONTEXT = {
  task: 'explain',
  language: 'en',
  units: 'metric',
  facts: 'Fog',
  earlierTurns: [
    { role: 'user', text: 'Go?' },
    { role: 'assistant', text: 'Yes.' },
  ],
};

/** The provider, pointed at a loopback server. Without a `status`, that drops the connection. */
async function startProvider(providerId, status, body = {}) {
  const requests = [];
  const server = await listenOnLoopback(async (request, response) => {
    const { url, headers } = request;
    requests.push({ url, headers, body: JSON.parse((await readText(request)) || 'null') });
    if (status) response.writeHead(status).end(JSON.stringify(body));
    else response.destroy();
  });
  onTestFinished(server.close);
  const config = { baseUrl: server.url, model: 'small' };
  const provider = createAiProviders({ anthropic: config, openAi: config, gemini: config })[
    providerId
  ];
  const getAskResult = () => provider.ask(CONTEXT, 'When?', { key: KEY }).catch((error) => error);
  return { provider, requests, getAskResult };
}

test.each([
  [
    'own-1',
    {
      url: '/messages',
      headers: { 'x-api-key': KEY },
      body: {
        model: 'small',
        messages: [{ content: 'Go?' }, { role: 'assistant' }, { role: 'user' }],
      },
    },
  ],
  [
    'own-2',
    {
      url: '/responses',
      headers: { authorization: `Bearer ${KEY}` },
      body: {
        model: 'small',
        store: false,
        input: [{ content: 'Go?' }, { role: 'assistant' }, { role: 'user' }],
      },
    },
  ],
  [
    'own-3',
    {
      url: '/models/small:generateContent',
      headers: { 'x-goog-api-key': KEY },
      body: { contents: [{ parts: [{ text: 'Go?' }] }, { role: 'model' }, { role: 'user' }] },
    },
  ],
])('%s sends the conversation in its own format', async (providerId, expected) => {
  const { getAskResult, requests } = await startProvider(providerId, 200);
  await getAskResult();
  expect(requests).toMatchObject([expected]);
});

describe.each(['own-1', 'own-2', 'own-3'])('%s', (providerId) => {
  test('accepts a key after one request', async () => {
    const { provider, requests } = await startProvider(providerId, 200);
    expect(await provider.validate(KEY)).toBe('accepted');
    expect(requests).toHaveLength(1);
  });

  test.each([400, 402, 429, 503, undefined])(
    'leaves a key unchecked on status %s',
    async (status) => {
      const { provider } = await startProvider(providerId, status, { error: { message: 'No' } });
      expect(await provider.validate(KEY)).toBe('unchecked');
    },
  );

  test.each([
    [200, 'unreadable'],
    [402, 'quotaExceeded'],
    [404, 'refused'],
    [529, 'unavailable'],
    [undefined, 'unreachable'],
  ])('reports status %s without an answer as %s', async (status, failure) => {
    const { getAskResult } = await startProvider(providerId, status);
    expect(await getAskResult()).toMatchObject({ failure });
  });

  test.each([401, undefined])('keeps the key out of the error for status %s', async (status) => {
    const body = { error: { code: 'invalid_api_key', message: `Incorrect API key: ${KEY}` } };
    const { getAskResult } = await startProvider(providerId, status, body);
    expect(inspect(await getAskResult(), { depth: null, showHidden: true })).not.toContain(KEY);
  });
});

test('a CORS refusal by Anthropic does not reject the key', async () => {
  const message = 'CORS requests are not allowed for this Organization';
  const { provider } = await startProvider('own-1', 401, {
    error: { type: 'authentication_error', message },
  });
  expect(await provider.validate(KEY)).toBe('unchecked');
});

test('an OpenAI key that may not list models is accepted', async () => {
  const { provider } = await startProvider('own-2', 403, {
    error: { message: 'Missing scopes: api.model.read' },
  });
  expect(await provider.validate(KEY)).toBe('accepted');
});
