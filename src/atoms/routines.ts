import { atom } from 'jotai';

import { todayKeyAtom } from '@/atoms/clock';
import { createRecordsAtom } from '@/atoms/database';
import { ROUTINE_HORIZON_DAYS } from '@/lib/constants/limits';
import { EDatabaseKey } from '@/lib/enums/EDatabaseKey';
import type { IDaysOff } from '@/lib/types/Routine';
import { addDays, compareDayKeys } from '@/utils/dayKeys';
import { isLiveRecord } from '@/utils/records/recordTypes';
import { buildRoutineHistories, listRoutines } from '@/utils/routines/histories';
import type { IRoutineSchedule } from '@/utils/routines/instances';
import { listRoutineOverviews } from '@/utils/routines/pendingChanges';

const routineRecordsAtom = createRecordsAtom(EDatabaseKey.ROUTINES);
const daysOffRecordsAtom = createRecordsAtom(EDatabaseKey.DAYS_OFF);

export const routineHistoriesAtom = atom((get) => buildRoutineHistories(get(routineRecordsAtom)));

export const routinesAtom = atom((get) =>
  listRoutines(get(routineHistoriesAtom), get(todayKeyAtom))
);

/** Each routine as it is today, with the changes that were held back. */
export const routineOverviewsAtom = atom((get) =>
  listRoutineOverviews(get(routineHistoriesAtom), get(todayKeyAtom))
);

export const daysOffAtom = atom((get): IDaysOff[] =>
  get(daysOffRecordsAtom)
    .filter((record) => isLiveRecord(record, 'daysOff'))
    .map(({ id, fields }) => ({ ...fields, id }))
);

/** The days off that have not ended, earliest first. */
export const upcomingDaysOffAtom = atom((get) =>
  get(daysOffAtom)
    .filter(({ range }) => range.lastDayKey >= get(todayKeyAtom))
    .sort((first, second) => compareDayKeys(first.range.firstDayKey, second.range.firstDayKey))
);

export const routineScheduleAtom = atom((get): IRoutineSchedule => ({
  histories: get(routineHistoriesAtom),
  daysOff: get(daysOffAtom)
}));

/** The last day that routines fill. It follows the clock, so it is never stored. */
export const horizonDayKeyAtom = atom((get) => addDays(get(todayKeyAtom), ROUTINE_HORIZON_DAYS));
