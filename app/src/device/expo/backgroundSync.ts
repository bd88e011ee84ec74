import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK_NAME = "sync";
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call at module level: the system may start the app just for this task. */
export const registerBackgroundSync = async (
  runSync: () => Promise<boolean>,
): Promise<void> => {
  defineTask(TASK_NAME, async () =>
    (await runSync())
      ? BackgroundTaskResult.Success
      : BackgroundTaskResult.Failed,
  );
  if ((await getStatusAsync()) === BackgroundTaskStatus.Available) {
    await registerTaskAsync(TASK_NAME, {
      minimumInterval: MINIMUM_INTERVAL_MINUTES,
    });
  }
};
