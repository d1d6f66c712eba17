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

/** A line with no time takes the next gap that holds it. It is untimed if the day has none. */
function resolveUnscheduledLine(
  context: IEditorContext,
  entry: IQuickEntry,
  manual: IManualValues,
  previous: IDraft | undefined
): IDraft {
  const { kind, dayKey, times } = resolveDraft(context, entry, manual);
  const followsPrevious =
    entry.durationMin !== undefined && previous?.kind === 'task' && previous.dayKey === dayKey;
  const startMin = findGapStartMin(
    context.readDay(dayKey).filter(isBlockingTask),
    followsPrevious ? previous.times.endMin : times.startMin,
    entry.durationMin ?? DEFAULT_TASK_DURATION_MIN
  );
  const canStayTimed = startMin !== undefined || context.isRoutine || manual.recurrence?.repeat;
  return resolveDraft(
    context,
    { ...entry, startMin },
    { ...manual, kind: canStayTimed ? kind : 'anytime' }
  );
}

/** A chained line starts in the first gap after the previous one, or directly after it if there is none. */
function findChainedStartMin(
  { readDay, defaults }: IEditorContext,
  { dayKey = defaults.dayKey, startMin = 0, durationMin = 0 }: IQuickEntry,
  previous: IDraft | undefined
): number {
  const previousEndMin = previous?.dayKey === dayKey ? previous.times.endMin : startMin;
  const fromMin = previousEndMin < MINUTES_PER_DAY ? previousEndMin : startMin;
  return findGapStartMin(readDay(dayKey).filter(isBlockingTask), fromMin, durationMin) ?? fromMin;
}

function resolveLine(
  context: IEditorContext,
  entry: IQuickEntry,
  manual: IManualValues,
  previous: IDraft | undefined
): IDraft {
  const times = buildDefaultTimes(getDefaultSlot(context, entry).startMin);
  const lineContext = { ...context, defaults: { ...context.defaults, times } };
  if (!isEntryScheduled(entry)) return resolveUnscheduledLine(lineContext, entry, manual, previous);

  const kind = manual.kind === 'anytime' ? undefined : manual.kind;
  const startMin = entry.isChained
    ? findChainedStartMin(context, { ...entry, dayKey: manual.dayKey ?? entry.dayKey }, previous)
    : entry.startMin;
  return resolveDraft(lineContext, { ...entry, startMin }, { ...manual, kind });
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
  const getRank = (entry: IQuickEntry): number =>
    isEntryScheduled(entry) && !entry.isChained ? 0 : 1;
  const orderedEntries = [...entries.entries()].sort(
    ([, first], [, second]) => getRank(first) - getRank(second)
  );

  for (const [index, entry] of orderedEntries) {
    drafts[index] = resolveLine(lineContext, entry, sharedValues, drafts[index - 1]);
    lineContext = addDraftToContext(lineContext, drafts[index]);
  }
  return drafts;
}
