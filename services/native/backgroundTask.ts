import {BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';

import {logger} from 'utils/logger';

/** The system keeps a registration across app updates, so the name must not change. */
const TASK_NAME = 'update-notifications';
/** The shortest interval that Android allows. The default is 12 h on iOS and 24 h on Android. */
const MIN_INTERVAL_MINUTES = 15;

/** Call it at module scope of the entry file: a background launch loads the bundle and may render nothing. */
export function defineBackgroundTask(runTask: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch {
      logger.error(`Background task "${TASK_NAME}" failed.`);
      return BackgroundTaskResult.Failed;
    }
  });
}

export function setBackgroundTaskEnabled(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? registerTaskAsync(TASK_NAME, {minimumInterval: MIN_INTERVAL_MINUTES})
    : unregisterTaskAsync(TASK_NAME);
}
