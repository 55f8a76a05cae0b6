import type { AiKeyStore, OwnProviderId } from '@/services/ai';

const keys = new Map<OwnProviderId, string>();

/** A browser has no secure store, so a key lasts only until the page is closed or reloaded. */
export const aiKeyStore: AiKeyStore = {
  getKey: async (providerId) => keys.get(providerId) ?? null,
  async setKey(providerId, key) {
    keys.set(providerId, key);
  },
  async deleteKey(providerId) {
    keys.delete(providerId);
  },
};
