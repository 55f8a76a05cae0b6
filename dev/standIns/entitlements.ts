import {
  createDeviceTrial,
  createTrialRecord,
  createTrialStore,
} from '@fellglow/mobile/adapters/deviceTrial';
import type { Entitlements } from '@/services/entitlements';
import { clock } from './clock';
import { SAMPLE_OFFERS } from './sampleOffers';
import { useSwitches } from './switches';
import { switchStorage } from './switchStorage';

/** Long enough to see the loading states. */
const STORE_DELAY_MS = 400;

const PURCHASE_OUTCOMES = {
  sells: 'purchased',
  hasPurchase: 'purchased',
  cancels: 'cancelled',
  fails: 'failed',
  unreachable: 'unreachable',
} as const;

const RESTORE_OUTCOMES = {
  sells: 'nothingToRestore',
  hasPurchase: 'restored',
  cancels: 'nothingToRestore',
  fails: 'failed',
  unreachable: 'unreachable',
} as const;

const trialStore = createTrialStore(switchStorage);

/** The release's trial logic, restarted whenever the `trialStartMs` switch changes. */
const trial = createDeviceTrial(clock, {
  read() {
    const { trialStartMs } = useSwitches.getState();
    if (trialStartMs === null) return null;
    const record = trialStore.read();
    return record?.trialStart === trialStartMs ? record : createTrialRecord(trialStartMs);
  },
  write: trialStore.write,
});

async function waitForStoreMode() {
  await new Promise((resolve) => setTimeout(resolve, STORE_DELAY_MS));
  return useSwitches.getState().store;
}

export const entitlements: Entitlements = {
  async status() {
    const { entitlement, trialStartMs } = useSwitches.getState();
    if (entitlement === 'dated') return trial.status();
    return { status: entitlement, trialStart: trialStartMs ?? clock.nowMs(), expiresAt: null };
  },
  async startTrial() {
    useSwitches.setState(({ trialStartMs }) => ({ trialStartMs: trialStartMs ?? clock.nowMs() }));
  },
  getOffer: async (language) =>
    (await waitForStoreMode()) === 'unreachable' ? null : SAMPLE_OFFERS[language],
  async purchase() {
    const outcome = PURCHASE_OUTCOMES[await waitForStoreMode()];
    if (outcome === 'purchased')
      useSwitches.setState({ entitlement: 'active', store: 'hasPurchase' });
    return outcome;
  },
  async restore() {
    const outcome = RESTORE_OUTCOMES[await waitForStoreMode()];
    if (outcome === 'restored') useSwitches.setState({ entitlement: 'active' });
    return outcome;
  },
  addChangeListener: (listener) => useSwitches.subscribe(listener),
};
