import type { TDayKey } from '@/lib/types/calendar';
import type { IRevisionFields, TRecord } from '@/lib/types/records';
import type { IRoutineState } from '@/lib/types/Routine';
import { addDays } from '@/utils/dayKeys';
import { areValuesEqual } from '@/utils/json';
import {
  findHalf,
  type IRoutineHalf,
  type IRoutinePair,
  listRoutinePairs
} from '@/utils/migration/routineHalves';
import { buildRecord } from '@/utils/records/stampedFields';
import type { TRoutineHistories } from '@/utils/routines/histories';
import { buildWeeklyRepeat } from '@/utils/routines/repeats';

// A revision sorts directly after the ones that it derives from, so any later edit wins.
function buildRevision(
  routineId: string,
  changes: Partial<IRoutineState>,
  sources: IRoutineHalf[]
): TRecord {
  const fromDayKey = sources[0].dayKey;
  const createdAt = Math.max(...sources.map(({ revisedAt }) => revisedAt)) + 1;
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
}

function removePairedWeekdays(half: IRoutineHalf): TRecord {
  const { id, dayKey, unpairedWeekdays } = half;
  if (unpairedWeekdays.length === 0) return buildRevision(id, { deletion: 'keepDetached' }, [half]);
  return buildRevision(
    id,
    { repeat: buildWeeklyRepeat(unpairedWeekdays, dayKey, 1), deletion: null },
    [half]
  );
}

function restoreWeekdays(half: IRoutineHalf): TRecord {
  const { repeat, deletion } = half.state;
  return buildRevision(half.id, { repeat, deletion }, [half]);
}

function beginPair({ id, evening, morning, times, weekdays }: IRoutinePair): TRecord[] {
  const changes = {
    ...evening.state,
    times,
    repeat: buildWeeklyRepeat(weekdays, evening.dayKey, 1)
  };
  const halves = [evening, morning];
  return [buildRevision(id, changes, halves), ...halves.map(removePairedWeekdays)];
}

function endPair(
  { id, evening, morning }: IRoutinePair,
  dayKey: TDayKey,
  histories: TRoutineHistories
): TRecord[] {
  const halves = [
    findHalf(histories, evening.id, dayKey),
    findHalf(histories, morning.id, addDays(dayKey, 1))
  ].filter((half) => half !== undefined);
  return [buildRevision(id, { deletion: 'keepDetached' }, halves), ...halves.map(restoreWeekdays)];
}

function getPairVersion({ id, weekdays, evening, morning }: IRoutinePair): unknown[] {
  return [id, weekdays, evening.revisedAt, morning.revisedAt];
}

/** Returns the revisions that replace each pair of version 1 routines with one, while they match. */
export function joinRoutines(histories: TRoutineHistories): TRecord[] {
  const changeDayKeys = [...histories.values()]
    .flatMap(({ periods }) => periods)
    .flatMap(({ fromDayKey }) => [addDays(fromDayKey, -1), fromDayKey]);

  const revisionsById = new Map<string, TRecord>();
  let previousPairs: IRoutinePair[] = [];
  for (const dayKey of [...new Set(changeDayKeys)].sort()) {
    const pairs = listRoutinePairs(histories, dayKey);
    if (areValuesEqual(pairs.map(getPairVersion), previousPairs.map(getPairVersion))) continue;

    // Where a pair continues, the revisions that begin it replace those that end it.
    const revisions = [
      ...previousPairs.flatMap((pair) => endPair(pair, dayKey, histories)),
      ...pairs.flatMap(beginPair)
    ];
    for (const revision of revisions) revisionsById.set(revision.id, revision);
    previousPairs = pairs;
  }
  return [...revisionsById.values()];
}
