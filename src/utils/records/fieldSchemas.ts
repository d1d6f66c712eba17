import * as v from 'valibot';

import { LANGUAGES } from '@/lib/constants/languages';
import { MINUTES_PER_DAY, WEEKDAYS } from '@/lib/constants/time';
import type { IItemTimes } from '@/lib/types/Item';
import type { Settings } from '@/lib/types/Settings';
import {
  createRangeSchema,
  dayKeySchema,
  idSchema,
  minuteOfDaySchema,
  stampSchema,
  titleSchema
} from '@/utils/records/commonSchemas';

// These check structure alone. Editor limits, such as a title's length, apply to edits.

const countSchema = createRangeSchema(1, Number.MAX_SAFE_INTEGER);
const weekdaySchema = v.picklist(WEEKDAYS);

const timesEntries = {
  startMin: minuteOfDaySchema,
  endMin: v.nullable(createRangeSchema(1, 2 * MINUTES_PER_DAY))
};

function isEndAfterStart({ startMin, endMin }: IItemTimes): boolean {
  return endMin === null || endMin > startMin;
}

const whenSchema = v.union([
  v.pipe(
    v.object({ dayKey: dayKeySchema, ...timesEntries }),
    v.check((when) => isEndAfterStart(when))
  ),
  v.object({ dayKey: dayKeySchema, startMin: v.null(), durationMin: countSchema })
]);

const detailEntries = {
  title: titleSchema,
  color: v.string(),
  alerts: v.boolean(),
  earlyAlertMin: minuteOfDaySchema,
  fixed: v.boolean()
};

const repeatSchema = v.variant('type', [
  v.object({
    type: v.literal('weekly'),
    anchorDayKey: dayKeySchema,
    weekdays: v.array(weekdaySchema),
    interval: countSchema,
    firstWeekday: weekdaySchema
  }),
  v.object({
    type: v.literal('monthlyDate'),
    anchorDayKey: dayKeySchema,
    dayOfMonth: createRangeSchema(1, 31),
    interval: countSchema
  }),
  v.object({
    type: v.literal('monthlyWeekday'),
    anchorDayKey: dayKeySchema,
    weekday: weekdaySchema,
    ordinal: v.picklist([1, 2, 3, 4, -1]),
    interval: countSchema
  }),
  v.object({
    type: v.literal('cycle'),
    anchorDayKey: dayKeySchema,
    dayCount: countSchema,
    activeDayIndexes: v.array(v.number())
  })
]);

const contentEntries = { ...detailEntries, when: whenSchema };

const itemEntries = {
  ...contentEntries,
  done: v.boolean(),
  doneDayKey: dayKeySchema,
  dismissed: v.boolean(),
  detachedFrom: v.object(contentEntries)
};

export const instanceFieldsSchema = v.object(
  Object.fromEntries(Object.entries(itemEntries).map(([name, schema]) => [name, v.nullish(schema)]))
);

export const oneOffFieldsSchema = v.object({ ...instanceFieldsSchema.entries, ...contentEntries });

export const routineFieldsSchema = v.object({
  ...detailEntries,
  times: v.pipe(
    v.object(timesEntries),
    v.check((times) => isEndAfterStart(times))
  ),
  repeat: repeatSchema,
  untilDayKey: v.nullable(dayKeySchema),
  active: v.boolean()
});

export const revisionFieldsSchema = v.object({
  routineId: idSchema,
  createdAt: stampSchema,
  dates: v.object({ createdDayKey: dayKeySchema, fromDayKey: dayKeySchema }),
  changes: v.partial(
    v.object({
      ...routineFieldsSchema.entries,
      deletion: v.nullable(v.picklist(['removeDetached', 'keepDetached']))
    })
  )
});

export const daysOffFieldsSchema = v.object({
  range: v.object({ firstDayKey: dayKeySchema, lastDayKey: dayKeySchema }),
  isKeptByRoutineId: v.record(v.string(), v.boolean())
});

export const noteFieldsSchema = v.record(v.string(), v.nullable(v.string()));

const SETTING_SCHEMAS = new Map<string, v.GenericSchema>(
  Object.entries({
    theme: v.picklist(['system', 'dark', 'light']),
    language: v.picklist(['system', ...LANGUAGES]),
    clockFormat: v.picklist(['system', '12h', '24h']),
    firstWeekday: v.picklist(['system', ...WEEKDAYS]),
    dragEnabled: v.boolean(),
    startEndAlerts: v.boolean(),
    defaultEarlyAlertMin: minuteOfDaySchema,
    summaryEnabled: v.boolean(),
    summaryMin: minuteOfDaySchema,
    liveActivity: v.boolean(),
    firstLaunchAt: stampSchema
  } satisfies Record<keyof Settings, v.GenericSchema>)
);

/** A setting that only a later release knows is kept as it is. */
export function getSettingFieldsSchema(name: string): v.GenericSchema {
  return v.object({
    value: SETTING_SCHEMAS.get(name) ?? v.union([v.string(), v.number(), v.boolean()])
  });
}
