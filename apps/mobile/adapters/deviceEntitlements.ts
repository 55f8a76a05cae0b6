import type { Entitlements } from '@/services/entitlements';
import type { Clock } from '@/services/services';
import { createDeviceTrial, createTrialStore } from './deviceTrial';
import { trialStorage } from './trialStorage';

/** The store is unreachable until a publisher connects it, as `docs/billing.md` describes. */
export function createDeviceEntitlements(clock: Clock): Entitlements {
  return {
    ...createDeviceTrial(clock, createTrialStore(trialStorage)),
    getOffer: async () => null,
    purchase: async () => 'unreachable',
    restore: async () => 'unreachable',
  };
}
