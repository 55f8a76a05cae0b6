import { clamp } from '@fellglow/core/math/scalar';
import { MINUTE_MS, SECOND_MS } from '@fellglow/core/time/durations';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { checkEntitlement } from '@/entitlement/checkEntitlement';
import { useRuntime } from '@/runtime/context';
import type { Entitlement } from '@/services/entitlements';

export const BILLING_KEY = ['billing'];
export const ENTITLEMENT_KEY = [...BILLING_KEY, 'entitlement'];

/** Polls each minute to notice a clock change, and more often around `expiresAt`. */
function getPollIntervalMs(entitlement: Entitlement | null | undefined, nowMs: number): number {
  if (!entitlement?.expiresAt || entitlement.status === 'expired') return MINUTE_MS;
  return clamp(Math.abs(entitlement.expiresAt - nowMs), SECOND_MS, MINUTE_MS);
}

/** Its data is null until a trial has started. */
export function useEntitlement() {
  const runtime = useRuntime();
  const { queryClient, services } = runtime;
  useEffect(
    () =>
      services.entitlements.addChangeListener?.(
        () => void queryClient.invalidateQueries({ queryKey: BILLING_KEY }),
      ),
    [queryClient, services],
  );
  return useQuery({
    queryKey: ENTITLEMENT_KEY,
    queryFn: () => checkEntitlement(runtime),
    refetchOnWindowFocus: 'always',
    refetchInterval: ({ state }) => getPollIntervalMs(state.data, services.clock.nowMs()),
  });
}
