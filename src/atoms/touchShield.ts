import { atom } from 'jotai';

/** A change that comes later than this after a touch began is not taken as its result. */
const MAX_RESPONSE_DELAY_MS = 1500;

interface ITouchPoint {
  pageX: number;
  pageY: number;
}

interface ITouch {
  point: ITouchPoint;
  startMs: number;
}

const pendingTouchAtom = atom<ITouch | null>(null);
const handledTouchAtom = atom<ITouch | null>(null);

/** The center of the area that ignores touches, in window coordinates. */
export const shieldedPointAtom = atom<ITouchPoint | null>(null);

export const beginTouchAtom = atom(null, (_get, set, point: ITouchPoint) => {
  set(pendingTouchAtom, { point, startMs: performance.now() });
  set(handledTouchAtom, null);
});

/** Only a touch that has been handled can be shielded, so a tap in progress is never lost. */
export const markTouchHandledAtom = atom(null, (get, set) => {
  set(handledTouchAtom, get(pendingTouchAtom) ?? get(handledTouchAtom));
  set(pendingTouchAtom, null);
});

/** Shields the point of the last touch, at most once for each touch. */
export const shieldLastTouchAtom = atom(null, (get, set) => {
  const touch = get(handledTouchAtom);
  if (!touch || performance.now() - touch.startMs > MAX_RESPONSE_DELAY_MS) return;
  set(handledTouchAtom, null);
  set(shieldedPointAtom, touch.point);
});
