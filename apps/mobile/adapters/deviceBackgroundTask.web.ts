import { HOUR_MS } from '@fellglow/core/time/durations';
import type { BackgroundTask } from '@/services/backgroundTask';

let runTask: (() => Promise<unknown>) | undefined;
let timer: ReturnType<typeof setInterval> | undefined;

/** A timer, which keeps running in a hidden tab and ends when the tab is closed. */
export const deviceBackgroundTask: BackgroundTask = {
  define(run) {
    runTask = run;
  },
  async setEnabled(isEnabled) {
    clearInterval(timer);
    if (isEnabled && runTask) timer = setInterval(runTask, HOUR_MS);
  },
  isAvailable: async () => false,
};
