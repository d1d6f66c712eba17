import { DEFAULT_TASK_DURATION_MIN, MIN_TASK_DURATION_MIN } from '@/lib/constants/limits';
import { DUSK_MIN, HALF_DAY_MIN, MINUTES_PER_DAY } from '@/lib/constants/time';
import type { IClockReading } from '@/lib/types/calendar';
import type {
  IDraft,
  IDraftTimes,
  IEditorSource,
  IManualValues,
  TEndRule
} from '@/lib/types/drafts';
import type { IQuickEntry } from '@/lib/types/quickEntry';
import { addDays } from '@/utils/dayKeys';
import { getDurationMin, isSplit } from '@/utils/items/itemTimes';

export const PRESET_DURATIONS_MIN = [15, 30, 60, 120];

/** A length that nobody chose stops at midnight, if a task still fits before it. */
export function buildDefaultTimes(
  startMin: number,
  durationMin = DEFAULT_TASK_DURATION_MIN
): IDraftTimes {
  const remainingMin = MINUTES_PER_DAY - startMin;
  const maxDurationMin = remainingMin < MIN_TASK_DURATION_MIN ? durationMin : remainingMin;
  return { startMin, endMin: startMin + Math.min(durationMin, maxDurationMin) };
}

/** An end that follows a known start on the same day is a length. Any other end is a clock time. */
export function buildEndRule(startMin: number | undefined, endMin: number): TEndRule {
  return startMin !== undefined && endMin > startMin
    ? { durationMin: endMin - startMin }
    : { endMin };
}

function getEntryEndRule({ startMin, endMin, durationMin }: IQuickEntry): TEndRule | undefined {
  if (endMin !== undefined) return buildEndRule(startMin, endMin);
  return durationMin === undefined ? undefined : { durationMin };
}

function getSourceEndRule({ defaults: { times }, isNew }: IEditorSource): TEndRule | undefined {
  if (isSplit(times)) return { endMin: times.endMin - MINUTES_PER_DAY };
  return isNew ? undefined : { durationMin: getDurationMin(times) };
}

// A slot that midnight cut short regains its full length when it moves earlier.
function getSlotDurationMin(slot: IDraftTimes): number {
  const minDurationMin = slot.endMin === MINUTES_PER_DAY ? DEFAULT_TASK_DURATION_MIN : 0;
  return Math.max(getDurationMin(slot), minDurationMin);
}

// With no typed start, as in "till 1am", only an evening runs into the next morning.
function isEntrySplit(entry: IQuickEntry, startMin: number): boolean {
  if (entry.endMin === undefined) return false;
  if (entry.startMin !== undefined) return entry.endMin <= entry.startMin;
  return startMin >= DUSK_MIN && entry.endMin < HALF_DAY_MIN;
}

/** An end before the start is on the next day only if the task was split, typed so, or accepted so. */
export function resolveDraftTimes(
  source: IEditorSource,
  entry: IQuickEntry,
  manual: IManualValues
): IDraftTimes {
  const { times } = source.defaults;
  const startMin = manual.startMin ?? entry.startMin ?? times.startMin;
  const endRule = manual.endRule ?? getEntryEndRule(entry) ?? getSourceEndRule(source);
  if (!endRule) return buildDefaultTimes(startMin, getSlotDurationMin(times));
  if ('durationMin' in endRule) return { startMin, endMin: startMin + endRule.durationMin };

  const canSplit = manual.isSplitAccepted || isEntrySplit(entry, startMin) || isSplit(times);
  const endsNextDay = canSplit && endRule.endMin <= startMin;
  return { startMin, endMin: endRule.endMin + (endsNextDay ? MINUTES_PER_DAY : 0) };
}

/** Tells whether `draft` is a one-off split task that started yesterday and has not ended. */
export function isRunningOvernight(
  draft: IDraft,
  { todayKey, minuteOfDay }: IClockReading
): boolean {
  const { kind, recurrence, dayKey, times } = draft;
  if (kind !== 'task' || recurrence.repeat || addDays(dayKey, 1) !== todayKey) return false;
  return times.endMin - MINUTES_PER_DAY > minuteOfDay;
}
