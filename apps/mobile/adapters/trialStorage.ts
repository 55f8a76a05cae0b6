import { AFTER_FIRST_UNLOCK, getItem, setItem } from 'expo-secure-store';

// Background alerts check the trial while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

/** Outside the database, so that neither a backup nor "delete everything" reaches it. */
export const trialStorage = {
  getItem: (key: string) => getItem(key, OPTIONS),
  setItem: (key: string, text: string) => setItem(key, text, OPTIONS),
};
