import { createDeviceTrial, newTrial, trialStoreIn } from '@fellglow/mobile/adapters/deviceTrial';
import type { Entitlements } from '@/services/entitlements';
import { clock } from './clock';
import { SAMPLE_OFFERS } from './sampleOffers';
import { useSwitches } from './switches';
import { switchStorage } from './switchStorage';

/** Long enough to see the waiting states. */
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

const records = trialStoreIn(switchStorage);

/** The release's own trial, begun afresh whenever the start date's switch is moved. */
const trial = createDeviceTrial(clock, {
  read() {
    const { trialStartMs } = useSwitches.getState();
    if (trialStartMs === null) return null;
    const record = records.read();
    return record?.trialStart === trialStartMs ? record : newTrial(trialStartMs);
  },
  write: records.write,
});

async function askStore() {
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
  offer: async (language) =>
    (await askStore()) === 'unreachable' ? null : SAMPLE_OFFERS[language],
  async purchase() {
    const outcome = PURCHASE_OUTCOMES[await askStore()];
    if (outcome === 'purchased')
      useSwitches.setState({ entitlement: 'active', store: 'hasPurchase' });
    return outcome;
  },
  async restore() {
    const outcome = RESTORE_OUTCOMES[await askStore()];
    if (outcome === 'restored') useSwitches.setState({ entitlement: 'active' });
    return outcome;
  },
  watch: (onChange) => useSwitches.subscribe(onChange),
};
