import { SNAP_STEP_MIN } from '@/lib/constants/limits';
import { ITEM_COLORS } from '@/lib/constants/palettes';
import { MINUTES_PER_DAY, WEEKDAYS } from '@/lib/constants/time';
import type { TDayKey } from '@/lib/types/calendar';
import type { IItemDetails, IItemTimes } from '@/lib/types/Item';
import type { TRecordEdit } from '@/lib/types/records';
import { addDays, listDayKeys } from '@/utils/dayKeys';
import { roundToStep } from '@/utils/numbers';

import { buildRepeat, buildRoutineFields } from '../../test/support/builders';
import { createSeededRandom, type ISeededRandom } from '../../test/support/seededRandom';
import { buildSampleItem, buildSampleRoutine } from './sampleEdits';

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

function generateFields(
  random: ISeededRandom,
  dayFraction: number
): IItemDetails & { times: IItemTimes } {
  const startMin = roundToStep(
    FIRST_START_MIN + dayFraction * (LAST_START_MIN - FIRST_START_MIN),
    SNAP_STEP_MIN
  );
  const isReminder = random.getChance(0.1);
  return {
    title: random.pickValue(TITLES),
    times: { startMin, endMin: isReminder ? null : startMin + random.pickValue(DURATIONS_MIN) },
    alerts: true,
    earlyAlertMin: 0,
    color: random.pickValue(ITEM_COLORS),
    fixed: false
  };
}

/** Generates plans for `dayCount` days that end three days after today. */
export function generateHistory(
  todayKey: TDayKey,
  { dayCount, itemsPerDay, routineCount }: IHistorySize
): TRecordEdit[] {
  const dayKeys = listDayKeys(addDays(todayKey, FUTURE_DAY_COUNT + 1 - dayCount), dayCount);

  // Seeded by day, so a given day is the same in a short history and a long one.
  const items = dayKeys.flatMap((dayKey) => {
    const random = createSeededRandom(Date.parse(dayKey) / 1000);
    return Array.from({ length: itemsPerDay }, (_, itemIndex) => {
      const { times, ...details } = generateFields(random, itemIndex / itemsPerDay);
      return buildSampleItem(`generated-${dayKey}-${itemIndex}`, {
        ...details,
        when: { dayKey, ...times }
      });
    });
  });

  const routines = Array.from({ length: routineCount }, (_, routineIndex) => {
    const fields = generateFields(createSeededRandom(routineIndex), routineIndex / routineCount);
    const repeat = buildRepeat([WEEKDAYS[routineIndex % WEEKDAYS.length]], dayKeys[0]);
    return buildSampleRoutine(
      `generated-routine-${routineIndex}`,
      buildRoutineFields({ ...fields, repeat })
    );
  });
  return [...routines, ...items];
}
