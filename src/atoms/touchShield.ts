import { atom } from 'jotai';

/** A change that comes later than this after a touch is not taken as its result. */
const MAX_RESPONSE_DELAY_MS = 1500;

interface ITouchPoint {
  pageX: number;
  pageY: number;
}

const lastTouchAtom = atom<{ point: ITouchPoint; timeMs: number } | null>(null);

/** The center of the area that ignores touches, in window coordinates. */
export const shieldedPointAtom = atom<ITouchPoint | null>(null);

export const recordTouchAtom = atom(null, (_get, set, point: ITouchPoint) =>
  set(lastTouchAtom, { point, timeMs: performance.now() })
);

/** Shields the point of the last touch, at most once for each touch. */
export const shieldLastTouchAtom = atom(null, (get, set) => {
  const touch = get(lastTouchAtom);
  if (!touch || performance.now() - touch.timeMs > MAX_RESPONSE_DELAY_MS) return;
  set(lastTouchAtom, null);
  set(shieldedPointAtom, touch.point);
});
