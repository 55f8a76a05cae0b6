import type { Language } from '@fellglow/core/api/ai';

export const TRIAL_DAYS = 14;

export interface Entitlement {
  status: 'trial' | 'active' | 'expired';
  trialStart: number;
  /** The end of the trial or of the paid year, by the device's clock. Null if it is not known. */
  expiresAt: number | null;
}

/** The annual subscription, in the store's own words and currency. */
export interface Offer {
  price: string;
  /** One line, shown under the button. */
  termsSummary: string;
  terms: string;
}

type StoreTrouble = 'failed' | 'unreachable';
export type PurchaseOutcome = 'purchased' | 'cancelled' | StoreTrouble;
export type RestoreOutcome = 'restored' | 'nothingToRestore' | StoreTrouble;

/** The trial and the app store's billing. */
export interface Entitlements {
  /** Null until a trial or a subscription has begun. */
  status(): Promise<Entitlement | null>;
  /** Does nothing if a trial has begun before. */
  startTrial(): Promise<void>;
  /** Null when the store is out of reach. */
  offer(language: Language): Promise<Offer | null>;
  purchase(): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
  /** Reports changes made outside the app, such as a refund. Returns the way to stop. */
  watch?(onChange: () => void): () => void;
}
