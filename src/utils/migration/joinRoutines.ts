import type { TDayKey } from '@/lib/types/calendar';
import type { IRevisionFields, TRecord } from '@/lib/types/records';
import type { IRoutineState } from '@/lib/types/Routine';
import { addDays } from '@/utils/dayKeys';
import { areValuesEqual } from '@/utils/json';
import {
  type IRoutineHalf,
  type IRoutinePair,
  listRoutinePairs
} from '@/utils/migration/routineHalves';
import { buildRecord } from '@/utils/records/stampedFields';
import { findStateOnDay, type TRoutineHistories } from '@/utils/routines/histories';
import { buildWeeklyRepeat } from '@/utils/routines/repeats';

interface IRoutineUpdate {
  routineId: string;
  fromDayKey: TDayKey;
  changes: Partial<IRoutineState>;
}

function removePairedWeekdays(
  { id, unpairedWeekdays }: IRoutineHalf,
  fromDayKey: TDayKey
): IRoutineUpdate {
  const repeat = buildWeeklyRepeat(unpairedWeekdays, fromDayKey, 1);
  return {
    routineId: id,
    fromDayKey,
    changes: unpairedWeekdays.length > 0 ? { repeat, deletion: null } : { deletion: 'keepDetached' }
  };
}

function beginPair(
  { id, evening, morning, times, weekdays }: IRoutinePair,
  dayKey: TDayKey
): IRoutineUpdate[] {
  const changes = { ...evening.state, times, repeat: buildWeeklyRepeat(weekdays, dayKey, 1) };
  return [
    { routineId: id, fromDayKey: dayKey, changes },
    removePairedWeekdays(evening, dayKey),
    removePairedWeekdays(morning, addDays(dayKey, 1))
  ];
}

function endPair(
  { id, evening, morning }: IRoutinePair,
  dayKey: TDayKey,
  histories: TRoutineHistories
): IRoutineUpdate[] {
  function restoreHalf(half: IRoutineHalf, fromDayKey: TDayKey): IRoutineUpdate {
    const { repeat, deletion } = findStateOnDay(histories.get(half.id), fromDayKey) ?? half.state;
    return { routineId: half.id, fromDayKey, changes: { repeat, deletion } };
  }
  return [
    { routineId: id, fromDayKey: dayKey, changes: { deletion: 'keepDetached' } },
    restoreHalf(evening, dayKey),
    restoreHalf(morning, addDays(dayKey, 1))
  ];
}

// The revisions sort directly after the ones that they derive from, so any later edit wins.
function buildRevisions(updates: IRoutineUpdate[], histories: TRoutineHistories): TRecord[] {
  const sourceStamps = updates.flatMap(({ routineId, fromDayKey }) =>
    (histories.get(routineId)?.revisions ?? [])
      .filter(({ fields }) => fields.dates.fromDayKey <= fromDayKey)
      .map(({ fields }) => fields.createdAt)
  );
  const createdAt = Math.max(...sourceStamps) + 1;
  const lastUpdates = new Map(updates.map((update) => [update.routineId, update])).values();

  return [...lastUpdates].map(({ routineId, fromDayKey, changes }) => {
    const fields: IRevisionFields = {
      routineId,
      createdAt,
      dates: { createdDayKey: fromDayKey, fromDayKey },
      changes
    };
    return buildRecord(
      { type: 'routine', id: `${routineId}-${createdAt}-${fromDayKey}` },
      fields,
      createdAt
    );
  });
}

/** Returns the revisions that replace each pair of version 1 routines with one, while they match. */
export function joinRoutines(histories: TRoutineHistories): TRecord[] {
  const changeDayKeys = [...histories.values()]
    .flatMap(({ periods }) => periods)
    .flatMap(({ fromDayKey }) => [addDays(fromDayKey, -1), fromDayKey]);

  const revisions: TRecord[] = [];
  let previousPairs: IRoutinePair[] = [];
  for (const dayKey of [...new Set(changeDayKeys)].sort()) {
    const pairs = listRoutinePairs(histories, dayKey);
    if (areValuesEqual(pairs, previousPairs)) continue;
    const updates = [
      ...previousPairs.flatMap((pair) => endPair(pair, dayKey, histories)),
      ...pairs.flatMap((pair) => beginPair(pair, dayKey))
    ];
    revisions.push(...buildRevisions(updates, histories));
    previousPairs = pairs;
  }
  return revisions;
}
