import { type Atom, atom } from 'jotai';
import { selectAtom } from 'jotai/utils';
import * as v from 'valibot';

import { accessLabelAtom, entitlementAtom, isReadOnlyAtom } from '@/atoms/access';
import { clockAtom } from '@/atoms/clock';
import { createQueryAtom } from '@/atoms/database';
import {
  getDayAtom,
  getDoneUntimedItemsAtom,
  getNoteAtom,
  getOpenUntimedIdsAtom
} from '@/atoms/days';
import { activeCardAtom, isSleepArcShownAtom } from '@/atoms/onboarding';
import { createPreferenceAtom } from '@/atoms/preferences';
import { selectedDayKeyAtom } from '@/atoms/selectedDay';
import { hasToastAtom } from '@/atoms/toasts';
import { storedNoteDrafts } from '@/storage/storedValues';
import { addDays, listDayKeys } from '@/utils/dayKeys';
import { type IAgendaRow, listAgendaRows } from '@/utils/home/agendaRows';
import { buildListEntries } from '@/utils/home/listEntries';
import { isDueReminder } from '@/utils/items/itemTimes';
import { areValuesEqual } from '@/utils/json';

export const isListOpenAtom = createPreferenceAtom('isListOpen', v.boolean(), false);

/** Undefined once a product is owned. */
export const accessChipLabelAtom = atom((get) =>
  get(entitlementAtom).status === 'active' ? undefined : get(accessLabelAtom)
);

const hasAnytimeChipsAtom = atom(
  (get) => get(getOpenUntimedIdsAtom(get(selectedDayKeyAtom))).length > 0
);

const isExtraRoomFreeAtom = atom((get) => !get(activeCardAtom) && !get(hasAnytimeChipsAtom));

/** Where both do not fit, a card waits for the Anytime chips, unless its arc is on the dial. */
export const shouldDeferCardAtom = atom(
  (get) =>
    get(activeCardAtom) !== undefined && get(hasAnytimeChipsAtom) && !get(isSleepArcShownAtom)
);

/**
 * The rows below the dial. With `hasExtraRoom`, due reminders can take the unused room of Anytime
 * and the cards. The value keeps its identity until a row changes.
 */
export function createAgendaRowsAtom(rowCount: number, hasExtraRoom: boolean): Atom<IAgendaRow[]> {
  const rowsAtom = atom((get) => {
    const clock = get(clockAtom);
    const dayKey = get(selectedDayKeyAtom);
    const dayKeys = dayKey === clock.todayKey ? listDayKeys(addDays(dayKey, -1), 3) : [dayKey];
    const items = dayKeys.flatMap((listedDayKey) => get(getDayAtom(listedDayKey)));
    const hasDueRow =
      hasExtraRoom && get(isExtraRoomFreeAtom) && items.some((item) => isDueReminder(item, clock));
    return listAgendaRows(items, clock, hasDueRow ? 2 : rowCount);
  });
  return selectAtom(rowsAtom, (rows) => rows, areValuesEqual);
}

/** The visible height below the dial, in points. A toast reduces it. */
export const agendaHeightAtom = atom(Infinity);

/** The distance from the top of that area to the bottom of the first-launch card. */
export const cardBottomAtom = atom(0);

export const isCardClippedByToastAtom = atom(
  (get) =>
    get(activeCardAtom) !== undefined &&
    get(hasToastAtom) &&
    Math.round(get(cardBottomAtom)) > Math.round(get(agendaHeightAtom))
);

const noteDraftsAtom = createQueryAtom(storedNoteDrafts.read);

/** The selected day's note, or a draft of it that the end of access kept from being saved. */
export const noteTextAtom = atom((get) => {
  const dayKey = get(selectedDayKeyAtom);
  const blockedDraft = get(isReadOnlyAtom) ? get(noteDraftsAtom)?.[dayKey] : undefined;
  return (blockedDraft ?? get(getNoteAtom(dayKey))).text;
});

export const hasPreviewsAtom = atom((get) =>
  get(getDayAtom(get(selectedDayKeyAtom))).some((item) => item.isPreview)
);

export const listEntriesAtom = atom((get) => {
  const dayKey = get(selectedDayKeyAtom);
  const openIds = get(getOpenUntimedIdsAtom(dayKey));
  const doneIds = get(getDoneUntimedItemsAtom(dayKey)).map(({ id }) => id);
  return buildListEntries(get(getDayAtom(dayKey)), [...openIds, ...doneIds]);
});
