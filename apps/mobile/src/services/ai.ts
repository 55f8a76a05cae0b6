import type { AiContext } from '@fellglow/core/api/ai';
import { AI_PROVIDER_IDS } from '@/db/schema/settings';
import type { BackendFailure } from './backend';

export const OWN_PROVIDER_IDS = AI_PROVIDER_IDS.filter((id) => id !== 'builtin');
export type OwnProviderId = (typeof OWN_PROVIDER_IDS)[number];

export type AiFailure =
  | BackendFailure
  | 'noConsent'
  | 'cancelled'
  | 'unconfigured'
  | 'budgetSpent'
  | 'quotaExceeded'
  | 'keyMissing'
  | 'keyRejected';

/** Carries no cause and no response text, because either can contain the API key. */
export class AiError extends Error {
  readonly failure: AiFailure;

  constructor(failure: AiFailure) {
    super(`AI request failed: ${failure}`);
    this.failure = failure;
  }
}

/** `rejected` is only for an invalid-key response. Any other failure is `unchecked`. */
export type KeyCheck = 'accepted' | 'rejected' | 'unchecked';

/** A provider that is called with the user's own key. Call it only through `runWithConsent`. */
export interface AiProvider {
  /** Makes one request that uses no tokens. */
  validate(key: string, signal?: AbortSignal): Promise<KeyCheck>;
  /** Rejects with an `AiError`. */
  ask(
    context: AiContext,
    text: string,
    options: { key: string; signal?: AbortSignal },
  ): Promise<string>;
}

/** Holds one API key per provider, outside the database. */
export interface AiKeyStore {
  getKey(providerId: OwnProviderId): Promise<string | null>;
  setKey(providerId: OwnProviderId, key: string): Promise<void>;
  deleteKey(providerId: OwnProviderId): Promise<void>;
}
