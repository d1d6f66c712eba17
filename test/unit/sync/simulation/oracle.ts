import { getWeekday } from '@/utils/dayKeys';

// An independent statement of the expected outcome. It shares no merge code with the app.

function listNewest(versions) {
  const newestStamp = Math.max(...versions.map(({ stamp }) => stamp));
  return versions.filter(({ stamp }) => stamp === newestStamp);
}

/**
 * `itemWrites` have `{ dayKey, id, routineId, title, stamp }`, with a null title for a deletion.
 * `routineWrites` have `{ routineId, fromDayKey, title, weekdays, active, deleted, stamp }`.
 */
export function createOracle() {
  return { itemWrites: [], routineWrites: [], noteWrites: [] };
}

/** Returns, by item id, the titles that the day may show. Only a tie of stamps allows several. */
export function getAllowedTitles({ itemWrites, routineWrites }, dayKey) {
  const allowedTitlesById = new Map();
  const revisions = routineWrites.filter(({ fromDayKey }) => fromDayKey <= dayKey);
  const isRoutineDeleted = (routineId) =>
    revisions.some((revision) => revision.routineId === routineId && revision.deleted);

  for (const { routineId } of revisions) {
    const newest = listNewest(revisions.filter((revision) => revision.routineId === routineId));
    const titles = newest.map(({ active, weekdays, title }) =>
      active && weekdays.includes(getWeekday(dayKey)) ? title : null
    );
    allowedTitlesById.set(`${routineId}_${dayKey}`, isRoutineDeleted(routineId) ? [null] : titles);
  }

  const dayWrites = itemWrites.filter((write) => write.dayKey === dayKey);
  for (const { id, routineId } of dayWrites) {
    const titles = listNewest(dayWrites.filter((write) => write.id === id)).map(
      ({ title }) => title
    );
    allowedTitlesById.set(
      id,
      isRoutineDeleted(routineId) || titles.includes(null) ? [null] : titles
    );
  }
  return allowedTitlesById;
}

export function getAllowedNotes({ noteWrites }, dayKey) {
  const texts = listNewest(noteWrites.filter((write) => write.dayKey === dayKey)).map(
    ({ text }) => text
  );
  return texts.length > 0 ? texts : [''];
}
