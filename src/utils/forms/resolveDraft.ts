import { DAWN_MIN, MINUTES_PER_DAY } from '@/lib/constants/time';
import type {
  IDraft,
  IDraftTimes,
  IEditorContext,
  IEditorSource,
  IManualValues,
  IRepeatValue
} from '@/lib/types/drafts';
import type { TItemKind } from '@/lib/types/Item';
import type { IQuickEntry } from '@/lib/types/quickEntry';
import { addDays, getWeekday } from '@/utils/dayKeys';
import { pickAutomaticColor } from '@/utils/forms/automaticColor';
import { NO_RECURRENCE } from '@/utils/forms/draftFields';
import { resolveDraftTimes } from '@/utils/forms/draftTimes';
import { pickItemDetails } from '@/utils/items/itemFields';

/** Tells whether `entry` states something that an untimed item cannot hold. */
export function isEntryScheduled({ startMin, endMin, repeat }: IQuickEntry): boolean {
  return (startMin ?? endMin ?? repeat) !== undefined;
}

/** A line with a day and no time is an untimed item. */
function resolveKind(source: IEditorSource, entry: IQuickEntry, manual: IManualValues): TItemKind {
  const hasManualSchedule =
    manual.startMin !== undefined ||
    (manual.endRule !== undefined && 'endMin' in manual.endRule) ||
    Boolean(manual.recurrence?.repeat);
  const isScheduled = source.isRoutine || hasManualSchedule || isEntryScheduled(entry);
  return manual.kind ?? (entry.dayKey && !isScheduled ? 'anytime' : source.defaults.kind);
}

/** In the routine editor, a line with one day repeats weekly from that day. */
function getEntryRecurrence({ recurrence }: IDraft, { repeat, dayKey }: IQuickEntry): IRepeatValue {
  if (repeat) return { ...recurrence, repeat };
  if (!dayKey || recurrence.repeat?.type !== 'weekly') return recurrence;
  return {
    ...recurrence,
    repeat: { ...recurrence.repeat, anchorDayKey: dayKey, weekdays: [getWeekday(dayKey)] }
  };
}

/** A split task whose start moves into its own early morning is still the same night. */
function isStartAfterMidnight(previousTimes: IDraftTimes, { startMin }: IDraftTimes): boolean {
  return startMin < Math.min(previousTimes.endMin - MINUTES_PER_DAY, DAWN_MIN);
}

/** Resolves each field: a value in `manual` wins, then `entry`, then the defaults. */
export function resolveDraft(
  context: IEditorContext,
  entry: IQuickEntry,
  manual: IManualValues
): IDraft {
  const { defaults } = context;
  const values = { ...defaults, ...manual };
  const kind = resolveKind(context, entry, manual);
  const times = resolveDraftTimes(context, entry, manual);
  const dayOffset = isStartAfterMidnight(resolveDraftTimes(context, entry, {}), times) ? 1 : 0;
  const recurrence = manual.recurrence ?? getEntryRecurrence(defaults, entry);

  const draft = {
    ...pickItemDetails(values),
    title: entry.title,
    kind,
    dayKey:
      manual.dayKey ?? addDays(entry.dayKey ?? defaults.dayKey, kind === 'task' ? dayOffset : 0),
    times,
    recurrence: kind === 'anytime' ? NO_RECURRENCE : recurrence,
    done: values.done,
    active: values.active
  };
  const needsColor = context.hasAutomaticColor && !manual.color;
  return needsColor ? { ...draft, color: pickAutomaticColor(draft, context) } : draft;
}
