import { MODEL_IDS } from '@fellglow/core/api/forecast';
import { DAY_MS, HOUR_MS } from '@fellglow/core/time/durations';
import { vi } from 'vitest';
import { insertAlert } from '@/db/alerts';
import { insertSpots } from '@/db/spots';
import { createColumn, createEmptyForecast } from '../../../packages/core/test/syntheticForecast';
import { memoryDatabase } from './memoryDatabase';
import { createSpot } from './spotFixtures';
import { testRuntime } from './testRuntime';

export const START_MS = Date.parse('2027-10-21T12:00:00+02:00');
export const EVENT_DATE = '2027-10-22';

/** Each spot is in its own forecast cell. */
export function createSpots(count) {
  return Array.from({ length: count }, (_, index) =>
    createSpot({
      id: `spot-${index}`,
      name: `Lake ${index}`,
      lat: 48 + index / 50,
      lon: 11.3,
      elevationM: 580,
      zone: 'Europe/Berlin',
    }),
  );
}

export function createAlert(overrides) {
  return {
    id: 'alert',
    name: 'Colour',
    spotIds: ['spot-0'],
    conditions: ['afterglow'],
    minConfidence: 30,
    radiusKm: null,
    enabled: true,
    lastFiredEventKey: null,
    createdAt: 0,
    ...overrides,
  };
}

/** Overcast throughout. With `hasCirrus`, `EVENT_DATE` has a colourful dawn and an afterglow. */
function createForecast(position, fetchedAtMs, hasCirrus) {
  const span = { startMs: START_MS - 2 * DAY_MS, endMs: START_MS + 6 * DAY_MS };
  const isCirrusHour = (timeMs) =>
    hasCirrus && Math.abs(timeMs - START_MS - DAY_MS) <= 12 * HOUR_MS;
  const surface = {
    cloudLowPct: (timeMs) => (isCirrusHour(timeMs) ? 0 : 100),
    cloudMidPct: 0,
    cloudHighPct: (timeMs) => (isCirrusHour(timeMs) ? 55 : 0),
    precipitationMm: 0,
  };
  const models = MODEL_IDS.map((model) => createColumn(model, span, { groundM: 580, surface }));
  return { ...createEmptyForecast(position, fetchedAtMs), models };
}

/** A runtime whose services follow the returned `state`. Each of `alerts` watches all spots. */
export async function createAlertFixture({ spotCount = 1, alerts = [{}], beforeStatement } = {}) {
  const state = {
    nowMs: START_MS,
    hasCirrus: true,
    isProvisional: false,
    permission: 'granted',
    entitlementStatus: 'active',
  };
  const notifier = {
    schedule: vi.fn(),
    cancel: vi.fn(),
    getPermission: async () => state.permission,
  };
  const backend = {
    forecast: vi.fn(async (position) => ({
      ...createForecast(position, state.nowMs, state.hasCirrus),
      isProvisional: state.isProvisional,
    })),
  };
  const services = {
    backend,
    notifier,
    clock: { nowMs: () => state.nowMs },
    entitlements: {
      status: async () => ({ status: state.entitlementStatus, trialStart: 0, expiresAt: null }),
    },
  };

  const { db } = await memoryDatabase({ beforeStatement });
  const spots = createSpots(spotCount);
  await insertSpots(db, spots);
  for (const alert of alerts)
    await insertAlert(db, createAlert({ spotIds: spots.map(({ id }) => id), ...alert }));

  /** A new process on the same database. */
  const restartRuntime = () => testRuntime(services, db);
  return { runtime: await restartRuntime(), restartRuntime, state, notifier, backend, spots };
}
