import * as v from 'valibot';

import type { TItemColor } from '@/lib/constants/palettes';
import { MINUTES_PER_DAY, WEEKDAYS } from '@/lib/constants/time';
import type { IRevisionFields, TRecord } from '@/lib/types/records';
import { getUtcDayKey } from '@/utils/dayKeys';
import { CONTENT_FIELD_NAMES } from '@/utils/items/itemFields';
import { buildItemId } from '@/utils/items/itemIds';
import {
  createRangeSchema,
  dayKeySchema,
  idSchema,
  minuteOfDaySchema,
  stampSchema,
  titleSchema
} from '@/utils/records/commonSchemas';
import { buildRecord, buildTombstone } from '@/utils/records/stampedFields';

// An upgrade depends on the record alone and keeps its key, so every device gets the same result.

// All version 1 texts of a note share one version id, so a later text replaces an earlier one.
export const VERSION_1_NOTE_ID = 'version1';

const baseEntries = { version: v.optional(v.literal(1)), updatedAt: stampSchema };
const detailEntries = {
  ...baseEntries,
  id: idSchema,
  title: titleSchema,
  startMin: minuteOfDaySchema,
  alerts: v.boolean(),
  color: v.custom<TItemColor>((color) => typeof color === 'string'),
  fixed: v.boolean()
};
const minuteCountSchema = v.nullable(createRangeSchema(1, MINUTES_PER_DAY));

const itemSchema = v.object({
  ...detailEntries,
  type: v.literal('item'),
  deleted: v.literal(false),
  dayKey: dayKeySchema,
  endMin: minuteCountSchema,
  done: v.boolean(),
  routineId: v.nullable(idSchema),
  detached: v.boolean()
});

const revisionSchema = v.object({
  ...detailEntries,
  type: v.literal('routine'),
  routineId: idSchema,
  fromDayKey: dayKeySchema,
  durationMin: minuteCountSchema,
  weekdays: v.array(v.picklist(WEEKDAYS)),
  active: v.boolean(),
  deleted: v.boolean()
});

const recordSchema = v.variant('type', [
  v.variant('deleted', [
    itemSchema,
    v.object({
      ...baseEntries,
      type: v.literal('item'),
      deleted: v.literal(true),
      id: idSchema,
      dayKey: dayKeySchema
    })
  ]),
  revisionSchema,
  v.object({ ...baseEntries, type: v.literal('note'), dayKey: dayKeySchema, text: v.string() }),
  v.object({ ...baseEntries, type: v.literal('setting'), id: idSchema, value: v.unknown() })
]);

function upgradeItemFields(item: v.InferOutput<typeof itemSchema>): object {
  // The stored copy of an instance counted only if it was detached.
  if (item.routineId !== null && !item.detached)
    return { ...Object.fromEntries(CONTENT_FIELD_NAMES.map((name) => [name, null])), done: false };

  const { title, color, alerts, fixed, dayKey, startMin, endMin, done } = item;
  return {
    title,
    color,
    alerts,
    earlyAlertMin: 0,
    fixed,
    when: { dayKey, startMin, endMin },
    done
  };
}

function upgradeRevisionFields(revision: v.InferOutput<typeof revisionSchema>): IRevisionFields {
  const { routineId, updatedAt, fromDayKey, startMin, durationMin, weekdays } = revision;
  const { title, color, alerts, fixed, active } = revision;
  const createdDayKey = getUtcDayKey(Math.min(updatedAt, Date.parse(fromDayKey)));
  const metadata = { routineId, createdAt: updatedAt, dates: { createdDayKey, fromDayKey } };

  // An edit does not clear `deletion`, because in version 1 nothing brought a routine back.
  return {
    ...metadata,
    changes: {
      title,
      color,
      alerts,
      earlyAlertMin: 0,
      fixed,
      times: { startMin, endMin: durationMin === null ? null : startMin + durationMin },
      repeat: {
        type: 'weekly',
        anchorDayKey: createdDayKey,
        weekdays,
        interval: 1,
        firstWeekday: 1
      },
      untilDayKey: null,
      active,
      ...(revision.deleted && { deletion: 'removeDetached' })
    }
  };
}

/** Converts a version 1 record, giving each field its stamp. Returns undefined for anything else. */
export function upgradeVersion1Record(value: unknown): TRecord | undefined {
  if (!v.is(recordSchema, value)) return undefined;
  const { type, updatedAt } = value;

  switch (value.type) {
    case 'item': {
      const reference = { type, id: buildItemId(value.dayKey, value.id) };
      return value.deleted
        ? buildTombstone(reference, updatedAt)
        : buildRecord(reference, upgradeItemFields(value), updatedAt);
    }
    case 'routine':
      return buildRecord(value, upgradeRevisionFields(value), updatedAt);
    case 'note':
      return buildRecord(
        { type, id: value.dayKey },
        { [VERSION_1_NOTE_ID]: value.text || null },
        updatedAt
      );
    case 'setting':
      return buildRecord(value, { value: value.value }, updatedAt);
  }
}
