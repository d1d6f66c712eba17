import { getDayAtom, getItemAtom } from '@/atoms/days';
import { selectDayAtom } from '@/atoms/selectedDay';
import type { TDayKey } from '@/lib/types/calendar';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { Item } from '@/lib/types/Item';
import type { IOccurrence, TReadDay } from '@/lib/types/occurrences';

export function readDay({ store }: IRuntime, dayKey: TDayKey): IOccurrence[] {
  return store.get(getDayAtom(dayKey));
}

/** Binds `readDay` to a runtime, for the rules that take a reader. */
export function createDayReader(runtime: IRuntime): TReadDay {
  return (dayKey) => readDay(runtime, dayKey);
}

export function findItem({ store }: IRuntime, itemId: string): Item | undefined {
  return store.get(getItemAtom(itemId));
}

/** Selects a day and brings the dial to the front. Null selects today. */
export function showDay({ store, events }: IRuntime, dayKey: TDayKey | null): void {
  store.set(selectDayAtom, dayKey);
  events.dialRequested.emit();
}
