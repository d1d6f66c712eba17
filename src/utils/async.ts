import { TimeoutError } from '@/lib/errors/TimeoutError';

const TIME_SLICE_MS = 4;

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

/** Like `values.map`, but it yields to rendering and input after each time slice. */
export async function mapInSlices<TValue, TResult>(
  values: readonly TValue[],
  transform: (value: TValue, index: number) => TResult,
  yieldIfDue = createTimeSlicer()
): Promise<TResult[]> {
  const results: TResult[] = [];
  for (const value of values) {
    await yieldIfDue();
    results.push(transform(value, results.length));
  }
  return results;
}

/** Settles like `promise`, or rejects after `timeoutMs`. Only `onTimeout` can cancel the underlying call. */
export function applyTimeout<TResult>(
  promise: Promise<TResult>,
  timeoutMs: number,
  onTimeout?: () => void
): Promise<TResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new TimeoutError(timeoutMs));
      onTimeout?.();
    }, timeoutMs);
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
