import { type Atom, atom } from 'jotai';
import { selectAtom } from 'jotai/utils';
import * as v from 'valibot';

import { accessLabelAtom, entitlementAtom } from '@/atoms/access';
import { clockAtom } from '@/atoms/clock';
import { getDayAtom, getDoneUntimedItemsAtom, getOpenUntimedIdsAtom } from '@/atoms/days';
import { createPreferenceAtom } from '@/atoms/preferences';
import { selectedDayKeyAtom } from '@/atoms/selectedDay';
import { listDayKeys } from '@/utils/dayKeys';
import { type IAgendaRow, listAgendaRows } from '@/utils/home/agendaRows';
import { buildListEntries } from '@/utils/home/listEntries';
import { areValuesEqual } from '@/utils/json';

export const isListOpenAtom = createPreferenceAtom('isListOpen', v.boolean(), false);

/** Undefined once a product is owned. */
export const accessChipLabelAtom = atom((get) =>
  get(entitlementAtom).status === 'active' ? undefined : get(accessLabelAtom)
);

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
