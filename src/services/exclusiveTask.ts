import type { IRuntime } from '@/lib/types/IRuntime';
import { coalesceRuns } from '@/utils/async';

type TRuntimeTask = (runtime: IRuntime) => Promise<void>;

/** Wraps `task` so that each runtime runs it once at a time, whoever calls it. */
export function defineExclusiveTask(task: TRuntimeTask): TRuntimeTask {
  const runnersByRuntime = new WeakMap<IRuntime, () => Promise<void>>();
  return (runtime) => {
    const runTask = runnersByRuntime.get(runtime) ?? coalesceRuns(() => task(runtime));
    runnersByRuntime.set(runtime, runTask);
    return runTask();
  };
}
