import { MINUTE_MS } from '@fellglow/core/time/durations';
import { useQuery } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useSetting } from '@/hooks/useSettings';
import { useRuntime } from '@/runtime/context';
import { refreshAlertsInForeground } from './refreshAlerts';
import { useAlerts } from './useAlerts';
import { useNotificationPermission } from './useNotificationPermission';

const REFRESH_INTERVAL_MS = 20 * MINUTE_MS;

/**
 * Refreshes at start, on return to the foreground, on reconnection and when an input in the query
 * key changes, which also aborts the previous run. All callers share one run.
 */
export function useForegroundRefresh() {
  const runtime = useRuntime();
  const { data: alerts } = useAlerts();
  const { permission } = useNotificationPermission();
  const entitlementStatus = useEntitlement().data?.status;
  const home = useSetting('home');
  const quietHours = useSetting('quietHours');
  // The refresh itself writes `lastFiredEventKey`.
  const rules = alerts?.map((alert) => ({ ...alert, lastFiredEventKey: null }));

  return useQuery({
    queryKey: ['alertRefresh', rules, home, quietHours, permission, entitlementStatus],
    queryFn: ({ signal }) => refreshAlertsInForeground(runtime, signal),
    // iOS mounts the root component in a background launch too.
    enabled: () =>
      Boolean(rules && permission && entitlementStatus) && AppState.currentState !== 'background',
    staleTime: 0,
    gcTime: 0,
    refetchOnMount: false,
    refetchOnReconnect: true,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
