import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import type { AiKeyStore, OwnProviderId } from '@/services/ai';

// This accessibility class keeps a key from moving to another device with an iOS backup.
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

const getItemName = (providerId: OwnProviderId) => `ai-key.${providerId}`;

export const aiKeyStore: AiKeyStore = {
  getKey: (providerId) => getItemAsync(getItemName(providerId), OPTIONS),
  setKey: (providerId, key) => setItemAsync(getItemName(providerId), key, OPTIONS),
  deleteKey: (providerId) => deleteItemAsync(getItemName(providerId), OPTIONS),
};
