import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'runup-sync';
const MIN_INTERVAL_MINUTES = 30;

export interface BackgroundSync {
  /** Call while the bundle loads: the system can start the task without mounting any screen. */
  register(runSync: () => Promise<void>): Promise<void>;
}

export const deviceBackgroundSync: BackgroundSync = {
  register(runSync) {
    defineTask(TASK_NAME, () =>
      runSync().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
    return registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
  },
};
