import { DEFAULT_TASK_DURATION_MIN } from '@/lib/constants/limits';
import { MINUTES_PER_DAY } from '@/lib/constants/time';
import type { IDraft, IDraftTimes, IEditorContext, IManualValues } from '@/lib/types/drafts';
import type { IQuickEntry } from '@/lib/types/quickEntry';
import { convertToItemFields } from '@/utils/forms/draftFields';
import { buildDefaultTimes } from '@/utils/forms/draftTimes';
import { isEntryScheduled, resolveDraft } from '@/utils/forms/resolveDraft';
import { NO_PROGRESS } from '@/utils/items/itemFields';
import { compareOccurrences } from '@/utils/items/itemTimes';
import { buildOccurrence } from '@/utils/items/occurrences';
import { foldTitle } from '@/utils/items/titleSuggestions';
import { findGapStartMin, findNextFreeSlot, isBlockingTask } from '@/utils/replanning/freeTime';

/**
 * Returns the times of a line that states no start: the editor's, or a free slot on the line's own
 * day. If the line ends before that slot, it starts now.
 */
export function getDefaultSlot(context: IEditorContext, entry: IQuickEntry): IDraftTimes {
  const { defaults, isRoutine, readDay, clock } = context;
  if (isRoutine) return defaults.times;

  const { dayKey = defaults.dayKey, startMin, endMin = Infinity } = entry;
  const slot =
    dayKey === defaults.dayKey ? defaults.times : findNextFreeSlot(readDay(dayKey), dayKey, clock);
  const endsBeforeSlot = startMin === undefined && endMin <= slot.startMin;
  return endsBeforeSlot ? findNextFreeSlot([], dayKey, clock) : slot;
}

/** Makes `draft` part of its day and of the recent titles, for the lines after it. */
function addDraftToContext(context: IEditorContext, draft: IDraft): IEditorContext {
  const { title, color, dayKey } = draft;
  const identity = { id: title, routineId: null, detached: false, updatedAt: 0 };
  const item = { ...NO_PROGRESS, ...convertToItemFields(draft), ...identity };
  const dayItems = context
    .readDay(dayKey)
    .concat(buildOccurrence(item, dayKey, dayKey) ?? [])
    .sort(compareOccurrences);
  const recentTitles = new Map(context.getRecentTitles());
  recentTitles.set(foldTitle(title), { title, color, durationMin: 0 });

  return {
    ...context,
    readDay: (otherDayKey) => (otherDayKey === dayKey ? dayItems : context.readDay(otherDayKey)),
    getRecentTitles: () => recentTitles
  };
}

/** A line with a length follows `previous`. If it must stay timed, it must start before midnight. */
function canFollow(entry: IQuickEntry, draft: IDraft, previous: IDraft): boolean {
  if (entry.durationMin === undefined || previous.dayKey !== draft.dayKey) return false;
  return isEntryScheduled(entry)
    ? previous.times.endMin < MINUTES_PER_DAY
    : previous.kind === 'task';
}

/**
 * A line that states no time takes the next gap that holds it. If the day has none it is untimed,
 * unless it is chained to a timed line, which it then follows directly.
 */
function resolveLineInGap(
  context: IEditorContext,
  entry: IQuickEntry,
  manual: IManualValues,
  previous: IDraft | undefined
): IDraft {
  const draft = resolveDraft(context, entry, manual);
  const fromMin =
    previous && canFollow(entry, draft, previous) ? previous.times.endMin : draft.times.startMin;
  const gapStartMin = findGapStartMin(
    context.readDay(draft.dayKey).filter(isBlockingTask),
    fromMin,
    entry.durationMin ?? DEFAULT_TASK_DURATION_MIN
  );
  const startMin = gapStartMin ?? (isEntryScheduled(entry) ? fromMin : undefined);
  const canStayTimed = startMin !== undefined || context.isRoutine || manual.recurrence?.repeat;
  return resolveDraft(
    context,
    { ...entry, startMin },
    { ...manual, kind: canStayTimed ? draft.kind : 'anytime' }
  );
}

function hasOwnSchedule(entry: IQuickEntry): boolean {
  return isEntryScheduled(entry) && !entry.isChained;
}

function resolveLine(
  context: IEditorContext,
  entry: IQuickEntry,
  manual: IManualValues,
  previous: IDraft | undefined
): IDraft {
  const times = buildDefaultTimes(getDefaultSlot(context, entry).startMin);
  const lineContext = { ...context, defaults: { ...context.defaults, times } };
  const kind = manual.kind === 'anytime' && isEntryScheduled(entry) ? undefined : manual.kind;
  return hasOwnSchedule(entry)
    ? resolveDraft(lineContext, entry, { ...manual, kind })
    : resolveLineInGap(lineContext, entry, { ...manual, kind }, previous);
}

/** Resolves one draft for each line. What was set by hand applies to all, except for the times. */
export function resolveLines(
  context: IEditorContext,
  entries: IQuickEntry[],
  manual: IManualValues
): IDraft[] {
  const sharedValues = { ...manual, startMin: undefined, endRule: undefined };
  const drafts: IDraft[] = [];
  let lineContext = context;

  // Lines that state their time go first, so that the others are placed around them.
  const getRank = (entry: IQuickEntry): number => (hasOwnSchedule(entry) ? 0 : 1);
  const orderedEntries = [...entries.entries()].sort(
    ([, first], [, second]) => getRank(first) - getRank(second)
  );

  for (const [index, entry] of orderedEntries) {
    drafts[index] = resolveLine(lineContext, entry, sharedValues, drafts[index - 1]);
    lineContext = addDraftToContext(lineContext, drafts[index]);
  }
  return drafts;
}
