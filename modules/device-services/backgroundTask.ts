import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { MINUTES_PER_HOUR } from '@/lib/constants/time';
import type { IRuntime } from '@/lib/types/IRuntime';
import { applyAlertResponse } from '@/services/alerts/alertResponses';
import { applyTimeChange } from '@/services/clock';
import { createErrorHandler } from '@/services/errorReports';
import { runBackgroundRefresh } from '@/services/lifecycle';

import { registerAlertActionTask } from '../device-alerts';

const TASK_NAME = 'refresh';

/** Call it at module scope: the system can start a task without mounting the app. */
export function registerBackgroundTasks(runtime: IRuntime): void {
  const handleError = createErrorHandler(runtime, 'registerBackgroundTasks');

  defineTask(TASK_NAME, async () => {
    await runBackgroundRefresh(runtime);
    return BackgroundTaskResult.Success;
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: 4 * MINUTES_PER_HOUR }).catch(handleError);

  registerAlertActionTask(async (response) => {
    applyTimeChange(runtime);
    await applyAlertResponse(runtime, response);
    await runBackgroundRefresh(runtime);
  }).catch(handleError);
}
