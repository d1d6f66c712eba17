import { type Atom, atom } from 'jotai';
import { selectAtom } from 'jotai/utils';
import * as v from 'valibot';

import { clockAtom } from '@/atoms/clock';
import { getDayAtom, getDoneUntimedItemsAtom, getOpenUntimedIdsAtom } from '@/atoms/days';
import { createPreferenceAtom } from '@/atoms/preferences';
import { selectedDayKeyAtom } from '@/atoms/selectedDay';
import { listDayKeys } from '@/utils/dayKeys';
import { type IAgendaRow, listAgendaRows } from '@/utils/home/agendaRows';
import { buildListEntries, type TListAnchor } from '@/utils/home/listEntries';
import { areValuesEqual } from '@/utils/json';

export const isListOpenAtom = createPreferenceAtom('isListOpen', v.boolean(), false);

/** Where the day's list is scrolled to when it opens. */
export const listAnchorAtom = atom<TListAnchor>('now');

export const toggleListAtom = atom(null, (get, set) => {
  set(isListOpenAtom, !get(isListOpenAtom));
});

export const showAnytimeListAtom = atom(null, (_get, set) => {
  set(listAnchorAtom, 'anytime');
  set(isListOpenAtom, true);
});

/** The rows below the dial. The value keeps its identity until a row changes. */
export function createAgendaRowsAtom(rowCount: number): Atom<IAgendaRow[]> {
  const rowsAtom = atom((get) => {
    const clock = get(clockAtom);
    const dayKey = get(selectedDayKeyAtom);
    const dayKeys = listDayKeys(dayKey, dayKey === clock.todayKey ? 2 : 1);
    const items = dayKeys.flatMap((listedDayKey) => get(getDayAtom(listedDayKey)));
    return listAgendaRows(items, clock, rowCount);
  });
  return selectAtom(rowsAtom, (rows) => rows, areValuesEqual);
}

export const hasPreviewsAtom = atom((get) =>
  get(getDayAtom(get(selectedDayKeyAtom))).some((item) => item.isPreview)
);

export const listEntriesAtom = atom((get) => {
  const dayKey = get(selectedDayKeyAtom);
  const openIds = get(getOpenUntimedIdsAtom(dayKey));
  const doneIds = get(getDoneUntimedItemsAtom(dayKey)).map(({ id }) => id);
  return buildListEntries(get(getDayAtom(dayKey)), [...openIds, ...doneIds]);
});
