import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { MINUTES_PER_HOUR } from '@/lib/constants/time';
import type { IRuntime } from '@/lib/types/IRuntime';
import { runBackgroundRefresh } from '@/services/lifecycle';

const TASK_NAME = 'refresh';

/** Call it at module scope: the system can start the task without mounting the app. */
export function registerBackgroundRefresh(runtime: IRuntime): void {
  defineTask(TASK_NAME, async () => {
    await runBackgroundRefresh(runtime);
    return BackgroundTaskResult.Success;
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: 4 * MINUTES_PER_HOUR }).catch((error: unknown) =>
    runtime.platform.logger.logError('registerTaskAsync', error)
  );
}
