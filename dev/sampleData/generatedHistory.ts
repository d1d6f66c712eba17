import { SNAP_STEP_MIN } from '@/lib/constants/limits';
import { ITEM_COLORS } from '@/lib/constants/palettes';
import { MINUTES_PER_DAY, WEEKDAYS } from '@/lib/constants/time';
import type { TDayKey } from '@/lib/types/calendar';
import type { IItemFields } from '@/lib/types/Item';
import type { TDraft } from '@/lib/types/records';
import { buildRevision } from '@/services/routines/routineEdits';
import { addDays, listDayKeys } from '@/utils/dayKeys';
import { getDurationMin } from '@/utils/items/itemTimes';
import { roundToStep } from '@/utils/numbers';
import { buildOneOffItem } from '@/utils/records/itemDrafts';

import { buildRoutineFields } from '../../test/support/builders';
import { createSeededRandom, type ISeededRandom } from '../../test/support/seededRandom';

const TITLES = [
  'Email',
  'Deep work',
  'Stand-up',
  'Gym',
  'Groceries',
  'Read',
  'Laundry',
  'Call home',
  'Cook',
  'Review notes'
];
const DURATIONS_MIN = [10, 15, 30, 45, 60, 75];
const FIRST_START_MIN = 360;
const LAST_START_MIN = MINUTES_PER_DAY - 90;
const FUTURE_DAY_COUNT = 3;

export interface IHistorySize {
  dayCount: number;
  itemsPerDay: number;
  /** Each routine repeats on one weekday. */
  routineCount: number;
}

function generateFields(random: ISeededRandom, dayFraction: number): IItemFields {
  const startMin = roundToStep(
    FIRST_START_MIN + dayFraction * (LAST_START_MIN - FIRST_START_MIN),
    SNAP_STEP_MIN
  );
  const isReminder = random.getChance(0.1);
  return {
    title: random.pickValue(TITLES),
    kind: isReminder ? 'reminder' : 'task',
    startMin,
    endMin: isReminder ? null : startMin + random.pickValue(DURATIONS_MIN),
    alerts: true,
    color: random.pickValue(ITEM_COLORS),
    fixed: false,
    done: false
  };
}

/** Generates plans for `dayCount` days that end three days after today. */
export function generateHistory(
  todayKey: TDayKey,
  { dayCount, itemsPerDay, routineCount }: IHistorySize
): TDraft[] {
  const dayKeys = listDayKeys(addDays(todayKey, FUTURE_DAY_COUNT + 1 - dayCount), dayCount);

  // Seeded by day, so a given day is the same in a short history and a long one.
  const items = dayKeys.flatMap((dayKey) => {
    const random = createSeededRandom(Date.parse(dayKey) / 1000);
    return Array.from({ length: itemsPerDay }, (_, itemIndex) =>
      buildOneOffItem(
        `generated-${dayKey}-${itemIndex}`,
        dayKey,
        generateFields(random, itemIndex / itemsPerDay)
      )
    );
  });

  const routines = Array.from({ length: routineCount }, (_, routineIndex) => {
    const item = generateFields(createSeededRandom(routineIndex), routineIndex / routineCount);
    const { title, kind, startMin, color } = item;
    const weekdays = [WEEKDAYS[routineIndex % WEEKDAYS.length]];
    const fields = buildRoutineFields({
      title,
      kind,
      startMin,
      color,
      weekdays,
      durationMin: getDurationMin(item) || null
    });
    return buildRevision(`generated-routine-${routineIndex}`, fields, dayKeys[0]);
  });
  return [...routines, ...items];
}
