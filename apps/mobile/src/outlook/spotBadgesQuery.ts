import { getPredictedPeriod } from '@fellglow/core/conditions/predict';
import type { BadgeSummary, Calibration } from '@fellglow/core/conditions/prediction';
import type { Place } from '@fellglow/core/geo/place';
import type { Surroundings } from '@fellglow/core/terrain/surroundings';
import { MINUTE_MS } from '@fellglow/core/time/durations';
import { queryOptions, replaceEqualDeep } from '@tanstack/react-query';
import pLimit from 'p-limit';
import {
  loadForecastInBatch,
  MAX_CONCURRENT_FORECAST_COUNT,
  readFreshForecastTimeMs,
} from '@/forecast/batchLoading';
import { isForecastFresh } from '@/forecast/forecastQuery';
import { FORECAST_LIFETIME_MS, FORECASTS_KEY } from '@/forecast/forecastRows';
import { predictBadgesInSlices } from '@/forecast/predictBadgesInSlices';
import type { Runtime } from '@/runtime/runtime';
import type { BackendFailure } from '@/services/backend';
import { loadSurroundings, readStoredSurroundings } from '@/terrain/surroundings';

const RETRY_INTERVAL_MS = 2 * MINUTE_MS;

interface ForecastSummary extends Omit<BadgeSummary, 'reach'> {
  fetchedAtMs: number;
  isProvisional: boolean;
  untilMs: number;
}

/** What a list needs of one spot's predictions. Unlike the forecast, it is small enough to retain. */
export interface SpotBadges {
  /** Null without a forecast, or if the stored one has run out. */
  forecast: ForecastSummary | null;
  /** Why the forecast could not be refreshed. */
  failure: BackendFailure | null;
  surroundings: Surroundings;
}

interface BadgeInputs {
  place: Place;
  calibration: Calibration;
  surroundings: Surroundings;
}

const enqueueLoad = pLimit(MAX_CONCURRENT_FORECAST_COUNT);
const enqueueSurvey = pLimit(1);

function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The query was aborted while it was queued.');
}

export function isSurveyed({ relief, waterside }: Surroundings): boolean {
  return relief !== null && waterside !== null;
}

/** Reuses the badges of `previous` if the forecast and the surroundings are unchanged. */
async function loadBadges(
  runtime: Runtime,
  inputs: BadgeInputs,
  previous: SpotBadges | undefined,
): Promise<SpotBadges> {
  const surroundings = replaceEqualDeep(previous?.surroundings, inputs.surroundings);
  const reusable = surroundings === previous?.surroundings ? previous.forecast : null;
  // The reply that completes a provisional forecast has the same `fetchedAtMs`.
  const isComplete = reusable !== null && !reusable.isProvisional;
  if (
    isComplete &&
    reusable.fetchedAtMs === (await readFreshForecastTimeMs(runtime, inputs.place))
  ) {
    return { forecast: reusable, failure: null, surroundings };
  }

  const { forecast, failure } = await loadForecastInBatch(runtime, inputs.place);
  if (!forecast) return { forecast: null, failure, surroundings };
  const { fetchedAtMs, isProvisional = false } = forecast;
  const nowMs = runtime.services.clock.nowMs();
  const hasSameSources = isComplete || (isProvisional && failure !== null);
  if (hasSameSources && reusable?.fetchedAtMs === fetchedAtMs && reusable.untilMs > nowMs) {
    return { forecast: reusable, failure, surroundings };
  }

  const { reach, ...summary } = await predictBadgesInSlices({ ...inputs, forecast, nowMs });
  if (reach.untilMs === null || reach.state === 'ended')
    return { forecast: null, failure, surroundings };
  const untilMs = Math.min(reach.untilMs, getPredictedPeriod(nowMs).endMs);
  return { forecast: { ...summary, fetchedAtMs, isProvisional, untilMs }, failure, surroundings };
}

/** Publishes the badges as soon as the forecast has loaded, and again after a new place's survey. */
export function getSpotBadgesQuery(runtime: Runtime, place: Place, calibration: Calibration) {
  function isUpToDate(data: SpotBadges | undefined): boolean {
    if (!data?.forecast) return false;
    return (
      isSurveyed(data.surroundings) &&
      isForecastFresh(data.forecast, runtime.services.clock.nowMs())
    );
  }

  return queryOptions({
    // Under `FORECASTS_KEY`, so that clearing the forecasts clears what was computed from them.
    queryKey: [...FORECASTS_KEY, 'badges', { ...place, name: null }, calibration],
    async queryFn({ client, queryKey, signal }): Promise<SpotBadges> {
      const preliminary = await enqueueLoad(async () => {
        assertNotAborted(signal);
        const surroundings = await readStoredSurroundings(runtime, place);
        return loadBadges(
          runtime,
          { place, calibration, surroundings },
          client.getQueryData<SpotBadges>(queryKey),
        );
      });
      if (!preliminary.forecast || isSurveyed(preliminary.surroundings)) return preliminary;

      assertNotAborted(signal);
      client.setQueryData(queryKey, preliminary);
      return enqueueSurvey(async () => {
        // An empty task waits for the queued forecasts, which have priority over surveys.
        await enqueueLoad(() => undefined);
        assertNotAborted(signal);
        const surroundings = await loadSurroundings(runtime, place);
        return loadBadges(runtime, { place, calibration, surroundings }, preliminary);
      });
    },
    staleTime: ({ state }) => (isUpToDate(state.data) ? Infinity : 0),
    refetchInterval: ({ state }) =>
      isUpToDate(state.data) ? FORECAST_LIFETIME_MS : RETRY_INTERVAL_MS,
    refetchOnReconnect: true,
    gcTime: FORECAST_LIFETIME_MS,
  });
}
