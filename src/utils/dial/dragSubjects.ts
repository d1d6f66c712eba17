import { MINUTES_PER_DAY } from '@/lib/constants/time';
import type { TEdge } from '@/lib/types/dial';
import type { IItemTimes } from '@/lib/types/Item';
import type { IOccurrence } from '@/lib/types/occurrences';
import type { IRingPlacement, ISpan } from '@/utils/dial/ringPacking';
import { getWholeTimes, isFirstHalf, isSecondHalf, isTask } from '@/utils/items/itemTimes';

export const PROPOSAL_KEY = 'proposal';

/** What a worklet needs to know in order to drag something. */
export interface IDragSubject {
  key: string;
  ringIndex: number;
  /** The whole times, counted from the midnight of the day on the dial. */
  times: IItemTimes;
  /** The times stay within these bounds. */
  bounds: ISpan;
  /** The edges that have a handle. */
  edges: TEdge[];
}

/** A split task moves as a whole within its two days, and has no handle at midnight. */
export function buildItemSubject({ item, ringIndex }: IRingPlacement<IOccurrence>): IDragSubject {
  const subject = { key: item.id, ringIndex, times: getWholeTimes(item) };
  if (isFirstHalf(item))
    return { ...subject, bounds: { fromMin: 0, toMin: 2 * MINUTES_PER_DAY }, edges: ['start'] };
  if (isSecondHalf(item)) {
    const bounds = { fromMin: -MINUTES_PER_DAY, toMin: MINUTES_PER_DAY };
    return { ...subject, bounds, edges: ['end'] };
  }
  const edges: TEdge[] = isTask(item) ? ['start', 'end'] : [];
  return { ...subject, bounds: { fromMin: 0, toMin: MINUTES_PER_DAY }, edges };
}

export function buildProposalSubject({ startMin, endMin }: IItemTimes): IDragSubject {
  return {
    key: PROPOSAL_KEY,
    ringIndex: 0,
    times: { startMin, endMin },
    bounds: { fromMin: -Infinity, toMin: Infinity },
    edges: ['start', 'end']
  };
}
