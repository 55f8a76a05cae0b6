import type { AiProvider, OwnProviderId } from '@/services/ai';
import { anthropicProtocol } from './anthropic';
import { geminiProtocol } from './gemini';
import { createHttpProvider, type ProviderConfig } from './httpProvider';
import { openAiProtocol } from './openAi';

/** The shape of `extra.aiProviders` in app.config.js. */
export type ProviderConfigs = Record<'anthropic' | 'openAi' | 'gemini', ProviderConfig>;

export function createAiProviders(configs: ProviderConfigs): Record<OwnProviderId, AiProvider> {
  return {
    'own-1': createHttpProvider(anthropicProtocol, configs.anthropic),
    'own-2': createHttpProvider(openAiProtocol, configs.openAi),
    'own-3': createHttpProvider(geminiProtocol, configs.gemini),
  };
}
