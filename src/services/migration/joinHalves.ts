import { EDatabaseKey } from '@/lib/enums/EDatabaseKey';
import type { TDayKey } from '@/lib/types/calendar';
import type { IDatabase } from '@/lib/types/IDatabase';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { TRecord } from '@/lib/types/records';
import { notifyLocalChange } from '@/services/edits/changeEvents';
import { listRecords, listStoredDayKeys, mergeWithStored, readBucket } from '@/storage/buckets';
import { storeUnsentRecords } from '@/storage/recordWrites';
import { storedUnjoinedDays } from '@/storage/storedValues';
import { createTimeSlicer, mapInSlices } from '@/utils/async';
import { addDays } from '@/utils/dayKeys';
import { iterateAdjacentNights, joinNight } from '@/utils/migration/joinNight';
import { joinRoutines } from '@/utils/migration/joinRoutines';
import { buildVersion1Histories } from '@/utils/migration/routineHalves';
import { getDayBucketKey } from '@/utils/records/recordTypes';
import type { TRoutineHistories } from '@/utils/routines/histories';

function readVersion1Histories(database: IDatabase): TRoutineHistories {
  return buildVersion1Histories(listRecords(readBucket(database, EDatabaseKey.ROUTINES)));
}

function listNightBucketKeys(dayKey: TDayKey): string[] {
  return [dayKey, addDays(dayKey, 1)].map(getDayBucketKey);
}

function readNightRecords(database: IDatabase, dayKey: TDayKey): TRecord[] {
  return listNightBucketKeys(dayKey).flatMap((key) => listRecords(readBucket(database, key)));
}

/** Makes `joinQueuedDays` join the version 1 routines, and the items of `dayKeys`. */
export function queueDaysToJoin(database: IDatabase, dayKeys: TDayKey[]): void {
  storedUnjoinedDays.write(database, [
    ...new Set([...(storedUnjoinedDays.read(database) ?? []), ...dayKeys])
  ]);
}

/** Replaces each pair of version 1 routines with one. Their edited nights then need joining too. */
function joinStoredRoutines(database: IDatabase): void {
  const revisions = mergeWithStored(database, joinRoutines(readVersion1Histories(database)));
  if (revisions.length === 0) return;
  database.runTransaction(() => {
    storeUnsentRecords(database, revisions);
    queueDaysToJoin(database, listStoredDayKeys(database));
  });
}

/** Joins the halves on the queued days, latest first. If it is interrupted, the next run repeats it. */
export async function joinQueuedDays(
  runtime: IRuntime,
  yieldIfDue = createTimeSlicer()
): Promise<void> {
  const { database } = runtime;
  if (!storedUnjoinedDays.read(database)) return;
  joinStoredRoutines(database);

  const dayKeys = storedUnjoinedDays.read(database) ?? [];
  if (dayKeys.length > 0) await yieldIfDue();
  const histories = readVersion1Histories(database);
  for (const dayKey of iterateAdjacentNights(dayKeys)) {
    // A day's first read upgrades all its records, which is a step of its own.
    await mapInSlices(listNightBucketKeys(dayKey), (key) => readBucket(database, key), yieldIfDue);
    await yieldIfDue();
    storeUnsentRecords(
      database,
      mergeWithStored(database, joinNight(dayKey, readNightRecords(database, dayKey), histories))
    );
  }

  // A pull that queued more days meanwhile starts another run.
  if (storedUnjoinedDays.read(database)?.length === dayKeys.length)
    storedUnjoinedDays.write(database, undefined);
  notifyLocalChange(runtime);
}
