import { atom } from 'jotai';

import type { IClockReading } from '@/lib/types/calendar';
import type { ILiveSchedule, ILiveTask } from '@/lib/types/ILiveActivity';
import type { IWidgetSnapshot } from '@/lib/types/IWidgetPublisher';

/** The last snapshot that this process published, and when. */
export const lastPublicationAtom = atom<{ snapshot: IWidgetSnapshot; clock: IClockReading } | null>(
  null
);

export const publishedLiveScheduleAtom = atom<ILiveSchedule | null>(null);

/** Undefined at launch, when an activity from the previous process may still be showing. */
export const shownLiveTaskAtom = atom<ILiveTask | null | undefined>(undefined);

/** True from a refusal by the system until the next success, so that retries are logged once. */
export const isLiveTaskRefusedAtom = atom(false);
