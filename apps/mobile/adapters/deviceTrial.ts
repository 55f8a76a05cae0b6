import { TRIAL_DURATION_MS, type Entitlements } from '@/services/entitlements';
import type { Clock } from '@/services/services';

export interface TrialRecord {
  trialStart: number;
  elapsedMs: number;
  /** The clock's value at the last check. */
  checkedAt: number;
}

export interface TrialStore {
  read(): TrialRecord | null;
  write(record: TrialRecord): void;
}

export function createTrialRecord(trialStart: number): TrialRecord {
  return { trialStart, elapsedMs: 0, checkedAt: trialStart };
}

/** `elapsedMs` sums the clock's forward steps, so setting the clock back never reduces it. */
function advanceRecord(record: TrialRecord, nowMs: number): TrialRecord {
  const { trialStart, elapsedMs, checkedAt } = record;
  // An empty battery can reset the clock by years. The correction of that is not elapsed time.
  const isClockCorrected = checkedAt < trialStart && nowMs >= trialStart + elapsedMs;
  return {
    trialStart,
    elapsedMs: isClockCorrected ? nowMs - trialStart : elapsedMs + Math.max(0, nowMs - checkedAt),
    checkedAt: nowMs,
  };
}

export function createDeviceTrial(
  clock: Clock,
  store: TrialStore,
): Pick<Entitlements, 'status' | 'startTrial'> {
  return {
    async status() {
      const storedRecord = store.read();
      if (!storedRecord) return null;
      const record = advanceRecord(storedRecord, clock.nowMs());
      store.write(record);
      const remainingMs = TRIAL_DURATION_MS - record.elapsedMs;
      return {
        status: remainingMs > 0 ? 'trial' : 'expired',
        trialStart: record.trialStart,
        expiresAt: record.checkedAt + remainingMs,
      };
    },
    async startTrial() {
      if (!store.read()) store.write(createTrialRecord(clock.nowMs()));
    },
  };
}

interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
}

const STORAGE_KEY = 'fellglow.trial';

export function createTrialStore(storage: KeyValueStorage): TrialStore {
  return {
    read: () => JSON.parse(storage.getItem(STORAGE_KEY) ?? 'null'),
    write: (record) => storage.setItem(STORAGE_KEY, JSON.stringify(record)),
  };
}
