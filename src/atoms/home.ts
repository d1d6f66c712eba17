import { atom } from 'jotai';
import * as v from 'valibot';

import { createPreferenceAtom } from '@/atoms/preferences';

export const isListOpenAtom = createPreferenceAtom('isListOpen', v.boolean(), false);

/** Where the day's list is scrolled to when it opens. */
export const listAnchorAtom = atom<'now' | 'anytime'>('now');

export const toggleListAtom = atom(null, (get, set) => {
  set(listAnchorAtom, 'now');
  set(isListOpenAtom, !get(isListOpenAtom));
});

export const showAnytimeListAtom = atom(null, (_get, set) => {
  set(listAnchorAtom, 'anytime');
  set(isListOpenAtom, true);
});
