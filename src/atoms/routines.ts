import { atom } from 'jotai';

import { todayKeyAtom } from '@/atoms/clock';
import { createRecordsAtom } from '@/atoms/database';
import { ROUTINE_HORIZON_DAYS } from '@/lib/constants/limits';
import { EDatabaseKey } from '@/lib/enums/EDatabaseKey';
import { addDays } from '@/utils/dayKeys';
import { buildRoutineHistories, listRoutines } from '@/utils/routines/histories';

const routineRecordsAtom = createRecordsAtom(EDatabaseKey.ROUTINES);

export const routineHistoriesAtom = atom((get) =>
  buildRoutineHistories(get(routineRecordsAtom).filter((record) => record.type === 'routine'))
);

export const routinesAtom = atom((get) => listRoutines(get(routineHistoriesAtom)));

/** The last day that routines fill. It follows the clock, so it is never stored. */
export const horizonDayKeyAtom = atom((get) => addDays(get(todayKeyAtom), ROUTINE_HORIZON_DAYS));
