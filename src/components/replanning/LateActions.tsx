import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { todayKeyAtom } from '@/atoms/clock';
import { type ITimedActionsProps, TimedActions } from '@/components/replanning/TimedActions';
import { useDay } from '@/hooks/useDay';
import { isBlockingTask } from '@/utils/replanning/freeTime';

/** The replanning controls of a task's editor. Absent unless `item` is an unticked task of today. */
export function LateActions({
  item,
  ...actionProps
}: Omit<ITimedActionsProps, 'children'>): ReactElement | null {
  const task = useDay(useAtomValue(todayKeyAtom)).find(({ id }) => id === item.id);
  return task && isBlockingTask(task) ? <TimedActions item={task} {...actionProps} /> : null;
}
