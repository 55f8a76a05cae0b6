import { deviceBackgroundTask } from '@fellglow/mobile/adapters/deviceBackgroundTask';
import type { BackgroundTask } from '@/services/backgroundTask';

let definedTask: (() => Promise<unknown>) | undefined;

/** Runs the function that the app gave to `define`, as the system's scheduler does. */
export function runBackgroundTask(): Promise<unknown> {
  if (!definedTask) throw new Error('backgroundTask.define has not been called.');
  return definedTask();
}

export const backgroundTask: BackgroundTask = {
  ...deviceBackgroundTask,
  define(run) {
    definedTask = run;
    deviceBackgroundTask.define(run);
  },
};
