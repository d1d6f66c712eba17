import { createTimeSlicer } from '@/utils/async';

/** Receives the completed fraction, from 0 to 1. */
export type TProgressListener = (fraction: number) => void;

/**
 * Calls `processValue` for each value until it returns false, yielding so that frames keep
 * rendering. Tells whether every value was processed.
 */
export async function processInSlices<TValue>(
  values: TValue[],
  onProgress: TProgressListener | undefined,
  processValue: (value: TValue, index: number) => boolean | void
): Promise<boolean> {
  const yieldIfDue = createTimeSlicer();
  for (const [index, value] of values.entries()) {
    if (processValue(value, index) === false) return false;
    onProgress?.((index + 1) / values.length);
    await yieldIfDue();
  }
  return true;
}
