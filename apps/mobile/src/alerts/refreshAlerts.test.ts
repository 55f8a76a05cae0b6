import { DAY_MS, HOUR_MS } from '@fellglow/core/time/durations';
import { describe, expect, test, vi } from 'vitest';
import { readLastCheckedAt } from '@/db/alertChecks';
import { listAlerts, updateAlert } from '@/db/alerts';
import { predictions } from '@/db/schema/predictions';
import { upsertSpot } from '@/db/spots';
import { deleteSurvey, surveyKey, writeSurvey } from '@/db/surroundings';
import { loadForecast } from '@/forecast/forecastQuery';
import { BackendError } from '@/services/backend';
import { createOpenRelief } from '../../../../packages/core/test/syntheticForecast';
import { createAlertFixture, EVENT_DATE, START_MS } from '../../test/alertFixtures';
import { BACKGROUND_TIME_LIMIT_MS, refreshAlertsInBackground } from './refreshAlerts';

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Europe/Berlin' }] }));

const EVENT_KEY = `afterglow/spot-0/${EVENT_DATE}`;
/** Contains `START_MS`, which is 12:00. */
const QUIET_HOURS = { startMinute: 11 * 60, endMinute: 20 * 60 };

function listScheduled({ notifier }) {
  return notifier.schedule.mock.calls.map(([event]) => event);
}

function listScheduledKeys(fixture) {
  return listScheduled(fixture).map(({ key }) => key);
}

function runRefresh({ runtime }) {
  return refreshAlertsInBackground(runtime);
}

/** Advances the clock past the forecast's lifetime, so that the refresh fetches a new one. */
function runLaterRefresh(fixture, delayMs = 2 * HOUR_MS) {
  fixture.state.nowMs += delayMs;
  return runRefresh(fixture);
}

describe('deduplication', () => {
  test('two alerts that share a spot and a condition notify once', async () => {
    const fixture = await createAlertFixture({ alerts: [{ id: 'first' }, { id: 'second' }] });
    await runRefresh(fixture);
    expect(listScheduledKeys(fixture)).toEqual([EVENT_KEY]);
  });

  test('2 spots and 2 conditions notify four times over 3 refreshes and a restart', async () => {
    const fixture = await createAlertFixture({
      spotCount: 2,
      alerts: [{ conditions: ['afterglow', 'colourfulDawn'] }],
    });
    await runRefresh(fixture);
    await runLaterRefresh(fixture);
    await runLaterRefresh({ ...fixture, runtime: await fixture.restartRuntime() });
    expect(fixture.backend.forecast).toHaveBeenCalledTimes(6);
    expect(listScheduledKeys(fixture).sort()).toEqual([
      `afterglow/spot-0/${EVENT_DATE}`,
      `afterglow/spot-1/${EVENT_DATE}`,
      `colourfulDawn/spot-0/${EVENT_DATE}`,
      `colourfulDawn/spot-1/${EVENT_DATE}`,
    ]);
  });

  test('overlapping refreshes notify once', async () => {
    const fixture = await createAlertFixture();
    await Promise.all([runRefresh(fixture), runRefresh(fixture)]);
    expect(listScheduledKeys(fixture)).toEqual([EVENT_KEY]);
  });

  test('an event whose time shifts notifies once', async () => {
    const fixture = await createAlertFixture();
    await runRefresh(fixture);
    // Sunset is 20 minutes later at 5° further west.
    await upsertSpot(fixture.runtime.db, { ...fixture.spots[0], lon: 6.3 });
    await runLaterRefresh(fixture);
    expect(listScheduledKeys(fixture)).toEqual([EVENT_KEY]);
  });
});

describe('a fired event', () => {
  test('has its local time, departure and detail link in the notification', async () => {
    const fixture = await createAlertFixture();
    await upsertSpot(fixture.runtime.db, { ...fixture.spots[0], travelMinutes: 60 });
    await runRefresh(fixture);
    expect(listScheduled(fixture)[0]).toMatchObject({
      title: 'Afterglow · Lake 0',
      body: expect.stringMatching(/^Fri 22, 18:\d\d UTC\+2 · \d+–\d+% · Leave by 16:\d[05]\n/),
      link: expect.stringMatching(/^\/condition\/afterglow\?.*spot=spot-0.*date=2027-10-22$/),
    });
  });

  test('becomes lastFiredEventKey', async () => {
    const fixture = await createAlertFixture();
    await runRefresh(fixture);
    expect(await listAlerts(fixture.runtime.db)).toMatchObject([{ lastFiredEventKey: EVENT_KEY }]);
  });

  test('is recorded for judging', async () => {
    const fixture = await createAlertFixture();
    await runRefresh(fixture);
    expect(await fixture.runtime.db.select().from(predictions)).toMatchObject([
      { date: EVENT_DATE, alertedAt: START_MS },
    ]);
  });
});

describe('reopening two days later', () => {
  test('fires no past event', async () => {
    const fixture = await createAlertFixture();
    fixture.state.permission = 'denied';
    await runRefresh(fixture);
    fixture.state.permission = 'granted';
    await runLaterRefresh(fixture, 2 * DAY_MS);
    expect(listScheduled(fixture)).toEqual([]);
  });

  test('keeps the time of the last check while the server is unreachable', async () => {
    const fixture = await createAlertFixture();
    await runRefresh(fixture);
    fixture.backend.forecast.mockRejectedValue(new BackendError('unreachable'));
    expect(await runLaterRefresh(fixture, 2 * DAY_MS)).toEqual({ uncheckedSpotCount: 1 });
    expect(await readLastCheckedAt(fixture.runtime.db)).toBe(START_MS);
  });
});

describe('a collapsed event', () => {
  async function createCollapsedFixture(options) {
    const fixture = await createAlertFixture(options);
    await runRefresh(fixture);
    fixture.state.hasCirrus = false;
    return fixture;
  }

  test('has its notification cancelled', async () => {
    const fixture = await createCollapsedFixture();
    await runLaterRefresh(fixture);
    expect(fixture.notifier.cancel.mock.calls).toEqual([[EVENT_KEY]]);
  });

  test('is withdrawn only once the models that it was announced with are back', async () => {
    const fixture = await createCollapsedFixture();
    const fetchForecast = fixture.backend.forecast.getMockImplementation();
    fixture.backend.forecast.mockImplementation(async (position) => {
      const forecast = await fetchForecast(position);
      return { ...forecast, models: forecast.models.slice(1) };
    });
    await runLaterRefresh(fixture);
    await runLaterRefresh(fixture);
    expect(fixture.notifier.cancel).not.toHaveBeenCalled();
    fixture.backend.forecast.mockImplementation(fetchForecast);
    await runLaterRefresh(fixture);
    expect(fixture.notifier.cancel.mock.calls).toEqual([[EVENT_KEY]]);
  });

  test('is not withdrawn while the terrain that it was announced with is missing', async () => {
    const fixture = await createAlertFixture();
    const summary = { relief: createOpenRelief(580), waterside: null };
    await writeSurvey(fixture.runtime.db, fixture.spots[0], { summary, missingTiles: 0 }, START_MS);
    await runRefresh(fixture);
    await deleteSurvey(fixture.runtime.db, surveyKey(fixture.spots[0]));
    fixture.state.hasCirrus = false;
    await runLaterRefresh(fixture);
    expect(listScheduledKeys(fixture)).toEqual([EVENT_KEY]);
    expect(fixture.notifier.cancel).not.toHaveBeenCalled();
  });

  test('does not notify again when it recovers', async () => {
    const fixture = await createCollapsedFixture();
    await runLaterRefresh(fixture);
    fixture.state.hasCirrus = true;
    await runLaterRefresh(fixture);
    expect(listScheduledKeys(fixture)).toEqual([EVENT_KEY]);
  });

  test('cancels its digest only when no other event of the digest remains', async () => {
    const fixture = await createCollapsedFixture({ spotCount: 5 });
    fixture.backend.forecast.mockRejectedValueOnce(new BackendError('timeout'));
    await runLaterRefresh(fixture);
    expect(fixture.notifier.cancel).not.toHaveBeenCalled();
    await runRefresh(fixture);
    expect(fixture.notifier.cancel.mock.calls).toEqual([listScheduledKeys(fixture)]);
  });
});

describe('an interrupted refresh', () => {
  test('continues after the time limit with the spots that it did not reach', async () => {
    const fixture = await createAlertFixture({ spotCount: 6 });
    const fetchForecast = fixture.backend.forecast.getMockImplementation();
    fixture.backend.forecast.mockImplementation((position) => {
      fixture.state.nowMs += BACKGROUND_TIME_LIMIT_MS + 1;
      return fetchForecast(position);
    });
    expect(await runRefresh(fixture)).toEqual({ uncheckedSpotCount: 2 });
    await runLaterRefresh(fixture);
    expect(listScheduledKeys(fixture).sort()).toEqual(
      fixture.spots.map(({ id }) => `afterglow/${id}/${EVENT_DATE}`),
    );
  });

  test('delivers its queued event after a restart, without fetching again', async () => {
    const fixture = await createAlertFixture();
    fixture.notifier.schedule.mockRejectedValueOnce(new Error('Interrupted'));
    await expect(runRefresh(fixture)).rejects.toThrow('Interrupted');
    fixture.notifier.schedule.mockClear();
    await refreshAlertsInBackground(await fixture.restartRuntime());
    expect(listScheduledKeys(fixture)).toEqual([EVENT_KEY]);
    expect(fixture.backend.forecast).toHaveBeenCalledOnce();
  });

  test('schedules nothing if the fired key cannot be stored', async () => {
    const fixture = await createAlertFixture({
      beforeStatement(sql) {
        if (sql.startsWith('update "AlertEvent"')) throw new Error('Disk full');
      },
    });
    await expect(runRefresh(fixture)).rejects.toThrow();
    expect(listScheduled(fixture)).toEqual([]);
  });
});

describe('during quiet hours', () => {
  async function createDeferredFixture(options) {
    const fixture = await createAlertFixture(options);
    await fixture.runtime.settings.update({ quietHours: QUIET_HOURS });
    await runRefresh(fixture);
    return fixture;
  }

  test('a notification is scheduled for their end and not repeated after it', async () => {
    const fixture = await createDeferredFixture();
    await runLaterRefresh(fixture, 9 * HOUR_MS);
    expect(listScheduled(fixture)).toMatchObject([{ deliverAtMs: START_MS + 8 * HOUR_MS }]);
  });

  test('switching the alert off cancels its deferred notification', async () => {
    const fixture = await createDeferredFixture();
    await updateAlert(fixture.runtime.db, 'alert', { enabled: false });
    await runRefresh(fixture);
    expect(fixture.notifier.cancel.mock.calls).toEqual([[EVENT_KEY]]);
    expect(fixture.notifier.schedule).toHaveBeenCalledOnce();
  });

  test('the events of several refreshes merge into one digest', async () => {
    const fixture = await createDeferredFixture({ spotCount: 3 });
    await updateAlert(fixture.runtime.db, 'alert', { conditions: ['afterglow', 'colourfulDawn'] });
    await runRefresh(fixture);
    expect(fixture.notifier.cancel).toHaveBeenCalledTimes(3);
    expect(listScheduled(fixture).slice(3)).toMatchObject([
      { title: '6 good chances at your spots' },
    ]);
  });
});

test('five events become one digest that links to Alerts', async () => {
  const fixture = await createAlertFixture({ spotCount: 5 });
  await runRefresh(fixture);
  expect(listScheduled(fixture)).toMatchObject([
    { title: '5 good chances at your spots', link: '/alerts' },
  ]);
});

test('an event found without the permission fires once it is granted', async () => {
  const fixture = await createAlertFixture();
  fixture.state.permission = 'denied';
  await runRefresh(fixture);
  expect(listScheduled(fixture)).toEqual([]);
  fixture.state.permission = 'granted';
  await runRefresh(fixture);
  expect(listScheduledKeys(fixture)).toEqual([EVENT_KEY]);
});

test('an expired entitlement fetches and fires nothing', async () => {
  const fixture = await createAlertFixture();
  fixture.state.entitlementStatus = 'expired';
  await runRefresh(fixture);
  expect(fixture.backend.forecast).not.toHaveBeenCalled();
  expect(listScheduled(fixture)).toEqual([]);
});

test('the radius is measured from the home in preference to the last position', async () => {
  const fixture = await createAlertFixture({ spotCount: 2, alerts: [{ radiusKm: 1 }] });
  await fixture.runtime.settings.update({ home: fixture.spots[0], lastPosition: fixture.spots[1] });
  await runRefresh(fixture);
  expect(listScheduledKeys(fixture)).toEqual([EVENT_KEY]);
});

test('a refresh with unchanged inputs reads no forecast payload, even after a restart', async () => {
  const beforeStatement = vi.fn();
  const fixture = await createAlertFixture({ beforeStatement });
  await runRefresh(fixture);
  beforeStatement.mockClear();
  expect(await refreshAlertsInBackground(await fixture.restartRuntime())).toEqual({
    uncheckedSpotCount: 0,
  });
  expect(beforeStatement.mock.calls.filter(([sql]) => sql.includes('"payload"'))).toEqual([]);
});

describe('an event that a provisional forecast missed', () => {
  async function createProvisionalFixture() {
    const fixture = await createAlertFixture();
    Object.assign(fixture.state, { isProvisional: true, hasCirrus: false });
    await runRefresh(fixture);
    Object.assign(fixture.state, { isProvisional: false, hasCirrus: true });
    return fixture;
  }

  test('fires at the next refresh, even after a restart', async () => {
    const fixture = await createProvisionalFixture();
    await refreshAlertsInBackground(await fixture.restartRuntime());
    expect(listScheduledKeys(fixture)).toEqual([EVENT_KEY]);
  });

  test('fires if a screen has fetched the complete forecast', async () => {
    const fixture = await createProvisionalFixture();
    await loadForecast(fixture.runtime, fixture.spots[0]);
    await runRefresh(fixture);
    expect(listScheduledKeys(fixture)).toEqual([EVENT_KEY]);
  });
});
