import { router } from 'expo-router';
import { useEffect } from 'react';
import { useAlerts } from '@/alerts/useAlerts';
import { useForegroundRefresh } from '@/alerts/useForegroundRefresh';
import { useServices } from '@/runtime/context';

/** Mounted once, beside the root navigator. It runs the refresh and opens tapped notifications. */
export function AlertsHost() {
  const { notifier, backgroundTask } = useServices();
  const hasEnabledAlert = useAlerts().data?.some(({ enabled }) => enabled);
  useForegroundRefresh();

  useEffect(() => notifier.addTapListener((link) => router.push(link)), [notifier]);
  useEffect(() => {
    if (hasEnabledAlert !== undefined) void backgroundTask.setEnabled(hasEnabledAlert);
  }, [backgroundTask, hasEnabledAlert]);

  return null;
}
