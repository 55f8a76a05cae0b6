import { AiError, type AiProvider, type KeyCheck, type OwnProviderId } from '@/services/ai';
import { createSampleAnswer } from '../shared/sampleAnswer';
import { useSwitches } from './switches';

/** Long enough to see the loading states. */
const RESPONSE_DELAY_MS = 400;
const MIN_KEY_LENGTH = 16;
const REJECTED_KEY_PATTERN = /invalid|wrong|bad|\s/i;

/** One entry for each request that a real adapter would have sent. The browser tests count them. */
export const ownKeyRequests: OwnProviderId[] = [];

async function simulateRequest(providerId: OwnProviderId, key: string): Promise<KeyCheck> {
  ownKeyRequests.push(providerId);
  await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
  const { ownKeyAi } = useSwitches.getState();
  if (ownKeyAi === 'unreachable') return 'unchecked';
  const isValid = key.length >= MIN_KEY_LENGTH && !REJECTED_KEY_PATTERN.test(key);
  return isValid && ownKeyAi === 'answers' ? 'accepted' : 'rejected';
}

function createProvider(providerId: OwnProviderId): AiProvider {
  return {
    validate: (key) => simulateRequest(providerId, key),
    async ask(context, text, { key }) {
      const keyCheck = await simulateRequest(providerId, key);
      if (keyCheck === 'accepted') return createSampleAnswer(context, text);
      throw new AiError(keyCheck === 'rejected' ? 'keyRejected' : 'unreachable');
    },
  };
}

export const aiProviders = {
  'own-1': createProvider('own-1'),
  'own-2': createProvider('own-2'),
  'own-3': createProvider('own-3'),
};
