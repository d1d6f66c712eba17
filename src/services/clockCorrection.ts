import { trialStartAtom } from '@/atoms/access';
import { settingsAtom } from '@/atoms/settings';
import { MIN_VALID_DAY_KEY } from '@/lib/constants/time';
import { EDatabaseKey } from '@/lib/enums/EDatabaseKey';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { TRecord } from '@/lib/types/records';
import { notifyLocalChange } from '@/services/edits/changeEvents';
import { listRecords, readBucket } from '@/storage/buckets';
import { storeUnsentRecords } from '@/storage/recordWrites';
import { storedClockHistory, storedTrialRestart } from '@/storage/storedValues';
import { advanceClockHistory, redateRevision } from '@/utils/clockCorrection';
import { isLiveRecord } from '@/utils/records/recordTypes';
import { applyRecordEdit } from '@/utils/records/stampedFields';
import { buildRoutineHistories } from '@/utils/routines/histories';
import { readClock } from '@/utils/wallClock';

function correctTrialStart({ database, store }: IRuntime): void {
  const trialStart = store.get(trialStartAtom);
  if (
    trialStart !== store.get(settingsAtom).firstLaunchAt &&
    trialStart !== storedTrialRestart.read(database)
  )
    storedTrialRestart.write(database, trialStart);
}

function redateRevisions({ database, platform }: IRuntime, revisionIds: string[]): TRecord[] {
  if (revisionIds.length === 0) return [];
  const clock = readClock(platform.clock);
  const revisions = listRecords(readBucket(database, EDatabaseKey.ROUTINES)).filter((record) =>
    isLiveRecord(record, 'routine')
  );
  const histories = buildRoutineHistories(revisions.filter(({ id }) => !revisionIds.includes(id)));

  return revisions
    .filter(({ id }) => revisionIds.includes(id))
    .map((revision) => {
      const fields = redateRevision(
        revision.fields,
        histories.get(revision.fields.routineId),
        clock
      );
      return applyRecordEdit(revision, { type: 'routine', id: revision.id, fields }, clock.nowMs);
    });
}

function correctRevisionDates(runtime: IRuntime): void {
  const { database, platform } = runtime;
  const { todayKey } = readClock(platform.clock);
  const previousHistory = storedClockHistory.read(database);
  if (previousHistory?.lastDayKey === todayKey) return;

  const history = advanceClockHistory(
    previousHistory ?? { lastDayKey: todayKey, rewoundFromDayKey: null, revisionIds: [] },
    todayKey
  );
  const records = todayKey < MIN_VALID_DAY_KEY ? [] : redateRevisions(runtime, history.revisionIds);

  database.runTransaction(() => {
    storedClockHistory.write(database, history);
    storeUnsentRecords(database, records);
  });
  if (records.length > 0) notifyLocalChange(runtime);
}

/** Remembers the revisions that this device has just dated, in case its clock proves wrong. */
export function trackRevisionDates(runtime: IRuntime, revisionIds: string[]): void {
  if (revisionIds.length === 0) return;
  correctRevisionDates(runtime);
  const history = storedClockHistory.read(runtime.database);
  if (history)
    storedClockHistory.write(runtime.database, {
      ...history,
      revisionIds: [...history.revisionIds, ...revisionIds]
    });
}

/** Once a wrong clock is corrected, treats what it dated as done today. */
export function correctClockErrors(runtime: IRuntime): void {
  correctTrialStart(runtime);
  correctRevisionDates(runtime);
}
