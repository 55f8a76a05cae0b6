import { MINUTE_MS } from '@fellglow/core/time/durations';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useServices } from '@/runtime/context';

const CHECK_EVERY_MS = 5000;

function watchClock(onTick: () => void) {
  const timer = setInterval(onTick, CHECK_EVERY_MS);
  const stopWatchingFocus = focusManager.subscribe(onTick);
  return () => {
    clearInterval(timer);
    stopWatchingFocus();
  };
}

/** The time, rounded down to `stepMs`, so that a screen renders again only that often. */
export function useNowMs(stepMs = MINUTE_MS): number {
  const { clock } = useServices();
  return useSyncExternalStore(watchClock, () => Math.floor(clock.nowMs() / stepMs) * stepMs);
}
