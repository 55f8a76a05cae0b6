import { onlineManager } from '@tanstack/react-query';
import type { AiProviderId, Settings } from '@/db/schema/settings';
import type { Runtime } from '@/runtime/runtime';
import { AiError } from '@/services/ai';

export function hasConsent(settings: Settings, recipient: AiProviderId): boolean {
  return settings.aiConsent && settings.aiConsentRecipient === recipient;
}

/** Replaces the consent for any other recipient. */
export function grantConsent({ settings }: Runtime, recipient: AiProviderId): Promise<void> {
  return settings.update({ aiConsent: true, aiConsentRecipient: recipient });
}

export function withdrawConsent({ settings }: Runtime): Promise<void> {
  return settings.update({ aiConsent: false, aiConsentRecipient: null });
}

/**
 * The gate that every AI request passes. It calls `sendRequest` only with consent for `recipient`,
 * and aborts `controller` when that consent ends. The result of an aborted request is discarded.
 */
export async function runWithConsent<Result>(
  { settings }: Runtime,
  recipient: AiProviderId,
  sendRequest: (signal: AbortSignal) => Promise<Result>,
  controller = new AbortController(),
): Promise<Result> {
  if (!hasConsent(settings.getState(), recipient)) throw new AiError('noConsent');
  if (!onlineManager.isOnline()) throw new AiError('offline');

  const unsubscribe = settings.subscribe((state) => {
    if (!hasConsent(state, recipient)) controller.abort();
  });
  try {
    const result = await sendRequest(controller.signal);
    if (controller.signal.aborted) throw new AiError('cancelled');
    return result;
  } catch (error) {
    throw controller.signal.aborted ? new AiError('cancelled') : error;
  } finally {
    unsubscribe();
  }
}
