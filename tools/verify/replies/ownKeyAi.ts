import assert from 'node:assert/strict';
import { createAiProviders } from '@fellglow/mobile/adapters/ai/providers';
import { listenOnLoopback } from '@fellglow/server/test/loopback';
import { aiRequestSchema } from '@fellglow/core/api/ai';
import { AI_REQUEST } from '@fellglow/server/test/sourceBodies';
import type { AiFailure, AiProvider, OwnProviderId } from '@/services/ai';
import type { Recording, RecordingChecker } from './recording';

const KEY = 'replayed-key';

/** A successful chat completion belongs to the built-in model, which `chatChecker` covers. */
const NAME_PATTERNS: [OwnProviderId, RegExp][] = [
  ['own-1', /^anthropic-/],
  ['own-2', /^openai-(?!chat-)/],
  ['own-3', /^gemini-/],
];

function findProviderId({ source, name }: Recording): OwnProviderId | undefined {
  return source === 'ai' ? NAME_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] : undefined;
}

/** Every `text` string that is not marked as a thought, found without the adapters' schemas. */
function getExpectedAnswer({ body }: Recording): string {
  const texts: string[] = [];
  JSON.parse(body.toString(), (_key, value) => {
    if (typeof value?.text === 'string' && !value.thought) texts.push(value.text);
    return value;
  });
  return texts.join('').trim();
}

function getExpectedFailure({ name, status }: Recording): AiFailure {
  if (name.includes('bad-key')) return 'keyRejected';
  if (status >= 500) return 'unavailable';
  return [402, 429].includes(status) ? 'quotaExceeded' : 'refused';
}

async function checkProvider(provider: AiProvider, recording: Recording): Promise<string> {
  const { context, question } = aiRequestSchema.parse(AI_REQUEST);
  const keyCheck = await provider.validate(KEY);
  const answer = provider.ask(context, question, { key: KEY });
  if (recording.status === 200) {
    assert.equal(await answer, getExpectedAnswer(recording));
    assert.equal(keyCheck, 'accepted');
    return `own key ${keyCheck}: ${JSON.stringify((await answer).slice(0, 60))}`;
  }
  const failure = getExpectedFailure(recording);
  await assert.rejects(answer, { failure });
  assert.equal(keyCheck, failure === 'keyRejected' ? 'rejected' : 'unchecked');
  return `own key ${keyCheck}: failure "${failure}"`;
}

/** Replays the three providers' recordings through the app's own-key adapters. */
export const ownKeyAiChecker: RecordingChecker = {
  acceptsRecording: (recording) => findProviderId(recording) !== undefined,
  async checkRecording(recording) {
    const providerId = findProviderId(recording);
    assert(providerId, `No provider matches the recording ${recording.name}.`);
    const replay = await listenOnLoopback((_request, response) => {
      response.writeHead(recording.status).end(recording.body);
    });
    const config = { baseUrl: replay.url, model: 'recorded' };
    const providers = createAiProviders({ anthropic: config, openAi: config, gemini: config });
    try {
      return await checkProvider(providers[providerId], recording);
    } finally {
      await replay.close();
    }
  },
};
