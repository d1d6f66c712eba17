import { type Atom, atom } from 'jotai';
import { selectAtom } from 'jotai/utils';

import { clockAtom } from '@/atoms/clock';
import { getDayAtom, getItemAtom, getOpenUntimedIdsAtom } from '@/atoms/days';
import { memoizeByKey } from '@/lib/memoize';
import type { TDayKey } from '@/lib/types/calendar';
import type { Item } from '@/lib/types/Item';
import { addDays } from '@/utils/dayKeys';
import { areValuesEqual } from '@/utils/json';
import { findFreeUntilMin } from '@/utils/replanning/freeTime';
import { isLeftover } from '@/utils/replanning/leftovers';

const MAX_ANYTIME_CHIPS = 5;
const MAX_CACHED_DAYS = 14;

interface IAnytimeSummary {
  firstItems: Item[];
  totalCount: number;
}

export const leftoversAtom = atom((get) => {
  const { todayKey, minuteOfDay } = get(clockAtom);
  return get(getDayAtom(addDays(todayKey, -1))).filter((item) => isLeftover(item, minuteOfDay));
});

export const leftoverCountAtom = atom((get) => get(leftoversAtom).length);

export const freeUntilMinAtom = atom((get) => {
  const { todayKey, minuteOfDay } = get(clockAtom);
  return findFreeUntilMin(get(getDayAtom(todayKey)), minuteOfDay);
});

/** Reads no more of a day's open untimed items than one line of chips can show. */
export const getAnytimeSummaryAtom = memoizeByKey(
  MAX_CACHED_DAYS,
  (dayKey: TDayKey): Atom<IAnytimeSummary> => {
    const summaryAtom = atom((get) => {
      const ids = get(getOpenUntimedIdsAtom(dayKey));
      const firstItems = ids
        .slice(0, MAX_ANYTIME_CHIPS)
        .flatMap((id) => get(getItemAtom(id)) ?? []);
      return { firstItems, totalCount: ids.length };
    });
    return selectAtom(summaryAtom, (summary) => summary, areValuesEqual);
  }
);
