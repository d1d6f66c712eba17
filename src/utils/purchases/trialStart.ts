import { MIN_VALID_DAY_KEY, MS_PER_HOUR } from '@/lib/constants/time';

// Another device's clock can be slightly ahead of this one.
const MAX_CLOCK_SKEW_MS = MS_PER_HOUR;

function isPossibleStart(startMs: number, nowMs: number): boolean {
  const minValidMs = Date.parse(MIN_VALID_DAY_KEY);
  return startMs <= nowMs + MAX_CLOCK_SKEW_MS && (startMs >= minValidMs || nowMs < minValidMs);
}

/** A first launch that a wrong clock dated gives way to `restartAt`, the time that this was noticed. */
export function resolveTrialStart(
  firstLaunchAt: number,
  restartAt: number | undefined,
  nowMs: number
): number {
  if (isPossibleStart(firstLaunchAt, nowMs)) return firstLaunchAt;
  return restartAt !== undefined && isPossibleStart(restartAt, nowMs) ? restartAt : nowMs;
}
