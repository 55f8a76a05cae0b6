import { useState } from 'react';
import { Keyboard } from 'react-native';
import { hasConsent } from '@/ai/consent';
import { useRuntime } from '@/runtime/context';
import { ConsentSheet, type ConsentRequest } from './ConsentSheet';

interface PendingConsent {
  consentRequest: ConsentRequest;
  resolve(isGranted: boolean): void;
}

/** The caller renders `consentSheet`. */
export function useConsentSheet() {
  const { settings } = useRuntime();
  const [pending, setPending] = useState<PendingConsent | null>(null);

  /** Resolves to whether the recipient has consent, after asking the user if it has none. */
  async function requestConsent(consentRequest: ConsentRequest): Promise<boolean> {
    if (hasConsent(settings.getState(), consentRequest.recipient)) return true;
    Keyboard.dismiss();
    return new Promise((resolve) => setPending({ consentRequest, resolve }));
  }

  function closeSheet(isGranted: boolean): void {
    pending?.resolve(isGranted);
    setPending(null);
  }

  return {
    requestConsent,
    consentSheet: pending && <ConsentSheet {...pending.consentRequest} onClose={closeSheet} />,
  };
}
