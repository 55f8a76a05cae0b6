import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundTask } from '@/services/backgroundTask';

/** The system stores this name, so changing it unregisters the task until the app is next opened. */
const TASK_NAME = 'refresh-alerts';
/** A forecast's lifetime. The library's default is 12 hours. */
const MIN_INTERVAL_MINUTES = 60;

export const deviceBackgroundTask: BackgroundTask = {
  define(run) {
    defineTask(TASK_NAME, () =>
      run().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },
  setEnabled: (isEnabled) =>
    isEnabled
      ? registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK_NAME),
  isAvailable: async () => (await getStatusAsync()) === BackgroundTaskStatus.Available,
};
