import type { IRuntime } from '@/lib/types/IRuntime';
import type { TRecord } from '@/lib/types/records';
import { findRecord, listAllBucketKeys, readBucket } from '@/storage/buckets';
import { createTimeSlicer, processInSlices } from '@/utils/async';
import { groupValues } from '@/utils/collections';
import { addDays } from '@/utils/dayKeys';
import { getHomeDayKey, getLocalId } from '@/utils/items/itemIds';
import { iterateAdjacentNights, joinNight } from '@/utils/migration/joinNight';
import { joinRoutines } from '@/utils/migration/joinRoutines';
import { buildVersion1Histories } from '@/utils/migration/routineHalves';
import { addVersion, isLiveRecord } from '@/utils/records/recordTypes';

async function joinHalves(recordsByKey: Map<string, TRecord>): Promise<void> {
  const records = [...recordsByKey.values()];
  const histories = buildVersion1Histories(records);
  const itemsByDay = groupValues(
    records.filter(({ type }) => type === 'item'),
    ({ id }) => getHomeDayKey(id)
  );

  for (const revision of joinRoutines(histories)) addVersion(recordsByKey, revision);
  const yieldIfDue = createTimeSlicer();
  for (const dayKey of iterateAdjacentNights([...itemsByDay.keys()])) {
    const nightRecords = [dayKey, addDays(dayKey, 1)].flatMap((key) => itemsByDay.get(key) ?? []);
    for (const record of joinNight(dayKey, nightRecords, histories))
      addVersion(recordsByKey, record);
    await yieldIfDue();
  }
}

// Version 1 moved an item by writing a second record with the same local id on another day.
async function removeMovedItems(
  { database }: IRuntime,
  recordsByKey: Map<string, TRecord>
): Promise<void> {
  const storedLocalIds = new Set<string>();
  await processInSlices(listAllBucketKeys(database), (bucketKey) => {
    for (const { record } of readBucket(database, bucketKey))
      if (isLiveRecord(record, 'item')) storedLocalIds.add(getLocalId(record.id));
  });
  await processInSlices([...recordsByKey], ([recordKey, record]) => {
    const isStored = record.type === 'item' && storedLocalIds.has(getLocalId(record.id));
    if (isStored && !isLiveRecord(findRecord(database, record), 'item'))
      recordsByKey.delete(recordKey);
  });
}

/** Applies to `recordsByKey` the parts of the upgrade that involve more than one record. */
export async function upgradeVersion1Backup(
  runtime: IRuntime,
  recordsByKey: Map<string, TRecord>
): Promise<void> {
  await joinHalves(recordsByKey);
  await removeMovedItems(runtime, recordsByKey);
}
