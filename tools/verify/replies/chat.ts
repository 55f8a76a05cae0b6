import assert from 'node:assert/strict';
import { AI_REQUEST } from '@fellglow/server/test/sourceBodies';
import type { RecordingChecker } from './recording';
import { getExpectedErrorCode, runWithReplay } from './replay';

/** Recordings of other protocols than OpenAI's chat completions. */
const OTHER_PROTOCOLS = /^(anthropic|gemini|openai-responses)-/;

/** Replays OpenAI-style recordings through `POST /ai`, as the built-in model. */
export const chatChecker: RecordingChecker = {
  acceptsRecording: ({ source, name }) => source === 'ai' && !OTHER_PROTOCOLS.test(name),
  checkRecording({ status, body }) {
    const options = {
      status,
      getBody: () => body,
      getEnv: (url: string) => ({ AI_URL: url, AI_MODEL: 'recorded' }),
    };
    return runWithReplay(options, async ({ api }) => {
      const reply: unknown = await (await api.post('/ai', AI_REQUEST)).json();
      const errorCode = getExpectedErrorCode(status);
      if (errorCode) {
        const message = `The source request failed: ${errorCode}.`;
        assert.deepEqual(reply, { error: { code: 'source_unavailable', message } });
        return `built-in model: outage "${errorCode}"`;
      }
      const text: string = JSON.parse(body.toString()).choices[0].message.content.trim();
      assert.deepEqual(reply, { text });
      return `built-in model: ${JSON.stringify(text.slice(0, 60))}`;
    });
  },
};
