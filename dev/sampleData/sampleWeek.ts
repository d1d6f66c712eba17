import type { TItemColor } from '@/lib/constants/palettes';
import { WEEKDAYS } from '@/lib/constants/time';
import type { TDayKey } from '@/lib/types/calendar';
import type { TDraft } from '@/lib/types/records';
import { buildRevision } from '@/services/routines/routineEdits';
import { addDays } from '@/utils/dayKeys';
import { getDurationMin } from '@/utils/items/itemTimes';
import { buildOneOffItem } from '@/utils/records/itemDrafts';

import { buildItemFields, buildRoutineFields } from '../../test/support/builders';

type TSample = [title: string, color: TItemColor, start: string, end?: string];

const DAILY_ROUTINES: TSample[] = [
  ['Sleep', 'indigo', '00:00', '06:30'],
  ['Vitamins', 'yellow', '08:00'],
  ['Lunch', 'green', '12:30', '14:00'],
  ['Sleep', 'indigo', '22:30', '24:00']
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

export function buildSampleWeek(todayKey: TDayKey): TDraft[] {
  const firstDayKey = addDays(todayKey, -3);

  const routines = DAILY_ROUTINES.map(([title, color, start, end], routineIndex) => {
    const item = buildItemFields(title, start, end);
    const fields = buildRoutineFields({
      title,
      color,
      kind: item.kind,
      startMin: item.startMin,
      durationMin: getDurationMin(item) || null,
      weekdays: [...WEEKDAYS]
    });
    return buildRevision(`sample-routine-${routineIndex}`, fields, firstDayKey);
  });
  const items = DAYS.flatMap((samples, dayIndex) =>
    samples.map(([title, color, start, end], itemIndex) =>
      buildOneOffItem(`sample-${dayIndex}-${itemIndex}`, addDays(firstDayKey, dayIndex), {
        ...buildItemFields(title, start, end),
        color
      })
    )
  );
  return [
    ...routines,
    ...items,
    { type: 'note', dayKey: todayKey, text: 'Bring the blue folder to the workshop' }
  ];
}
