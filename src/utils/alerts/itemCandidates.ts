import { MS_PER_MINUTE } from '@/lib/constants/time';
import type { IClockReading, TDayKey } from '@/lib/types/calendar';
import type { IOccurrence } from '@/lib/types/occurrences';
import type { IAlertContext, ICandidate } from '@/utils/alerts/candidates';
import {
  describeBoundary,
  describeEarlyAlert,
  describeReminder,
  describeSnooze,
  type ITaskBoundary
} from '@/utils/alerts/itemContent';
import { getEndMin, isFirstHalf, isSecondHalf } from '@/utils/items/itemTimes';
import { createInstantResolver } from '@/utils/wallClock';

const CONTENT_BUILDERS = {
  early: describeEarlyAlert,
  reminder: describeReminder,
  snooze: describeSnooze
};

function isAlerting({ alerts, done }: IOccurrence): boolean {
  return alerts && !done;
}

// A repeated time rings at its second occurrence only if the item was saved after the first.
function createItemInstantResolver(
  dayKey: TDayKey,
  { zone, nowMs }: IClockReading
): (item: IOccurrence, minuteOfDay: number) => number {
  const resolveFirst = createInstantResolver(dayKey, zone);
  const resolveAhead = createInstantResolver(dayKey, zone, nowMs);
  return ({ updatedAt }, minuteOfDay) => {
    const firstMs = resolveFirst(minuteOfDay);
    return firstMs > updatedAt ? firstMs : resolveAhead(minuteOfDay);
  };
}

function buildOwnCandidate(
  kind: keyof typeof CONTENT_BUILDERS,
  item: IOccurrence,
  fireAtMs: number,
  { localizer }: IAlertContext
): ICandidate {
  return {
    id: `${kind}-${fireAtMs}-${item.id}`,
    fireAtMs,
    buildContent: () => CONTENT_BUILDERS[kind](item, localizer)
  };
}

/**
 * Returns a function that lists the item alerts of a day, past ones included. Call it for days in
 * order: a task that starts at 00:00 joins the alert of one that ended at 24:00.
 */
export function createItemCandidateLister(
  context: IAlertContext
): (dayKey: TDayKey) => ICandidate[] {
  const { clock, localizer, readDay, mayHaveAlerts } = context;
  const boundariesByInstant = new Map<number, ITaskBoundary>();
  let mayHaveSecondHalf = true;

  return (dayKey) => {
    if (!mayHaveSecondHalf && !mayHaveAlerts(dayKey)) return [];
    const items = readDay(dayKey).filter(isAlerting);
    mayHaveSecondHalf = items.some(isFirstHalf);
    if (items.length === 0) return [];
    const resolveInstant = createItemInstantResolver(dayKey, clock);
    const candidates: ICandidate[] = [];

    function getBoundary(fireAtMs: number): ITaskBoundary {
      const existingBoundary = boundariesByInstant.get(fireAtMs);
      if (existingBoundary) return existingBoundary;

      const boundary: ITaskBoundary = { endedTasks: [], startedTasks: [] };
      boundariesByInstant.set(fireAtMs, boundary);
      candidates.push({
        id: `items-${fireAtMs}`,
        fireAtMs,
        buildContent: () => describeBoundary(boundary, localizer)
      });
      return boundary;
    }

    for (const item of items) {
      const startMs = resolveInstant(item, item.startMin);
      if (item.earlyAlertMin > 0 && !isSecondHalf(item)) {
        const earlyMs = startMs - item.earlyAlertMin * MS_PER_MINUTE;
        candidates.push(buildOwnCandidate('early', item, earlyMs, context));
      }
      if (item.endMin === null) {
        candidates.push(buildOwnCandidate('reminder', item, startMs, context));
        continue;
      }

      // A split task has no alert at midnight, and a task inside a skipped hour ends when it starts.
      const endMs = resolveInstant(item, item.endMin);
      if (!isSecondHalf(item)) getBoundary(startMs).startedTasks.push(item);
      if (!isFirstHalf(item) && endMs !== startMs) getBoundary(endMs).endedTasks.push(item);
    }
    return candidates;
  };
}

export function listSnoozeCandidates(context: IAlertContext): ICandidate[] {
  return context.snoozes.flatMap(({ itemId, dayKey, dueMin, fireAtMs }) =>
    context
      .readDay(dayKey)
      .filter((item) => item.id === itemId && getEndMin(item.when) === dueMin && isAlerting(item))
      .map((item) => buildOwnCandidate('snooze', item, fireAtMs, context))
  );
}
