import type { ILocalizer } from '@/i18n/localizer';
import type { IOccurrence } from '@/lib/types/occurrences';

type TDayBuilder<TResult> = (items: IOccurrence[], localizer: ILocalizer) => TResult;

/** Caches `build` on a day's occurrences, which keep their identity until that day changes. */
export function memoizeByDay<TResult>(build: TDayBuilder<TResult>): TDayBuilder<TResult> {
  const entries = new WeakMap<IOccurrence[], { localizer: ILocalizer; result: TResult }>();
  return (items, localizer) => {
    const entry = entries.get(items);
    if (entry?.localizer === localizer) return entry.result;
    const result = build(items, localizer);
    entries.set(items, { localizer, result });
    return result;
  };
}

/** Compares two results of one builder, whose keys are in one order. It skips the parts that they share. */
export function areCachedValuesEqual(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  if (!(first instanceof Object && second instanceof Object)) return false;

  const firstValues = Object.values(first);
  const secondValues = Object.values(second);
  return (
    firstValues.length === secondValues.length &&
    firstValues.every((value, index) => areCachedValuesEqual(value, secondValues[index]))
  );
}
