import * as v from 'valibot';

import { LANGUAGES } from '@/lib/constants/languages';
import { MAX_NOTE_LENGTH } from '@/lib/constants/limits';
import { ITEM_COLORS } from '@/lib/constants/palettes';
import { MINUTES_PER_DAY, WEEKDAYS } from '@/lib/constants/time';
import type { TRecord } from '@/lib/types/records';
import type { Settings } from '@/lib/types/Settings';
import { isDayKey } from '@/utils/dayKeys';
import { getRoutineTimes } from '@/utils/items/itemTimes';
import { getTimesError, getTitleError, getWeekdaysError, isWithinLength } from '@/utils/validation';

// Ids become part of cloud record names, which allow only ASCII.
const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,200}$/));
const integerSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const dayKeySchema = v.pipe(v.string(), v.check(isDayKey));

const SETTING_SCHEMAS = new Map<string, v.GenericSchema>(
  Object.entries({
    theme: v.picklist(['system', 'dark', 'light']),
    language: v.picklist(['system', ...LANGUAGES]),
    clockFormat: v.picklist(['system', '12h', '24h']),
    firstWeekday: v.picklist(['system', ...WEEKDAYS]),
    dragEnabled: v.boolean(),
    startEndAlerts: v.boolean(),
    summaryEnabled: v.boolean(),
    summaryMin: v.pipe(integerSchema, v.ltValue(MINUTES_PER_DAY)),
    liveActivity: v.boolean(),
    firstLaunchAt: integerSchema
  } satisfies Record<keyof Settings, v.GenericSchema>)
);

const planEntries = {
  id: idSchema,
  title: v.pipe(
    v.string(),
    v.check((title) => getTitleError(title) === null)
  ),
  kind: v.picklist(['task', 'reminder']),
  startMin: integerSchema,
  alerts: v.boolean(),
  color: v.picklist(ITEM_COLORS),
  fixed: v.boolean(),
  updatedAt: integerSchema
};

const itemSchema = v.pipe(
  v.object({
    ...planEntries,
    type: v.literal('item'),
    deleted: v.literal(false),
    dayKey: dayKeySchema,
    endMin: v.nullable(integerSchema),
    done: v.boolean(),
    routineId: v.nullable(idSchema),
    detached: v.boolean()
  }),
  v.check((item) => (item.kind === 'reminder') === (item.endMin === null)),
  v.check((item) => getTimesError(item) === null)
);

const tombstoneSchema = v.object({
  type: v.literal('item'),
  deleted: v.literal(true),
  id: idSchema,
  dayKey: dayKeySchema,
  routineId: v.nullable(idSchema),
  updatedAt: integerSchema
});

const revisionSchema = v.pipe(
  v.object({
    ...planEntries,
    type: v.literal('routine'),
    routineId: idSchema,
    fromDayKey: dayKeySchema,
    durationMin: v.nullable(integerSchema),
    weekdays: v.array(v.picklist(WEEKDAYS)),
    active: v.boolean(),
    deleted: v.boolean()
  }),
  v.check((revision) => (revision.kind === 'reminder') === (revision.durationMin === null)),
  v.check((revision) => getTimesError(getRoutineTimes(revision)) === null),
  v.check((revision) => getWeekdaysError(revision.weekdays) === null)
);

const noteSchema = v.object({
  type: v.literal('note'),
  dayKey: dayKeySchema,
  text: v.pipe(
    v.string(),
    v.check((text) => isWithinLength(text, MAX_NOTE_LENGTH))
  ),
  updatedAt: integerSchema
});

// A setting that only a newer version knows is kept as it is.
const settingSchema = v.pipe(
  v.object({
    type: v.literal('setting'),
    id: idSchema,
    value: v.union([v.string(), v.number(), v.boolean()]),
    updatedAt: integerSchema
  }),
  v.check(({ id, value }) => v.is(SETTING_SCHEMAS.get(id) ?? v.unknown(), value))
);

const recordSchema: v.GenericSchema<TRecord> = v.variant('type', [
  v.variant('deleted', [itemSchema, tombstoneSchema]),
  revisionSchema,
  noteSchema,
  settingSchema
]);

/** Validates an edit, or data from storage, the cloud or a backup. Unknown fields are allowed. */
export function isRecord(value: unknown): value is TRecord {
  return v.is(recordSchema, value);
}
