import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'refresh-outputs';
const MINIMUM_INTERVAL_MIN = 60;

/**
 * Runs `refreshOutputs` at times that the system chooses. Call it at module scope: a background
 * launch mounts no view.
 */
export function defineBackgroundRefresh(refreshOutputs: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await refreshOutputs();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.error(`Background task failed: name=${TASK_NAME}`, error);
      return BackgroundTaskResult.Failed;
    }
  });

  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN }).catch(
    (error: unknown) => {
      console.error(`Background task registration failed: name=${TASK_NAME}`, error);
    },
  );
}
