import { atom } from 'jotai';

import type { ILiveTask } from '@/lib/types/ILiveActivity';

/** Undefined at launch, when an activity from the previous process may still be showing. */
export const shownLiveTaskAtom = atom<ILiveTask | null | undefined>(undefined);
