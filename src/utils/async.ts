import { TimeoutError } from '@/lib/errors/TimeoutError';

const TIME_SLICE_MS = 8;

export function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/**
 * Returns a function to await between the steps of a long operation. It yields to rendering and
 * input once the operation has run for a time slice.
 */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
    await waitForDelay(0);
    sliceStartMs = performance.now();
  };
}

/** Settles like `promise`, or rejects after `timeoutMs`. The underlying call is not cancelled. */
export function applyTimeout<TResult>(
  promise: Promise<TResult>,
  timeoutMs: number
): Promise<TResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

/** Runs tasks one at a time, in order. A rejected task does not stop later ones. */
export function createTaskQueue(): <TResult>(task: () => Promise<TResult>) => Promise<TResult> {
  let lastRun: Promise<unknown> = Promise.resolve();
  return (task) => {
    const run = lastRun.then(task, task);
    lastRun = run;
    return run;
  };
}

/** Wraps `task` so that runs never overlap. All calls made before a run starts share that run. */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  const enqueueTask = createTaskQueue();
  let queuedRun: Promise<void> | null = null;
  return () => {
    queuedRun ??= enqueueTask(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
