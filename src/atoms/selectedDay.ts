import { atom } from 'jotai';

import { todayKeyAtom } from '@/atoms/clock';
import type { TDayKey } from '@/lib/types/calendar';
import { addDays } from '@/utils/dayKeys';

// Null follows today across midnight. Any other day keeps its date.
const browsedDayKeyAtom = atom<TDayKey | null>(null);

export const selectedDayKeyAtom = atom((get) => get(browsedDayKeyAtom) ?? get(todayKeyAtom));

/** Null selects today. */
export const selectDayAtom = atom(null, (get, set, dayKey: TDayKey | null) => {
  set(browsedDayKeyAtom, dayKey === get(todayKeyAtom) ? null : dayKey);
});

export const shiftSelectedDayAtom = atom(null, (get, set, dayCount: number) => {
  set(selectDayAtom, addDays(get(selectedDayKeyAtom), dayCount));
});
