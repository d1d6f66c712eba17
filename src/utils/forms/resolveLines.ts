import { DEFAULT_TASK_DURATION_MIN } from '@/lib/constants/limits';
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

/** Returns the times of a line that states none: the editor's, or a free slot on the line's own day. */
export function getDefaultSlot(context: IEditorContext, { dayKey }: IQuickEntry): IDraftTimes {
  const { defaults, isRoutine, readDay, clock } = context;
  if (!dayKey || dayKey === defaults.dayKey || isRoutine) return defaults.times;
  return findNextFreeSlot(readDay(dayKey), dayKey, clock);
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
  return resolveDraft(lineContext, entry, { ...manual, kind });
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
  for (const entry of entries) {
    const draft = resolveLine(lineContext, entry, sharedValues, drafts.at(-1));
    drafts.push(draft);
    lineContext = addDraftToContext(lineContext, draft);
  }
  return drafts;
}
