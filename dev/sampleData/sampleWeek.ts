import type { TItemColor } from '@/lib/constants/palettes';
import { WEEKDAYS } from '@/lib/constants/time';
import type { IClockReading, TDayKey, TWeekday } from '@/lib/types/calendar';
import type { TRecordEdit } from '@/lib/types/records';
import { addDays, listDayKeys } from '@/utils/dayKeys';
import { buildInstanceId } from '@/utils/items/itemIds';

import {
  buildItemFields,
  buildRepeat,
  buildRoutineFields,
  buildTimes,
  parseTime
} from '../../test/support/builders';
import { buildSampleItem, buildSampleRoutine } from './sampleEdits';

type TSample = [title: string, color: TItemColor, start: string, end?: string];

const PAST_DAY_COUNT = 3;
const ROUTINE_AGE_DAYS = 7;
const BREAKFAST_END = '07:45';

// 09:00, 11:30 and 15:00–16:30 stay free for the meetings of the simulated calendar.
const ROUTINES: [TSample, readonly TWeekday[]][] = [
  [['Shower', 'cyan', '07:00', '07:15'], WEEKDAYS],
  [['Breakfast', 'green', '07:15', BREAKFAST_END], WEEKDAYS],
  [['Commute', 'brown', '08:15', '08:50'], WEEKDAYS.slice(0, 5)],
  [['Vitamins', 'yellow', '10:00'], WEEKDAYS],
  [['Lunch', 'green', '12:30', '13:00'], WEEKDAYS],
  [['Dinner', 'green', '19:00', '19:45'], WEEKDAYS],
  [['Sleep', 'indigo', '23:00', '07:00'], WEEKDAYS]
];

// From three days ago to three days ahead.
const DAYS: TSample[][] = [
  [
    ['Plan the week', 'cyan', '10:15', '11:00'],
    ['Swim', 'cyan', '17:30', '18:30']
  ],
  [
    ['Deep work', 'orange', '10:15', '11:30'],
    ['Groceries', 'brown', '17:15', '18:00'],
    ['Read', 'purple', '21:45', '22:30']
  ],
  [
    ['Email', 'cyan', '10:30', '11:00'],
    ['Send invoice', 'orange', '13:30', '13:50'],
    ['Water plants', 'green', '17:30', '17:45'],
    ['Cinema', 'purple', '20:15', '22:15']
  ],
  [
    ['Deep work', 'orange', '10:30', '11:30'],
    ['Write report', 'cyan', '13:30', '15:00'],
    ['Pharmacy', 'purple', '17:00', '17:15'],
    ['Pick up kids', 'orange', '17:30', '18:00'],
    ['Laundry', 'cyan', '20:15', '20:35'],
    ['Bins out', 'yellow', '21:00'],
    ['Read', 'purple', '21:45', '22:30']
  ],
  [
    ['Deep work', 'orange', '10:15', '11:30'],
    ['Call bank', 'purple', '14:00', '14:15'],
    ['Run', 'green', '17:30', '18:15'],
    ['Piano', 'purple', '20:30', '21:15']
  ],
  [
    ['Haircut', 'brown', '13:30', '14:15'],
    ['Walk', 'cyan', '17:00', '17:45']
  ],
  [
    ['Email', 'cyan', '10:30', '11:00'],
    ['Yoga', 'purple', '17:30', '18:30'],
    ['Call home', 'orange', '20:00', '20:30']
  ]
];

const LEFTOVER_TITLES = ['Send invoice', 'Water plants'];
const ANYTIME_TITLES = [
  'Buy stamps',
  'Book dentist',
  'Return parcel',
  'Fix bike light',
  'Renew passport',
  'Order ink'
];

function buildRoutines(firstDayKey: TDayKey): TRecordEdit[] {
  return ROUTINES.map(([[title, color, start, end], weekdays]) => {
    const repeat = buildRepeat(weekdays, firstDayKey);
    const fields = buildRoutineFields({ title, color, times: buildTimes(start, end), repeat });
    return buildSampleRoutine(`sample-${title}`, fields);
  });
}

function buildRoutineTick(title: string, dayKey: TDayKey): TRecordEdit {
  return { type: 'item', id: buildInstanceId(`sample-${title}`, dayKey), fields: { done: true } };
}

function buildTimedItems(todayKey: TDayKey): TRecordEdit[] {
  return DAYS.flatMap((samples, dayIndex) => {
    const dayKey = addDays(todayKey, dayIndex - PAST_DAY_COUNT);
    return samples.map(([title, color, start, end], itemIndex) =>
      buildSampleItem(`sample-${itemIndex}`, {
        ...buildItemFields(title, start, end, dayKey),
        color,
        done: dayKey < todayKey && !LEFTOVER_TITLES.includes(title)
      })
    );
  });
}

function buildAnytimeItems(dayKey: TDayKey): TRecordEdit[] {
  return ANYTIME_TITLES.map((title, itemIndex) =>
    buildSampleItem(`sample-anytime-${itemIndex}`, {
      ...buildItemFields(title, '00:00'),
      when: { dayKey, startMin: null, durationMin: 15 },
      color: 'brown'
    })
  );
}

export function buildSampleWeek({ todayKey, minuteOfDay }: IClockReading): TRecordEdit[] {
  const firstDayKey = addDays(todayKey, -ROUTINE_AGE_DAYS);
  const pastDayKeys = listDayKeys(firstDayKey, ROUTINE_AGE_DAYS);
  const tickedTitles = minuteOfDay >= parseTime(BREAKFAST_END) ? ['Shower', 'Breakfast'] : [];
  return [
    ...buildRoutines(firstDayKey),
    ...pastDayKeys.map((dayKey) => buildRoutineTick('Vitamins', dayKey)),
    ...tickedTitles.map((title) => buildRoutineTick(title, todayKey)),
    ...buildTimedItems(todayKey),
    ...buildAnytimeItems(todayKey),
    { type: 'note', id: todayKey, fields: { sample: 'Bring the blue folder' } }
  ];
}
