import type { Entitlements } from '@/services/entitlements';
import type { Clock } from '@/services/services';
import { createDeviceTrial, trialStoreIn } from './deviceTrial';
import { trialStorage } from './trialStorage';

/** The store is out of reach until a publisher connects theirs, as `docs/billing.md` describes. */
export function createDeviceEntitlements(clock: Clock): Entitlements {
  return {
    ...createDeviceTrial(clock, trialStoreIn(trialStorage)),
    offer: async () => null,
    purchase: async () => 'unreachable',
    restore: async () => 'unreachable',
  };
}
