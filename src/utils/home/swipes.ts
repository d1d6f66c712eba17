/** More than a finger may move during a tap or a long press, and less than the 20 of a sheet's pan. */
export const SWIPE_ACTIVATION_DISTANCE = 16;

const MIN_SWIPE_DISTANCE = 24;
const MOMENTUM_SECONDS = 0.1;

/**
 * Returns 1 for a swipe left or up, -1 for one right or down, and 0 for one that is too short or
 * was flicked back. `translation` is in points and `velocity` in points per second.
 */
export function getSwipeStep(translation: number, velocity: number): number {
  'worklet';
  const direction = Math.sign(translation);
  const projectedDistance = direction * (translation + velocity * MOMENTUM_SECONDS);
  return projectedDistance >= MIN_SWIPE_DISTANCE ? -direction : 0;
}
