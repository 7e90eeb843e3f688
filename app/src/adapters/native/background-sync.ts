import { BackgroundTaskResult, BackgroundTaskStatus, getStatusAsync, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'flush-outbox';

/** The shortest interval that the platforms allow. The operating system decides when the task really runs. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it while the entry point loads: the system starts the task without rendering the app. */
export async function registerBackgroundSync(syncNow: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, async () => {
    await syncNow();
    return BackgroundTaskResult.Success;
  });
  if ((await getStatusAsync()) === BackgroundTaskStatus.Available) {
    await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
  }
}
