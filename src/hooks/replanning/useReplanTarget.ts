import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { clockAtom } from '@/atoms/clock';
import { getDayAtom } from '@/atoms/days';
import type { Item } from '@/lib/types/Item';
import { findReplanTarget, type IReplanTarget } from '@/utils/replanning/timeline';

/** Follows the clock and the days around `item`. Null unless `item` is a task that can be replanned. */
export function useReplanTarget(item: Item): IReplanTarget | null {
  const { id } = item;
  const { dayKey } = item.when;
  const targetAtom = useMemo(
    () =>
      atom((get) => findReplanTarget(id, dayKey, (key) => get(getDayAtom(key)), get(clockAtom))),
    [id, dayKey]
  );
  return useAtomValue(targetAtom);
}
