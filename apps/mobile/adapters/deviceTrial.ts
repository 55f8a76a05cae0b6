import { DAY_MS } from '@fellglow/core/time/durations';
import { TRIAL_DAYS, type Entitlements } from '@/services/entitlements';
import type { Clock } from '@/services/services';

const TRIAL_MS = TRIAL_DAYS * DAY_MS;

export interface TrialRecord {
  trialStart: number;
  usedMs: number;
  /** What the clock read at the last check. */
  checkedAt: number;
}

export interface TrialStore {
  read(): TrialRecord | null;
  write(record: TrialRecord): void;
}

export function newTrial(trialStart: number): TrialRecord {
  return { trialStart, usedMs: 0, checkedAt: trialStart };
}

/** Time is used up by the clock's forward steps, so a step back returns none of it. */
function advance({ trialStart, usedMs, checkedAt }: TrialRecord, nowMs: number): TrialRecord {
  // A flat battery can reset the clock to years ago. Its leap back to today is not time used.
  const isClockRepaired = checkedAt < trialStart && nowMs >= trialStart + usedMs;
  return {
    trialStart,
    usedMs: isClockRepaired ? nowMs - trialStart : usedMs + Math.max(0, nowMs - checkedAt),
    checkedAt: nowMs,
  };
}

export function createDeviceTrial(
  clock: Clock,
  store: TrialStore,
): Pick<Entitlements, 'status' | 'startTrial'> {
  return {
    async status() {
      const stored = store.read();
      if (!stored) return null;
      const record = advance(stored, clock.nowMs());
      store.write(record);
      const leftMs = TRIAL_MS - record.usedMs;
      return {
        status: leftMs > 0 ? 'trial' : 'expired',
        trialStart: record.trialStart,
        expiresAt: record.checkedAt + leftMs,
      };
    },
    async startTrial() {
      if (!store.read()) store.write(newTrial(clock.nowMs()));
    },
  };
}

interface TextStorage {
  getItem(key: string): string | null;
  setItem(key: string, text: string): void;
}

const STORAGE_KEY = 'fellglow.trial';

export function trialStoreIn(storage: TextStorage): TrialStore {
  return {
    read: () => JSON.parse(storage.getItem(STORAGE_KEY) ?? 'null'),
    write: (record) => storage.setItem(STORAGE_KEY, JSON.stringify(record)),
  };
}
