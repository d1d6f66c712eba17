import { DEFAULT_TASK_DURATION_MIN } from '@/lib/constants/limits';
import { ITEM_COLORS, type TItemColor } from '@/lib/constants/palettes';
import { MINUTES_PER_DAY } from '@/lib/constants/time';
import type { IPlanFormValues, TPlanFormUpdate } from '@/lib/types/forms';
import type { IItemContent, IItemTimes } from '@/lib/types/Item';
import type { IRoutineFields } from '@/lib/types/Routine';
import { pickItemDetails } from '@/utils/items/itemFields';
import { buildWeeklyRepeat } from '@/utils/routines/repeats';
import { normalizeTitle } from '@/utils/validation';

const FIRST_DEFAULT_COLOR_INDEX = ITEM_COLORS.indexOf('cyan');

type TFormSource = Partial<Omit<IPlanFormValues, 'endMin'>> &
  IItemTimes &
  Pick<IPlanFormValues, 'dayKey'>;

/** Maps a minute to an end time, 1–1440. An end of 00:00 means 24:00. */
function wrapEndMin(minute: number): number {
  return minute % MINUTES_PER_DAY || MINUTES_PER_DAY;
}

/** Cycles through the colors, so that neighbors differ without the user choosing. */
export function getDefaultColor(existingCount: number): TItemColor {
  return ITEM_COLORS[(FIRST_DEFAULT_COLOR_INDEX + existingCount) % ITEM_COLORS.length];
}

export function createFormValues(source: TFormSource): IPlanFormValues {
  const endMin =
    source.endMin ?? Math.min(source.startMin + DEFAULT_TASK_DURATION_MIN, MINUTES_PER_DAY);
  return {
    title: '',
    alerts: true,
    earlyAlertMin: 0,
    color: getDefaultColor(0),
    fixed: false,
    done: false,
    weekdays: [],
    active: true,
    ...source,
    kind: source.endMin === null ? 'reminder' : 'task',
    endMin: wrapEndMin(endMin),
    durationMin: wrapEndMin(endMin - source.startMin + MINUTES_PER_DAY),
    parsedTitle: null
  };
}

/** Adds the values that follow from `update`: a new start or length moves the end. */
export function completeFormUpdate(
  values: IPlanFormValues,
  update: TPlanFormUpdate
): TPlanFormUpdate {
  const { startMin, durationMin } = { ...values, ...update };
  if (update.endMin !== undefined) {
    const endMin = wrapEndMin(update.endMin);
    return { durationMin: endMin > startMin ? endMin - startMin : null, ...update, endMin };
  }

  const movesEnd = 'startMin' in update || 'durationMin' in update;
  return movesEnd && durationMin !== null
    ? { ...update, endMin: wrapEndMin(startMin + durationMin) }
    : update;
}

export function getFormTimes({ kind, startMin, endMin }: IPlanFormValues): IItemTimes {
  return { startMin, endMin: kind === 'task' ? endMin : null };
}

export function getFormTitle({ title, parsedTitle }: IPlanFormValues): string {
  return normalizeTitle(parsedTitle ?? title);
}

/** An end before the start is on the next day. */
export function getSavedTimes(values: IPlanFormValues): IItemTimes {
  const { startMin, endMin } = getFormTimes(values);
  return {
    startMin,
    endMin: endMin !== null && endMin < startMin ? endMin + MINUTES_PER_DAY : endMin
  };
}

export function convertToItemFields(values: IPlanFormValues): IItemContent & { done: boolean } {
  const when = { dayKey: values.dayKey, ...getSavedTimes(values) };
  return { ...pickItemDetails(values), title: getFormTitle(values), when, done: values.done };
}

export function convertToRoutineFields(values: IPlanFormValues): IRoutineFields {
  return {
    ...pickItemDetails(values),
    title: getFormTitle(values),
    times: getSavedTimes(values),
    repeat: buildWeeklyRepeat(values.weekdays, values.dayKey, 1),
    untilDayKey: null,
    active: values.active
  };
}
