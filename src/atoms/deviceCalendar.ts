import { atom } from 'jotai';

import type { TDayKey } from '@/lib/types/calendar';
import type { IOccurrence } from '@/lib/types/occurrences';

/** The timed events of the device's calendars. They are cached here and never stored. */
export const eventOccurrencesByDayAtom = atom<ReadonlyMap<TDayKey, IOccurrence[]>>(new Map());
