import type { Language } from '@fellglow/core/api/ai';
import { DAY_MS } from '@fellglow/core/time/durations';

export const TRIAL_DAYS = 14;
export const TRIAL_DURATION_MS = TRIAL_DAYS * DAY_MS;

export interface Entitlement {
  status: 'trial' | 'active' | 'expired';
  trialStart: number;
  /** The end of the trial or of the paid year, by the device's clock. Null if it is unknown. */
  expiresAt: number | null;
}

/** The annual subscription, localized by the store. */
export interface Offer {
  price: string;
  /** One line, shown under the button. */
  termsSummary: string;
  terms: string;
}

type StoreFailure = 'failed' | 'unreachable';
export type PurchaseOutcome = 'purchased' | 'cancelled' | StoreFailure;
export type RestoreOutcome = 'restored' | 'nothingToRestore' | StoreFailure;

/** The trial and the app store's billing. */
export interface Entitlements {
  /** Null until a trial or a subscription has started. */
  status(): Promise<Entitlement | null>;
  /** Does nothing if a trial has already started. */
  startTrial(): Promise<void>;
  /** Null when the store is unreachable. */
  getOffer(language: Language): Promise<Offer | null>;
  purchase(): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
  /** Reports changes made outside the app, such as a refund. Returns the function that removes it. */
  addChangeListener?(listener: () => void): () => void;
}
