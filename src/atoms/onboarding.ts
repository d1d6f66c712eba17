import { atom, type Getter } from 'jotai';
import * as v from 'valibot';

import { isReadOnlyAtom } from '@/atoms/access';
import { clockAtom, todayKeyAtom } from '@/atoms/clock';
import { getDayAtom } from '@/atoms/days';
import { areCalendarsShownAtom } from '@/atoms/deviceCalendar';
import { localizerAtom } from '@/atoms/locale';
import { createPreferenceAtom } from '@/atoms/preferences';
import { routinesAtom } from '@/atoms/routines';
import { selectedDayKeyAtom } from '@/atoms/selectedDay';
import { settingsAtom } from '@/atoms/settings';
import { MINUTES_PER_HOUR } from '@/lib/constants/time';
import type { IItemTimes } from '@/lib/types/Item';
import {
  CARD_NAMES,
  findHintSubjects,
  hasNightTask,
  type TCardName,
  type THintSubjects
} from '@/utils/onboarding/cards';

const dismissedCardsAtom = createPreferenceAtom('dismissedCards', v.array(v.string()), []);

const shownHintSubjectsAtom = createPreferenceAtom<THintSubjects>(
  'shownHintSubjects',
  v.record(v.string(), v.string()),
  {}
);

const todayItemsAtom = atom((get) => get(getDayAtom(get(todayKeyAtom))));

const hintSubjectsAtom = atom((get) => findHintSubjects(get(todayItemsAtom), get(clockAtom)));

function isHintDue(get: Getter, name: TCardName): boolean {
  const subject = get(hintSubjectsAtom)[name];
  return subject !== undefined && subject === (get(shownHintSubjectsAtom)[name] ?? subject);
}

const CARD_CONDITIONS: Record<TCardName, (get: Getter) => boolean> = {
  sleep: (get) =>
    !hasNightTask(
      get(routinesAtom),
      get(todayItemsAtom),
      get(localizerAtom).getText('onboarding.sleepTitle')
    ),
  calendars: (get) => !get(areCalendarsShownAtom),
  lateHint: (get) => isHintDue(get, 'lateHint'),
  dragHint: (get) => get(settingsAtom).dragEnabled && isHintDue(get, 'dragHint')
};

/** The one card on screen. Cards belong to today, and to someone who can edit. */
export const activeCardAtom = atom((get): TCardName | undefined => {
  const remainingNames = CARD_NAMES.filter((name) => !get(dismissedCardsAtom).includes(name));
  if (remainingNames.length === 0) return undefined;
  if (get(selectedDayKeyAtom) !== get(todayKeyAtom) || get(isReadOnlyAtom)) return undefined;
  return remainingNames.find((name) => CARD_CONDITIONS[name](get));
});

export const dismissCardAtom = atom(null, (get, set, name: TCardName) => {
  const names = get(dismissedCardsAtom);
  if (!names.includes(name)) set(dismissedCardsAtom, [...names, name]);
});

export const restoreCardAtom = atom(null, (get, set, name: TCardName) => {
  const otherNames = get(dismissedCardsAtom).filter((dismissedName) => dismissedName !== name);
  set(dismissedCardsAtom, otherNames);
});

/** Ties a hint to its current subject, so that it does not return for another. */
export const markHintShownAtom = atom(null, (get, set, name: TCardName) => {
  const subjects = get(shownHintSubjectsAtom);
  if (subjects[name] === undefined)
    set(shownHintSubjectsAtom, { ...subjects, [name]: get(hintSubjectsAtom)[name] });
});

export const sleepTimesAtom = atom<IItemTimes>({
  startMin: 23 * MINUTES_PER_HOUR,
  endMin: 31 * MINUTES_PER_HOUR
});

export const isAdjustingSleepAtom = atom(false);

/** The dashed arc's handles would cover the user's own items, so then it shows only on request. */
export const isSleepArcShownAtom = atom(
  (get) =>
    get(activeCardAtom) === 'sleep' &&
    (get(isAdjustingSleepAtom) || !get(todayItemsAtom).some((item) => item.isEditable))
);
