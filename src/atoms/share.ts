import { atom } from 'jotai';

import { selectedDayKeyAtom } from '@/atoms/selectedDay';
import type { TDayKey } from '@/lib/types/calendar';

/** The day whose picture is being captured. */
export const sharedDayKeyAtom = atom<TDayKey | null>(null);

export const shareSelectedDayAtom = atom(null, (get, set) =>
  set(sharedDayKeyAtom, get(selectedDayKeyAtom))
);
