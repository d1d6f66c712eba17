import { getWeekday } from '@/utils/dayKeys';

// An independent statement of the expected outcome, field by field. It shares no merge code with the app.

/**
 * `itemWrites` have `{ id, stamp, fields }`, with null fields for a deletion.
 * `routineWrites` have `{ id, stamp, fields, fromDayKey }`.
 * `noteWrites` have `{ id, stamp, fields }`, with a day key and whether each line is present.
 */
export function createOracle() {
  return { itemWrites: [], routineWrites: [], noteWrites: [] };
}

const getNewestStamp = (writes) => Math.max(-1, ...writes.map(({ stamp }) => stamp));

/**
 * Returns the values that each field may have. A tie allows several, and so does a field that was
 * last written before `deletionStamp`, since a tombstone carries no fields.
 */
function getAllowedValues(writes, deletionStamp = -1) {
  const fieldNames = new Set(writes.flatMap(({ fields }) => Object.keys(fields)));
  return Object.fromEntries(
    [...fieldNames].map((name) => {
      const fieldWrites = writes.filter(({ fields }) => name in fields);
      const newestStamp = getNewestStamp(fieldWrites);
      const candidates = fieldWrites.filter(
        ({ stamp }) => stamp === newestStamp || newestStamp <= deletionStamp
      );
      return [name, candidates.map(({ fields }) => fields[name])];
    })
  );
}

/** Returns null if the item must be deleted. */
export function getAllowedItemValues({ itemWrites }, id) {
  const writes = itemWrites.filter((write) => write.id === id);
  const edits = writes.filter(({ fields }) => fields !== null);
  const deletionStamp = getNewestStamp(writes.filter(({ fields }) => fields === null));
  return deletionStamp >= getNewestStamp(edits) ? null : getAllowedValues(edits, deletionStamp);
}

/** Returns the allowed values of an untouched instance, and whether it may be present or absent. */
export function getAllowedInstanceValues({ routineWrites }, routineId, dayKey) {
  const {
    title,
    color,
    active = [false],
    isDeleted = [false],
    weekdays = [[]]
  } = getAllowedValues(
    routineWrites.filter(({ id, fromDayKey }) => id === routineId && fromDayKey <= dayKey)
  );
  const conditions = [
    active,
    isDeleted.map((value) => !value),
    weekdays.map((days) => days.includes(getWeekday(dayKey)))
  ];
  return {
    values: { title, color },
    canBePresent: conditions.every((values) => values.includes(true)),
    canBeAbsent: conditions.some((values) => values.includes(false))
  };
}

/** Returns, for each line ever written on `dayKey`, whether it may be present. */
export function getAllowedNoteLines({ noteWrites }, dayKey) {
  return getAllowedValues(noteWrites.filter(({ id }) => id === dayKey));
}
