import { MINUTES_PER_DAY } from '@/lib/constants/time';
import type { TDayKey } from '@/lib/types/calendar';
import type { IItemFields, Item, TWhen } from '@/lib/types/Item';
import type { TRecord } from '@/lib/types/records';
import { addDays, getWeekday } from '@/utils/dayKeys';
import { pickItemContent } from '@/utils/items/itemFields';
import { buildInstanceId } from '@/utils/items/itemIds';
import { getEndMin, isTimed } from '@/utils/items/itemTimes';
import { resolveItem } from '@/utils/items/resolveItem';
import { joinTimes, listRoutinePairs } from '@/utils/migration/routineHalves';
import { applyRecordEdit, buildTombstone } from '@/utils/records/stampedFields';
import type { TRoutineHistories } from '@/utils/routines/histories';
import { listInstanceIds } from '@/utils/routines/instances';

function joinWhen(evening: Item, morning: Item): TWhen | null {
  if (evening.title !== morning.title || !isTimed(evening.when) || !isTimed(morning.when))
    return null;

  // Another device's joined evening can arrive before its tombstone of the morning.
  if (getEndMin(evening.when) - MINUTES_PER_DAY === morning.when.endMin) return evening.when;
  const times = joinTimes(evening.when, morning.when);
  return times && { dayKey: evening.when.dayKey, ...times };
}

/**
 * Returns the records that join the halves of the night that starts on `dayKey`, where at least one
 * is stored. `records` are those of both days. Stamps derive from the halves and not from the clock,
 * so every device writes the same records and any later edit wins.
 */
export function joinNight(
  dayKey: TDayKey,
  records: TRecord[],
  histories: TRoutineHistories
): TRecord[] {
  const nextDayKey = addDays(dayKey, 1);
  const schedule = { histories, daysOff: [] };
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const candidateIds = new Set([
    ...recordsById.keys(),
    ...listInstanceIds(schedule, dayKey),
    ...listInstanceIds(schedule, nextDayKey)
  ]);
  const resultsById = new Map<string, TRecord>();

  const findItems = (ids: Iterable<string>): Item[] =>
    [...ids].sort().flatMap((id) => resolveItem(id, recordsById.get(id), schedule) ?? []);

  function storeItem(item: Item, changes: Partial<IItemFields>, stamp: number): void {
    const fields =
      item.detached || item.routineId === null
        ? changes
        : { ...changes, detachedFrom: pickItemContent(item) };
    resultsById.set(
      item.id,
      applyRecordEdit(recordsById.get(item.id), { type: 'item', id: item.id, fields }, stamp)
    );
  }

  function removeItem(id: string, stamp: number): void {
    resultsById.set(id, buildTombstone({ type: 'item', id }, stamp));
  }

  // The routine that replaces a pair covers this night only if neither half was changed.
  for (const { id, evening, morning, weekdays } of listRoutinePairs(histories, dayKey)) {
    if (!weekdays.includes(getWeekday(dayKey))) continue;
    const halfIds = [buildInstanceId(evening.id, dayKey), buildInstanceId(morning.id, nextDayKey)];
    if (halfIds.some((halfId) => recordsById.has(halfId))) {
      removeItem(buildInstanceId(id, dayKey), 0);
      for (const half of findItems(halfIds).filter((item) => !item.detached))
        storeItem(half, { when: half.when }, 0);
    } else {
      halfIds.forEach((halfId) => candidateIds.delete(halfId));
    }
  }

  const items = findItems(candidateIds).sort((first, second) => second.updatedAt - first.updatedAt);
  const mornings = new Set(
    items.filter(({ when }) => when.dayKey === nextDayKey && when.startMin === 0)
  );
  for (const evening of items.filter(({ when }) => when.dayKey === dayKey)) {
    for (const morning of mornings) {
      const when = joinWhen(evening, morning);
      if (!when) continue;
      const changes = { when, ...(morning.done && { done: true }) };
      if (when !== evening.when) storeItem(evening, changes, morning.updatedAt + 1);
      removeItem(morning.id, morning.updatedAt + 1);
      mornings.delete(morning);
      break;
    }
  }
  return [...resultsById.values()];
}

/** Yields the start day of each night that the items of `dayKeys` can be halves of, latest first. */
export function* iterateAdjacentNights(dayKeys: TDayKey[]): Generator<TDayKey> {
  const sortedDayKeys = [...dayKeys].sort().reverse();
  for (const [index, dayKey] of sortedDayKeys.entries()) {
    yield dayKey;
    const previousDayKey = addDays(dayKey, -1);
    if (previousDayKey !== sortedDayKeys[index + 1]) yield previousDayKey;
  }
}
