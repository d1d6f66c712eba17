import { clockAtom, todayKeyAtom } from '@/atoms/clock';
import { localizerAtom } from '@/atoms/locale';
import { settingsAtom } from '@/atoms/settings';
import { MINUTES_PER_HOUR } from '@/lib/constants/time';
import type { TDayKey } from '@/lib/types/calendar';
import type { IDraft, IDraftTimes, IEditorSource } from '@/lib/types/drafts';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { IItemTimes, Item, TWhen } from '@/lib/types/Item';
import type { IRoutineFields, Routine } from '@/lib/types/Routine';
import { readDay } from '@/services/days';
import { getLaterDayKey } from '@/utils/dayKeys';
import { NO_RECURRENCE } from '@/utils/forms/draftFields';
import { buildDefaultTimes } from '@/utils/forms/draftTimes';
import { pickItemDetails } from '@/utils/items/itemFields';
import { getItemKind, isTimed } from '@/utils/items/itemTimes';
import { findNextFreeSlot } from '@/utils/replanning/freeTime';
import { buildWeeklyRepeat } from '@/utils/routines/repeats';

type TSchedule = Pick<IDraft, 'kind' | 'dayKey' | 'times'>;

const NEW_ROUTINE_START_MIN = 8 * MINUTES_PER_HOUR;

function completeTimes({ startMin, endMin }: IItemTimes): IDraftTimes {
  return endMin === null ? buildDefaultTimes(startMin) : { startMin, endMin };
}

/** An untimed item gets the times that it would take as a task, today or on its later day. */
function buildSchedule(runtime: IRuntime, when: TWhen): TSchedule {
  const kind = getItemKind(when);
  if (isTimed(when)) return { kind, dayKey: when.dayKey, times: completeTimes(when) };

  const clock = runtime.store.get(clockAtom);
  const dayKey = getLaterDayKey(when.dayKey, clock.todayKey);
  const { startMin } = findNextFreeSlot(readDay(runtime, dayKey), dayKey, clock, when.durationMin);
  return { kind, dayKey, times: { startMin, endMin: startMin + when.durationMin } };
}

function buildEmptyDraft(runtime: IRuntime, when: TWhen): IDraft {
  return {
    ...buildSchedule(runtime, when),
    title: '',
    color: 'cyan',
    alerts: true,
    earlyAlertMin: runtime.store.get(settingsAtom).defaultEarlyAlertMin,
    fixed: false,
    recurrence: NO_RECURRENCE,
    done: false,
    active: true
  };
}

/** Without a `slot`, the item starts as a task at the next free one. */
export function getNewItemSource(
  runtime: IRuntime,
  dayKey: TDayKey,
  slot?: IDraftTimes
): IEditorSource {
  const times =
    slot ?? findNextFreeSlot(readDay(runtime, dayKey), dayKey, runtime.store.get(clockAtom));
  const defaults = buildEmptyDraft(runtime, { dayKey, ...times });
  return { defaults, isNew: true, isRoutine: false, hasAutomaticColor: true };
}

export function getItemSource(runtime: IRuntime, item: Item): IEditorSource {
  const defaults = {
    ...buildEmptyDraft(runtime, item.when),
    ...pickItemDetails(item),
    done: item.done
  };
  return { defaults, isNew: false, isRoutine: false, hasAutomaticColor: false };
}

/** `overrides` holds a starter's fields, or the changes carried over from one of the routine's days. */
export function getRoutineSource(
  runtime: IRuntime,
  routine?: Routine,
  overrides?: Partial<IRoutineFields>
): IEditorSource {
  const dayKey = runtime.store.get(todayKeyAtom);
  const {
    times = buildDefaultTimes(NEW_ROUTINE_START_MIN),
    repeat = buildWeeklyRepeat([], dayKey, runtime.store.get(localizerAtom).firstWeekday),
    untilDayKey = null,
    ...fields
  } = { ...routine, ...overrides };

  const defaults = {
    ...buildEmptyDraft(runtime, { dayKey, ...times }),
    ...fields,
    recurrence: { repeat, untilDayKey },
    routineId: routine?.id
  };
  return { defaults, isNew: !routine, isRoutine: true, hasAutomaticColor: !fields.color };
}
