import { atom } from 'jotai';
import { atomWithRefresh } from 'jotai/utils';

import { environmentAtom } from '@/atoms/environment';
import { readClock } from '@/utils/wallClock';

/** Refreshed every minute in the foreground and on resume. Setting the atom refreshes it. */
export const clockAtom = atomWithRefresh((get) => readClock(get(environmentAtom).platform.clock));

export const todayKeyAtom = atom((get) => get(clockAtom).todayKey);

export const isAppActiveAtom = atom(true);
