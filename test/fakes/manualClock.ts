import type { IClock } from '@/lib/types/IClock';

export interface IManualClock extends IClock {
  nowMs: number;
  zone: string;
}

/** A clock that changes only when a test assigns `nowMs` or `zone`. */
export function createManualClock(isoInstant = '2027-01-07T10:30:00Z', zone = 'UTC'): IManualClock {
  const clock: IManualClock = {
    nowMs: Date.parse(isoInstant),
    zone,
    getNowMs: () => clock.nowMs,
    getZone: () => clock.zone
  };
  return clock;
}
