const FRAME_MS = 16;

/** The operating system, for an app in the background: its timers fire only while it holds a task. */
export function createScriptedBackgroundTime() {
  const taskIds = new Set();
  let taskCount = 0;

  return {
    transport: {
      async beginTask() {
        taskIds.add(++taskCount);
        return taskCount;
      },
      endTask: async (taskId) => void taskIds.delete(taskId)
    },
    countHeldTasks: () => taskIds.size,
    /** Needs Jest's fake timers. */
    async runUntilSuspended() {
      await new Promise(jest.requireActual('node:timers').setImmediate);
      while (taskIds.size > 0) await jest.advanceTimersByTimeAsync(FRAME_MS);
    }
  };
}
