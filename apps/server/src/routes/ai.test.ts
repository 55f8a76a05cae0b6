import { once } from 'node:events';
import {
  MAX_EARLIER_TURNS,
  MAX_FACTS_CHARS,
  MAX_QUESTION_CHARS,
  MAX_TURN_CHARS,
} from '@fellglow/core/api/ai';
import { DAY_MS } from '@fellglow/core/time/durations';
import { describe, expect, it } from 'vitest';
import { readError, startFixture } from '../../test/fixture';
import { createMemoryStore } from '../../test/memoryStore';
import { AI_REQUEST } from '../../test/sourceBodies';
import { FAULTS, respondWith } from '../../test/sourceServer';

describe('POST /ai', () => {
  it("responds with the model's text", async () => {
    const { api } = await startFixture();
    expect(await (await api.post('/ai', AI_REQUEST)).json()).toEqual({
      text: 'Be there by 18:20.',
    });
  });

  it('sends an OpenAI-style request with the configured model and key', async () => {
    const { api, sources } = await startFixture({ env: { AI_KEY: 'operator-key' } });
    await api.post('/ai', { ...AI_REQUEST, model: 'expensive-model' });
    const [{ url, headers, body }] = sources.getRequests('ai');
    expect(url.pathname).toBe('/ai/chat/completions');
    expect(headers.authorization).toBe('Bearer operator-key');
    expect(JSON.parse(body)).toEqual({
      model: 'test-model',
      max_tokens: 2000,
      stream: false,
      messages: [
        { role: 'system', content: expect.stringContaining('Fellglow') },
        { role: 'user', content: expect.stringContaining(AI_REQUEST.question) },
      ],
    });
  });

  it('accepts the largest valid request in three-byte characters', async () => {
    const { api } = await startFixture();
    const turn = { role: 'user', text: '山'.repeat(MAX_TURN_CHARS) };
    const earlierTurns = Array(MAX_EARLIER_TURNS).fill(turn);
    const context = { ...AI_REQUEST.context, facts: '山'.repeat(MAX_FACTS_CHARS), earlierTurns };
    const response = await api.post('/ai', { context, question: '山'.repeat(MAX_QUESTION_CHARS) });
    expect(response.status).toBe(200);
  });

  it.each([
    ['blank', ' '],
    ['too long', 'a'.repeat(MAX_QUESTION_CHARS + 1)],
  ])('rejects a question that is %s', async (_name, question) => {
    const { api } = await startFixture();
    const error = await readError(await api.post('/ai', { ...AI_REQUEST, question }));
    expect(error).toMatchObject({ status: 400, message: expect.stringContaining('question:') });
  });

  it('is unconfigured without AI_URL', async () => {
    const { api } = await startFixture({ env: { AI_URL: '' } });
    expect((await readError(await api.post('/ai', AI_REQUEST))).code).toBe('source_unconfigured');
  });

  it("does not relay the provider's error, which can quote the key", async () => {
    const { api, sources } = await startFixture();
    sources.responders.ai = respondWith(401, '{"error":{"message":"Incorrect key: operator-key"}}');
    expect(await (await api.post('/ai', AI_REQUEST)).text()).not.toContain('operator-key');
  });

  it('aborts the upstream request when the client disconnects', async () => {
    const { api, sources } = await startFixture();
    const controller = new AbortController();
    const upstreamClosed = new Promise((resolve) => {
      sources.responders.ai = (response) => {
        resolve(once(response, 'close'));
        controller.abort();
      };
    });
    await expect(api.post('/ai', AI_REQUEST, { signal: controller.signal })).rejects.toThrow();
    await upstreamClosed;
    expect((await api.getHealth()).sources.ai.state).toBe('idle');
  });
});

describe('the daily AI budget', () => {
  const env = { AI_QUESTIONS_PER_DAY: '1' };

  it('rejects questions beyond AI_QUESTIONS_PER_DAY', async () => {
    const { api, sources } = await startFixture({ env });
    await api.post('/ai', AI_REQUEST);
    const error = await readError(await api.post('/ai', AI_REQUEST));
    expect(error).toMatchObject({ status: 429, code: 'ai_budget_spent' });
    expect(sources.getRequests('ai')).toHaveLength(1);
  });

  it('resets on the next UTC date', async () => {
    const { api, clock } = await startFixture({ env });
    await api.post('/ai', AI_REQUEST);
    clock.nowMs += DAY_MS;
    expect((await api.post('/ai', AI_REQUEST)).status).toBe(200);
  });

  it('does not count a question that the provider refused', async () => {
    const { api, sources } = await startFixture({ env });
    sources.responders.ai = FAULTS.refusing;
    await api.post('/ai', AI_REQUEST);
    delete sources.responders.ai;
    expect((await api.post('/ai', AI_REQUEST)).status).toBe(200);
  });

  it('sends nothing while the store is unreachable', async () => {
    const addToQuestionCount = () => Promise.reject(new Error('connection refused'));
    const { api, sources } = await startFixture({
      store: { ...createMemoryStore(), addToQuestionCount },
    });
    expect((await api.post('/ai', AI_REQUEST)).status).toBe(503);
    expect(sources.getRequests('ai')).toEqual([]);
  });
});
