import type { TItemColor } from '@/lib/constants/palettes';
import { WEEKDAYS } from '@/lib/constants/time';
import type { TDayKey } from '@/lib/types/calendar';
import type { TRecordEdit } from '@/lib/types/records';
import { addDays } from '@/utils/dayKeys';

import {
  buildItemFields,
  buildRepeat,
  buildRoutineFields,
  buildTimes
} from '../../test/support/builders';
import { buildSampleItem, buildSampleRoutine } from './sampleEdits';

type TSample = [title: string, color: TItemColor, start: string, end?: string];

const DAILY_ROUTINES: TSample[] = [
  ['Vitamins', 'yellow', '08:00'],
  ['Lunch', 'green', '12:30', '14:00'],
  ['Sleep', 'indigo', '22:30', '06:30']
];

// From three days ago to three days ahead.
const DAYS: TSample[][] = [
  [
    ['Planning', 'cyan', '09:00', '11:00'],
    ['Swim', 'green', '17:30', '19:00']
  ],
  [
    ['Deep work', 'orange', '09:15', '12:00'],
    ['Errands', 'brown', '15:00', '17:00']
  ],
  [
    ['Run', 'green', '07:00', '07:45'],
    ['Writing', 'orange', '09:00', '11:30'],
    ['Cinema', 'red', '19:30', '22:00']
  ],
  [
    ['Run', 'green', '07:00', '07:45'],
    ['Commute', 'brown', '08:15', '09:00'],
    ['Deep work', 'orange', '09:15', '12:00'],
    ['Workshop', 'cyan', '14:30', '17:30'],
    ['Call', 'purple', '15:30', '16:45'],
    ['Water plants', 'yellow', '18:15'],
    ['Dinner', 'red', '19:00', '20:45']
  ],
  [
    ['Deep work', 'orange', '09:15', '12:00'],
    ['Dentist', 'red', '15:00', '16:30'],
    ['Piano', 'purple', '18:30', '20:00']
  ],
  [
    ['Market', 'brown', '09:30', '11:30'],
    ['Long walk', 'cyan', '14:30', '17:00']
  ],
  [
    ['Laundry', 'cyan', '10:00', '11:45'],
    ['Bins out', 'yellow', '19:00'],
    ['Read', 'purple', '20:30', '22:00']
  ]
];

export function buildSampleWeek(todayKey: TDayKey): TRecordEdit[] {
  const firstDayKey = addDays(todayKey, -3);
  const repeat = buildRepeat(WEEKDAYS, firstDayKey);

  const routines = DAILY_ROUTINES.map(([title, color, start, end], routineIndex) =>
    buildSampleRoutine(
      `sample-routine-${routineIndex}`,
      buildRoutineFields({ title, color, times: buildTimes(start, end), repeat })
    )
  );
  const items = DAYS.flatMap((samples, dayIndex) =>
    samples.map(([title, color, start, end], itemIndex) =>
      buildSampleItem(`sample-${dayIndex}-${itemIndex}`, {
        ...buildItemFields(title, start, end, addDays(firstDayKey, dayIndex)),
        color
      })
    )
  );
  return [
    ...routines,
    ...items,
    { type: 'note', id: todayKey, fields: { sample: 'Bring the blue folder to the workshop' } }
  ];
}
