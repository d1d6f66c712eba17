import { TimeoutError } from '@/lib/errors/TimeoutError';

const TIME_SLICE_MS = 4;

/** Receives the completed fraction, from 0 to 1. */
export type TProgressListener = (fraction: number) => void;

interface ISliceOptions {
  onProgress?: TProgressListener;
  /** The time slicer of an enclosing operation. */
  yieldIfDue?: () => Promise<void>;
}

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

/**
 * Calls `processValue` for each value until it returns false, and yields to rendering and input
 * after each time slice. Tells whether every value was processed.
 */
export async function processInSlices<TValue>(
  values: readonly TValue[],
  processValue: (value: TValue, index: number) => boolean | void,
  { onProgress, yieldIfDue = createTimeSlicer() }: ISliceOptions = {}
): Promise<boolean> {
  for (let index = 0; index < values.length; index++) {
    await yieldIfDue();
    if (processValue(values[index], index) === false) return false;
    onProgress?.((index + 1) / values.length);
  }
  return true;
}

/** Like `values.map`, in time slices. */
export async function mapInSlices<TValue, TResult>(
  values: readonly TValue[],
  transform: (value: TValue, index: number) => TResult,
  yieldIfDue?: () => Promise<void>
): Promise<TResult[]> {
  const results: TResult[] = [];
  function addResult(value: TValue, index: number): void {
    results.push(transform(value, index));
  }
  await processInSlices(values, addResult, { yieldIfDue });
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
